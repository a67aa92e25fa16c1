import { useRef } from 'react';
import type { PdfPage } from '../viewer/openPdf';
import { PdfSheet } from '../viewer/PdfSheet';

interface Props {
  pages: PdfPage[];
  shown: number;
  kept: number[];
  onShow: (number: number) => void;
  onKeep: (kept: number[]) => void;
  onFailure: (error: unknown) => void;
}

export function PageList({ pages, shown, kept, onShow, onKeep, onFailure }: Props) {
  const list = useRef<HTMLOListElement>(null);
  function keep(number: number, isKept: boolean) {
    onKeep(isKept ? [...kept, number] : kept.filter((other) => other !== number));
    if (isKept) onShow(number);
  }

  return (
    <ol ref={list} className="page-list" aria-label="Pages">
      {pages.map((page) => {
        const { number } = page;
        return (
          <li key={number}>
            <button
              type="button"
              aria-label={`Show page ${number}`}
              aria-current={number === shown}
              onClick={() => onShow(number)}
            >
              <PdfSheet page={page} label={`Page ${number}`} scroller={list} onFailure={onFailure} />
            </button>
            <label className="checkbox">
              <input
                type="checkbox"
                checked={kept.includes(number)}
                onChange={(event) => keep(number, event.target.checked)}
              />
              <span>
                <span className="unseen">Keep page </span>
                {number}
              </span>
            </label>
          </li>
        );
      })}
    </ol>
  );
}
