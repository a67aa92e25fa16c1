import * as Haptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

// A phone with no motor rejects; the action that the buzz goes with must still happen.
const play = (effect: Promise<void>) =>
  void effect.catch((error: unknown) => console.warn('No haptics', error));

export const tick = () => play(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light));
export const buzzSuccess = () => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));

/** iOS fixes the length of a buzz at this. */
const BUZZ_MS = 400;
const GAP_MS = 200;

/** To be felt in a pocket. The taps above are too faint for that, and iOS plays none from the background. */
export function vibrate(buzzes: number): void {
  if (buzzes === 0) return;
  // A pattern is the waits alone on iOS, starts with a wait on Android, and with a buzz in a browser.
  const first = Platform.select({ ios: [0], android: [0, BUZZ_MS], default: [BUZZ_MS] });
  const another = Platform.OS === 'ios' ? [BUZZ_MS + GAP_MS] : [GAP_MS, BUZZ_MS];
  Vibration.vibrate([first, ...Array.from({ length: buzzes - 1 }, () => another)].flat());
}
