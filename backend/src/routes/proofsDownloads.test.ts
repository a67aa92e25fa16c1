import { publishMonth } from '@charity/rules/contract/fund';
import { takeDownProof } from '@charity/rules/contract/proofs';
import type { StatedProof } from '@charity/rules/fund/statement';
import { eq } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { sha256 } from '../core/hash';
import { proofChunks } from '../db/schema/proofs';
import { keepProof, readProof } from '../services/proofs/proofs';
import { currentEdition } from '../services/transparency/editions';
import { startTestServer, type TestMember, type TestServer } from '../testing/server';
import { saveSettings, treasurerOf } from '../testing/treasurer';

const SIZE_BYTES = 1_000_001;
let server: TestServer;
let operator: TestMember;
let proof: StatedProof;
let url: string;

beforeAll(async () => {
  server = await startTestServer();
  operator = await server.signUpOperator();
  await saveSettings(operator);
  const file = { bytes: randomBytes(SIZE_BYTES), mediaType: 'application/pdf' } as const;
  proof = await server.db.transaction((tx) => keepProof(tx, file, server.clock.now()));
  url = `/transparency/proofs/${proof.sha256}`;
  const treasurer = treasurerOf(operator, '2026-12');
  await treasurer.close();
  await treasurer.pay('water', '1', { proofs: [{ sha256: proof.sha256, fileName: '' }] });
  await treasurer.payInFull();
  await treasurer.step(publishMonth);
});
afterAll(() => server.close());

test('a crowd gets a large proof whole, and is told its length', async () => {
  const replies = await Promise.all(Array.from({ length: 20 }, () => server.inject({ url })));
  expect(new Set(replies.map(({ rawPayload }) => sha256(rawPayload)))).toEqual(new Set([proof.sha256]));
  const head = await server.inject({ method: 'HEAD', url });
  expect([head.statusCode, Number(head.headers['content-length'])]).toEqual([200, SIZE_BYTES]);
});

test('a stalled reader holds a small part of the file, blocks no one and can carry on', async () => {
  const { content } = await readProof(server.ctx, proof.sha256, 'public');
  await once(content, 'readable');
  expect((await server.inject({ url })).rawPayload).toHaveLength(SIZE_BYTES);
  expect(content.readableLength).toBeLessThan(SIZE_BYTES / 10);
  expect(sha256(await buffer(content))).toBe(proof.sha256);
});

test('a document is written once for a crowd, and again after a publication', async () => {
  const write = vi.fn(async () => 'text');
  const read = () => currentEdition(server.ctx, 'sample', write);
  expect(new Set(await Promise.all(Array.from({ length: 100 }, read))).size).toBe(1);
  expect(write).toHaveBeenCalledTimes(1);
  await treasurerOf(operator, '2026-11').publishInFull();
  await read();
  expect(write).toHaveBeenCalledTimes(2);
});

test('a document that failed is tried again', async () => {
  const write = vi.fn().mockRejectedValueOnce(new Error('No answer')).mockResolvedValue('text');
  await expect(currentEdition(server.ctx, 'failing', write)).rejects.toThrow('No answer');
  expect((await currentEdition(server.ctx, 'failing', write)).plain.toString()).toBe('text');
});

test('a take-down erases every chunk, and stops a proof that was just read', async () => {
  await operator.call(takeDownProof, { params: { sha256: proof.sha256 }, body: { note: 'A name' } });
  expect((await server.inject({ url })).statusCode).toBe(410);
  expect(await server.db.$count(proofChunks, eq(proofChunks.sha256, proof.sha256))).toBe(0);
});
