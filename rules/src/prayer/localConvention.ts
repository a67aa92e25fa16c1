import { countryOfZone } from '../zones';
import { highLatitudeRuleOf, type Convention, type Twilight } from './convention';
import { METHOD_TABLE, usualAsr, usualMethod, type Method } from './methods';
import type { Place, ReminderSettings } from './settings';

/** A GPS place is taken to be in the country of the phone's time zone. */
export const countryOf = (place: Place) =>
  place.source === 'city' ? place.countryCode : countryOfZone(place.timeZone);

/** What the user has chosen, and the country's custom for the rest. */
export function conventionIn(countryCode: string, settings: ReminderSettings): Convention {
  const { fajr, isha, maghribDegrees, marginsMin, roundsUp } =
    METHOD_TABLE[settings.method ?? usualMethod(countryCode)];
  const withRule = (twilight: Twilight): Twilight =>
    twilight.kind === 'angle' ? { ...twilight, rule: settings.highLatitudeRule ?? twilight.rule } : twilight;
  const asr = settings.asr ?? usualAsr(countryCode);
  return { fajr: withRule(fajr), isha: withRule(isha), asr, maghribDegrees, marginsMin, roundsUp };
}

/** Chooses a method, or with null the country's. A method's own summer rule and a country's own Asr come with it. */
export function withMethod(settings: ReminderSettings, method: Method | null, countryCode: string) {
  const hasOwnRule = highLatitudeRuleOf(METHOD_TABLE[method ?? usualMethod(countryCode)]) !== 'twilightangle';
  return {
    method,
    highLatitudeRule: hasOwnRule ? null : settings.highLatitudeRule,
    asr: method === null && usualAsr(countryCode) === 'hanafi' ? null : settings.asr,
  };
}
