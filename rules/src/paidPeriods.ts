import { addMonths, monthOf, monthStart } from './months';

const DAY_MS = 86_400_000;
const MEAN_MONTH_DAYS = 30.436875;

/** It holds from `startsAt` up to, but not including, `endsAt`. */
interface Period {
  startsAt: string;
  endsAt: string;
}

const dayOf = (instantMs: number) => new Date(instantMs).toISOString().slice(0, 10);

export const lengthInDays = ({ startsAt, endsAt }: Period) =>
  (Date.parse(endsAt) - Date.parse(startsAt)) / DAY_MS;

/** People name a period by its first and last days, which are in UTC. */
export const periodOfDays = (firstDay: string, lastDay: string): Period => ({
  startsAt: new Date(firstDay).toISOString(),
  endsAt: new Date(Date.parse(lastDay) + DAY_MS).toISOString(),
});

export const lastDayBefore = (endsAt: string): string => dayOf(Date.parse(endsAt) - 1);

/** A month from 15 March runs to 14 April, and one from 31 January to the end of February. */
export function lastDayAfterMonths(firstDay: string, months: number): string {
  const startOf = (later: number) => monthStart(addMonths(monthOf(firstDay), later)).getTime();
  return dayOf(Math.min(startOf(months) + Date.parse(firstDay) - startOf(0), startOf(months + 1)) - 1);
}

/** The calendar month in which each of its paid months starts. Its length rounds to whole months, one at least. */
export function paidMonthsOf(period: Period): string[] {
  const length = Math.max(1, Math.round(lengthInDays(period) / MEAN_MONTH_DAYS));
  return Array.from({ length }, (_, index) => addMonths(monthOf(period.startsAt), index));
}

/** A renewal may begin on the last day of the period before, as when both are written "15th to 15th". */
export function periodsOverlap(one: Period, other: Period): boolean {
  const endMs = Math.min(Date.parse(one.endsAt), Date.parse(other.endsAt));
  const sharedDays = (endMs - Math.max(Date.parse(one.startsAt), Date.parse(other.startsAt))) / DAY_MS;
  return sharedDays > 1 || sharedDays >= Math.min(lengthInDays(one), lengthInDays(other));
}
