import * as calls from '@charity/rules/contract/fund';
import { listMonthSubscribers, listNotableScorers } from '@charity/rules/contract/fundReview';
import type { Operator } from '../core/context';
import { close, enterNotes, enterRevenue, reopen } from '../services/fund/closing';
import { listMonths, readFundMonth } from '../services/fund/fundMonth';
import { dropPayment, recordPayment } from '../services/fund/payments';
import { preview, publish } from '../services/fund/publishing';
import { readMonthSubscribers, readNotableScorers } from '../services/fund/review';
import { abandonRevision, beginRevision } from '../services/fund/revisions';
import { readFundSettings, updateFundSettings } from '../services/fund/settings';
import type { MonthCall } from '../services/fund/step';
import { route } from './route';

function on(call: { user: Operator; params: { month: string }; body: { version: number } }): MonthCall {
  return { operator: call.user, month: call.params.month, version: call.body.version };
}

export const fundRoutes = [
  route(calls.getFundSettings, (ctx) => readFundSettings(ctx.db)),
  route(calls.saveFundSettings, (ctx, { user, body }) => updateFundSettings(ctx, user, body)),
  route(calls.listFundMonths, listMonths),
  route(calls.getFundMonth, (ctx, { params }) => readFundMonth(ctx, params.month)),
  route(listMonthSubscribers, (ctx, { params, query }) =>
    readMonthSubscribers(ctx, params.month, query.cursor),
  ),
  route(listNotableScorers, async (ctx, { params }) => ({
    scorers: await readNotableScorers(ctx, params.month),
  })),
  route(calls.saveRevenue, (ctx, call) => enterRevenue(ctx, on(call), call.body)),
  route(calls.closeMonth, (ctx, call) => close(ctx, on(call), call.body.seen)),
  route(calls.reopenMonth, (ctx, call) => reopen(ctx, on(call))),
  route(calls.savePayment, (ctx, call) => recordPayment(ctx, on(call), call.params.id, call.body)),
  route(calls.removePayment, (ctx, call) => dropPayment(ctx, on(call), call.params.id)),
  route(calls.saveNotes, (ctx, call) => enterNotes(ctx, on(call), call.body)),
  route(calls.previewMonth, (ctx, { params }) => preview(ctx, params.month)),
  route(calls.publishMonth, (ctx, call) => publish(ctx, on(call))),
  route(calls.startRevision, (ctx, call) => beginRevision(ctx, on(call), call.body)),
  route(calls.discardRevision, (ctx, call) => abandonRevision(ctx, on(call))),
];
