import * as calls from '@charity/rules/contract/proofs';
import { readProof, storeProof, takeDown } from '../services/proofs/proofs';
import { rawRoute, route } from './route';
import { sendProof } from './transparency';
import { readUpload } from './upload';

export const proofRoutes = [
  route(calls.uploadProof, async (ctx, { user, request }) =>
    storeProof(ctx, user, await readUpload(request)),
  ),
  rawRoute(calls.getDraftProof, async (ctx, call) =>
    sendProof(call.reply, await readProof(ctx, call.params.sha256, 'operator'), call),
  ),
  route(calls.takeDownProof, (ctx, { user, params, body }) => takeDown(ctx, user, params.sha256, body.note)),
];
