import { LONG_STILL_MS } from '@charity/rules/recording/live';
import * as Notifications from 'expo-notifications';
import { i18n } from '../../i18n/i18n';

const SUBJECTS = ['still', 'vehicle', 'stopped', 'resumed'] as const;
type Subject = (typeof SUBJECTS)[number];

/** Reminders leave alone whatever has an identifier that starts so. */
const identifierOf = (subject: Subject) => `recording-${subject}`;
const channelId = 'recording-alerts';

/** Android 13 shows its permission prompt only once a channel exists. Does nothing on iOS. */
const nameChannel = () =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: i18n.t('recording.alerts.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });

/** Shows the system's dialog, if the runner has not settled the matter. */
export async function askToNotify(): Promise<void> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return;
  await nameChannel();
  await Notifications.requestPermissionsAsync();
}

/** At once, or at `at`. It takes the place of the last one on its subject, shown or still to come. */
export async function notify(subject: Subject, at?: number): Promise<void> {
  const identifier = identifierOf(subject);
  await Promise.all([nameChannel(), Notifications.dismissNotificationAsync(identifier)]);
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: {
      title: i18n.t(`recording.alerts.${subject}.title`),
      body: i18n.t(`recording.alerts.${subject}.body`, { minutes: LONG_STILL_MS / 60_000 }),
      sound: true,
    },
    trigger: at
      ? { channelId, type: Notifications.SchedulableTriggerInputTypes.DATE, date: new Date(at) }
      : { channelId },
  });
}

export async function clearNotifications(): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(identifierOf('still'));
  await Promise.all(SUBJECTS.map((subject) => Notifications.dismissNotificationAsync(identifierOf(subject))));
}
