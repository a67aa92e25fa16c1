import { add, chevronDown, chevronUp, documentTextOutline, downloadOutline, remove } from 'ionicons/icons';
import { use, useCallback, useRef, useState } from 'react';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import type { Content, Opened } from './openProof';
import { PdfSheet } from './PdfSheet';
import { usePaging } from './usePaging';
import { MAX_ZOOM, MIN_ZOOM, useZoom } from './useZoom';
import { wording, type Failure } from './wording';

const ZOOM_STEP = 1.5;

export function Viewer({ opening }: { opening: Promise<Opened> }) {
  const opened = use(opening);
  const [hasFailed, setHasFailed] = useState(false);
  const onFailure = useCallback((error: unknown) => {
    console.error(error);
    setHasFailed(true);
  }, []);

  if ('failure' in opened) return <Problem {...opened} />;
  if (hasFailed) return <Problem failure="undrawable" downloadUrl={opened.downloadUrl} />;
  return <Sheets {...opened} onFailure={onFailure} />;
}

function Problem({ failure, downloadUrl }: { failure: Failure; downloadUrl?: string }) {
  return (
    <div className="viewer-message">
      <Icon icon={documentTextOutline} />
      <p role="alert">{wording.failures[failure]}</p>
      {failure === 'unreachable' && (
        <Button look="main" onClick={() => location.reload()}>
          {wording.retry}
        </Button>
      )}
      {downloadUrl && <DownloadLink url={downloadUrl} look="main" />}
    </div>
  );
}

function DownloadLink({ url, look }: { url: string; look: 'main' | 'quiet' }) {
  // A web view reports a plain link to the app, which saves it; one marked "download" may go unreported.
  const download = url.startsWith('blob:') ? 'proof' : undefined;
  return (
    <a className={`button ${look}`} href={url} download={download} aria-label={wording.download}>
      <Icon icon={downloadOutline} />
      <span className="wide-only">{wording.download}</span>
    </a>
  );
}

interface SheetsProps {
  content: Content;
  downloadUrl: string;
  onFailure: (error: unknown) => void;
}

function Sheets({ content, downloadUrl, onFailure }: SheetsProps) {
  const scroller = useRef<HTMLDivElement>(null);
  const { zoom, zoomBy } = useZoom(scroller);
  const { page, goTo, onScroll } = usePaging(scroller);
  const pages = 'pages' in content ? content.pages : [];
  const percent = `${Math.round(zoom * 100)}%`;

  return (
    <>
      <div
        ref={scroller}
        className="scroller"
        role="region"
        aria-label={wording.document}
        tabIndex={0}
        onScroll={onScroll}
        onDoubleClick={(event) => zoomBy(zoom > 1 ? 1 / zoom : 2.5, event)}
      >
        <div className="sheets">
          {'imageUrl' in content && (
            <img className="sheet" src={content.imageUrl} alt={wording.title} onError={onFailure} />
          )}
          {pages.map((pdfPage) => (
            <PdfSheet
              key={pdfPage.number}
              page={pdfPage}
              label={wording.page(pdfPage.number, pages.length)}
              scroller={scroller}
              onFailure={onFailure}
            />
          ))}
        </div>
      </div>
      <div className="toolbar" role="group" aria-label={wording.controls}>
        {pages.length > 1 && (
          <div>
            <Button
              look="quiet"
              icon={chevronUp}
              aria-label={wording.previousPage}
              disabled={page === 1}
              onClick={() => goTo(page - 1)}
            />
            <span role="status">
              {page} / {pages.length}
            </span>
            <Button
              look="quiet"
              icon={chevronDown}
              aria-label={wording.nextPage}
              disabled={page === pages.length}
              onClick={() => goTo(page + 1)}
            />
          </div>
        )}
        <div>
          <Button
            look="quiet"
            icon={remove}
            aria-label={wording.zoomOut}
            disabled={zoom <= MIN_ZOOM}
            onClick={() => zoomBy(1 / ZOOM_STEP)}
          />
          <span className="wide-only">
            <Button look="quiet" aria-label={`${percent}, ${wording.fit}`} onClick={() => zoomBy(1 / zoom)}>
              {percent}
            </Button>
          </span>
          <Button
            look="quiet"
            icon={add}
            aria-label={wording.zoomIn}
            disabled={zoom >= MAX_ZOOM}
            onClick={() => zoomBy(ZOOM_STEP)}
          />
        </div>
        <DownloadLink url={downloadUrl} look="quiet" />
      </div>
    </>
  );
}
