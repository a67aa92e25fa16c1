import { discardRevision, getFundSettings, publishMonth } from '@charity/rules/contract/fund';
import { listMonthSubscribers } from '@charity/rules/contract/fundReview';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { verifyCommand } from '../../cli/verify';
import { sha256 } from '../../core/hash';
import { restoreBackup } from '../../db/restore';
import { connectTestDatabase } from '../../testing/database';
import { recordSolidaire } from '../../testing/plans';
import { startTestServer, type TestMember, type TestServer } from '../../testing/server';
import { treasurerOf } from '../../testing/treasurer';

// Release 1.0 wrote this backup. September 2026 is published and being corrected, October and December are closed,
// and November is open. Each closed month paid the Nature House €1 short, with a reason.
const BACKUP = fileURLToPath(new URL('fixtures/release-1.0.jsonl.gz', import.meta.url));
const SEPTEMBER_HASH = 'f622175e98c1e78703362e9574fc8e17ebd4f24d112dbf37de30800ee4b28d56';

let server: TestServer;
let operator: TestMember;
beforeAll(async () => {
  const database = await connectTestDatabase();
  await restoreBackup(database.db, BACKUP);
  server = await startTestServer({ openDatabase: async () => database });
  operator = await server.signUpOperator();
});
afterAll(() => server.close());

async function payersIn(month: string) {
  const { subscribers } = await operator.call(listMonthSubscribers, { params: { month }, query: {} });
  return subscribers.map(({ member }) => member.username).sort();
}

test('what release 1.0 counted is not counted again, and what it missed joins the next open month', async () => {
  // Counted in October, then removed.
  const removed = await server.signUp({ email: 'removed@example.com' });
  await recordSolidaire(operator, removed, '2026-10-01', '2026-10-31');

  expect(await payersIn('2026-10')).toEqual([
    'counted_by_its_end',
    'monthly',
    'removed',
    'retyped',
    'yearly',
  ]);
  expect((await treasurerOf(operator, '2026-10').read()).terms.subscribers.water).toBe(5);
  expect(await payersIn('2026-11')).toEqual(['late', 'yearly']);
  expect(await payersIn('2026-12')).toEqual(['counted_ahead', 'yearly']);
  expect(await payersIn('2027-08')).toEqual(['yearly']);
  expect(await payersIn('2027-09')).toEqual([]);
});

test("release 1.0's settings open whole", async () => {
  expect(await operator.call(getFundSettings)).toMatchObject({
    baseSharePct: '12.37',
    partners: { water: { name: 'Sample water charity', description: { en: '', fr: '' } } },
    pledges: [],
  });
});

test("a reason that had outlived its difference in release 1.0's draft is asked for again", async () => {
  const september = treasurerOf(operator, '2026-09');
  expect(await september.read()).toMatchObject({
    draft: { revenue: { revenueAmount: '20000.00' }, differenceReasons: { nature: 'A €1 bank fee' } },
    figures: { differenceReasons: { nature: null } },
  });
  expect((await september.step(discardRevision)).figures.differenceReasons.nature).toBe('A €1 bank fee');
});

test("an account number in release 1.0's draft blocks publishing", async () => {
  await expect(treasurerOf(operator, '2026-10').step(publishMonth)).rejects.toThrow('account or card number');
});

test("release 1.0's draft is published with a new note, after a statement that keeps its bytes", async () => {
  const december = treasurerOf(operator, '2026-12');
  for (const { houseId, amount, id } of (await december.read()).draft.payments)
    await december.pay(houseId, amount, { note: 'By transfer' }, id);
  expect((await december.step(publishMonth)).published.latest).toMatchObject({
    format: 2,
    previousHash: SEPTEMBER_HASH,
    differenceReasons: { nature: 'A €1 bank fee' },
  });
  expect(sha256((await server.inject({ url: '/transparency/statements/1' })).rawPayload)).toBe(
    SEPTEMBER_HASH,
  );
  expect(await verifyCommand(await server.app.listen({ host: '127.0.0.1', port: 0 }))).toMatchObject({
    exitCode: 0,
  });
});
