import { getActivity, saveActivity } from '@charity/rules/contract/activities';
import { listAuditLog } from '@charity/rules/contract/operators';
import { getMyPoints } from '@charity/rules/contract/points';
import { listFutureActivities, restoreActivity, voidActivity } from '@charity/rules/contract/pointsAdmin';
import { uploadOf } from '@charity/rules/testing/uploads';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { expectTotalsToMatch } from '../testing/recomputation';
import { startTestServer, TEST_NOW, type TestMember, type TestServer } from '../testing/server';

let server: TestServer;
let operator: TestMember;
beforeAll(async () => {
  server = await startTestServer();
  operator = await server.signUpOperator();
});
afterEach(() => expectTotalsToMatch(server.db).then(() => undefined));
afterAll(() => server.close());

const startedAt = '2027-01-10T08:00:00.000Z';
const RIDE = { distanceM: 20_000, movingSeconds: 2000 };
const save = async (member: TestMember, changes: Parameters<typeof uploadOf>[0]) =>
  (await member.call(saveActivity, { body: uploadOf(changes) })).activity;
const restore = ({ id }: { id: string }) =>
  operator.call(restoreActivity, { params: { id }, body: { reason: 'Checked' } });
const totalOf = async (member: TestMember, month: string) =>
  (await member.call(getMyPoints, { query: { month } })).points;
const futureIds = async () =>
  (await operator.call(listFutureActivities, { query: {} })).activities.map(({ id }) => id);

test.each([
  ['too_fast', RIDE, 200],
  ['inconsistent', { polyline: '' }, 32],
])('points lost as %s come back, and a repeated upload leaves them', async (zeroReason, changes, points) => {
  const member = await server.signUp();
  const activity = await save(member, { startedAt, ...changes });
  expect(activity.zeroReason).toBe(zeroReason);
  expect(await restore(activity)).toMatchObject({ points, zeroReason: null });
  await save(member, { startedAt, ...changes, id: activity.id });
  expect(await totalOf(member, '2027-01')).toBe(points);
});

test("a run that met a server's slow clock is listed, and restored on its own date", async () => {
  const member = await server.signUp();
  server.clock.set('2026-12-01T00:00:00Z');
  const activity = await save(member, { startedAt }).finally(() => server.clock.set(TEST_NOW));
  expect([activity.zeroReason, await futureIds()]).toEqual(['future', [activity.id]]);

  expect(await restore(activity)).toMatchObject({ startedAt, points: 32 });
  expect([await totalOf(member, '2027-01'), await futureIds()]).toEqual([32, []]);
});

test('runs from a phone that is a year ahead are moved to when they arrived, clear of each other', async () => {
  const member = await server.signUp();
  const first = await save(member, { startedAt: '2028-01-14T08:00:00Z', movingSeconds: 1200 });
  const second = await save(member, { startedAt: '2028-01-15T08:00:00Z', movingSeconds: 1200 });

  expect(await restore(second)).toMatchObject({ startedAt: '2027-01-15T11:40:00.000Z', month: '2027-01' });
  expect(await restore(first)).toMatchObject({ endedAt: '2027-01-15T11:40:00.000Z', points: 32 });
  expect([await totalOf(member, '2027-01'), await totalOf(member, '2028-01')]).toEqual([64, 0]);
  expect((await operator.call(listAuditLog, { query: {} })).entries[0]?.details).toEqual({
    reason: 'Checked',
    before: { points: 0, startedAt: '2028-01-14T08:00:00.000Z' },
    after: { points: 32, startedAt: '2027-01-15T11:20:00.000Z' },
  });
});

test('each Restore lifts only the reason that was shown', async () => {
  const member = await server.signUp();
  const { id } = await save(member, { startedAt: '2027-02-01T08:00:00Z', ...RIDE });
  await operator.call(voidActivity, { params: { id }, body: { reason: 'A ride' } });
  const reasons = [];
  for (let turn = 0; turn < 4; turn++) reasons.push((await restore({ id })).zeroReason);
  expect(reasons).toEqual(['future', 'too_fast', null, null]);
  expect((await member.call(getActivity, { params: { id } })).activity.points).toBe(200);
});

test('a Restore that could change nothing is refused, with the reason', async () => {
  const activity = await save(await server.signUp(), { startedAt, distanceM: 499 });
  await expect(restore(activity)).rejects.toMatchObject({ status: 409, reply: { code: 'not_restorable' } });
});
