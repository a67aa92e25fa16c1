import { dayAt } from '@charity/rules/clock';
import { showError } from '../components/common/toast';
import { comingReminders, localPlannerOf } from '../services/reminders/localPlanner';
import { phoneZoneName, zoneFor } from '../services/reminders/phoneZone';
import { changeSettings, useReminderStore, type SettingsChange } from '../stores/reminderStore';
import { useAccountId } from './useAccountId';
import { useNow } from './useNow';

/** The account's reminders as they stand, or null until the device has been read. */
export function useReminders() {
  const accountId = useAccountId();
  const saved = useReminderStore((state) => state.byAccount[accountId]);
  const permission = useReminderStore((state) => state.permission);
  const now = useNow(10_000);
  if (!saved || !permission) return null;

  // Days are computed as they are asked for, so a fresh planner costs only what a screen shows.
  const planner = localPlannerOf(saved);
  const { place } = saved.settings;
  const onPhoneClock = planner.zone.offsetMin(now) === zoneFor(phoneZoneName()).offsetMin(now);
  return {
    ...planner,
    now,
    today: dayAt(now, planner.zone),
    /** The chosen city's name, when its clock is not the phone's: the user may have travelled. */
    farCity: place?.source === 'city' && !onPhoneClock ? place.name : null,
    permission,
    exactAlarms: saved.exactAlarms,
    coming: (count: number) => comingReminders(planner, saved.scheduled, now, count),
    change: (change: SettingsChange) => void changeSettings(accountId, change).catch(showError),
  };
}

export type Reminders = NonNullable<ReturnType<typeof useReminders>>;
