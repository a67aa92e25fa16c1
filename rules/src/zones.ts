import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';

// Phones' own Intl data is missing or wrong for some zones, so the app and the server both carry this table.
// It holds five years either side of the package's release. Beyond them a zone keeps its nearest known offset,
// so summer time is an hour out until the package is updated.

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** What Android reports when the clock was set by offset: "GMT+01:00". */
const FIXED_OFFSET = /^(?:GMT|UTC)?([+-])([01]?\d)(?::?([0-5]\d))?$/;

function fixedOffsetMinutes(zone: string): number {
  const [, sign, hours = 0, minutes = 0] = FIXED_OFFSET.exec(zone) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

export function isKnownZone(zone: string): boolean {
  return moment.tz.zone(zone) !== null || FIXED_OFFSET.test(zone);
}

/** Minutes east of UTC. An unknown zone counts as UTC. */
export function utcOffsetMinutes(instantMs: number, zone: string): number {
  const known = moment.tz.zone(zone);
  return known ? 0 - known.utcOffset(instantMs) : fixedOffsetMinutes(zone);
}

/** Where a zone's own city lies, for zones that the table shares between countries or knows only by a newer name. */
const HOME_COUNTRIES = new Map(Object.entries({
  Abidjan: 'CI', Auckland: 'NZ', Bangkok: 'TH', Belgrade: 'RS', Berlin: 'DE', Brussels: 'BE', Calcutta: 'IN',
  Dacca: 'BD', Dubai: 'AE', Helsinki: 'FI', Istanbul: 'TR', Johannesburg: 'ZA', Katmandu: 'NP', Kiev: 'UA',
  Kuching: 'MY', Lagos: 'NG', London: 'GB', Maputo: 'MZ', Nairobi: 'KE', Panama: 'PA', Paris: 'FR', Phoenix: 'US',
  Puerto_Rico: 'PR', Qatar: 'QA', Rangoon: 'MM', Riyadh: 'SA', Saigon: 'VN', Simferopol: 'UA', Singapore: 'SG',
  Tokyo: 'JP', Toronto: 'CA', Yangon: 'MM', Zurich: 'CH',
})); // prettier-ignore

/** The ISO code of the country that a zone is named for, or '' for a zone such as UTC. */
export function countryOfZone(zone: string): string {
  return HOME_COUNTRIES.get(zone.replace(/.*\//, '')) ?? moment.tz.zone(zone)?.countries()[0] ?? '';
}
