import * as calls from '@charity/rules/contract/transparency';
import { monthOf } from '@charity/rules/months';
import type { FastifyReply } from 'fastify';
import { readChain, readStatementText } from '../services/fund/chain';
import { readProof } from '../services/proofs/proofs';
import { writeCsv, writeJson } from '../services/transparency/downloads';
import { currentEdition, type PublicDocument } from '../services/transparency/editions';
import { readMonthPage, readOverview } from '../services/transparency/pages';
import { readersTurn } from '../services/transparency/readersTurn';
import { rawRoute } from './route';

const JSON_TYPE = 'application/json; charset=utf-8';
const CSV_TYPE = 'text/csv; charset=utf-8';

const attach = (reply: FastifyReply, fileName: string) =>
  reply.header('content-disposition', `attachment; filename="${fileName}"`);

const asJson = (read: () => Promise<unknown>) => async () => JSON.stringify(await read());

async function sendDocument(reply: FastifyReply, { plain, gzipped, hash }: PublicDocument, type = JSON_TYPE) {
  const asked = reply.request.headers;
  void reply.headers({ etag: `W/"${hash}"`, 'cache-control': 'no-cache', vary: 'accept-encoding' });
  if (asked['if-none-match']?.includes(hash)) return reply.status(304).send();
  await readersTurn();
  if (!asked['accept-encoding']?.includes('gzip')) return reply.type(type).send(plain);
  return reply.type(type).header('content-encoding', 'gzip').send(gzipped);
}

/** Never cached, so that a take-down reaches every reader at once. */
export function sendProof(
  reply: FastifyReply,
  { content, mediaType, sizeBytes }: Awaited<ReturnType<typeof readProof>>,
  { params, query }: { params: { sha256: string }; query: { download?: string } },
) {
  const fileName = `proof-${params.sha256.slice(0, 12)}.${mediaType.replace(/.*\//, '')}`;
  // Fastify would read the whole file, only to drop it.
  if (reply.request.method === 'HEAD') content.destroy();
  return reply
    .type(mediaType)
    .header('cache-control', 'no-store')
    .header('content-disposition', `${query.download ? 'attachment' : 'inline'}; filename="${fileName}"`)
    .header('content-length', sizeBytes)
    .send(content);
}

export const transparencyRoutes = [
  rawRoute(calls.getTransparency, async (ctx, { reply }) => {
    const write = asJson(() => readOverview(ctx));
    return sendDocument(reply, await currentEdition(ctx, 'overview', write));
  }),
  rawRoute(calls.getMonthPage, async (ctx, { params: { month }, reply }) => {
    // The running month's shares move with every saved activity.
    if (month >= monthOf(ctx.clock.now())) return readMonthPage(ctx, month);
    const write = asJson(() => readMonthPage(ctx, month));
    return sendDocument(reply, await currentEdition(ctx, month, write));
  }),
  rawRoute(calls.getChain, async (ctx, { reply }) => {
    const write = asJson(() => readChain(ctx.db));
    return sendDocument(reply, await currentEdition(ctx, 'chain', write));
  }),
  rawRoute(calls.getStatement, async (ctx, { params, reply }) => {
    await readersTurn();
    const text = await readStatementText(ctx.db, params.sequence);
    return reply.type(JSON_TYPE).send(text);
  }),
  rawRoute(calls.getProof, async (ctx, call) =>
    sendProof(call.reply, await readProof(ctx, call.params.sha256, 'public'), call),
  ),
  rawRoute(calls.downloadCsv, async (ctx, { query: { month }, reply }) => {
    const name = `donations-${month ?? 'all'}.csv`;
    const csv = await currentEdition(ctx, name, () => writeCsv(ctx, month));
    return sendDocument(attach(reply, name), csv, CSV_TYPE);
  }),
  rawRoute(calls.downloadJson, async (ctx, { query: { month }, reply }) => {
    const name = `donations-${month ?? 'all'}.json`;
    const json = await currentEdition(ctx, name, () => writeJson(ctx, month));
    return sendDocument(attach(reply, name), json);
  }),
];
