import * as Haptics from 'expo-haptics';

// A phone with no motor rejects; the action that the buzz goes with must still happen.
const play = (effect: Promise<void>) =>
  void effect.catch((error: unknown) => console.warn('No haptics', error));

export const tick = () => play(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light));
export const buzzSuccess = () => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
