import { toLatinDigits } from '@charity/rules/digits';

/** Why one row cannot be imported. The other rows still can. */
export class RowProblem extends Error {}

/** A cell without its case, accents or digit shapes, for comparing with a known word. */
export const folded = (cell: string) =>
  toLatinDigits(cell).normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

/** A cell as a message quotes it. */
export const quoted = (cell: string) => `“${cell.length > 60 ? `${cell.slice(0, 60)}…` : cell}”`;

export const NOT_UTF8 = 'Save the file as “CSV UTF-8”: its accents cannot be read.';
