import { uploadProof } from '@charity/rules/contract/proofs';
import { MAX_PROOF_BYTES } from '@charity/rules/contract/proofFiles';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { samplePdf, samplePhoto } from '../services/proofs/testing/proofSamples';
import { colourAt } from '../services/proofs/testing/storedPages';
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

async function uploadPhotoWith(field: string, value: unknown) {
  const form = new FormData();
  form.set('file', new Blob([await samplePhoto()]), 'photo.jpg');
  form.set(field, typeof value === 'string' ? value : JSON.stringify(value));
  return (await operator.inject({ method: 'POST', url: uploadProof.path, payload: form })).json();
}

const PAGE = { number: 1, boxes: [{ left: 0, top: 0, width: 1, height: 0.5 }] };

test('boxes that are sent after the file are burnt in', async () => {
  const { sha256 } = await uploadPhotoWith('redaction', { pages: [PAGE] });
  const stored = await operator.inject({ url: `/admin/api/proofs/${sha256}` });
  expect(await colourAt(stored.rawPayload, 0.5, 0.25)).toEqual([0, 0, 0]);
});

test.each([
  ['redactions', { pages: [PAGE] }],
  ['redaction', '{"pages":'],
  ['redaction', { pages: [] }],
  ['redaction', { pages: [PAGE, PAGE] }],
  ['redaction', { pages: [{ number: 1, boxes: [{ left: 40, top: 40, width: 200, height: 20 }] }] }],
])('an upload with %s = %j is refused rather than stored whole', async (field, value) => {
  expect(await uploadPhotoWith(field, value)).toMatchObject({ code: 'invalid', field: 'redaction' });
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
  operator = await server.signUpOperator();
  await uploadFile(operator, await samplePdf(2));
  expect([await statusOf(sha256), await statusOf(cited)]).toEqual([404, 200]);
});
