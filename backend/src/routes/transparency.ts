import {
  downloadCsv,
  downloadJson,
  getChain,
  getMonthPage,
  getProof,
  getStatement,
  getTransparency,
} from '@charity/rules/contract/transparency';
import type { FastifyReply } from 'fastify';
import { readChain, readStatementText } from '../services/fund/chain';
import { writeCsv, writeJson } from '../services/fund/downloads';
import { readProof } from '../services/proofs/proofs';
import { readMonthPage, readOverview } from '../services/fund/transparency';
import { rawRoute, route } from './route';

const JSON_TYPE = 'application/json; charset=utf-8';

function attach(reply: FastifyReply, fileName: string, type: string) {
  return reply.type(type).header('content-disposition', `attachment; filename="${fileName}"`);
}

/** Never cached, so that a take-down reaches every reader at once. */
export function sendProof(
  reply: FastifyReply,
  { bytes, mediaType }: Awaited<ReturnType<typeof readProof>>,
  { params, query }: { params: { sha256: string }; query: { download?: string } },
) {
  const fileName = `proof-${params.sha256.slice(0, 12)}.${mediaType.replace(/.*\//, '')}`;
  return reply
    .type(mediaType)
    .header('cache-control', 'no-store')
    .header('content-disposition', `${query.download ? 'attachment' : 'inline'}; filename="${fileName}"`)
    .send(bytes);
}

export const transparencyRoutes = [
  rawRoute(getTransparency, async (ctx, { request, reply }) => {
    const { json, gzipped, hash } = await readOverview(ctx);
    void reply.headers({ etag: `W/"${hash}"`, 'cache-control': 'no-cache', vary: 'accept-encoding' });
    if (request.headers['if-none-match']?.includes(hash)) return reply.status(304).send();
    if (!request.headers['accept-encoding']?.includes('gzip')) return reply.type(JSON_TYPE).send(json);
    return reply.type(JSON_TYPE).header('content-encoding', 'gzip').send(gzipped);
  }),
  route(getMonthPage, (ctx, { params }) => readMonthPage(ctx, params.month)),
  route(getChain, (ctx) => readChain(ctx.db)),
  rawRoute(getStatement, async (ctx, { params, reply }) => {
    const text = await readStatementText(ctx.db, params.sequence);
    return reply.type(JSON_TYPE).send(text);
  }),
  rawRoute(getProof, async (ctx, call) =>
    sendProof(call.reply, await readProof(ctx, call.params.sha256, 'public'), call),
  ),
  rawRoute(downloadCsv, async (ctx, { query, reply }) => {
    const csv = await writeCsv(ctx, query.month);
    return attach(reply, `donations-${query.month ?? 'all'}.csv`, 'text/csv; charset=utf-8').send(csv);
  }),
  rawRoute(downloadJson, async (ctx, { query, reply }) => {
    const json = await writeJson(ctx, query.month);
    return attach(reply, `donations-${query.month ?? 'all'}.json`, JSON_TYPE).send(json);
  }),
];
