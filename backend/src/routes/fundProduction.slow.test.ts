import { saveActivity } from '@charity/rules/contract/activities';
import { requestCode, verifyCode } from '@charity/rules/contract/auth';
import * as calls from '@charity/rules/contract/fund';
import { deleteMe, updateMe } from '@charity/rules/contract/me';
import { getFeatures } from '@charity/rules/contract/server';
import { importPeriods, previewImport } from '@charity/rules/contract/subscribers';
import { getMonthPage } from '@charity/rules/contract/transparency';
import type { HouseId } from '@charity/rules/houses';
import { addMonths, monthOf } from '@charity/rules/months';
import { uploadOf } from '@charity/rules/testing/uploads';
import { expect, onTestFinished, test } from 'vitest';
import { verifyCommand } from '../cli/verify';
import { samplePdf } from '../services/proofs/testing/proofSamples';
import { startCluster } from '../testing/cluster';
import { httpClient, startProcess } from '../testing/process';
import { startSmtp } from '../testing/smtp';
import { saveSettings, treasurerOf, uploadFile } from '../testing/treasurer';

async function startProduction() {
  const cluster = await startCluster();
  onTestFinished(cluster.remove);
  const smtp = await startSmtp();
  const env = {
    NODE_ENV: 'production',
    DATABASE_URL: cluster.url,
    SMTP_URL: smtp.url,
    ADMIN_EMAILS: 'treasurer@example.org',
  };
  const server = await startProcess({ env });

  async function signIn(email: string, houseId: HouseId) {
    await server.call(requestCode, { body: { email } });
    const [, code] = /code is (\d{6})/.exec(smtp.inbox.find(({ to }) => to.includes(email)).source);
    const { token } = await server.call(verifyCode, { body: { email, code } });
    const call = httpClient(server.address, token);
    await call(updateMe, { body: { houseId } });
    async function inject({ method, url, payload }) {
      const response = await fetch(server.address + url, {
        method,
        body: payload,
        headers: { authorization: `Bearer ${token}` },
      });
      return { statusCode: response.status, body: await response.text() };
    }
    return { call, inject };
  }
  return { ...server, signIn };
}

test('in production, a month goes from revenue to a published correction that verifies', async () => {
  const server = await startProduction();
  expect(await server.call(getFeatures)).toMatchObject({ localMode: false, codesInConsole: false });
  const month = addMonths(monthOf(Date.now()), -1);
  const operator = await server.signIn('treasurer@example.org', 'nature');
  const payer = await server.signIn('payer@example.org', 'sick');
  for (const [houseId, distanceM] of [
    ['water', 7500],
    ['orphan', 2500],
  ] as const) {
    const runner = await server.signIn(`${houseId}@example.org`, houseId);
    await runner.call(saveActivity, { body: uploadOf({ startedAt: `${month}-27T08:00:00Z`, distanceM }) });
  }
  await saveSettings(operator, { baseSharePct: '10', solidaireExtraPct: '5' });
  const { periods } = await operator.call(previewImport, {
    body: { csv: `Email;Plan;Date\npayer@example.org;Solidaire;${month}-15` },
  });
  await operator.call(importPeriods, {
    body: { periods: periods.map((period) => ({ ...period, userId: period.member.id })) },
  });
  await payer.call(deleteMe);

  const treasurer = treasurerOf(operator, month);
  const { terms } = await treasurer.step(calls.saveRevenue, {
    revenueAmount: '900',
    solidaireRevenueAmount: '200',
  });
  await treasurer.step(calls.closeMonth, { seen: terms });
  const { sha256 } = await uploadFile(operator, await samplePdf(1));
  await treasurer.pay('water', '74', {
    purpose: 'Hand pumps',
    proofs: [{ sha256, fileName: 'transfer.pdf' }],
  });
  await treasurer.payInFull(['orphan', 'sick']);
  await treasurer.step(calls.saveNotes, { differenceReasons: { water: 'A €1 bank fee' } });
  const fetched = (path: string) => fetch(`${server.address}/transparency/${path}`);
  expect((await fetched(`proofs/${sha256}`)).status).toBe(404);
  await treasurer.step(calls.publishMonth);

  const publicPage = () => server.call(getMonthPage, { params: { month } });
  const original = (await publicPage()).latest;
  expect(original).toMatchObject({
    poolAmount: '100.00',
    perHouse: { water: '75.00', orphan: '25.00' },
    solidaireDirect: { sick: '2.00' },
    totalDonated: '101.00',
    differenceReasons: { water: 'A €1 bank fee' },
  });
  expect((await fetched(`proofs/${sha256}`)).headers.get('content-type')).toBe('application/pdf');
  const originalText = await (await fetched('statements/1')).text();

  await treasurer.step(calls.startRevision, { kind: 'correction' });
  await treasurer.step(calls.saveRevenue, { revenueAmount: '1900', solidaireRevenueAmount: '200' });
  await treasurer.step(calls.saveNotes, { reason: 'A payout had been left out.' });
  await treasurer.payInFull(['orphan']);
  await expect(treasurer.step(calls.publishMonth)).rejects.toMatchObject({
    reply: { code: 'difference_unexplained' },
  });
  await treasurer.payInFull();
  await treasurer.step(calls.publishMonth);

  expect((await publicPage()).latest).toMatchObject({
    revision: 2,
    previousHash: original.hash,
    totalDonated: '202.00',
    differenceReasons: { water: null },
  });
  expect(await (await fetched('statements/1')).text()).toBe(originalText);
  expect((await treasurerOf(operator, addMonths(month, 1)).read()).terms.subscribers.sick).toBe(0);
  expect(await verifyCommand(server.address)).toMatchObject({ exitCode: 0 });
});
