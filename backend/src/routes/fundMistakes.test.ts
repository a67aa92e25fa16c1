import { saveActivity } from '@charity/rules/contract/activities';
import * as calls from '@charity/rules/contract/fund';
import { listNotableScorers } from '@charity/rules/contract/fundReview';
import { voidActivity } from '@charity/rules/contract/pointsAdmin';
import { verdictOn } from '@charity/rules/fund/checkSums';
import { uploadOf } from '@charity/rules/testing/uploads';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { recordSolidaire } from '../testing/plans';
import { startTestServer, type TestMember, type TestServer } from '../testing/server';
import { saveSettings, TEST_REVENUE, TEST_SETTINGS, treasurerOf } from '../testing/treasurer';

const IBAN = 'FR76 3000 6000 0112 3456 7890 189';
let server: TestServer;
let operator: TestMember;
beforeAll(async () => {
  server = await startTestServer();
  operator = await server.signUpOperator();
});
beforeEach(() => saveSettings(operator));
afterAll(() => server.close());

const withWater = (changes: object) => ({
  partners: { ...TEST_SETTINGS.partners, water: { ...TEST_SETTINGS.partners.water, ...changes } },
});

/** With no points, the Water House is owed €313.24. */
async function closeWithBankFee(month: string) {
  const treasurer = treasurerOf(operator, month);
  await treasurer.close();
  await treasurer.payInFull(['orphan', 'nature', 'sick']);
  await treasurer.pay('water', '312.24');
  await treasurer.step(calls.saveNotes, { differenceReasons: { water: 'A €1 bank fee' } });
  return treasurer;
}
const UNEXPLAINED = {
  figures: { differenceReasons: { water: null } },
  blockers: expect.arrayContaining([
    expect.objectContaining({ code: 'difference_unexplained', houseId: 'water' }),
  ]),
};

test('a published reason stands until a correction or a part payment changes its difference', async () => {
  const treasurer = await closeWithBankFee('2026-01');
  await treasurer.step(calls.publishMonth);
  await treasurer.step(calls.startRevision, { kind: 'late_payment' });
  expect(await treasurer.pay('water', '0.40')).toMatchObject(UNEXPLAINED);
  await treasurer.step(calls.discardRevision);

  const { figures } = await treasurer.step(calls.startRevision, { kind: 'correction' });
  expect(figures.differenceReasons.water).toBe('A €1 bank fee');
  await treasurer.step(calls.saveRevenue, { ...TEST_REVENUE, revenueAmount: '80000' });
  expect(await treasurer.step(calls.saveNotes, { reason: 'Revenue was mistyped' })).toMatchObject(
    UNEXPLAINED,
  );
  const explained = await treasurer.step(calls.saveNotes, { differenceReasons: { water: 'To follow' } });
  expect(explained.figures.differenceReasons.water).toBe('To follow');
});

test('a reason is asked for again when a month is reopened and closes on other figures', async () => {
  const treasurer = await closeWithBankFee('2026-02');
  await treasurer.step(calls.reopenMonth);
  expect((await treasurer.step(calls.closeMonth)).blockers).toEqual([]);
  await treasurer.step(calls.reopenMonth);
  await saveSettings(operator, { baseSharePct: '20' });
  expect(await treasurer.step(calls.closeMonth)).toMatchObject(UNEXPLAINED);
});

test('a month closes only on the points, subscribers and rates that were seen', async () => {
  const treasurer = treasurerOf(operator, '2026-12');
  const member = await server.signUp();
  await treasurer.step(calls.saveRevenue, TEST_REVENUE);
  for (const change of [
    () => member.call(saveActivity, { body: uploadOf({ startedAt: '2026-12-30T08:00:00Z' }) }),
    () => recordSolidaire(operator, member, '2026-12-01', '2026-12-20'),
    () => saveSettings(operator, { directAmount: '3' }),
  ]) {
    const { terms: seen } = await treasurer.read();
    await change();
    await expect(treasurer.step(calls.closeMonth, { seen })).rejects.toMatchObject({
      reply: { code: 'figures_changed' },
    });
  }
  const { terms: seen } = await treasurer.read();
  expect(seen.subscribers.water).toBe(1);
  expect(await treasurer.step(calls.closeMonth, { seen })).toMatchObject({ state: 'closed', terms: seen });
});

test('a new payment sent again is recorded once, and other entries under its id replace nothing', async () => {
  const treasurer = treasurerOf(operator, '2026-03');
  const { version } = await treasurer.close();
  const id = randomUUID();
  const saved = await treasurer.pay('water', '100', { isNew: true, proofs: [] }, id);
  expect(await treasurer.pay('water', '100,00', { isNew: true, proofs: [], version }, id)).toEqual(saved);
  await expect(treasurer.pay('water', '50', { isNew: true, proofs: [] }, id)).rejects.toMatchObject({
    reply: { code: 'payment_exists' },
  });
  expect(await treasurer.read()).toEqual(saved);
});

