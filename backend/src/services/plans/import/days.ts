import type { DateOrder } from '@charity/rules/contract/subscribers';
import { z } from 'zod';
import { folded, quoted, RowProblem } from './cells';

// prettier-ignore
const MONTH_NAMES = [
  ['january', 'janvier'], ['february', 'fevrier'], ['march', 'mars'], ['april', 'avril'], ['may', 'mai'],
  ['june', 'juin'], ['july', 'juillet'], ['august', 'aout'], ['september', 'septembre'], ['october', 'octobre'],
  ['november', 'novembre'], ['december', 'decembre'],
];
const TIME_OF_DAY = /(?:[t ,]|at|a)+\d\d?[:h]\d\d.*$/;
const SPREADSHEET_DAY_ZERO_MS = Date.UTC(1899, 11, 30);

function dayOf(year = '', month = '', day = ''): string | undefined {
  const written = `${year.length === 2 ? `20${year}` : year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return written.startsWith('20') && z.regexes.date.test(written) ? written : undefined;
}

/** The day that a cell gives in each order. The two differ only where the day and the month could swap. */
function readingsOf(cell: string): Record<DateOrder, string | undefined> {
  const either = (day?: string) => ({ day_first: day, month_first: day });
  const text = folded(cell.slice(0, 100)).replace(TIME_OF_DAY, '');
  if (/^\d{5}([.,]\d+)?$/.test(text))
    return either(new Date(SPREADSHEET_DAY_ZERO_MS + parseInt(text) * 86_400_000).toISOString().slice(0, 10));

  const numbers = /^(20\d\d)(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const [first = '', second, third] = numbers;
  // The last such word, since the French for Tuesday shortens to the start of March.
  const month = (text.match(/[a-z]{3,}/g) ?? [])
    .map((word) => MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))) + 1)
    .findLast(Boolean);
  if (numbers.length !== (month ? 2 : 3)) return either();
  if (month)
    return either(first.length === 4 ? dayOf(first, `${month}`, second) : dayOf(second, `${month}`, first));
  if (first.length === 4) return either(dayOf(first, second, third));
  return { day_first: dayOf(third, second, first), month_first: dayOf(third, first, second) };
}

/** The only order in which a cell such as 31/01/2027 is a date. */
export function orderShownBy(cell: string): DateOrder | undefined {
  const { day_first, month_first } = readingsOf(cell);
  if (Boolean(day_first) === Boolean(month_first)) return undefined;
  return day_first ? 'day_first' : 'month_first';
}

export function isAmbiguous(cell: string): boolean {
  const { day_first, month_first } = readingsOf(cell);
  return Boolean(day_first && month_first && day_first !== month_first);
}

/** A cell as "2027-01-31". Any time of day is dropped: the day is the one written. */
export function readDay(cell: string, order: DateOrder | undefined): string {
  if (!order && isAmbiguous(cell)) {
    throw new RowProblem(
      `The date ${quoted(cell)} is ambiguous. Choose whether the day or the month comes first.`,
    );
  }
  const readings = readingsOf(cell);
  const day = (order && readings[order]) ?? readings.day_first ?? readings.month_first;
  if (!day) throw new RowProblem(`${quoted(cell)} is not a date. Write it like 2027-01-31.`);
  return day;
}
