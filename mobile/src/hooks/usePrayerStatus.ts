import type { Coordinates } from '@charity/rules/prayer/settings';
import { prayerStatusOf, type PrayerStatus } from '../services/reminders/prayerStatus';
import { useReminders } from './useReminders';

/** `readPrayerStatus` for a screen, kept up to date. */
export function usePrayerStatus(position: Coordinates | null): PrayerStatus | null {
  const reminders = useReminders();
  return reminders && prayerStatusOf(reminders.settings, position, reminders.now);
}
