import { planReminders, type Planner } from '@charity/rules/prayer/reminders';
import { createTimetable } from '@charity/rules/prayer/timetable';
import { phoneZoneName, zoneFor } from './phoneZone';
import type { SavedReminders } from './savedReminders';

export interface Outlook extends Planner {
  /** The phone has changed zone since its last fix and has not yet been found again, so reminders wait. */
  onHold: boolean;
}

/** What the saved settings mean where the phone is at present. */
export function outlookOf({
  settings,
  unlocatedIn,
}: Pick<SavedReminders, 'settings' | 'unlocatedIn'>): Outlook {
  const { place, avoidPrayer } = settings;
  const here = phoneZoneName();
  const travelled = place?.source === 'gps' && place.timeZone !== here;
  const zone = zoneFor(place?.source === 'city' ? place.timeZone : here);
  return {
    settings,
    zone,
    timetable: place && !travelled ? createTimetable(place, zone, settings) : null,
    onHold: travelled && avoidPrayer && unlocatedIn !== here,
  };
}

export const lastDelivered = (scheduled: SavedReminders['scheduled'], now: number) =>
  scheduled.filter(({ at }) => at <= now).at(-1);

/** The one list behind both the screens and the notifications. */
export function comingReminders(
  outlook: Outlook,
  scheduled: SavedReminders['scheduled'],
  now: number,
  count: number,
) {
  return outlook.onHold ? [] : planReminders(outlook, now, count, lastDelivered(scheduled, now)?.day);
}
