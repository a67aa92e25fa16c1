// expo-notifications as its source describes it: date triggers, and iOS's 64 places.
const { AndroidImportance } = jest.requireActual('expo-notifications/build/NotificationChannelManager.types');
const { SchedulableTriggerInputTypes } = jest.requireActual('expo-notifications/build/Notifications.types');

export { AndroidImportance, SchedulableTriggerInputTypes };

const GRANTED = { granted: true, canAskAgain: true };
const UNASKED = { granted: false, canAskAgain: true };
const DENIED = { granted: false, canAskAgain: false };

const fresh = () => ({
  pending: [],
  shown: [],
  permission: UNASKED,
  answer: GRANTED,
  channel: null,
  lastTap: null,
});
const tapListeners = new Set();

export const tray = {
  ...fresh(),
  reset: () => Object.assign(tray, fresh()),
  allow: () => Object.assign(tray, { permission: GRANTED }),
  refuse: () => Object.assign(tray, { answer: DENIED }),
  tap() {
    tray.lastTap = { actionIdentifier: 'expo.modules.notifications.actions.DEFAULT' };
    for (const listener of tapListeners) listener(tray.lastTap);
  },
};

const without = (requests, identifier) => requests.filter((each) => each.identifier !== identifier);
let scheduledCount = 0;

/** A request takes the place of any with its identifier. One with only a channel for a trigger shows at once. */
export async function scheduleNotificationAsync({ identifier = `unnamed-${++scheduledCount}`, ...rest }) {
  await Promise.resolve();
  const request = { identifier, ...rest };
  const { type, date } = request.trigger;
  if (type === undefined) {
    if (tray.permission.granted) tray.shown = [...without(tray.shown, identifier), request];
    return identifier;
  }
  if (type !== 'date' || !(date.getTime() > Date.now())) throw new Error('The trigger must be a future date');
  tray.pending = [...without(tray.pending, identifier), request].slice(0, 64);
  return identifier;
}

export const getAllScheduledNotificationsAsync = async () => tray.pending;
export const cancelScheduledNotificationAsync = async (id) => void (tray.pending = without(tray.pending, id));
export const dismissNotificationAsync = async (id) => void (tray.shown = without(tray.shown, id));
export const cancelAllScheduledNotificationsAsync = async () => void (tray.pending = []);
export const getPermissionsAsync = async () => tray.permission;
export const requestPermissionsAsync = async () =>
  (tray.permission = tray.permission === UNASKED ? tray.answer : tray.permission);
export const setNotificationChannelAsync = async (id, channel) => (tray.channel ??= { id, ...channel });
export const setNotificationHandler = () => {};
export const getLastNotificationResponse = () => tray.lastTap;
export const clearLastNotificationResponse = () => void (tray.lastTap = null);

export function addNotificationResponseReceivedListener(listener) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}
