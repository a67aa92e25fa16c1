import * as fund from '@charity/rules/contract/fund';
import { takeDownProof } from '@charity/rules/contract/proofs';
import { getChain } from '@charity/rules/contract/transparency';
import { eq, gt } from 'drizzle-orm';
import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { sha256 } from '../core/hash';
import { statements } from '../db/schema/fund';
import { proofChunks, proofs } from '../db/schema/proofs';
import { startTestServer, type TestMember, type TestServer } from '../testing/server';
import { saveSettings, treasurerOf } from '../testing/treasurer';
import { verifyCommand } from './verify';

let server: TestServer;
let operator: TestMember;
let address: string;
let novemberProof: string;
let honest: {
  statements: (typeof statements.$inferSelect)[];
  proofs: (typeof proofs.$inferSelect)[];
  chunks: (typeof proofChunks.$inferSelect)[];
};

beforeAll(async () => {
  server = await startTestServer();
  address = await server.app.listen({ port: 0, host: '127.0.0.1' });
  operator = await server.signUpOperator();
  await saveSettings(operator);
  const october = treasurerOf(operator, '2026-10');
  await october.publishInFull();
  const { publishedProofs } = await treasurerOf(operator, '2026-11').publishInFull();
  novemberProof = publishedProofs[0]?.sha256 ?? '';
  await october.step(fund.startRevision, { kind: 'correction' });
  await october.step(fund.saveNotes, { showRevenue: true, reason: 'Opening our books' });
  await october.step(fund.publishMonth);
  honest = {
    statements: await server.db.select().from(statements).orderBy(statements.sequence),
    proofs: await server.db.select().from(proofs),
    chunks: await server.db.select().from(proofChunks),
  };
});
afterEach(async () => {
  vi.restoreAllMocks();
  await server.db.delete(statements);
  await server.db.delete(proofs);
  await server.db.insert(statements).values(honest.statements);
  await server.db.insert(proofs).values(honest.proofs);
  await server.db.insert(proofChunks).values(honest.chunks);
});
afterAll(() => server.close());

async function alterNovember(from: string, to: string, { rehash = false } = {}) {
  const { text: original = '', hash } = honest.statements[1] ?? {};
  const text = original.replace(from, to);
  expect(text).not.toBe(original);
  await server.db
    .update(statements)
    .set({ text, hash: rehash ? sha256(text) : hash })
    .where(eq(statements.sequence, 2));
}

const failing = (finding: RegExp) => ({ exitCode: 1, output: expect.stringMatching(finding) });

test('honest books pass, from any address of the site', async () => {
  const { exitCode, output } = await verifyCommand(
    ` ${address.replace('http://', '')}/app/transparency/2026-10 `,
  );
  expect(output).toContain('ok    2026-10  revision 2: EUR 1252.94 owed, 1252.94 paid');
  expect(output).toContain('3 statement(s) and 8 proof(s)');
  expect(exitCode).toBe(0);
});

test('one altered amount makes the command exit 1 and name the month', async () => {
  await alterNovember('"amount":"313.24"', '"amount":"313.25"');
  const main = fileURLToPath(new URL('main.ts', import.meta.url));
  const run = promisify(execFile)(process.execPath, ['--import', 'tsx', main, 'verify-donations', address]);
  await expect(run).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringContaining('FAIL  2026-11  revision 1: it does not match its hash'),
  });
}, 60_000);

test('an altered amount with a fresh hash fails the sums and the chain', async () => {
  await alterNovember('"poolAmount":"1252.94"', '"poolAmount":"1252.95"', { rehash: true });
  expect(await verifyCommand(address)).toEqual(failing(/FAIL {2}2026-11 .*works out as[^]*does not follow/));
});

test('a statement that is no longer one is named too', async () => {
  await alterNovember('"poolAmount":"1252.94"', '"poolAmount":"lots"');
  expect(await verifyCommand(address)).toEqual(failing(/FAIL {2}2026-11 .*not in a format/));
});

test('a statement in a newer format gives no verdict', async () => {
  await alterNovember('"format":1', '"format":99');
  expect(await verifyCommand(address)).toEqual({
    exitCode: 2,
    output: expect.stringContaining('newer release'),
  });
});

function alterReply(path: string, alter: (body: Buffer) => Buffer | string) {
  const honestFetch = fetch;
  vi.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const response = await honestFetch(url, options);
    if (url !== address + path || !response.ok) return response;
    return new Response(alter(Buffer.from(await response.arrayBuffer())));
  });
}

test('a page that departs from its statement fails', async () => {
  alterReply('/transparency', (body) =>
    body.toString().replace('"totalDonated":"1252.94"', '"totalDonated":"9252.94"'),
  );
  expect(await verifyCommand(address)).toEqual(failing(/FAIL {2}2026-11 {2}the list of months differs/));
});

test('one altered byte of a proof fails, and so does a missing proof', async () => {
  alterReply(`/transparency/proofs/${novemberProof}`, (body) => body.fill(body[40] ^ 1, 40, 41));
  expect(await verifyCommand(address)).toEqual(failing(/FAIL {2}2026-11 {2}the proof \w+ does not match/));
  await server.db.delete(proofs).where(eq(proofs.sha256, novemberProof));
  expect(await verifyCommand(address)).toEqual(failing(/FAIL {2}2026-11 .*answers 404/));
});

test('a statement taken out of the middle breaks the chain', async () => {
  await server.db.delete(statements).where(eq(statements.sequence, 2));
  expect(await verifyCommand(address)).toEqual(failing(/FAIL {2}2026-10 .*a statement before it is missing/));
});

test('cutting off the end of the chain shows only against a hash noted earlier', async () => {
  const seen = (await server.call(getChain)).statements.at(-1)?.hash;
  expect((await verifyCommand(address, seen)).exitCode).toBe(0);
  await server.db.delete(statements).where(gt(statements.sequence, 2));
  expect((await verifyCommand(address)).exitCode).toBe(0);
  expect(await verifyCommand(address, seen)).toEqual(failing(/has been rewritten/));
});

test('a hash is understood as the app shows it, in groups', async () => {
  const [first] = (await server.call(getChain)).statements;
  expect((await verifyCommand(address, first?.hash.replace(/.{8}/g, '$& '))).exitCode).toBe(0);
});

test('a proof that was taken down is noted, not failed', async () => {
  await operator.call(takeDownProof, {
    params: { sha256: novemberProof },
    body: { note: 'Showed a name' },
  });
  expect(await verifyCommand(address)).toEqual({
    exitCode: 0,
    output: expect.stringContaining('"Showed a name"'),
  });
});

test('what is not an address or a hash gives no verdict', async () => {
  expect(await verifyCommand('not an address')).toEqual({
    exitCode: 2,
    output: expect.stringMatching('web address'),
  });
  expect((await verifyCommand(address, 'abc')).exitCode).toBe(2);
});
