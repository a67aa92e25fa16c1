import type { PaidPeriodInput } from '@charity/rules/contract/plans';
import type { DateOrder, ImportPreview } from '@charity/rules/contract/subscribers';
import { lastDayBefore, paidMonthsOf } from '@charity/rules/paidPeriods';
import type { Context } from '../../../core/context';
import { monthsPaidByDeletedAccounts } from '../../fund/directDonations';
import { overlapFinder } from '../paidPlans';
import { quoted, RowProblem } from './cells';
import { isAmbiguous, orderShownBy } from './days';
import { memberFinder, type Payer } from './members';
import { periodOf } from './periods';
import { readTable, type Row } from './table';

/** Beyond this, a first day is more likely misread or mistyped than meant. */
const MAX_YEARS_AWAY = 2;

/** Unless the operator chose an order, the file's own is used, provided that all its rows agree on one. */
function settleDateOrder(rows: Row[], chosen?: DateOrder) {
  const dates = rows.flatMap((row) => [row['first day'], row['last day']].map((cell) => ({ cell, row })));
  const ambiguous = dates.find(({ cell }) => isAmbiguous(cell));
  if (chosen || !ambiguous) return { order: chosen, hasAmbiguousDates: Boolean(ambiguous) };
  const shown = dates.map(({ cell }) => orderShownBy(cell));
  const order = shown.find(Boolean);
  const telling = dates[shown.indexOf(order)];
  if (!order || !telling || shown.some((other) => other && other !== order))
    return { hasAmbiguousDates: true };
  const named = ({ cell, row }: typeof telling) => `${quoted(cell)} in row ${row.number}`;
  const note = `Dates such as ${named(ambiguous)} are read ${order.replace('_', ' ')}, like ${named(telling)}.`;
  return { order, hasAmbiguousDates: true, note };
}

/** Nothing, if `period` only repeats the other. The same days under another reference are a second payment. */
function clashWith(
  { startsAt, endsAt, reference }: PaidPeriodInput,
  period: PaidPeriodInput,
): string | undefined {
  const isSamePayment = !reference || !period.reference || reference === period.reference;
  if (isSamePayment && startsAt === period.startsAt && endsAt === period.endsAt) return undefined;
  const days = `${startsAt.slice(0, 10)} to ${lastDayBefore(endsAt)}`;
  const under = reference && `, under ${quoted(reference)}`;
  return `This member has already paid for ${days}${under}. A renewal can start on ${endsAt.slice(0, 10)}.`;
}

function remoteness({ startsAt }: PaidPeriodInput, now: Date): string | undefined {
  if (Math.abs(Date.parse(startsAt) - now.getTime()) <= MAX_YEARS_AWAY * 365 * 86_400_000) return undefined;
  return `Its first day, ${startsAt.slice(0, 10)}, is more than ${MAX_YEARS_AWAY} years from today.`;
}

/** Whoever leaves and comes back with the same address would otherwise have their old rows donate again. */
function earlierAccountDoubt(period: PaidPeriodInput, { createdAt }: Payer, paidByDeleted: string[]) {
  const isBeforeAccount = period.startsAt.slice(0, 10) < createdAt.toISOString().slice(0, 10);
  const mayBeCounted =
    isBeforeAccount &&
    period.plan === 'solidaire' &&
    paidMonthsOf(period).every((month) => paidByDeleted.includes(month));
  return mayBeCounted
    ? 'It starts before this account was made, and may be counted under a deleted one. If not, record it on the runner’s page.'
    : undefined;
}

export async function previewPeriods(
  { db, clock }: Context,
  csv: string,
  chosenOrder?: DateOrder,
): Promise<ImportPreview> {
  const { rows, columnNames } = readTable(csv);
  const { order, hasAmbiguousDates, note } = settleDateOrder(rows, chosenOrder);
  const findMember = await memberFinder(db, rows);
  const problems: ImportPreview['problems'] = [];
  const matched = rows.flatMap((row) => {
    try {
      return { row: row.number, member: findMember(row), ...periodOf(row, order) };
    } catch (error) {
      if (!(error instanceof RowProblem)) throw error;
      problems.push({ row: row.number, message: error.message });
      return [];
    }
  });

  const findOverlap = await overlapFinder(
    db,
    matched.map(({ member }) => member.id),
  );
  const paidByDeleted = await monthsPaidByDeletedAccounts(db);
  const periods = matched.filter(({ row, member, ...period }) => {
    const other = findOverlap({ ...period, userId: member.id });
    const message = other
      ? clashWith(other, period)
      : (remoteness(period, clock.now()) ?? earlierAccountDoubt(period, member, paidByDeleted));
    if (message) problems.push({ row, message });
    return !other && !message;
  });

  const columns = [...columnNames].map(([column, name]) => `${quoted(name)} as the ${column}`);
  const hasLengths = columnNames.has('last day') || columnNames.has('months');
  return {
    notes: [`Reading ${columns.join(', ')}.`].concat(
      hasLengths ? [] : 'With no last day, each row pays for one month.',
      note ?? [],
    ),
    hasAmbiguousDates,
    dateOrder: order,
    periods,
    repeatCount: rows.length - periods.length - problems.length,
    problems: problems.sort((a, b) => a.row - b.row),
  };
}
