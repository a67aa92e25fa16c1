import { prayersAround, type PrayersAround } from '@charity/rules/prayer/prayersAround';
import { isSameArea } from '@charity/rules/prayer/sameArea';
import type { Coordinates, ReminderSettings } from '@charity/rules/prayer/settings';
import { createTimetable } from '@charity/rules/prayer/timetable';
import { i18n } from '../../i18n/i18n';
import { readStoredAccountId } from '../session';
import { phoneZone, zoneFor } from './phoneZone';
import { readSaved } from './savedReminders';

export interface PrayerStatus extends PrayersAround {
  bufferMin: number;
  /** The chosen city while the runner is in it, or else "Your location". */
  placeName: string;
}

/** The prayers where the runner stands; before the first fix, those of the saved place if it keeps this clock. */
export function prayersWhereRunnerIs(
  settings: ReminderSettings,
  position: Coordinates | null,
  now: number,
): PrayerStatus | null {
  const { place, bufferMin } = settings;
  const zone = phoneZone();
  const isAtPlace =
    place !== null &&
    (position ? isSameArea(position, place) : zoneFor(place.timeZone).offsetMin(now) === zone.offsetMin(now));
  const where = isAtPlace ? place : position && { ...position, source: 'gps' as const, timeZone: zone.name };
  if (!where) return null;
  return {
    ...prayersAround(createTimetable(where, zone, settings), zone, now),
    bufferMin,
    placeName: isAtPlace && place.source === 'city' ? place.name : i18n.t('reminders.place.here'),
  };
}

/** Null for a runner who has not set up prayer times. */
export function prayerStatusOf(settings: ReminderSettings, position: Coordinates | null, now: number) {
  return settings.avoidPrayer && settings.place ? prayersWhereRunnerIs(settings, position, now) : null;
}

/** For the signed-in account. It needs no screen and no launch, so a background task may call it. */
export async function readPrayerStatus(position: Coordinates | null, now: number) {
  const accountId = await readStoredAccountId();
  return accountId === null ? null : prayerStatusOf((await readSaved(accountId)).settings, position, now);
}
