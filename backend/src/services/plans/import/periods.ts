import { paidPeriodInput, supportPlanId, type PaidPeriodInput } from '@charity/rules/contract/plans';
import type { DateOrder } from '@charity/rules/contract/subscribers';
import { lastDayAfterMonths, periodOfDays } from '@charity/rules/paidPeriods';
import { folded, NOT_UTF8, quoted, RowProblem } from './cells';
import { readDay } from './days';
import type { Row } from './table';

const PAID =
  /^(paid|succe|complete|settled|captured|confirm|received|activ|actif|ok|paye|regle|reussi|valide|encaisse|termine|recu\b)/;
const LONGER_THAN_A_MONTH = /year|annu|quarter|trimestr|\ban\b|([2-9]|1\d) ?(months|mois)/;

function planOf(cell: string) {
  const [plan, another] = supportPlanId.options.filter((name) => folded(cell).includes(name));
  if (plan && !another) return plan;
  throw new RowProblem(
    `${cell ? `${quoted(cell)} is not a plan` : 'It has no plan'}. Write Essentiel or Solidaire.`,
  );
}

function monthsOf({ months, plan }: Row): number {
  if (!months && LONGER_THAN_A_MONTH.test(folded(plan)))
    throw new RowProblem(`Give the last day of ${quoted(plan)}.`);
  const count = Number(folded(months || '1').replace(',', '.'));
  if (Number.isInteger(count) && count >= 1 && count <= 12) return count;
  throw new RowProblem(`${quoted(months)} is not a number of months from 1 to 12.`);
}

export function periodOf(row: Row, order: DateOrder | undefined): PaidPeriodInput {
  const { status, reference } = row;
  // A payment page's export lists failed and refunded payments among the others.
  if (status && !PAID.test(folded(status)))
    throw new RowProblem(`Its status is ${quoted(status)}, not “Paid”.`);
  if (reference.includes('\ufffd')) throw new RowProblem(NOT_UTF8);
  if (!row['first day']) throw new RowProblem('It has no first day.');
  const plan = planOf(row.plan);
  const firstDay = readDay(row['first day'], order);
  const lastDay = row['last day']
    ? readDay(row['last day'], order)
    : lastDayAfterMonths(firstDay, monthsOf(row));
  const { data, error } = paidPeriodInput.safeParse({ plan, ...periodOfDays(firstDay, lastDay), reference });
  if (data) return data;
  const [issue] = error.issues;
  throw new RowProblem(
    `${issue?.path[0] === 'reference' ? 'Its reference' : `${firstDay} to ${lastDay}`}: ${issue?.message}`,
  );
}
