import {
  cancelPlan,
  getPaymentOptions,
  getPlanStatus,
  listPlanPeriods,
  recordPaidPeriod,
  removePlanPeriod,
  reportEntitlement,
} from '@charity/rules/contract/plans';
import {
  getPlanSettings,
  importPeriods,
  listPaidPeriods,
  MAX_IMPORT_MEGABYTES,
  previewImport,
  savePlanSettings,
} from '@charity/rules/contract/subscribers';
import { previewPeriods } from '../services/plans/import/preview';
import {
  addPaidPeriod,
  addPaidPeriods,
  readPaidPeriods,
  readPeriods,
  removePeriod,
} from '../services/plans/paidPlans';
import { readPaymentOptions, readPlanSettings, updatePlanSettings } from '../services/plans/planSettings';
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
  route(getPaymentOptions, (ctx, { user }) => readPaymentOptions(ctx, user.id)),
  route(getPlanSettings, (ctx) => readPlanSettings(ctx.db)),
  route(savePlanSettings, (ctx, { user, body }) => updatePlanSettings(ctx, user, body)),
  route(listPaidPeriods, (ctx, { query }) => readPaidPeriods(ctx, query.cursor)),
  // As JSON, each quotation mark and line end of a file takes two bytes.
  route(previewImport, (ctx, { body }) => previewPeriods(ctx, body.csv, body.dateOrder), {
    bodyLimit: 2 * MAX_IMPORT_MEGABYTES * 2 ** 20,
  }),
  route(importPeriods, (ctx, { user, body }) => addPaidPeriods(ctx, user, body.periods)),
];
