import * as calls from '@charity/rules/contract/fund';
import { uploadProof } from '@charity/rules/contract/proofs';
import { MAX_PROOF_BYTES } from '@charity/rules/contract/proofFiles';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { samplePdf } from '../services/proofs/testing/proofSamples';
import { startTestServer, type TestMember, type TestServer } from '../testing/server';
import { saveSettings, treasurerOf, uploadFile } from '../testing/treasurer';

let server: TestServer;
let operator: TestMember;

beforeAll(async () => {
  server = await startTestServer();
  operator = await server.signUpOperator();
});
afterAll(() => server.close());

test('an oversized or missing upload is refused', async () => {
  await expect(uploadFile(operator, Buffer.alloc(MAX_PROOF_BYTES + 1))).rejects.toMatchObject({
    status: 413,
  });
  await expect(operator.call(uploadProof)).rejects.toMatchObject({
    status: 400,
    reply: { field: 'file' },
  });
});

test('an upload that no draft cites is erased after a week', async () => {
  const statusOf = async (sha256?: string) =>
    (await operator.inject({ url: `/admin/api/proofs/${sha256}` })).statusCode;
  const { sha256 } = await uploadFile(operator, await samplePdf());
  expect(await statusOf(sha256)).toBe(200);
  await saveSettings(operator);
  const treasurer = treasurerOf(operator, '2026-10');
  await treasurer.close();
  const cited = (await treasurer.pay('water', '1')).draft.payments[0]?.proofs[0]?.sha256;
  server.clock.advance({ days: 8 });
  await uploadFile(operator, await samplePdf(2));
  expect([await statusOf(sha256), await statusOf(cited)]).toEqual([404, 200]);
});
