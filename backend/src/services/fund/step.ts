import type { Endpoint } from '@charity/rules/contract/endpoint';
import type { FundMonth, MonthState } from '@charity/rules/contract/fund';
import type { z } from 'zod';
import type { Context, Operator } from '../../core/context';
import { refusal, requireVersion } from '../../core/refusals';
import { fundMonths, type FundMonthRow } from '../../db/schema/fund';
import type { Tx } from '../../db/types';
import { recordAudit } from '../operators/audit';
import { toFundMonth } from './fundMonth';
import { inFundTransaction } from './lock';
import { readMonthRow } from './monthRow';

/** Who is changing which month, from which version of it. */
export interface MonthCall {
  operator: Operator;
  month: string;
  version: number;
}

/** A call's body without its version, which `MonthCall` carries. */
export type Entered<E extends Endpoint & { body: z.ZodType }> = Omit<z.output<E['body']>, 'version'>;

interface Outcome {
  set: Partial<Omit<FundMonthRow, 'month' | 'version'>>;
  /** For the audit log. */
  details?: Record<string, unknown>;
}

interface Step {
  action: string;
  from: MonthState[];
  /** Whether this very call has already gone through. */
  isRepeat?(row: FundMonthRow): boolean;
  apply(fundMonth: FundMonth, tx: Tx, row: FundMonthRow): Outcome | Promise<Outcome>;
}

const NOT_NOW: Record<MonthState, string> = {
  running: 'This month has not ended yet in UTC.',
  open: 'This month is open. Close it first.',
  closed: 'This month is closed and not published. Reopen it to change its revenue.',
  published: 'This month is published. Start a correction to change it.',
  revising: 'This month has a revision in draft. Publish or discard that first.',
};

/** Closing guarantees it, so a gap is a fault of ours and not the caller's. */
export function present<T>(value: T | null): T {
  if (value === null) throw new Error('A closed month has lost its terms or its revenue.');
  return value;
}

export function requireState(fundMonth: FundMonth, allowed: MonthState[]): void {
  if (!allowed.includes(fundMonth.state))
    throw refusal(409, `month_${fundMonth.state}`, NOT_NOW[fundMonth.state]);
}

export function requireUnblocked({ blockers }: FundMonth): void {
  const [first] = blockers;
  if (first) throw refusal(409, first.code, blockers.map(({ message }) => message).join(' '));
}

export function refuseInLatePayment({ state, draft }: FundMonth): void {
  if (state !== 'revising' || draft.kind !== 'late_payment') return;
  throw refusal(
    409,
    'late_payment_only',
    'A late payment only settles a shortfall. Use a correction for this.',
  );
}

/** Every change to a month goes through here: checked against its version and state, stored and logged as one. */
export function takeStep(
  ctx: Context,
  { operator, month, version }: MonthCall,
  step: Step,
): Promise<FundMonth> {
  return inFundTransaction(ctx.db, async (tx) => {
    const at = ctx.clock.now();
    const row = await readMonthRow(tx, month);
    const fundMonth = await toFundMonth(tx, row, at);
    if (step.isRepeat?.(row)) return fundMonth;
    requireVersion(row.version, version);
    requireState(fundMonth, step.from);
    const { set, details } = await step.apply(fundMonth, tx, row);
    const next = { ...row, ...set, version: version + 1 };
    await tx.insert(fundMonths).values(next).onConflictDoUpdate({ target: fundMonths.month, set: next });
    await recordAudit(tx, { operator, at, action: step.action, subject: month, details });
    return toFundMonth(tx, next, at);
  });
}
