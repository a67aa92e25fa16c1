import { zoneNamed, type Zone } from '@charity/rules/clock';
import { isKnownZone } from '@charity/rules/zones';
import { getCalendars } from 'expo-localization';

export const phoneZoneName = () => getCalendars()[0].timeZone ?? 'UTC';

// Hermes's Date keeps the zone and the standard offset that it started with, so it is sure only of that moment.
const launch = { zoneName: phoneZoneName(), at: Date.now() };

const dateOffsetMin = (at: number) => 0 - new Date(at).getTimezoneOffset();

/**
 * The bundled table, which knows when a standard offset changes. Where the phone contradicts it about its own
 * zone, the phone has the last word: governments change their clocks faster than apps are updated.
 */
export function zoneFor(name: string): Zone {
  const table = zoneNamed(name);
  if (name !== launch.zoneName || name !== phoneZoneName()) return table;
  const agree = isKnownZone(name) && table.offsetMin(launch.at) === dateOffsetMin(launch.at);
  return agree ? table : { name, offsetMin: dateOffsetMin };
}

export const phoneZone = () => zoneFor(phoneZoneName());

/** Differs whenever the phone's zone, or that zone's offset, has changed. */
export function phoneClockKey(now: number): string {
  const { name, offsetMin } = phoneZone();
  return `${name} ${offsetMin(now)}`;
}
