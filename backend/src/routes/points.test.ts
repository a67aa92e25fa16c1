import {
  editActivity,
  getActivity,
  saveActivity,
  type ActivityUpload,
} from '@charity/rules/contract/activities';
import { listAuditLog } from '@charity/rules/contract/operators';
import { recordPaidPeriod } from '@charity/rules/contract/plans';
import { getMyPoints, getScoringBasis } from '@charity/rules/contract/points';
import {
  getPointSettings,
  listUserActivities,
  restoreActivity,
  setPointConfig,
  voidActivity,
} from '@charity/rules/contract/pointsAdmin';
import { DEFAULT_POINT_CONFIG } from '@charity/rules/scoring/config';
import { previewPoints } from '@charity/rules/scoring/preview';
import { housePointsWith, shareChangeOf } from '@charity/rules/scoring/share';
import { uploadOf } from '@charity/rules/testing/uploads';
import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { expectTotalsToMatch } from '../testing/recomputation';
import { startTestServer, type TestMember, type TestServer } from '../testing/server';

let server: TestServer;
let operator: TestMember;
beforeAll(async () => {
  server = await startTestServer();
  operator = await server.signUpOperator();
});
afterEach(() => expectTotalsToMatch(server.db).then(() => undefined));
afterAll(() => server.close());

const save = (member: TestMember, body: ActivityUpload) => member.call(saveActivity, { body });
const read = async (member: TestMember, { id }: { id: string }) =>
  (await member.call(getActivity, { params: { id } })).activity;
const lastAuditEntry = async () => (await operator.call(listAuditLog, { query: {} })).entries[0];
const giveSolidaire = (member: TestMember, startsAt: string) =>
  operator.call(recordPaidPeriod, {
    params: { id: member.id },
    body: { plan: 'solidaire', startsAt, endsAt: '2027-02-01T00:00:00Z' },
  });

test("My points pages a month's lines under the whole month's totals", async () => {
  const member = await server.signUp();
  const halfDays = Array.from({ length: 64 }, (_, i) => Date.UTC(2026, 9, 31, 12 * (i + 1)));
  for (const ms of halfDays) await save(member, uploadOf({ startedAt: new Date(ms).toISOString() }));

  const first = await member.call(getMyPoints, { query: { month: '2026-11' } });
  const second = await member.call(getMyPoints, {
    query: { month: '2026-11', cursor: first.nextCursor ?? '' },
  });
  expect(first).toMatchObject({ points: 60 * 42, distanceM: 60 * 3200, activityCount: 60 });
  expect([first.activities.length, second.activities.length, second.nextCursor]).toEqual([50, 10, null]);
});

test('a preview on the phone gives what the server then answers', async () => {
  const member = await server.signUp({ houseId: 'sick' });
  await giveSolidaire(member, '2027-01-01T00:00:00Z');
  await save(await server.signUp(), uploadOf({ startedAt: '2027-01-03T08:00:00Z' }));
  await save(member, uploadOf({ startedAt: '2026-12-17T08:00:00Z' }));
  await save(member, uploadOf({ startedAt: '2027-01-14T08:00:00Z', type: 'walk' }));

  const upload = uploadOf({ startedAt: '2027-01-15T08:00:00Z', movingSeconds: 1000 });
  const basis = await member.call(getScoringBasis);
  const preview = previewPoints(upload, { basis, nowMs: server.clock.now().getTime() });
  const { activity, share, reasons } = await save(member, upload);
  expect(preview).toMatchObject({ points: 53, pointLines: activity.pointLines, zeroReason: null, reasons });
  expect(reasons).toMatchObject({ plan: 'solidaire', usualSecPerKm: 360, bonusesUsedUp: false });
  expect(shareChangeOf(housePointsWith(basis.housePoints, '2027-01', [activity]), 'sick', 53)).toEqual(share);
});

test('the reasons follow a late upload, and the month is told House by House', async () => {
  const member = await server.signUp({ houseId: 'nature' });
  const { activity, reasons } = await save(member, uploadOf({ startedAt: '2027-01-10T08:00:00Z' }));
  expect(reasons).toEqual({
    config: DEFAULT_POINT_CONFIG,
    plan: 'free',
    usualSecPerKm: null,
    bonusesUsedUp: false,
  });
  for (const hour of ['01', '02', '03']) {
    await save(
      member,
      uploadOf({ startedAt: `2027-01-10T${hour}:00:00Z`, distanceM: 1000, movingSeconds: 342 }),
    );
  }
  const later = await member.call(getActivity, { params: { id: activity.id } });
  expect(later.reasons).toMatchObject({ usualSecPerKm: 342, bonusesUsedUp: true });
  const { houses } = await member.call(getMyPoints, { query: {} });
  expect(houses).toEqual([{ houseId: 'nature', points: 62, distanceM: 6200 }]);
});

