import { deleteActivity, editActivity, saveActivity } from '@charity/rules/contract/activities';
import { getProgress } from '@charity/rules/contract/progress';
import { progressWith } from '@charity/rules/progress';
import { uploadOf } from '@charity/rules/testing/uploads';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { expectTotalsToMatch } from '../testing/recomputation';
import { startTestServer, type TestMember, type TestServer } from '../testing/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterEach(() => expectTotalsToMatch(server.db).then(() => undefined));
afterAll(() => server.close());

const save = async (member: TestMember, changes: Parameters<typeof uploadOf>[0]) =>
  (await member.call(saveActivity, { body: uploadOf(changes) })).activity;
const on = (day: string) => `2027-01-${day}T08:00:00Z`;

test('a new runner has no progress', async () => {
  expect(await (await server.signUp()).call(getProgress)).toEqual({
    distanceM: 0,
    activityCount: 0,
    weeks: [],
    streak: null,
    bests: [],
  });
});

test('weeks begin on Monday where the activity was recorded, and count all that History shows', async () => {
  const member = await server.signUp();
  await save(member, { startedAt: '2026-03-01T08:00:00Z', distanceM: 7000 });
  await save(member, { startedAt: '2027-01-10T23:30:00Z', timeZone: 'GMT+01:00', distanceM: 1000 });
  await save(member, { startedAt: '2027-01-11T03:00:00Z', timeZone: 'America/Los_Angeles', distanceM: 2000 });
  await save(member, { startedAt: on('12'), distanceM: 400 });
  expect(await member.call(getProgress)).toMatchObject({
    distanceM: 10_400,
    activityCount: 4,
    weeks: [
      { monday: '2027-01-04', distanceM: 2000 },
      { monday: '2027-01-11', distanceM: 1400 },
    ],
  });
});

test('a late upload joins two streaks, and deleting it parts them again', async () => {
  const member = await server.signUp();
  const streak = async () => Object.values((await member.call(getProgress)).streak ?? {});
  for (const day of ['08', '10', '11', '13', '14']) await save(member, { startedAt: on(day) });
  await save(member, { startedAt: on('15'), distanceM: 400 });
  expect(await streak()).toEqual(['2027-01-13', '2027-01-14']);

  const { id } = await save(member, { startedAt: on('12'), type: 'walk' });
  expect(await streak()).toEqual(['2027-01-10', '2027-01-14']);
  await member.call(deleteActivity, { params: { id } });
  expect(await streak()).toEqual(['2027-01-13', '2027-01-14']);
});

test('a best passes to the next run when its own is overlapped, becomes a walk or is deleted', async () => {
  const member = await server.signUp();
  const bests = async () =>
    (await member.call(getProgress)).bests.map(({ km, seconds }) => `${km}: ${seconds}`);
  const long = await save(member, { startedAt: on('02'), distanceM: 10_000, movingSeconds: 3600 });
  const quick = await save(member, { startedAt: on('04'), distanceM: 5000, movingSeconds: 1500 });
  await save(member, { startedAt: on('06'), distanceM: 20_000, movingSeconds: 2000 });
  await save(member, { startedAt: on('02'), distanceM: 1000, movingSeconds: 200 });
  expect(await bests()).toEqual(['1: 300', '5: 1500', '10: 3600']);

  await member.call(editActivity, { params: { id: quick.id }, body: { type: 'walk' } });
  expect(await bests()).toEqual(['1: 360', '5: 1800', '10: 3600']);
  await member.call(deleteActivity, { params: { id: long.id } });
  expect(await bests()).toEqual(['1: 200']);
});

test("the phone's estimate before each upload is what the server answers after it", async () => {
  const member = await server.signUp();
  for (const upload of [
    { startedAt: on('07'), distanceM: 5000 },
    { startedAt: on('10'), distanceM: 5000 },
    { startedAt: on('09'), distanceM: 12_000, type: 'hike' as const },
    { startedAt: on('11'), distanceM: 6000, movingSeconds: 1800 },
    { startedAt: on('12'), distanceM: 300 },
  ]) {
    const before = await member.call(getProgress);
    const activity = await save(member, upload);
    expect(progressWith(before, activity, activity.splitSeconds)).toEqual(await member.call(getProgress));
  }
});
