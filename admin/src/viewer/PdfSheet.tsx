import { useEffect, useRef, useState, type RefObject } from 'react';
import type { PdfPage } from './openPdf';
import './sheet.css';

/** While a pinch lasts, the last picture is stretched instead of being painted again. */
const SETTLE_MS = 120;

interface Props {
  page: PdfPage;
  label: string;
  scroller: RefObject<HTMLElement | null>;
  onFailure: (error: unknown) => void;
}

/** One page. It holds a picture only while it is near the screen, so a long document costs no more than a short one. */
export function PdfSheet({ page, label, scroller, onFailure }: Props) {
  const picture = useRef<HTMLDivElement>(null);
  const [isNear, setIsNear] = useState(false);
  const [widthPx, setWidthPx] = useState(0);
  const [text, setText] = useState('');

  useEffect(() => {
    const element = picture.current;
    if (!element) return;
    const nearness = new IntersectionObserver(
      (entries) => setIsNear(entries.at(-1)?.isIntersecting ?? false),
      {
        root: scroller.current,
        rootMargin: '50%',
      },
    );
    const size = new ResizeObserver(() => setWidthPx(element.clientWidth));
    nearness.observe(element);
    size.observe(element);
    return () => [nearness, size].forEach((observer) => observer.disconnect());
  }, [scroller]);

  useEffect(() => {
    if (!isNear || widthPx === 0) return picture.current?.replaceChildren();
    const painting = new AbortController();
    const start = () =>
      void page.paint(widthPx, painting.signal).then(
        (canvas) => picture.current?.replaceChildren(canvas),
        (error: unknown) => painting.signal.aborted || onFailure(error),
      );
    const timer = setTimeout(start, picture.current?.firstChild ? SETTLE_MS : 0);
    return () => {
      clearTimeout(timer);
      painting.abort();
    };
  }, [page, isNear, widthPx, onFailure]);

  useEffect(() => {
    if (isNear) page.text().then(setText, onFailure);
  }, [page, isNear, onFailure]);

  return (
    <div className="sheet">
      <div ref={picture} role="img" aria-label={label} style={{ aspectRatio: page.aspectRatio }} />
      <p className="unseen">{text}</p>
    </div>
  );
}
