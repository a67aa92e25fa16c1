import { MAX_KEPT_PAGES, type Box } from '@charity/rules/proofs/redaction';
import { useEffect, useEffectEvent, useState } from 'react';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { Notice } from '../components/Notice';
import { countOf } from '../utils/words';
import type { Content } from '../viewer/openProof';
import { firstEdits, pageNumbers, redactionOf, type Edits } from './edits';
import { openFile } from './openFile';
import { PageEditor } from './PageEditor';
import { PageList } from './PageList';
import './redaction.css';

interface Props {
  file: File;
  /** From an earlier visit. */
  edits?: Edits;
  onDone: (edits: Edits) => void;
  onClose: (edits: Edits) => void;
}

function summaryOf(edits: Edits, pageCount: number): string {
  const { pages } = redactionOf(edits);
  if (pages.length === 0) return 'Tick the pages that show the payment.';
  if (pages.length > MAX_KEPT_PAGES) return `Keep at most ${MAX_KEPT_PAGES} pages.`;
  const boxCount = pages.flatMap(({ boxes }) => boxes).length;
  const hidden = boxCount === 0 ? 'Nothing hidden' : `${countOf(boxCount, 'area')} hidden`;
  return pageCount === 1 ? hidden : `${pages.length} of ${pageCount} pages kept · ${hidden}`;
}

function Editor({ file, content, edits: earlier, onDone, onClose }: Props & { content: Content }) {
  const pages = 'pages' in content ? content.pages : [];
  const pageCount = Math.max(1, pages.length);
  const [edits, setEdits] = useState(earlier ?? firstEdits(pageCount));
  const { kept } = edits;
  const [shown, setShown] = useState(kept[0] ?? 1);
  const [failure, setFailure] = useState<unknown>();
  const keep = (numbers: number[]) => setEdits({ ...edits, kept: numbers });
  const isAllKept = kept.length === pageCount;

  function setBoxes(boxes: Box[]) {
    // Nobody redacts a page in order to leave it out.
    const isFirstBox = boxes.length > 0 && !edits.boxes[shown]?.length;
    setEdits({
      kept: isFirstBox ? [...new Set([...kept, shown])] : kept,
      boxes: { ...edits.boxes, [shown]: boxes },
    });
  }

  return (
    <Dialog title={file.name} isWide onClose={() => onClose(edits)}>
      {failure !== undefined && (
        <Notice tone="bad">
          A page cannot be shown here. Do not keep it unseen: upload a screenshot of it.
        </Notice>
      )}
      <div className="redaction">
        {pageCount > 1 && (
          <PageList
            pages={pages}
            shown={shown}
            kept={kept}
            onShow={setShown}
            onKeep={keep}
            onFailure={setFailure}
          />
        )}
        <PageEditor
          key={shown}
          content={content}
          number={shown}
          boxes={edits.boxes[shown] ?? []}
          onChange={setBoxes}
          onFailure={setFailure}
        />
      </div>
      <div className="redaction-foot">
        <p className="grow small" role="status">
          {summaryOf(edits, pageCount)}
        </p>
        {pageCount > 1 && (
          <Button look="quiet" onClick={() => keep(isAllKept ? [shown] : pageNumbers(pageCount))}>
            {isAllKept ? `Only page ${shown}` : 'Keep all'}
          </Button>
        )}
        <Button
          look="main"
          disabled={kept.length === 0 || kept.length > MAX_KEPT_PAGES}
          onClick={() => onDone(edits)}
        >
          Add this proof
        </Button>
      </div>
    </Dialog>
  );
}

/** Lets the treasurer choose what anyone will see of a file, before it is sent. It appears once the file is open. */
export function RedactionDialog({
  onUnreadable,
  ...props
}: Props & { onUnreadable: (error: unknown) => void }) {
  const [content, setContent] = useState<Content>();
  const giveUp = useEffectEvent(onUnreadable);
  useEffect(() => {
    const use = new AbortController();
    openFile(props.file, use.signal).then(
      setContent,
      (error: unknown) => use.signal.aborted || giveUp(error),
    );
    return () => use.abort();
  }, [props.file]);
  return content && <Editor {...props} content={content} />;
}
