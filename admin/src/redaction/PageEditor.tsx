import { MAX_BOXES_PER_PAGE, type Box } from '@charity/rules/proofs/redaction';
import { add, contractOutline, expandOutline, trashOutline } from 'ionicons/icons';
import { useId, useRef, useState } from 'react';
import { Button } from '../components/Button';
import type { Content } from '../viewer/openProof';
import { PdfSheet } from '../viewer/PdfSheet';
import { BoxLayer } from './BoxLayer';
import { movedBy } from './edits';

/** About the size of an IBAN on A4, centred on the top left corner. */
const NEW_BOX = { left: -0.18, top: -0.0125, width: 0.36, height: 0.025 };

interface Props {
  content: Content;
  number: number;
  boxes: Box[];
  onChange: (boxes: Box[]) => void;
  onFailure: (error: unknown) => void;
}

export function PageEditor({ content, number, boxes, onChange, onFailure }: Props) {
  const helpId = useId();
  const scroller = useRef<HTMLDivElement>(null);
  const addButton = useRef<HTMLButtonElement>(null);
  const [selected, setSelected] = useState<number | null>(null);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const page = 'pages' in content && content.pages[number - 1];

  function put(index: number, box: Box) {
    onChange(Object.assign([...boxes], { [index]: box }));
    setSelected(index);
  }

  function remove(index: number | null) {
    onChange(boxes.filter((_, other) => other !== index));
    setSelected(null);
    addButton.current?.focus();
  }

  function addInView() {
    const view = scroller.current;
    if (!view) return;
    const x = (view.scrollLeft + view.clientWidth / 2) / view.scrollWidth;
    const y = (view.scrollTop + view.clientHeight / 2) / view.scrollHeight;
    put(boxes.length, movedBy(NEW_BOX, { x, y }));
  }

  return (
    <div className="page-editor">
      <div className="tools">
        <Button
          ref={addButton}
          look="quiet"
          icon={add}
          isBusy={boxes.length >= MAX_BOXES_PER_PAGE}
          onClick={addInView}
        >
          Add a box
        </Button>
        <p id={helpId} className="second small">
          {selected === null
            ? 'Drag over account numbers, balances and people’s names.'
            : 'Arrow keys move it, Shift and arrows resize it, Delete removes it.'}
        </p>
        <Button
          look="quiet"
          icon={trashOutline}
          aria-label="Remove the box"
          disabled={selected === null}
          onClick={() => remove(selected)}
        />
        <Button
          look="quiet"
          icon={isEnlarged ? contractOutline : expandOutline}
          aria-label="Enlarge the page"
          aria-pressed={isEnlarged}
          onClick={() => setIsEnlarged(!isEnlarged)}
        />
      </div>
      <div ref={scroller} className="page-view" role="region" aria-label={`Page ${number}`} tabIndex={0}>
        <div className={isEnlarged ? 'paper enlarged' : 'paper'}>
          {'imageUrl' in content && <img className="sheet" src={content.imageUrl} alt="The proof" />}
          {page && (
            <PdfSheet page={page} label={`Page ${number}`} scroller={scroller} onFailure={onFailure} />
          )}
          <BoxLayer
            boxes={boxes}
            selected={selected}
            helpId={helpId}
            onSelect={setSelected}
            onPut={put}
            onRemove={remove}
          />
        </div>
      </div>
    </div>
  );
}
