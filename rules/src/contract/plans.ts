import { z } from 'zod';
import { currency, decimal } from '../fund/statement';
import { lengthInDays } from '../paidPeriods';
import { pointConfig } from '../scoring/config';
import { endpoint } from './endpoint';
import { done, id, idParams, instant, planId, text } from './fields';

export const MAX_SANDBOX_DAYS = 35;
const MAX_PAID_DAYS = 400;

export const supportPlanId = planId.exclude(['free']);
export type SupportPlanId = z.infer<typeof supportPlanId>;
export const byPlan = <T extends z.ZodType>(value: T) => z.object({ essentiel: value, solidaire: value });

/** A sandbox period unlocks what its plan offers, but only a paid one counts as money. */
const planSource = z.enum(['sandbox', 'paid']);

export const entitlement = z.object({ plan: supportPlanId, expiresAt: instant });
export type Entitlement = z.infer<typeof entitlement>;

const planStatus = z.object({
  plan: planId,
  planExpiresAt: instant.nullable(),
  source: planSource.nullable(),
  /** The sandbox plan that is due again, and when; null if there is none or it was cancelled. */
  renewal: z.object({ plan: supportPlanId, at: instant }).nullable(),
  /** What each plan adds to distance points today, for the paywall. */
  planBonusPct: pointConfig.shape.planBonusPct,
});
export type PlanStatus = z.infer<typeof planStatus>;

export const getPlanStatus = endpoint({
  method: 'GET',
  path: '/me/plan',
  access: 'member',
  summary: "The account's plan",
  response: planStatus,
});

const paymentOptions = z.object({
  /** Names this member in a payment. Each `paymentUrl` carries it. */
  reference: z.string(),
  currency,
  plans: byPlan(z.object({ price: decimal.nullable(), paymentUrl: z.string().nullable() })),
  /** The stores restrict links to other ways of paying, so the phone apps show none of this without it. */
  linksOnPhones: z.boolean(),
});
export type PaymentOptions = z.infer<typeof paymentOptions>;

export const getPaymentOptions = endpoint({
  method: 'GET',
  path: '/me/plan/payment',
  access: 'member',
  summary: "Each plan's monthly price, and where this member can pay for it",
  response: paymentOptions,
});

export const reportEntitlement = endpoint({
  method: 'POST',
  path: '/me/plan/sandbox',
  access: 'member',
  summary: 'Report a sandbox purchase; a repeat changes nothing (400 sandbox_too_long; 403 sandbox_off)',
  body: entitlement,
  response: planStatus,
});

export const cancelPlan = endpoint({
  method: 'POST',
  path: '/me/plan/cancel',
  access: 'member',
  summary: 'Stop the sandbox plan from renewing; it runs to its expiry',
  response: planStatus,
});

export const planPeriod = z.object({
  id,
  plan: supportPlanId,
  source: planSource,
  startsAt: instant,
  /** The first instant that it no longer covers. */
  endsAt: instant,
  /** The operator's own record of the payment, such as an invoice number. */
  reference: z.string(),
});
export type PlanPeriod = z.infer<typeof planPeriod>;

export const paidPeriodInput = z
  .object({ plan: supportPlanId, startsAt: instant, endsAt: instant, reference: text(0, 200).default('') })
  .refine((period) => lengthInDays(period) > 0, { path: ['endsAt'], message: 'End it after its start.' })
  .refine((period) => lengthInDays(period) <= MAX_PAID_DAYS, {
    path: ['endsAt'],
    message: `Record at most ${MAX_PAID_DAYS} days at a time.`,
  });
export type PaidPeriodInput = z.output<typeof paidPeriodInput>;

export const listPlanPeriods = endpoint({
  method: 'GET',
  path: '/admin/api/users/:id/plan-periods',
  access: 'operator',
  summary: "A user's plan periods, latest first",
  params: idParams,
  response: z.object({ periods: z.array(planPeriod) }),
});

export const recordPaidPeriod = endpoint({
  method: 'POST',
  path: '/admin/api/users/:id/plan-periods',
  access: 'operator',
  summary: 'Record a paid period and score the activities in it again (409 period_overlaps)',
  params: idParams,
  body: paidPeriodInput,
  response: planPeriod,
});

export const removePlanPeriod = endpoint({
  method: 'DELETE',
  path: '/admin/api/plan-periods/:id',
  access: 'operator',
  summary: 'Remove a mistaken or refunded period and score the activities in it again',
  params: idParams,
  response: done,
});
