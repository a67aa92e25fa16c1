import { MAX_BOXES_PER_PAGE, type Box } from '@charity/rules/proofs/redaction';
import { useEffect, useRef, useState, type KeyboardEvent, type PointerEvent } from 'react';
import { boxBetween, grownBy, movedBy, SMALLEST_SIDE, type Point } from './edits';

/** A third of a line of print on A4. */
const KEY_STEP = 0.005;
const ARROWS: Record<string, Point> = {
  ArrowLeft: { x: -KEY_STEP, y: 0 },
  ArrowRight: { x: KEY_STEP, y: 0 },
  ArrowUp: { x: 0, y: -KEY_STEP },
  ArrowDown: { x: 0, y: KEY_STEP },
};

interface Props {
  boxes: Box[];
  selected: number | null;
  /** The element that explains the keys. */
  helpId: string;
  onSelect: (index: number | null) => void;
  /** An index past the end adds a box. */
  onPut: (index: number, box: Box) => void;
  onRemove: (index: number) => void;
}

interface Drag {
  index: number;
  box: Box;
  boxAt: (pointer: Point) => Box;
}

const percent = (fraction: number) => `${Number((fraction * 100).toFixed(2))}%`;

function pointOf({ clientX, clientY, currentTarget }: PointerEvent): Point {
  const { left, top, width, height } = currentTarget.getBoundingClientRect();
  return { x: (clientX - left) / width, y: (clientY - top) / height };
}

/** Lies over a page. Dragging draws a box, moves one, or resizes it by its corner. */
export function BoxLayer({ boxes, selected, helpId, onSelect, onPut, onRemove }: Props) {
  const layer = useRef<HTMLDivElement>(null);
  const [drag, setDrag] = useState<Drag | null>(null);
  useEffect(
    () => layer.current?.querySelector<HTMLElement>(`[data-index="${selected}"]`)?.focus(),
    [selected],
  );

  function start(event: PointerEvent) {
    // A second finger begins a pinch.
    if (event.button !== 0 || !event.isPrimary) return setDrag(null);
    const target = event.target as HTMLElement;
    const index = Number(target.closest<HTMLElement>('[data-index]')?.dataset.index ?? boxes.length);
    if (index >= MAX_BOXES_PER_PAGE) return;
    const [from, held] = [pointOf(event), boxes[index]];
    const reshape = target.matches('.corner') ? grownBy : movedBy;
    const boxAt = (to: Point) =>
      held ? reshape(held, { x: to.x - from.x, y: to.y - from.y }) : boxBetween(from, to);
    event.currentTarget.setPointerCapture(event.pointerId);
    onSelect(held ? index : null);
    setDrag({ index, box: boxAt(from), boxAt });
  }

  function finish(event: PointerEvent) {
    if (!drag) return;
    const box = drag.boxAt(pointOf(event));
    setDrag(null);
    if (Math.min(box.width, box.height) >= SMALLEST_SIDE) onPut(drag.index, box);
  }

  function press(event: KeyboardEvent, box: Box, index: number) {
    const step = ARROWS[event.key];
    if (step) onPut(index, (event.shiftKey ? grownBy : movedBy)(box, step));
    else if (['Delete', 'Backspace'].includes(event.key)) onRemove(index);
    else return;
    event.preventDefault();
  }

  const shown = drag ? Object.assign([...boxes], { [drag.index]: drag.box }) : boxes;
  return (
    <div
      ref={layer}
      className="box-layer"
      onPointerDown={start}
      onPointerMove={(event) => drag && setDrag({ ...drag, box: drag.boxAt(pointOf(event)) })}
      onPointerUp={finish}
      onPointerCancel={() => setDrag(null)}
    >
      {shown.map((box, index) => {
        const [left, top, width, height] = [box.left, box.top, box.width, box.height].map(percent);
        return (
          <div
            key={index}
            data-index={index}
            className={index === selected ? 'black-box selected' : 'black-box'}
            style={{ left, top, width, height }}
            // Screen readers then pass the arrow keys on.
            role="application"
            aria-label={`Box ${index + 1}: ${left} from the left, ${top} from the top, ${width} wide, ${height} high`}
            aria-describedby={helpId}
            tabIndex={0}
            onFocus={() => onSelect(index)}
            onKeyDown={(event) => press(event, box, index)}
          >
            {index === selected && <span className="corner" />}
          </div>
        );
      })}
    </div>
  );
}
