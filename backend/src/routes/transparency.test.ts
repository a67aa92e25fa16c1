import { deleteActivity, saveActivity } from '@charity/rules/contract/activities';
import * as fund from '@charity/rules/contract/fund';
import { takeDownProof } from '@charity/rules/contract/proofs';
import { deleteMe } from '@charity/rules/contract/me';
import { getPointSettings, setPointConfig } from '@charity/rules/contract/pointsAdmin';
import { getChain, getMonthPage, getTransparency } from '@charity/rules/contract/transparency';
import { uploadOf } from '@charity/rules/testing/uploads';
import { gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sha256 } from '../core/hash';
import { startTestServer, type TestMember, type TestServer } from '../testing/server';
import { saveSettings, treasurerOf } from '../testing/treasurer';
import { fundRoutes } from './fund';

let server: TestServer;
let operator: TestMember;
let runners: [TestMember, TestMember];
const firstRun = uploadOf({ startedAt: '2026-12-10T08:00:00Z', distanceM: 10_000 });

const bodyOf = async (url: string) => (await server.inject({ url })).body;
const publicTexts = (month: string) =>
  Promise.all(
    ['', `/${month}`, '/statements', '/statements/1', '/donations.csv', '/donations.json'].map((path) =>
      bodyOf(`/transparency${path}`),
    ),
  );

beforeAll(async () => {
  server = await startTestServer({ now: '2026-09-20T12:00:00Z' });
  await server.signUp();
  server.clock.set('2027-01-05T12:00:00Z');
  operator = await server.signUpOperator();
  runners = [await server.signUp(), await server.signUp({ houseId: 'orphan' })];
  await runners[0].call(saveActivity, { body: firstRun });
  await runners[1].call(saveActivity, {
    body: uploadOf({ startedAt: '2026-12-11T08:00:00Z', distanceM: 5000 }),
  });
  await saveSettings(operator);
  await treasurerOf(operator, '2026-12').publishInFull();
});
afterAll(() => server.close());

test('anyone can read the published months and open their proofs', async () => {
  const overview = getTransparency.response.parse(await server.call(getTransparency));
  expect(overview).toMatchObject({
    currentMonth: '2027-01',
    unpublishedMonths: ['2026-11', '2026-10', '2026-09'],
    months: [
      {
        month: '2026-12',
        currency: 'EUR',
        poolAmount: '1252.94',
        totalDonated: '1252.94',
        points: { orphan: 50, water: 100, nature: 0, sick: 0 },
        perHouse: { orphan: '417.65', water: '835.29', nature: '0.00', sick: '0.00' },
        solidaireDirect: { orphan: '0.00', water: '0.00', nature: '0.00', sick: '0.00' },
        payments: [
          { houseId: 'orphan', partner: 'Sample orphan charity', amount: '417.65' },
          { houseId: 'water', partner: 'Sample water charity', amount: '835.29' },
        ],
      },
    ],
  });
  const proof = overview.months[0]?.payments[0]?.proofs[0];
  const file = await server.inject({ url: `${proof?.url}?download=1` });
  expect(sha256(file.rawPayload)).toBe(proof?.sha256);
  expect(file.headers['content-disposition']).toMatch(/^attachment; filename="proof-\w+\.png"$/);
  expect(sha256(await bodyOf('/transparency/statements/1'))).toBe(overview.months[0]?.hash);
});

test('the current month has shares and no money, and a later one does not exist', async () => {
  const page = (month: string) => server.call(getMonthPage, { params: { month } });
  expect(Object.keys(await page('2027-01')).sort()).toEqual(['houses', 'month', 'state']);
  await expect(page('2027-02')).rejects.toMatchObject({ status: 404 });
});

test('the list is sent compressed, and not at all to a reader who has it', async () => {
  const zipped = await server.inject({ url: '/transparency', headers: { 'accept-encoding': 'gzip, br' } });
  expect(gunzipSync(zipped.rawPayload).toString()).toBe(await bodyOf('/transparency'));
  const again = await server.inject({
    url: '/transparency',
    headers: { 'if-none-match': zipped.headers.etag },
  });
  expect(again.statusCode).toBe(304);
});

test('late syncs, deletions and new settings leave a published month byte for byte the same', async () => {
  const before = await publicTexts('2026-12');
  await runners[1].call(saveActivity, { body: uploadOf({ startedAt: '2026-12-20T08:00:00Z' }) });
  await runners[0].call(deleteActivity, { params: { id: firstRun.id } });
  await runners[1].call(deleteMe);
  const { config, version } = await operator.call(getPointSettings);
  await operator.call(setPointConfig, { body: { ...config, ptsPerKmRun: 20, version } });
  await saveSettings(operator, { baseSharePct: '50', directAmount: '9', currency: 'GBP' });
  expect(await publicTexts('2026-12')).toEqual(before);
  await saveSettings(operator);
});

