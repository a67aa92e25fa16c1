import {
  cancelPlan,
  getPlanStatus,
  listPlanPeriods,
  recordPaidPeriod,
  removePlanPeriod,
  reportEntitlement,
} from '@charity/rules/contract/plans';
import { addPaidPeriod, readPeriods, removePeriod } from '../services/plans/paidPlans';
import { cancelRenewal, readPlanStatus, recordEntitlement } from '../services/plans/sandboxPlans';
import { DONE, route } from './route';

export const planRoutes = [
  route(getPlanStatus, (ctx, { user }) => readPlanStatus(ctx, user.id)),
  route(reportEntitlement, (ctx, { user, body }) => recordEntitlement(ctx, user.id, body)),
  route(cancelPlan, (ctx, { user }) => cancelRenewal(ctx, user.id)),
  route(listPlanPeriods, async (ctx, { params }) => ({ periods: await readPeriods(ctx, params.id) })),
  route(recordPaidPeriod, (ctx, { user, params, body }) => addPaidPeriod(ctx, user, params.id, body)),
  route(removePlanPeriod, async (ctx, { user, params }) => {
    await removePeriod(ctx, user, params.id);
    return DONE;
  }),
];
