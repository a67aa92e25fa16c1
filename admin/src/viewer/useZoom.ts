import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';

/** At 1 a page is as wide as the window. */
export const MIN_ZOOM = 0.5;
export const MAX_ZOOM = 5;

interface Point {
  clientX: number;
  clientY: number;
}

const middleOf = (box: DOMRect): Point => ({
  clientX: box.x + box.width / 2,
  clientY: box.y + box.height / 2,
});

function spanOf([a, b]: TouchList): DOMRect | null {
  return a && b ? new DOMRect(a.clientX, a.clientY, b.clientX - a.clientX, b.clientY - a.clientY) : null;
}

/** Zooms the scroller's one child by button, pinch or Ctrl and the wheel, around the point that is looked at. */
export function useZoom(scrollerRef: RefObject<HTMLElement | null>) {
  const [zoom, setZoom] = useState(1);
  const latest = useRef(1);

  const zoomBy = useCallback(
    (factor: number, around?: Point) => {
      const frame = scrollerRef.current;
      const sheets = frame?.firstElementChild;
      if (!frame || !sheets) return;
      const { clientX, clientY } = around ?? middleOf(frame.getBoundingClientRect());
      const before = sheets.getBoundingClientRect();
      latest.current = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, latest.current * factor));
      frame.style.setProperty('--zoom', String(latest.current));
      const after = sheets.getBoundingClientRect();
      frame.scrollBy(
        after.x + ((clientX - before.x) / before.width) * after.width - clientX,
        after.y + ((clientY - before.y) / before.height) * after.height - clientY,
      );
      setZoom(latest.current);
    },
    [scrollerRef],
  );

  useEffect(() => {
    const frame = scrollerRef.current;
    if (!frame) return;
    const stop = new AbortController();
    // React's own touch and wheel listeners are passive, so they cannot keep the whole page from zooming.
    const options = { passive: false, signal: stop.signal };
    let lastSpread = 0;

    function onTouch(event: TouchEvent) {
      const span = spanOf(event.touches);
      const spread = span ? Math.hypot(span.width, span.height) : 0;
      if (span && event.cancelable) event.preventDefault();
      if (span && lastSpread > 0 && event.type === 'touchmove') zoomBy(spread / lastSpread, middleOf(span));
      lastSpread = spread;
    }
    function onWheel(event: WheelEvent) {
      if (!event.ctrlKey) return;
      event.preventDefault();
      zoomBy(Math.exp(-event.deltaY / 300), event);
    }
    frame.addEventListener('touchstart', onTouch, options);
    frame.addEventListener('touchmove', onTouch, options);
    frame.addEventListener('wheel', onWheel, options);
    return () => stop.abort();
  }, [scrollerRef, zoomBy]);

  return { zoom, zoomBy };
}