test('a member or a stranger reaches no draft, draft file or operator call', async () => {
  const before = await publicTexts('2026-11');
  const [unpublished, revised] = [treasurerOf(operator, '2026-11'), treasurerOf(operator, '2026-12')];
  await unpublished.close();
  await revised.step(fund.startRevision, { kind: 'correction' });
  await revised.step(fund.saveNotes, { showRevenue: true });
  const drafts = [await unpublished.pay('water', '5'), await revised.pay('water', '5')];
  expect(await publicTexts('2026-11')).toEqual(before);

  for (const [client, status] of [
    [server, 401],
    [runners[0], 403],
  ] as const) {
    for (const { draft } of drafts) {
      const hash = draft.payments.at(-1)?.proofs[0]?.sha256 ?? '';
      expect((await client.inject({ url: `/transparency/proofs/${hash}` })).statusCode).toBe(404);
      for (const { method, path } of fundRoutes.map(({ endpoint }) => endpoint)) {
        const url = path.replace(':month', '2026-11').replace(':sha256', hash);
        expect([url, (await client.inject({ method, url })).statusCode]).toEqual([url, status]);
      }
    }
  }
  await revised.step(fund.discardRevision);
});

test('revenue and rates stay hidden, through a correction too, until the operator shows them', async () => {
  const treasurer = treasurerOf(operator, '2026-12');
  await treasurer.step(fund.startRevision, { kind: 'correction' });
  await treasurer.step(fund.saveRevenue, { revenueAmount: '9876.54', solidaireRevenueAmount: '2345.67' });
  await treasurer.payInFull();
  await treasurer.step(fund.saveNotes, { reason: 'A payout was missed' });
  await treasurer.step(fund.publishMonth);
  const secrets = /8765\.43|9876\.54|2345\.67|12\.37|7\.19|revenueAmount|Pct|subscribers|private-name|admin@/;
  expect((await publicTexts('2026-12')).join()).not.toMatch(secrets);

  await treasurer.step(fund.startRevision, { kind: 'correction' });
  await treasurer.step(fund.saveNotes, { showRevenue: true, reason: 'Opening our books' });
  await treasurer.step(fund.publishMonth);
  const shown = (await publicTexts('2026-12')).join();
  expect(shown).toContain('9876.54');
  expect(shown).not.toContain('8765.43');

  await treasurer.step(fund.startRevision, { kind: 'correction' });
  await expect(treasurer.step(fund.saveNotes, { showRevenue: false })).rejects.toMatchObject({ status: 400 });
});

test('a proof that is taken down leaves its hash and a note, and cannot come back', async () => {
  const proofNow = async () => (await server.call(getTransparency)).months[0]?.payments[0]?.proofs[0];
  const { url = '', sha256: hash = '' } = (await proofNow()) ?? {};
  const chain = await server.call(getChain);
  await operator.call(takeDownProof, {
    params: { sha256: hash },
    body: { note: 'It showed an account number' },
  });

  expect(await proofNow()).toMatchObject({
    sha256: hash,
    takenDown: { note: 'It showed an account number' },
  });
  expect((await server.inject({ url })).statusCode).toBe(410);
  expect((await operator.inject({ url: `/admin/api/proofs/${hash}` })).statusCode).toBe(410);
  expect((await server.call(getChain)).statements).toEqual(chain.statements);
  expect(await server.call(getMonthPage, { params: { month: '2026-12' } })).toMatchObject({
    takenDown: [{ sha256: hash }],
  });
  const proofs = [{ sha256: hash, fileName: '' }];
  await expect(treasurerOf(operator, '2026-11').pay('water', '1', { proofs })).rejects.toMatchObject({
    status: 409,
  });
});

test('text in a CSV never becomes a formula', async () => {
  const treasurer = treasurerOf(operator, '2026-10');
  await treasurer.close();
  await treasurer.pay('water', '1', { partner: '=1+1, "Puits" é', reference: 'a;=2+2\n@SUM(A1)' });
  await treasurer.payInFull();
  await treasurer.step(fund.publishMonth);
  const csv = await bodyOf('/transparency/donations.csv?month=2026-10');
  expect(csv).toMatch(/^\ufeffmonth,revision,house,line,/);
  expect(csv).toContain(`payment,,,1.00,EUR,"'=1+1, ""Puits"" é",2026-11-01,"a;'=2+2\n'@SUM(A1)"`);
  expect(csv).not.toContain('2026-12');
});
