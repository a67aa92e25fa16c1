import type { ReminderSettings } from '@charity/rules/prayer/settings';
import { create } from 'zustand';
import { requestExactAlarms } from '../services/reminders/exactAlarms';
import { notifier } from '../services/reminders/notifier';
import type { NotifyPermission } from '../services/reminders/notifierTypes';
import { reschedule } from '../services/reminders/reschedule';
import { savedStore, updateSaved } from '../services/reminders/savedReminders';
import { onAccountChange } from '../services/session';

interface ReminderState {
  permission: NotifyPermission | null;
  loadError: unknown;
}

export const useReminderStore = create<ReminderState>(() => ({
  permission: null,
  loadError: null,
}));

onAccountChange(() => {
  savedStore.setState({ byAccount: {} });
  useReminderStore.setState({ loadError: null });
});

export async function loadReminders(accountId: string): Promise<void> {
  try {
    await updateSaved(accountId);
    useReminderStore.setState({ permission: await notifier.permission(), loadError: null });
  } catch (loadError) {
    useReminderStore.setState({ loadError });
  }
}

/** A function is given the settings as stored, so that two quick taps do not undo each other. */
export type SettingsChange =
  Partial<ReminderSettings> | ((now: ReminderSettings) => Partial<ReminderSettings>);

export async function changeSettings(accountId: string, change: SettingsChange): Promise<void> {
  await updateSaved(accountId, ({ settings }) => ({
    settings: { ...settings, ...(typeof change === 'function' ? change(settings) : change) },
  }));
  await reschedule();
}

export async function allowNotifications(): Promise<NotifyPermission> {
  const permission = await notifier.requestPermission();
  useReminderStore.setState({ permission });
  await reschedule();
  return permission;
}

export async function allowExactAlarms(accountId: string): Promise<void> {
  const exactAlarms = await requestExactAlarms();
  await updateSaved(accountId, () => ({ exactAlarms }));
  // Alarms set before the grant stay inexact.
  await reschedule();
}
