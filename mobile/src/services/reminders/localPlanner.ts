import { planReminders, type Planner } from '@charity/rules/prayer/reminders';
import { createTimetable } from '@charity/rules/prayer/timetable';
import { phoneZoneName, zoneFor } from './phoneZone';
import type { SavedReminders } from './savedReminders';

export interface LocalPlanner extends Planner {
  /** The phone has changed zone since its last fix and has not yet been found again, so reminders wait. */
  onHold: boolean;
}

/** What the saved settings mean where the phone is at present. */
export function localPlannerOf({
  settings,
  unlocatedIn,
}: Pick<SavedReminders, 'settings' | 'unlocatedIn'>): LocalPlanner {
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

/** The one list behind both the screens and the notifications. */
export function comingReminders(
  planner: LocalPlanner,
  scheduled: SavedReminders['scheduled'],
  now: number,
  count: number,
) {
  return planner.onHold ? [] : planReminders(planner, now, count, scheduled);
}
