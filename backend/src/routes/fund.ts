import * as calls from '@charity/rules/contract/fund';
import { MAX_PROOF_BYTES, proofTooLarge } from '@charity/rules/contract/proofFiles';
import type { Operator } from '../core/context';
import { close, enterNotes, enterRevenue, reopen } from '../services/fund/closing';
import { listMonths, readDesk } from '../services/fund/desk';
import { dropPayment, recordPayment } from '../services/fund/payments';
import { readProof, storeProof, takeDown } from '../services/fund/proofs';
import { abandonRevision, beginRevision, preview, publish } from '../services/fund/publishing';
import { readFundSettings, updateFundSettings } from '../services/fund/settings';
import type { MonthCall } from '../services/fund/step';
import { rawRoute, route } from './route';
import { sendProof } from './transparency';
import { readUpload } from './upload';

function on(call: { user: Operator; params: { month: string }; body: { version: number } }): MonthCall {
  return { operator: call.user, month: call.params.month, version: call.body.version };
}

export const fundRoutes = [
  route(calls.getFundSettings, (ctx) => readFundSettings(ctx.db)),
  route(calls.saveFundSettings, (ctx, { user, body }) => updateFundSettings(ctx, user, body)),
  route(calls.listFundMonths, listMonths),
  route(calls.getFundMonth, (ctx, { params }) => readDesk(ctx, params.month)),
  route(calls.saveRevenue, (ctx, call) => enterRevenue(ctx, on(call), call.body)),
  route(calls.closeMonth, (ctx, call) => close(ctx, on(call))),
  route(calls.reopenMonth, (ctx, call) => reopen(ctx, on(call))),
  route(calls.savePayment, (ctx, call) => recordPayment(ctx, on(call), call.params.id, call.body)),
  route(calls.removePayment, (ctx, call) => dropPayment(ctx, on(call), call.params.id)),
  route(calls.saveNotes, (ctx, call) => enterNotes(ctx, on(call), call.body)),
  route(calls.previewMonth, (ctx, { params }) => preview(ctx, params.month)),
  route(calls.publishMonth, (ctx, call) => publish(ctx, on(call))),
  route(calls.startRevision, (ctx, call) => beginRevision(ctx, on(call), call.body)),
  route(calls.discardRevision, (ctx, call) => abandonRevision(ctx, on(call))),
  route(calls.uploadProof, async (ctx, { user, request }) =>
    storeProof(ctx, user, await readUpload(request, MAX_PROOF_BYTES, proofTooLarge)),
  ),
  rawRoute(calls.getDraftProof, async (ctx, call) =>
    sendProof(call.reply, await readProof(ctx, call.params.sha256, 'operator'), call),
  ),
  route(calls.takeDownProof, (ctx, { user, params, body }) => takeDown(ctx, user, params.sha256, body.note)),
];
