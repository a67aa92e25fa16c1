import { getActivity, saveActivity } from '@charity/rules/contract/activities';
import { getMe } from '@charity/rules/contract/me';
import { listAuditLog } from '@charity/rules/contract/operators';
import {
  cancelPlan,
  getPlanStatus,
  listPlanPeriods,
  recordPaidPeriod,
  removePlanPeriod,
  reportEntitlement,
} from '@charity/rules/contract/plans';
import { uploadOf } from '@charity/rules/testing/uploads';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { inDays, subscribe } from '../testing/plans';
import { startTestServer, type TestMember, type TestServer } from '../testing/server';

let server: TestServer;
let operator: TestMember;
beforeAll(async () => {
  server = await startTestServer();
  operator = await server.signUpOperator();
});
afterAll(() => server.close());

const pay = ({ id }: { id: string }, fromDay: number, toDay: number) =>
  operator.call(recordPaidPeriod, {
    params: { id },
    body: {
      plan: 'solidaire',
      startsAt: inDays(server, fromDay),
      endsAt: inDays(server, toDay),
      reference: 'INV-7',
    },
  });
const periodsOf = async ({ id }: TestMember) =>
  (await operator.call(listPlanPeriods, { params: { id } })).periods;

test('a sandbox purchase sets the plan, and reporting it again or extending it adds no period', async () => {
  const member = await server.signUp();
  await Promise.all([subscribe(server, member), subscribe(server, member)]);
  await subscribe(server, member, 'solidaire', 35);
  expect(await member.call(getMe)).toMatchObject({ plan: 'solidaire', planExpiresAt: inDays(server, 35) });
  expect(await periodsOf(member)).toMatchObject([{ source: 'sandbox', startsAt: inDays(server, 0) }]);
});

test('no report lowers a plan: a lesser one takes over when the better one ends', async () => {
  const member = await server.signUp();
  await subscribe(server, member, 'solidaire', 10);
  await subscribe(server, member, 'solidaire', 2);
  await subscribe(server, member, 'essentiel', -1);
  expect(await subscribe(server, member, 'essentiel')).toEqual({
    plan: 'solidaire',
    planExpiresAt: inDays(server, 10),
    source: 'sandbox',
    renewal: { plan: 'essentiel', at: inDays(server, 30) },
    planBonusPct: { essentiel: 10, solidaire: 20 },
  });
  server.clock.advance({ days: 10 });
  expect(await member.call(getMe)).toMatchObject({ plan: 'essentiel' });
});

test('a cancelled plan runs to its expiry, and restoring it does not undo the cancellation', async () => {
  const member = await server.signUp();
  const body = { plan: 'solidaire', expiresAt: inDays(server, 30) } as const;
  await member.call(reportEntitlement, { body });
  await member.call(cancelPlan);
  server.clock.advance({ days: 29 });
  expect(await member.call(reportEntitlement, { body })).toMatchObject({ plan: 'solidaire', renewal: null });
  server.clock.advance({ days: 1 });
  expect(await member.call(getPlanStatus)).toMatchObject({
    plan: 'free',
    planExpiresAt: null,
    source: null,
    renewal: null,
  });
});

test('a sandbox plan is refused past 35 days, and where the operator has it off', async () => {
  const member = await server.signUp();
  await expect(subscribe(server, member, 'solidaire', 36)).rejects.toMatchObject({
    reply: { code: 'sandbox_too_long' },
  });
  server.ctx.settings.sandboxPurchases = false;
  onTestFinished(() => void (server.ctx.settings.sandboxPurchases = true));
  await expect(subscribe(server, member)).rejects.toMatchObject({
    status: 403,
    reply: { code: 'sandbox_off' },
  });
  expect(await periodsOf(member)).toEqual([]);
});

test('a back-dated paid period earns its bonus, removing it takes that back, and both are logged', async () => {
  const member = await server.signUp();
  const body = uploadOf({ startedAt: inDays(server, -3) });
  await member.call(saveActivity, { body });
  const points = async () => (await member.call(getActivity, { params: { id: body.id } })).activity.points;

  await subscribe(server, member);
  expect(await points()).toBe(32);
  const period = await pay(member, -5, -1);
  expect(await points()).toBe(38);
  await operator.call(removePlanPeriod, { params: { id: period.id } });
  expect(await points()).toBe(32);

  const { entries } = await operator.call(listAuditLog, { query: {} });
  expect(entries.filter(({ subject }) => subject === member.id).map(({ action }) => action)).toEqual([
    'plan_period_removed',
    'plan_period_recorded',
  ]);
});

test('paid periods that touch read as one plan; one entered twice, backwards or for no one is refused', async () => {
  const member = await server.signUp();
  await pay(member, 0, 30);
  await pay(member, 30, 60);
  await expect(pay(member, 0, 30)).rejects.toMatchObject({ status: 409, reply: { code: 'period_overlaps' } });
  await expect(pay(member, 90, 80)).rejects.toMatchObject({ status: 400, reply: { field: 'endsAt' } });
  await expect(pay({ id: randomUUID() }, 0, 30)).rejects.toMatchObject({ status: 404 });
  expect(await member.call(cancelPlan)).toMatchObject({ source: 'paid', planExpiresAt: inDays(server, 60) });
  expect(await periodsOf(member)).toMatchObject([{ reference: 'INV-7' }, { reference: 'INV-7' }]);
});
