import type { CheckedInputOf } from '@charity/rules/contract/endpoint';
import type { PaymentOptions } from '@charity/rules/contract/plans';
import type { PlanSettings, savePlanSettings } from '@charity/rules/contract/subscribers';
import { isZero } from '@charity/rules/fund/money';
import { parseAmount } from '@charity/rules/fund/typedNumbers';
import { memberReferenceOf, paymentUrlFor } from '@charity/rules/memberReference';
import { perPlan } from '@charity/rules/plans';
import { desc } from 'drizzle-orm';
import type { Context, Operator } from '../../core/context';
import { invalid, requireVersion } from '../../core/refusals';
import { planSettings } from '../../db/schema/planSettings';
import type { Db } from '../../db/types';
import { inFundTransaction } from '../fund/lock';
import { accepted, readFundSettings } from '../fund/settings';
import { recordAudit } from '../operators/audit';

export async function readPlanSettings(db: Db): Promise<PlanSettings> {
  const [row] = await db.select().from(planSettings).orderBy(desc(planSettings.version)).limit(1);
  if (row) return { ...row.values, version: row.version };
  const { currency } = await readFundSettings(db);
  return {
    version: 0,
    currency,
    plans: perPlan(() => ({ price: null, paymentLink: null })),
    linksOnPhones: false,
  };
}

type TypedSettings = CheckedInputOf<typeof savePlanSettings>['body'];

const parsePlans = ({ plans, currency }: TypedSettings): PlanSettings['plans'] =>
  perPlan((plan) => {
    const { price: typed, paymentLink } = plans[plan];
    if (!typed.trim() && !paymentLink) return { price: null, paymentLink: null };
    const field = `plans.${plan}.price`;
    const price = accepted(field, parseAmount(typed, currency));
    if (isZero(price)) throw invalid(field, 'A price must be more than zero.');
    return { price, paymentLink: paymentLink || null };
  });

export function updatePlanSettings(
  ctx: Context,
  operator: Operator,
  typed: TypedSettings,
): Promise<PlanSettings> {
  return inFundTransaction(ctx.db, async (tx) => {
    const { version, ...before } = await readPlanSettings(tx);
    requireVersion(version, typed.version);
    const after = { currency: typed.currency, plans: parsePlans(typed), linksOnPhones: typed.linksOnPhones };
    await tx.insert(planSettings).values({ version: version + 1, values: after });
    const details = { before, after };
    await recordAudit(tx, {
      operator,
      at: ctx.clock.now(),
      action: 'prices_changed',
      subject: 'prices',
      details,
    });
    return { ...after, version: version + 1 };
  });
}

export async function readPaymentOptions({ db }: Context, userId: string): Promise<PaymentOptions> {
  const { currency, plans, linksOnPhones } = await readPlanSettings(db);
  const reference = memberReferenceOf(userId);
  const offers = perPlan((plan) => {
    const { price, paymentLink } = plans[plan];
    return { price, paymentUrl: paymentLink && paymentUrlFor(paymentLink, reference) };
  });
  return { reference, currency, plans: offers, linksOnPhones };
}
