import { z } from 'zod';
import { month as monthField } from '../contract/fields';
import { addMonths, monthStart } from '../months';

export const MAX_PLEDGE_DAYS = 90;
const DAY_MS = 86_400_000;

/**
 * The operator's promises to publish each month within so many days of its end, oldest first; null withdraws the
 * promise. Earlier ones are kept, so that loosening the pledge cannot excuse a month that has already ended.
 */
export const pledges = z.array(z.object({ fromMonth: monthField, withinDays: z.int().nullable() }));
export type Pledges = z.infer<typeof pledges>;

export const pledgedDays = (made: Pledges): number | null => made.at(-1)?.withinDays ?? null;

/** A pledge can be changed freely until the first month that it covers has ended. */
export function withPledge(made: Pledges, withinDays: number | null, currentMonth: string): Pledges {
  const earlier = made.filter(({ fromMonth }) => fromMonth < currentMonth);
  return pledgedDays(earlier) === withinDays
    ? earlier
    : [...earlier, { fromMonth: currentMonth, withinDays }];
}

/**
 * The last UTC day on which a month is on time, and whether it missed that day; null where nothing was pledged.
 * A month from before the first pledge is held to it for as long as it stays unpublished.
 */
export function deadlineOf(
  made: Pledges,
  month: string,
  nowMs: number,
  firstPublishedAt?: string,
): { dueOn: string; isLate: boolean } | null {
  const standing = made.filter(({ fromMonth }) => fromMonth <= month);
  const withinDays = pledgedDays(standing.length > 0 || firstPublishedAt ? standing : made.slice(0, 1));
  if (withinDays === null) return null;
  const lateFromMs = monthStart(addMonths(month, 1)).getTime() + withinDays * DAY_MS;
  return {
    dueOn: new Date(lateFromMs - 1).toISOString().slice(0, 10),
    isLate: (firstPublishedAt ? Date.parse(firstPublishedAt) : nowMs) >= lateFromMs,
  };
}