test('a back-dated plan adds its bonus to the activities that it covers', async () => {
  const member = await server.signUp();
  const before = await save(member, uploadOf({ startedAt: '2026-10-01T23:50:00Z' }));
  const covered = await save(member, uploadOf({ startedAt: '2027-01-05T08:00:00Z' }));
  await giveSolidaire(member, '2026-10-02T00:00:00Z');
  expect((await read(member, before.activity)).points).toBe(32);
  expect((await read(member, covered.activity)).points).toBe(38);
});

test('a void takes the points and the streak that they gave, outlasts an edit, and can be undone', async () => {
  const member = await server.signUp();
  const { activity } = await save(member, uploadOf({ startedAt: '2027-01-05T08:00:00Z' }));
  await save(member, uploadOf({ startedAt: '2027-01-06T08:00:00Z' }));
  const params = { id: activity.id };
  const total = async () => (await member.call(getMyPoints, { query: {} })).points;

  const voided = await operator.call(voidActivity, { params, body: { reason: 'On a scooter' } });
  expect(voided).toMatchObject({ points: 0, zeroReason: 'voided', voidNote: 'On a scooter' });
  expect(await lastAuditEntry()).toMatchObject({ action: 'activity_voided', subject: activity.id });
  await member.call(editActivity, { params, body: { type: 'run' } });
  expect(await total()).toBe(32);

  const restored = await operator.call(restoreActivity, { params, body: { reason: 'It was a race' } });
  expect(restored).toMatchObject({ points: 32, zeroReason: null, voidNote: null });
  expect(await lastAuditEntry()).toMatchObject({
    action: 'activity_restored',
    details: { reason: 'It was a race' },
  });
  expect(await total()).toBe(74);
});

test("an operator sees a user's activities, but nothing of their routes", async () => {
  const member = await server.signUp();
  await save(member, uploadOf({ startedAt: '2027-01-05T08:00:00Z' }));
  const { activities } = await operator.call(listUserActivities, { params: { id: member.id }, query: {} });
  expect(activities).toMatchObject([{ distanceM: 3200 }]);
  expect(Object.keys(activities[0] ?? {}).join()).not.toMatch(/polyline|thumbnail|segment/);

  const [params, missing] = [{ id: randomUUID() }, { status: 404 }];
  await expect(operator.call(listUserActivities, { params, query: {} })).rejects.toMatchObject(missing);
  await expect(operator.call(voidActivity, { params, body: { reason: 'Why' } })).rejects.toMatchObject(
    missing,
  );
});

test('new parameters hold from now on: an earlier run keeps the old, even uploaded or edited later', async () => {
  const member = await server.signUp();
  const config = { ...DEFAULT_POINT_CONFIG, ptsPerKmRun: 20 };
  expect(await operator.call(getPointSettings)).toEqual({
    version: 0,
    config: DEFAULT_POINT_CONFIG,
    history: [],
  });
  const clockAhead = await save(member, uploadOf({ startedAt: '2027-01-15T12:10:00Z' }));
  server.clock.advance({ minutes: 1 });
  await operator.call(setPointConfig, { body: { ...config, version: 0 } });
  const settings = await operator.call(setPointConfig, { body: { ...config, version: 0 } });
  expect(settings).toEqual({
    version: 1,
    config,
    history: [{ effectiveAt: '2027-01-15T12:01:00.000Z', config }],
  });
  expect((await lastAuditEntry())?.details).toEqual({ before: DEFAULT_POINT_CONFIG, after: config });

  server.clock.advance({ days: 100 });
  const late = await save(member, uploadOf({ startedAt: '2027-01-15T08:00:00Z' }));
  const later = await save(member, uploadOf({ startedAt: '2027-04-20T08:00:00Z' }));
  const points = [await read(member, clockAhead.activity), late.activity, later.activity].map(
    (each) => each.points,
  );
  expect(points).toEqual([32, 32, 64]);
  expect((await member.call(getScoringBasis)).config).toEqual(config);
});

test('a walk factor with three decimals is refused by name', async () => {
  const body = { ...DEFAULT_POINT_CONFIG, walkFactor: 0.333, version: 0 };
  await expect(operator.call(setPointConfig, { body })).rejects.toMatchObject({
    status: 400,
    reply: { field: 'walkFactor' },
  });
});

test('of two operators who change the parameters from one version, the second is refused', async () => {
  const { config, version } = await operator.call(getPointSettings);
  const change = (changes: object) =>
    operator.call(setPointConfig, { body: { ...config, ...changes, version } });
  const first = await change({ paceBonusPts: 7 });
  await expect(change({ streakBonusPts: 3 })).rejects.toMatchObject({
    status: 409,
    reply: { code: 'stale_version' },
  });
  expect(await operator.call(getPointSettings)).toEqual(first);
});
