import * as Notifications from 'expo-notifications';
import { i18n } from '../../i18n/i18n';
import type { Notifier, NotifyPermission } from './notifierTypes';

const CHANNEL_ID = 'run-reminders';

const identifierOf = (at?: number) => `reminder-${at}`;
/** Release 1.0.0 gave its reminders random identifiers, so the recorder's are the ones that can be told apart. */
const isReminder = (identifier: string) => !identifier.startsWith('recording-');

// Without a handler, nothing shows while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android 13 shows its permission prompt only once a channel exists. Does nothing on iOS. */
const nameChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders.notification.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });

function standing({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): NotifyPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const notifier: Notifier = {
  async schedule(at, body) {
    await Notifications.scheduleNotificationAsync({
      identifier: identifierOf(at.getTime()),
      content: { title: i18n.t('reminders.notification.title'), body, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
    });
  },

  async cancelAll(spareAt) {
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (isReminder(identifier) && identifier !== identifierOf(spareAt)) {
        await Notifications.cancelScheduledNotificationAsync(identifier);
      }
    }
  },

  async requestPermission() {
    await nameChannel();
    return standing(await Notifications.requestPermissionsAsync());
  },

  async permission() {
    const permission = standing(await Notifications.getPermissionsAsync());
    if (permission !== 'granted') return permission;
    // Android lets the user silence the channel while the app as a whole stays allowed.
    const channel = await nameChannel();
    return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
  },

  onTap(listener) {
    const handle = () => {
      // Otherwise the next sign-in would replay this tap.
      Notifications.clearLastNotificationResponse();
      listener();
    };
    if (Notifications.getLastNotificationResponse()) handle();
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },
};
