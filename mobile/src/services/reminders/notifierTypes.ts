export type NotifyPermission = 'granted' | 'undetermined' | 'denied' | 'unsupported';

/** One-off notifications, scheduled on the device. */
export interface Notifier {
  schedule: (at: Date, body: string) => Promise<void>;
  /** Every pending reminder, except one due at `spareAt`. */
  cancelAll: (spareAt?: number) => Promise<void>;
  requestPermission: () => Promise<NotifyPermission>;
  permission: () => Promise<NotifyPermission>;
  /** Also reports the tap that launched the app. Returns the way to stop. */
  onTap: (listener: () => void) => () => void;
}
