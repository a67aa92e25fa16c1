import type { FundMonth } from '@charity/rules/contract/fund';
import type { Blocker } from '@charity/rules/fund/draft';
import type { HouseId } from '@charity/rules/houses';

export const STEP_NAMES = { revenue: 'Revenue', split: 'Split', payments: 'Payments', publish: 'Publish' };
type Step = keyof typeof STEP_NAMES;

/** Where each blocker is dealt with. */
const BLOCKED_STEPS: Record<Blocker['code'], Step> = {
  settings_missing: 'revenue',
  revenue_missing: 'revenue',
  month_not_ended: 'split',
  month_not_closed: 'split',
  payment_missing: 'payments',
  proof_missing: 'payments',
  difference_unexplained: 'payments',
  nothing_changed: 'payments',
  text_refused: 'payments',
  reason_missing: 'publish',
};

export const isFrozen = ({ state }: FundMonth) => state !== 'open';

export const isTakenDown = ({ publishedProofs }: FundMonth, sha256: string) =>
  publishedProofs.some((proof) => proof.sha256 === sha256 && proof.takenDown);

export const pathTo = ({ month }: FundMonth, step: Step, houseId?: HouseId | null) =>
  `/months/${month}/${step}${houseId ? `#${houseId}` : ''}`;

export const pathToFix = (fundMonth: FundMonth, { code, houseId }: Blocker) =>
  code === 'settings_missing' ? '/settings' : pathTo(fundMonth, BLOCKED_STEPS[code], houseId);

export const stepsOf = ({ draft }: FundMonth): Step[] =>
  draft.kind === 'late_payment' ? ['payments', 'publish'] : ['revenue', 'split', 'payments', 'publish'];

export function isDone(fundMonth: FundMonth, step: Step): boolean {
  if (step === 'revenue') return fundMonth.figures !== null;
  if (step === 'publish' || !isFrozen(fundMonth)) return false;
  return !fundMonth.blockers.some(({ code }) => BLOCKED_STEPS[code] === step);
}

/** Where an operator picks a month up again. */
export const currentStep = (fundMonth: FundMonth): Step =>
  stepsOf(fundMonth).find((step) => !isDone(fundMonth, step)) ?? 'publish';

/** The server names what blocks the next step only, so an open month's list gains the closing itself. */
export function blockersOf(fundMonth: FundMonth): Blocker[] {
  if (isFrozen(fundMonth) || fundMonth.blockers.some(({ code }) => code === 'month_not_closed'))
    return fundMonth.blockers;
  return [
    ...fundMonth.blockers,
    { code: 'month_not_closed', message: 'Check the split and close the month.', houseId: null },
  ];
}
