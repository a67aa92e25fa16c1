import { z } from 'zod';

export const MAX_SOURCE_PAGES = 200;
/** Each is stored as a picture of a few hundred kilobytes. */
export const MAX_KEPT_PAGES = 50;
export const MAX_BOXES_PER_PAGE = 100;

const fraction = z.number().min(0).max(1);
const extent = z.number().positive().max(1);

/** In fractions of the page as it is displayed, from its top left corner. */
const box = z.strictObject({ left: fraction, top: fraction, width: extent, height: extent });
export type Box = z.infer<typeof box>;

/** The pages to keep, numbered from 1, and what to black out on each. A photo is one page. */
export const redaction = z.strictObject({
  pages: z
    .array(z.strictObject({ number: z.int().min(1), boxes: z.array(box).max(MAX_BOXES_PER_PAGE) }))
    .min(1, 'Keep at least one page.')
    .max(MAX_KEPT_PAGES, `Keep at most ${MAX_KEPT_PAGES} pages.`)
    // A page listed twice would show in one copy what the other hides.
    .refine(
      (pages) => new Set(pages.map(({ number }) => number)).size === pages.length,
      'List each page once.',
    ),
});
export type Redaction = z.infer<typeof redaction>;

/** The whole pixels that a box touches, so that no sliver of what it hides is left at its edge. */
export function pixelsUnder(drawn: Box, picture: { width: number; height: number }): Box {
  function span(start: number, length: number, sidePx: number) {
    const first = Math.min(Math.floor(start * sidePx), sidePx - 1);
    return [first, Math.max(1, Math.min(Math.ceil((start + length) * sidePx), sidePx) - first)] as const;
  }
  const [left, width] = span(drawn.left, drawn.width, picture.width);
  const [top, height] = span(drawn.top, drawn.height, picture.height);
  return { left, top, width, height };
}
