import { closeMonth, listFundMonths, reopenMonth, saveRevenue } from '@charity/rules/contract/fund';
import { listMonthSubscribers } from '@charity/rules/contract/fundReview';
import { deleteMe, updateMe } from '@charity/rules/contract/me';
import { removePlanPeriod } from '@charity/rules/contract/plans';
import { getTransparency } from '@charity/rules/contract/transparency';
import { addMonths } from '@charity/rules/months';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { directDonations } from '../db/schema/directDonations';
import { recordSolidaire } from '../testing/plans';
import { startTestServer, type TestMember, type TestServer } from '../testing/server';
import { saveSettings, TEST_REVENUE, treasurerOf } from '../testing/treasurer';

let server: TestServer;
let operator: TestMember;
let payer: TestMember;
beforeEach(async () => {
  server = await startTestServer({ now: '2027-03-01T12:00:00Z' });
  payer = await server.signUp();
  server.clock.set('2027-04-20T12:00:00Z');
  await payer.call(updateMe, { body: { houseId: 'nature' } });
  server.clock.set('2027-07-05T12:00:00Z');
  operator = await server.signUpOperator();
  await saveSettings(operator);
});
afterEach(() => server.close());

const pay = (firstDay: string, lastDay: string, member = payer) =>
  recordSolidaire(operator, member, firstDay, lastDay);
const books = (month: string) => treasurerOf(operator, month);
const subscribersOf = async (month: string) =>
  (await operator.call(listMonthSubscribers, { params: { month }, query: {} })).subscribers;

/** The direct donations of each month, from March 2027 on. */
async function counts(length = 4) {
  const months = await Promise.all(
    Array.from({ length }, (_, index) => books(addMonths('2027-03', index)).read()),
  );
  return months.map(({ terms }) => Object.values(terms.subscribers).reduce((a, b) => a + b));
}

test('a paid month brings one donation, and a year twelve', async () => {
  await pay('2027-03-15', '2027-04-15');
  expect(await counts()).toEqual([1, 0, 0, 0]);
  await pay('2027-04-15', '2028-04-15');
  expect(await counts(15)).toEqual([...Array(13).fill(1), 0, 0]);
});

test("one recorded after its month closed joins the next open month, for its own month's House", async () => {
  await books('2027-03').close();
  await books('2027-04').close();
  await pay('2027-03-15', '2027-04-14');
  expect(await counts()).toEqual([0, 0, 1, 0]);
  expect(await subscribersOf('2027-05')).toMatchObject([
    { member: { id: payer.id }, month: '2027-03', houseId: 'water' },
  ]);

  await books('2027-05').close();
  await books('2027-03').step(reopenMonth);
  expect(await counts()).toEqual([0, 0, 1, 0]);
  await books('2027-05').step(reopenMonth);
  expect(await counts()).toEqual([1, 0, 0, 0]);
});

test("a deleted payer's donations stand, and hold nothing of the account", async () => {
  await pay('2027-03-15', '2027-05-14');
  const refunded = await pay('2027-05-15', '2027-06-14');
  await operator.call(removePlanPeriod, { params: refunded });
  await payer.call(deleteMe);
  expect(await counts()).toEqual([1, 1, 0, 0]);
  expect((await books('2027-03').close()).figures.solidaireDirect.water).toBe('2.00');
  expect(await subscribersOf('2027-04')).toEqual([{ member: null, houseId: 'nature', month: '2027-04' }]);
  expect(await server.db.select().from(directDonations)).toMatchObject(
    Array(2).fill({ userId: null, periodId: null }),
  );
});

test('a period that is removed and recorded again is counted once', async () => {
  const mistyped = await pay('2027-03-15', '2027-05-14');
  await books('2027-03').close();
  await operator.call(removePlanPeriod, { params: mistyped });
  expect(await counts()).toEqual([1, 0, 0, 0]);
  await pay('2027-03-16', '2027-05-15');
  expect(await counts()).toEqual([1, 1, 0, 0]);
});

test('a donation waits for its payer to pick a House, or to leave without one', async () => {
  const [picks, leaves] = [await server.signUp({ houseId: null }), await server.signUp({ houseId: null })];
  for (const member of [picks, leaves]) await pay('2027-03-01', '2027-03-31', member);
  await books('2027-03').close();
  expect(await counts()).toEqual([0, 0, 0, 0]);
  await picks.call(updateMe, { body: { houseId: 'sick' } });
  await leaves.call(deleteMe);
  expect((await books('2027-04').read()).terms.subscribers).toEqual({
    orphan: 1,
    water: 0,
    nature: 0,
    sick: 1,
  });
});

test('periods recorded while their month closes are each counted once', async () => {
  const members = await Promise.all(Array.from({ length: 8 }, () => server.signUp()));
  await books('2027-03').step(saveRevenue, TEST_REVENUE);
  const recordAll = async () => {
    for (const member of members) await pay('2027-03-01', '2027-03-31', member);
  };
  await Promise.all([books('2027-03').step(closeMonth), recordAll()]);
  const [march, april] = await counts();
  expect(march + april).toBe(8);
});

test('the months begin with the first account, or for the treasurer with an earlier paid month', async () => {
  server.clock.set('2027-03-20T12:00:00Z');
  const listed = async () => (await operator.call(listFundMonths)).months.map(({ month }) => month);
  expect(await listed()).toEqual(['2027-03']);
  await pay('2027-02-25', '2027-03-24');
  expect(await listed()).toEqual(['2027-03', '2027-02']);
  expect((await server.call(getTransparency)).unpublishedMonths).toEqual([]);
});
