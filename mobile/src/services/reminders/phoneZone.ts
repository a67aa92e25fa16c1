import { zoneNamed, type Zone } from '@charity/rules/clock';
import { getCalendars } from 'expo-localization';

export const phoneZoneName = () => getCalendars()[0].timeZone ?? 'UTC';

// Hermes's Date keeps the zone that it started in until the app restarts.
const dateZoneName = phoneZoneName();

/** For its own zone the phone has the last word: governments change their clocks faster than apps are updated. */
export function zoneFor(name: string): Zone {
  const dateKnowsIt = name === dateZoneName && name === phoneZoneName();
  return dateKnowsIt ? { name, offsetMin: (at) => -new Date(at).getTimezoneOffset() } : zoneNamed(name);
}

/** Differs whenever the phone's zone, or that zone's offset, has changed. */
export function phoneClockKey(now: number): string {
  const { name, offsetMin } = zoneFor(phoneZoneName());
  return `${name} ${offsetMin(now)}`;
}
