import { LONG_STILL_MS } from '@charity/rules/recording/live';
import * as Notifications from 'expo-notifications';
import { i18n } from '../../i18n/i18n';

// Reminders leave alone whatever has an identifier that starts with "recording-".
const QUESTION_ID = 'recording-left-running';
const RESTART_ID = 'recording-restart';
const CHANNEL_ID = 'recording-alerts';

export type Question = 'still' | 'vehicle';

async function post(identifier: string, subject: Question | 'stopped' | 'resumed', at?: number) {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('recording.alerts.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  const when = at && { type: Notifications.SchedulableTriggerInputTypes.DATE, date: new Date(at) };
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: {
      title: i18n.t(`recording.alerts.${subject}.title`),
      body: i18n.t(`recording.alerts.${subject}.body`, { minutes: LONG_STILL_MS / 60_000 }),
      sound: true,
    },
    trigger: { channelId: CHANNEL_ID, ...(when || {}) },
  });
}

/** Shows the system's dialog, if the runner has not settled the matter. */
export async function askToNotify(): Promise<void> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
}

export const notifyOfRestart = (outcome: 'stopped' | 'resumed') => post(RESTART_ID, outcome);

/** Takes the place of the last question. The system holds it until `at`, so it comes even if the app has died. */
export async function askWhetherFinished(question: Question, at?: number): Promise<void> {
  await Notifications.dismissNotificationAsync(QUESTION_ID);
  await post(QUESTION_ID, question, at);
}

export async function clearNotifications(): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(QUESTION_ID);
  await Promise.all([QUESTION_ID, RESTART_ID].map(Notifications.dismissNotificationAsync));
}
