import { saveActivity } from '@charity/rules/contract/activities';
import * as calls from '@charity/rules/contract/fund';
import { updateMe } from '@charity/rules/contract/me';
import { listAuditLog } from '@charity/rules/contract/operators';
import { recordPaidPeriod, reportEntitlement } from '@charity/rules/contract/plans';
import { getChain, getMonthPage } from '@charity/rules/contract/transparency';
import { uploadOf } from '@charity/rules/testing/uploads';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer, type TestMember, type TestServer } from '../testing/server';
import { saveSettings, TEST_REVENUE, treasurerOf } from '../testing/treasurer';

let server: TestServer;
let operator: TestMember;
const refused = (status: number, reply: object) => ({ status, reply });

beforeAll(async () => {
  server = await startTestServer({ now: '2026-12-20T12:00:00Z' });
  operator = await server.signUpOperator();
  const [moved, sandbox, lapsed] = [await server.signUp(), await server.signUp(), await server.signUp()];
  const paid = ({ id }: TestMember, startsAt: string, endsAt: string) =>
    operator.call(recordPaidPeriod, {
      params: { id },
      body: { plan: 'solidaire', startsAt: `${startsAt}T00:00:00Z`, endsAt: `${endsAt}T00:00:00Z` },
    });
  await paid(moved, '2026-11-10', '2026-12-10');
  await paid(moved, '2026-12-10', '2027-01-10');
  await paid(lapsed, '2026-11-01', '2026-12-01');
  await sandbox.call(reportEntitlement, { body: { plan: 'solidaire', expiresAt: '2027-01-19T00:00:00Z' } });
  await lapsed.call(saveActivity, { body: uploadOf({ startedAt: '2026-12-19T08:00:00Z' }) });
  server.clock.advance({ days: 1 });
  await moved.call(updateMe, { body: { houseId: 'nature' } });
  server.clock.set('2027-01-05T12:00:00Z');
  await moved.call(updateMe, { body: { houseId: 'sick' } });
});
afterAll(() => server.close());

test('nothing closes until the rates, the direct amount and the partners are set', async () => {
  const treasurer = treasurerOf(operator, '2026-12');
  expect((await treasurer.read()).blockers.map(({ code }) => code)).toEqual([
    'settings_missing',
    'revenue_missing',
  ]);
  await expect(treasurer.close()).rejects.toMatchObject(refused(409, { code: 'settings_missing' }));
});

