import { dayAt } from '@charity/rules/clock';
import { countryOf } from '@charity/rules/prayer/localConvention';
import { mosqueAt } from '@charity/rules/prayer/mosque';
import { countryOfZone } from '@charity/rules/zones';
import { useStore } from 'zustand';
import { showError } from '../components/common/toast';
import { comingReminders, localPlannerOf } from '../services/reminders/localPlanner';
import { phoneZone } from '../services/reminders/phoneZone';
import { savedStore } from '../services/reminders/savedReminders';
import { changeSettings, useReminderStore, type SettingsChange } from '../stores/reminderStore';
import { useAccountId } from './useAccountId';
import { useNow } from './useNow';

/** The account's reminders as they stand, or null until the device has been read. */
export function useReminders() {
  const accountId = useAccountId();
  const saved = useStore(savedStore, (state) => state.byAccount[accountId]);
  const permission = useReminderStore((state) => state.permission);
  const now = useNow(10_000);
  if (!saved || !permission) return null;

  // Days are computed as they are asked for, so a fresh planner costs only what a screen shows.
  const planner = localPlannerOf(saved);
  const { place } = saved.settings;
  const onPhoneClock = planner.zone.offsetMin(now) === phoneZone().offsetMin(now);
  return {
    ...planner,
    now,
    today: dayAt(now, planner.zone),
    /** The chosen city's name, when its clock is not the phone's: the user may have travelled. */
    farCity: place?.source === 'city' && !onPhoneClock ? place.name : null,
    countryCode: place ? countryOf(place) : countryOfZone(planner.zone.name),
    /** The corrections that hold at the place. */
    mosque: place ? mosqueAt(saved.settings.mosques, place) : undefined,
    permission,
    exactAlarms: saved.exactAlarms,
    coming: (count: number) => comingReminders(planner, saved.scheduled, now, count),
    change: (change: SettingsChange) => void changeSettings(accountId, change).catch(showError),
  };
}

export type Reminders = NonNullable<ReturnType<typeof useReminders>>;
