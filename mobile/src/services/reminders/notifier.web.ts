import Toast from 'react-native-toast-message';
import { createStore } from 'zustand/vanilla';
import { i18n } from '../../i18n/i18n';
import type { Notifier, NotifyPermission } from './notifierTypes';

/** A long timer overflows after 24 days and stands still while the computer sleeps, so the clock is read afresh. */
const LOOK_EVERY_MS = 30_000;
/** A hidden tab's timers run once a minute. Any later than that and the reminder could land in a prayer. */
const TOO_LATE_MS = 90_000;

const taps = createStore(() => ({ count: 0 }));
let pending: { at: number; body: string }[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

function show(at: number, body: string): void {
  try {
    // The tag makes two open tabs show one notification.
    const shown = new Notification(i18n.t('reminders.notification.title'), { body, tag: `run-${at}` });
    shown.onclick = () => {
      window.focus();
      shown.close();
      taps.setState(({ count }) => ({ count: count + 1 }));
    };
  } catch {
    // Phones' browsers grant the permission, yet refuse notifications from a page.
    Toast.show({ type: 'success', text1: body, autoHide: false, onPress: () => Toast.hide() });
  }
}

function deliverDue(): void {
  const now = Date.now();
  for (const { at, body } of pending) if (at <= now && now - at < TOO_LATE_MS) show(at, body);
  pending = pending.filter(({ at }) => at > now);
  clearTimeout(timer);
  if (pending.length > 0) {
    timer = setTimeout(deliverDue, Math.min(LOOK_EVERY_MS, ...pending.map(({ at }) => at - now)));
  }
}

const isSupported = () => 'Notification' in window;

function standing(): NotifyPermission {
  if (!isSupported()) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export const notifier: Notifier = {
  schedule(at, body) {
    pending.push({ at: at.getTime(), body });
    return Promise.resolve(deliverDue());
  },

  cancelAll(spareAt) {
    // One whose throttled timer is seconds behind is due, not pending.
    deliverDue();
    pending = pending.filter(({ at }) => at === spareAt);
    return Promise.resolve(deliverDue());
  },

  async requestPermission() {
    if (isSupported()) await Notification.requestPermission();
    return standing();
  },

  permission: () => Promise.resolve(standing()),

  onTap: (listener) => taps.subscribe(() => listener()),
};
