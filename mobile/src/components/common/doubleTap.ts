import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';
import { DOUBLE_TAP } from '../../theme/tokens';

let lastTap: Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'> | undefined;

/**
 * Refuses the second half of a double tap, whatever has come under the finger since the first. It goes by the
 * touches' own times, because drawing the first one's result can hold the second back.
 */
export function admitTap(event?: GestureResponderEvent): boolean {
  // A screen reader or a keyboard presses at no place.
  if (!event?.nativeEvent.pageX) return true;
  const { pageX, pageY, timestamp } = event.nativeEvent;
  const isSecond =
    lastTap !== undefined &&
    timestamp - lastTap.timestamp < DOUBLE_TAP.withinMs &&
    Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < DOUBLE_TAP.radius;
  if (!isSecond) lastTap = { pageX, pageY, timestamp };
  return !isSecond;
}