describe('with settings', () => {
  beforeAll(() => saveSettings(operator));

  test('settings are read as typed, and refused with their field', async () => {
    expect(await operator.call(calls.getFundSettings)).toMatchObject({
      baseSharePct: '12.37',
      directAmount: '2.00',
    });
    await expect(saveSettings(operator, { directAmount: '1,234' })).rejects.toMatchObject(
      refused(400, { field: 'directAmount', message: expect.stringContaining('ambiguous') }),
    );
    await expect(saveSettings(operator, { baseSharePct: '99' })).rejects.toMatchObject({ status: 400 });
    await expect(saveSettings(operator, { version: 0 })).rejects.toMatchObject(
      refused(409, { code: 'stale_version' }),
    );
  });

  test("a partner's website is a web address", async () => {
    const { partners } = await saveSettings(operator);
    const withWebsite = (website: string) => {
      const typed = Object.entries(partners).map(([id, partner]) => [id, { ...partner, website }]);
      return saveSettings(operator, { partners: Object.fromEntries(typed) });
    };
    await expect(withWebsite('javascript://example.org/%0Aalert(1)')).rejects.toMatchObject({ status: 400 });
    expect((await withWebsite(' example.org ')).partners.water?.website).toBe('https://example.org/');
  });

  test('a month that has not ended cannot be closed', async () => {
    await expect(treasurerOf(operator, '2027-01').step(calls.closeMonth)).rejects.toMatchObject(
      refused(409, { code: 'month_running' }),
    );
  });

  test('the Solidaire part cannot exceed revenue', async () => {
    const body = { revenueAmount: '10', solidaireRevenueAmount: '10.01' };
    await expect(treasurerOf(operator, '2026-12').step(calls.saveRevenue, body)).rejects.toMatchObject(
      refused(400, { field: 'solidaireRevenueAmount' }),
    );
  });

  test('closing freezes the terms; reopening takes them afresh and keeps the payments', async () => {
    const treasurer = treasurerOf(operator, '2026-12');
    const closed = await treasurer.close();
    expect(closed.figures).toMatchObject({
      // 8,765.43 × 12.37% + 2,345.67 × 7.19% = 1,252.937364
      poolAmount: '1252.94',
      perHouse: { orphan: '0.00', water: '1252.94' },
      // One subscriber, once, by their House on 31 December; sandbox and lapsed plans are no money.
      solidaireDirect: { orphan: '0.00', water: '0.00', nature: '2.00', sick: '0.00' },
    });

    const late = await server.signUp({ houseId: 'orphan' });
    await late.call(saveActivity, { body: uploadOf({ startedAt: '2026-12-30T08:00:00Z' }) });
    expect((await treasurer.pay('nature', '2')).terms).toEqual(closed.terms);
    await expect(treasurer.step(calls.saveRevenue, TEST_REVENUE)).rejects.toMatchObject({ status: 409 });

    const reopened = await treasurer.step(calls.reopenMonth);
    expect(reopened.figures?.perHouse).toMatchObject({ orphan: '626.47', water: '626.47' });
    expect(reopened.draft.payments).toHaveLength(1);
  });

  test('a stale tab is refused and changes nothing', async () => {
    const treasurer = treasurerOf(operator, '2026-01');
    const saved = await treasurer.step(calls.saveRevenue, TEST_REVENUE);
    await expect(
      treasurer.step(calls.saveRevenue, { version: 0, revenueAmount: '1', solidaireRevenueAmount: '0' }),
    ).rejects.toMatchObject(refused(409, { code: 'stale_version' }));
    expect(await treasurer.read()).toEqual(saved);
  });

  test.each([
    ['amount', { amount: '0' }],
    ['paidOn', { paidOn: '2027-01-07' }],
    ['paidOn', { paidOn: '2025-02-28' }],
    ['proofs', { proofs: [{ sha256: 'a'.repeat(64), fileName: 'lost.pdf' }] }],
  ])('a payment with a bad %s is refused', async (field, changes) => {
    const treasurer = treasurerOf(operator, '2026-02');
    if ((await treasurer.read()).state === 'open') await treasurer.close();
    await expect(treasurer.pay('water', '5', changes)).rejects.toMatchObject(refused(400, { field }));
  });

  test('publishing waits for proofs and reasons, matches its preview and happens once', async () => {
    const treasurer = treasurerOf(operator, '2026-03');
    const params = { month: treasurer.month };
    await treasurer.close();
    await treasurer.payInFull(['orphan', 'nature', 'sick']);
    const id = randomUUID();
    await treasurer.pay('water', '300', { proofs: [] }, id);
    expect((await treasurer.read()).blockers.map(({ code }) => code)).toEqual([
      'difference_unexplained',
      'proof_missing',
    ]);
    await expect(treasurer.step(calls.publishMonth)).rejects.toMatchObject({ status: 409 });

    await treasurer.pay('water', '300', {}, id);
    const { version } = await treasurer.step(calls.saveNotes, { differenceReasons: { water: 'Bank limit' } });
    const preview = await operator.call(calls.previewMonth, { params });
    const click = () => operator.call(calls.publishMonth, { params, body: { version } });
    expect(await Promise.all([click(), click()])).toMatchObject([
      { state: 'published' },
      { state: 'published' },
    ]);

    const page = await server.call(getMonthPage, { params });
    expect(JSON.stringify(page)).toBe(JSON.stringify(preview).replaceAll('/admin/api/', '/transparency/'));
    expect((await server.call(getChain)).statements).toHaveLength(1);
    await expect(treasurer.step(calls.reopenMonth)).rejects.toMatchObject(
      refused(409, { code: 'month_published' }),
    );
    const { entries } = await operator.call(listAuditLog, { query: {} });
    expect(entries.slice(0, 3).map(({ action }) => action)).toEqual([
      'month_published',
      'notes_changed',
      'payment_saved',
    ]);
  });

  test('a late payment settles a shortfall, and can do nothing else', async () => {
    const treasurer = treasurerOf(operator, '2026-04');
    await treasurer.close();
    const [first] = (await treasurer.payInFull(['orphan', 'nature', 'sick'])).draft.payments;
    await treasurer.step(calls.saveNotes, { differenceReasons: { water: 'Account closed' } });
    await treasurer.step(calls.publishMonth);

    await treasurer.step(calls.startRevision, { kind: 'late_payment' });
    const onlyLate = refused(409, { code: 'late_payment_only' });
    await expect(treasurer.step(calls.saveRevenue, TEST_REVENUE)).rejects.toMatchObject(onlyLate);
    await expect(treasurer.step(calls.removePayment, {}, first?.id)).rejects.toMatchObject(onlyLate);
    await expect(treasurer.pay('orphan', '1')).rejects.toMatchObject(onlyLate);
    await treasurer.payInFull();
    const { published } = await treasurer.step(calls.publishMonth);
    expect(published?.latest).toMatchObject({
      revision: 2,
      totalDonated: '1252.94',
      differenceReasons: { water: null },
    });
    await expect(treasurer.step(calls.startRevision, { kind: 'late_payment' })).rejects.toMatchObject(
      refused(409, { code: 'no_shortfall' }),
    );
  });

  test('a correction is a new revision, and discarding one leaves no trace', async () => {
    const treasurer = treasurerOf(operator, '2026-05');
    const { version, ...original } = await treasurer.publishInFull();
    await saveSettings(operator, { baseSharePct: '20' });
    const revising = await treasurer.step(calls.startRevision, {
      kind: 'correction',
      useCurrentSettings: true,
    });
    expect(revising.changes[0]).toEqual({
      field: 'poolAmount',
      houseId: null,
      before: '1252.94',
      after: '1921.74',
    });
    expect(await treasurer.step(calls.discardRevision)).toEqual({ ...original, version: version + 2 });

    await treasurer.step(calls.startRevision, { kind: 'correction', useCurrentSettings: true });
    await treasurer.payInFull();
    await expect(treasurer.step(calls.publishMonth)).rejects.toMatchObject(
      refused(409, { code: 'reason_missing' }),
    );
    await treasurer.step(calls.saveNotes, { reason: 'Wrong rate' });
    const { published } = await treasurer.step(calls.publishMonth);
    expect(published?.revisions).toMatchObject([
      { revision: 2, reason: 'Wrong rate' },
      { hash: original.published?.latest.hash },
    ]);
    await saveSettings(operator);
  });

  test('months published at the same moment form one chain', async () => {
    const treasurers = ['2026-06', '2026-07', '2026-08'].map((month) => treasurerOf(operator, month));
    for (const treasurer of treasurers) await treasurer.close().then(() => treasurer.payInFull());
    const fundMonths = await Promise.all(treasurers.map((treasurer) => treasurer.step(calls.publishMonth)));
    expect(new Set(fundMonths.map(({ published }) => published?.latest.previousHash)).size).toBe(3);
  });

  test('revenue entered in another currency must be entered again', async () => {
    const treasurer = treasurerOf(operator, '2026-09');
    await treasurer.step(calls.saveRevenue, TEST_REVENUE);
    await saveSettings(operator, { currency: 'XOF', directAmount: '500' });
    expect(await treasurer.read()).toMatchObject({ figures: null, blockers: [{ code: 'revenue_missing' }] });
    await saveSettings(operator);
  });

  test('the list runs from this month back to the first', async () => {
    const { months } = await operator.call(calls.listFundMonths);
    expect(months.slice(0, 2)).toMatchObject([
      { month: '2027-01', state: 'running' },
      { month: '2026-12', state: 'open' },
    ]);
  });
});
