import { useEffect, useRef, useState, type RefObject } from 'react';
import type { PdfPage } from './openPdf';

/** iOS draws nothing at all on a canvas much larger than this. */
const MAX_CANVAS_PIXELS = 12_000_000;
/** While a pinch lasts, the last picture is stretched instead of being painted again. */
const SETTLE_MS = 120;

interface Props {
  page: PdfPage;
  label: string;
  scroller: RefObject<HTMLElement | null>;
  onFailure: (error: unknown) => void;
}

function paint(page: PdfPage, widthPx: number) {
  const { width, height } = page.getViewport({ scale: 1 });
  const sharpScale = (widthPx * Math.max(2, devicePixelRatio)) / width;
  const viewport = page.getViewport({
    scale: Math.min(sharpScale, Math.sqrt(MAX_CANVAS_PIXELS / (width * height))),
  });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
  });
  return { canvas, task: page.render({ canvas, viewport }) };
}

/** pdf.js's own getTextContent iterates a stream in a way that Safari lacks. */
async function textOf(page: PdfPage): Promise<string> {
  const reader = (page.streamTextContent() as ReadableStream<{ items: { str?: string }[] }>).getReader();
  const words: string[] = [];
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    words.push(...chunk.value.items.map((item) => item.str ?? ''));
  }
  return words.join(' ');
}

/** One page. It holds a picture only while it is near the screen, so a long document costs no more than a short one. */
export function PdfSheet({ page, label, scroller, onFailure }: Props) {
  const picture = useRef<HTMLDivElement>(null);
  const [isNear, setIsNear] = useState(false);
  const [widthPx, setWidthPx] = useState(0);
  const [text, setText] = useState('');
  const { width, height } = page.getViewport({ scale: 1 });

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
    let painting: ReturnType<typeof paint> | undefined;
    const start = () => {
      const { canvas, task } = (painting = paint(page, widthPx));
      task.promise.then(
        () => picture.current?.replaceChildren(canvas),
        (error: Error) => error.name === 'RenderingCancelledException' || onFailure(error),
      );
    };
    const timer = setTimeout(start, picture.current?.firstChild ? SETTLE_MS : 0);
    return () => {
      clearTimeout(timer);
      painting?.task.cancel();
    };
  }, [page, isNear, widthPx, onFailure]);

  useEffect(() => {
    if (isNear) textOf(page).then(setText, onFailure);
  }, [page, isNear, onFailure]);

  return (
    <div className="sheet">
      <div ref={picture} role="img" aria-label={label} style={{ aspectRatio: width / height }} />
      <p className="unseen">{text}</p>
    </div>
  );
}
