import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP } from '../../theme/tokens';

/** Covers the tapped spot for a moment, which also keeps a second tap from the page's own links and fields. */
export function admitTap(event?: GestureResponderEvent): boolean {
  if (!event?.nativeEvent.pageX) return true;
  const { pageX, pageY } = event.nativeEvent;
  const { radius, withinMs } = DOUBLE_TAP;
  const cover = document.body.appendChild(document.createElement('div'));
  Object.assign(cover.style, {
    position: 'fixed',
    zIndex: 100_000,
    left: `${pageX - window.scrollX - radius}px`,
    top: `${pageY - window.scrollY - radius}px`,
    padding: `${radius}px`,
    borderRadius: '50%',
    cursor: 'pointer',
    touchAction: 'manipulation',
  });
  // The focus stays where the first tap put it.
  cover.onmousedown = (press) => press.preventDefault();
  cover.animate(null, withinMs).onfinish = () => cover.remove();
  return true;
}