test("a correction takes today's rates or one House's partner, each without the other", async () => {
  const treasurer = treasurerOf(operator, '2026-04');
  const { terms } = await treasurer.publishInFull();
  const { partners } = withWater({ name: 'Sample wells' });
  await saveSettings(operator, {
    baseSharePct: '20',
    partners: { ...partners, sick: { name: 'Sample successor', website: '' } },
  });

  const renamed = await treasurer.step(calls.startRevision, {
    kind: 'correction',
    useCurrentPartners: ['water'],
  });
  expect(renamed.changes).toMatchObject(
    ['partner', 'payee'].map((field) => ({ field, houseId: 'water', after: 'Sample wells' })),
  );
  await treasurer.step(calls.discardRevision);
  const rerated = await treasurer.step(calls.startRevision, { kind: 'correction', useCurrentRates: true });
  expect(rerated.terms).toEqual({ ...terms, baseSharePct: '20' });
});

test('no public text takes an account number, and one that shows nothing is empty', async () => {
  const treasurer = treasurerOf(operator, '2026-05');
  await treasurer.close();
  for (const send of [
    ...['partner', 'reference', 'purpose', 'note'].map(
      (field) => () => treasurer.pay('water', '1', { [field]: IBAN }),
    ),
    ...[{ reason: IBAN }, { differenceReasons: { water: IBAN } }].map(
      (notes) => () => treasurer.step(calls.saveNotes, notes),
    ),
    ...[
      { name: IBAN },
      { registrationNumber: IBAN },
      { description: { en: '', fr: IBAN } },
      { website: `example.org/${IBAN.replaceAll(' ', '')}` },
    ].map((partner) => () => saveSettings(operator, withWater(partner))),
  ])
    await expect(send()).rejects.toThrow('account or card number');

  for (const field of ['partner', 'reference'])
    await expect(treasurer.pay('water', '1', { [field]: '\u200b\u3164' })).rejects.toThrow('cannot be empty');
  await treasurer.pay('water', '1');
  const noted = await treasurer.step(calls.saveNotes, {
    reason: '\u202a',
    differenceReasons: { water: '\u200b' },
  });
  expect(noted).toMatchObject({ ...UNEXPLAINED, draft: { reason: '' } });
  expect((await saveSettings(operator, withWater({ name: '\u2800' }))).partners.water).toBeNull();
});

test("a payment's purpose and note and a registration number are published, in format 2 only then", async () => {
  const plain = await treasurerOf(operator, '2026-06').publishInFull();
  expect(plain.published.latest.format).toBe(1);

  await saveSettings(operator, withWater({ registrationNumber: 'RNA W000000001' }));
  const treasurer = treasurerOf(operator, '2026-07');
  await treasurer.close();
  const details = { purpose: 'Hand pumps', note: 'Sent as 205,472 XOF' };
  await treasurer.pay('water', '313.24', details);
  await treasurer.payInFull();
  const { latest } = (await treasurer.step(calls.publishMonth)).published;
  expect(latest).toMatchObject({ format: 2, partners: { water: { registrationNumber: 'RNA W000000001' } } });
  expect(latest.payments[0]).toMatchObject(details);
  expect(verdictOn(latest)).toBe('sound');
});

test("the treasurer's list says which months are late", async () => {
  await treasurerOf(operator, '2026-11').step(calls.saveRevenue, TEST_REVENUE);
  await saveSettings(operator, { publishWithinDays: 20 });
  await saveSettings(operator);
  const { months } = await operator.call(calls.listFundMonths);
  expect(months.slice(0, 3).map(({ deadline }) => deadline)).toEqual([
    null,
    { dueOn: '2027-01-20', isLate: false },
    { dueOn: '2026-12-20', isLate: true },
  ]);
});

test('very high totals and ride-like speeds are listed without routes, until they are voided', async () => {
  const scorers = async () =>
    (await operator.call(listNotableScorers, { params: { month: '2027-01' } })).scorers;
  async function runner(username: string, days: number, distanceM: number, kmh: number) {
    const member = await server.signUp({ username });
    const movingSeconds = (distanceM * 3.6) / kmh;
    for (let day = 1; day <= days; day++)
      await member.call(saveActivity, {
        body: uploadOf({ startedAt: `2027-01-0${day}T08:00:00Z`, distanceM, movingSeconds }),
      });
  }
  await Promise.all([
    runner('far', 4, 40_000, 10),
    runner('rider', 1, 9000, 18),
    runner('quick', 2, 10_000, 15),
    runner('easy', 1, 5000, 9),
  ]);

  const [far, rider, ...others] = await scorers();
  expect(far).toMatchObject({
    member: { username: 'far' },
    reasons: ['high_total'],
    distanceM: 160_000,
    activities: { length: 3 },
  });
  expect([rider, ...others]).toMatchObject([{ member: { username: 'rider' }, reasons: ['ride_speed'] }]);
  expect(JSON.stringify([far, rider])).not.toMatch(/polyline|thumbnail/);
  await operator.call(voidActivity, { params: rider.activities[0], body: { reason: 'A ride' } });
  expect(await scorers()).toEqual([far]);
});
