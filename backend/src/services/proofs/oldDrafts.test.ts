import { publishMonth, saveNotes, startRevision } from '@charity/rules/contract/fund';
import { takeDownProof } from '@charity/rules/contract/proofs';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { proofs } from '../../db/schema/proofs';
import { startTestServer, type TestMember, type TestServer } from '../../testing/server';
import { saveSettings, treasurerOf } from '../../testing/treasurer';
import { cleanOldDrafts } from './oldDrafts';
import { keepProof } from './proofs';
import { invoicePdf, SECRET, xfaPdf } from './testing/hiddenData';

vi.setConfig({ testTimeout: 120_000 });

let server: TestServer;
let operator: TestMember;

beforeAll(async () => {
  server = await startTestServer();
  operator = await server.signUpOperator();
  await saveSettings(operator);
});
afterAll(() => server.close());

/** A month that is ready to publish, with a PDF as the upgrade leaves one that release 1.0 stored. */
async function draftWithOldProof(month: string, bytes: Buffer) {
  const { sha256 } = await server.db.transaction((tx) =>
    keepProof(tx, { bytes, mediaType: 'application/pdf' }, server.clock.now()),
  );
  await server.db.update(proofs).set({ needsCleaning: true }).where(eq(proofs.sha256, sha256));
  const treasurer = treasurerOf(operator, month);
  await treasurer.close();
  await treasurer.pay('water', '1', { proofs: [{ sha256, fileName: 'old.pdf' }] });
  await treasurer.payInFull();
  return { treasurer, sha256 };
}

test("an old draft's PDF is published only once it is cleaned, and the original is erased", async () => {
  const { treasurer, sha256 } = await draftWithOldProof('2026-10', await invoicePdf({ withSecrets: true }));
  await expect(treasurer.step(publishMonth)).rejects.toThrow('“old.pdf” may still hold hidden data');

  await cleanOldDrafts(server.ctx);

  const { draft, published } = await treasurer.step(publishMonth);
  expect(draft.payments[0].proofs[0].fileName).toBe('old.pdf');
  const { url, sizeBytes } = published.latest.payments[0].proofs[0];
  const { rawPayload } = await server.inject({ url });
  expect([rawPayload.length, rawPayload.includes(SECRET)]).toEqual([sizeBytes, false]);
  expect((await operator.inject({ url: `/admin/api/proofs/${sha256}` })).statusCode).toBe(404);
});

test('one that cannot be cleaned is kept, and goes on blocking its month', async () => {
  const warn = vi.spyOn(console, 'warn').mockReturnValue();
  const { treasurer, sha256 } = await draftWithOldProof('2026-11', await xfaPdf());
  await cleanOldDrafts(server.ctx);
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('XFA form'));
  expect((await operator.inject({ url: `/admin/api/proofs/${sha256}` })).statusCode).toBe(200);
  await expect(treasurer.step(publishMonth)).rejects.toThrow('upload it again');
});

test('a proof can be taken down during a correction, and then no longer counts as one', async () => {
  const treasurer = treasurerOf(operator, '2026-12');
  const [{ id, houseId, amount, proofs: cited }] = (await treasurer.publishInFull()).draft.payments;
  await treasurer.step(startRevision, { kind: 'correction' });
  await treasurer.step(saveNotes, { showRevenue: true, reason: 'A cleaner receipt' });
  await operator.call(takeDownProof, { params: { sha256: cited[0].sha256 }, body: { note: 'A name' } });
  await expect(treasurer.step(publishMonth)).rejects.toThrow('was taken down');
  await treasurer.pay(houseId, amount, {}, id);
  expect((await treasurer.step(publishMonth)).state).toBe('published');
});
