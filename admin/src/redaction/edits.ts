import type { Box, Redaction } from '@charity/rules/proofs/redaction';

/** A longer document is likely a bank statement, most of which is nobody's business. */
const MOST_PAGES_KEPT_UNASKED = 3;
/** Anything smaller was a click, not a drag. */
export const SMALLEST_SIDE = 0.004;

/** What the treasurer has chosen so far. A page keeps its boxes while it is left out. */
export interface Edits {
  kept: number[];
  boxes: Record<number, Box[]>;
}

export interface Point {
  x: number;
  y: number;
}

export const pageNumbers = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

export const firstEdits = (pageCount: number): Edits => ({
  kept: pageCount > MOST_PAGES_KEPT_UNASKED ? [] : pageNumbers(pageCount),
  boxes: {},
});

export const redactionOf = ({ kept, boxes }: Edits): Redaction => ({
  pages: [...kept].sort((a, b) => a - b).map((number) => ({ number, boxes: boxes[number] ?? [] })),
});

const clamp = (value: number, least: number, most: number) => Math.min(Math.max(value, least), most);

export function boxBetween(from: Point, to: Point): Box {
  const [x, y] = [clamp(to.x, 0, 1), clamp(to.y, 0, 1)];
  const [left, top] = [clamp(from.x, 0, x), clamp(from.y, 0, y)];
  return { left, top, width: clamp(from.x, x, 1) - left, height: clamp(from.y, y, 1) - top };
}

export const movedBy = (box: Box, { x, y }: Point): Box => ({
  ...box,
  left: clamp(box.left + x, 0, 1 - box.width),
  top: clamp(box.top + y, 0, 1 - box.height),
});

export const grownBy = (box: Box, { x, y }: Point): Box => ({
  ...box,
  width: clamp(box.width + x, SMALLEST_SIDE, 1 - box.left),
  height: clamp(box.height + y, SMALLEST_SIDE, 1 - box.top),
});
