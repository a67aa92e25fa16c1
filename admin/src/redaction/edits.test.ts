import { pixelsUnder, redaction } from '@charity/rules/proofs/redaction';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boxBetween, firstEdits, grownBy, movedBy, redactionOf, SMALLEST_SIDE } from './edits';

const coordinate = fc.integer({ min: -500, max: 1500 }).map((thousandths) => thousandths / 1000);
const point = fc.record({ x: coordinate, y: coordinate });

test('however a box is dragged, the server accepts it and finds it on the picture', () => {
  fc.assert(
    fc.property(point, point, point, point, (from, to, move, growth) => {
      const drawn = boxBetween(from, to);
      fc.pre(Math.min(drawn.width, drawn.height) >= SMALLEST_SIDE);
      const boxes = [drawn, grownBy(movedBy(drawn, move), growth)];
      redaction.parse(redactionOf({ kept: [1], boxes: { 1: boxes } }));
      for (const box of boxes.map((each) => pixelsUnder(each, { width: 333, height: 77 }))) {
        expect(box.left + box.width).toBeLessThanOrEqual(333);
        expect(box.top + box.height).toBeLessThanOrEqual(77);
      }
    }),
    { seed: 12 },
  );
});

test('kept pages go in their own order, and a long document starts with none', () => {
  expect(redactionOf({ kept: [10, 2], boxes: {} }).pages.map(({ number }) => number)).toEqual([2, 10]);
  expect([firstEdits(2).kept, firstEdits(20).kept]).toEqual([[1, 2], []]);
});
