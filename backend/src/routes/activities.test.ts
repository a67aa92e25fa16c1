import {
  deleteActivity,
  editActivity,
  getActivity,
  listActivities,
  saveActivity,
  type ActivityUpload,
} from '@charity/rules/contract/activities';
import { getLeaderboard } from '@charity/rules/contract/leaderboards';
import { updateMe } from '@charity/rules/contract/me';
import { getMyPoints } from '@charity/rules/contract/points';
import { decodeLine } from '@charity/rules/route';
import { uploadOf } from '@charity/rules/testing/uploads';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { expectTotalsToMatch } from '../testing/recomputation';
import { startTestServer, type TestMember, type TestServer } from '../testing/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterEach(async () => {
  await expectTotalsToMatch(server.db);
});
afterAll(() => server.close());

const startedAt = '2027-01-10T08:00:00.000Z';
const save = (member: TestMember, body: ActivityUpload) => member.call(saveActivity, { body });
const linesOf = async (member: TestMember, { id }: { id: string }) =>
  (await member.call(getActivity, { params: { id } })).activity.pointLines.map(({ points }) => points);
const refused = (status: number, code: string) => ({ status, reply: { code } });

describe('saving', () => {
  test('answers with the activity, its points and the share before and after', async () => {
    const may = '2026-05-10T08:00:00.000Z';
    await save(await server.signUp({ houseId: 'nature' }), uploadOf({ startedAt: may, distanceM: 6000 }));
    await save(await server.signUp(), uploadOf({ startedAt: may, distanceM: 2000 }));
    const member = await server.signUp();
    const upload = uploadOf({ startedAt: may, title: 'جري "matin" \\ 🌙', timeZone: 'Africa/Cairo' });
    const saved = await save(member, upload);

    expect(saved.activity).toMatchObject({
      ...upload,
      points: 32,
      houseIdAtTime: 'water',
      avgPaceSecPerKm: 360,
    });
    expect(saved.share).toEqual({ before: 20 / 80, after: 52 / 112 });
    expect(await member.call(getActivity, { params: { id: upload.id } })).toEqual(saved);
  });

  test('uploads that arrive together each get the share of their own month, even one that earns nothing', async () => {
    const [june, july, august] = ['06', '07', '08'].map((month) => `2026-${month}-10T08:00:00.000Z`);
    await save(await server.signUp({ houseId: 'nature' }), uploadOf({ startedAt: june, distanceM: 6000 }));
    await save(await server.signUp(), uploadOf({ startedAt: july, distanceM: 1000 }));
    const uploads = [
      uploadOf({ startedAt: june, distanceM: 2000 }),
      uploadOf({ startedAt: july, distanceM: 100 }),
      uploadOf({ startedAt: august, distanceM: 3000 }),
    ];
    const members = await Promise.all(uploads.map(() => server.signUp()));
    const replies = await Promise.all(members.map((member, index) => save(member, uploads[index])));

    expect(replies.map(({ share }) => share)).toEqual([
      { before: 0, after: 20 / 80 },
      { before: 1, after: 1 },
      { before: 0, after: 1 },
    ]);
  });

  test("the share counts what a late upload takes from the runner's other activities", async () => {
    const april = '2026-04-10T08:00:00.000Z';
    await save(await server.signUp({ houseId: 'nature' }), uploadOf({ startedAt: april, distanceM: 6000 }));
    const member = await server.signUp();
    await save(member, uploadOf({ startedAt: april, distanceM: 1000 }));
    const { share } = await save(member, uploadOf({ startedAt: april, distanceM: 4000 }));
    expect(share).toEqual({ before: 0, after: 40 / 100 });
  });

  test('needs a House, and the first one picked gets what was run before the pick', async () => {
    const member = await server.signUp({ houseId: null });
    const upload = uploadOf({ startedAt });
    await expect(save(member, upload)).rejects.toMatchObject(refused(409, 'house_needed'));
    await member.call(updateMe, { body: { houseId: 'orphan' } });
    expect((await save(member, upload)).activity.houseIdAtTime).toBe('orphan');
  });

  test.each(['GMT+01:00', 'Mars/Olympus_Mons', ''])('keeps a run whose zone is "%s"', async (timeZone) => {
    const { activity } = await save(await server.signUp(), uploadOf({ startedAt, timeZone }));
    expect(activity).toMatchObject({ timeZone, points: 32 });
  });

  test('takes a 24-hour route of a point a second', async () => {
    const polyline = '_p~iF~ps|U' + '\\A]@'.repeat(43_200);
    const upload = uploadOf({ startedAt, distanceM: 150_000, movingSeconds: 86_400, polyline });
    const { activity } = await save(await server.signUp(), upload);
    expect(activity).toMatchObject({ polyline, zeroReason: 'too_long' });
  });

  test.each<[string, unknown]>([
    ['id', 'run-1'],
    ['type', 'ride'],
    ['title', 'x'.repeat(61)],
    ['startedAt', 'yesterday'],
    ['startedAt', '2000-01-01T00:00:00+05:00'],
    ['endedAt', '2027-01-10T07:59:59Z'],
    ['timeZone', 'Europe/\0'],
    ['distanceM', -1],
    ['movingSeconds', undefined],
    ['polyline', '~'.repeat(400) + '?'],
    ['polyline', '_p~iF~ps|'],
    ['polyline', '_p~iF ps|U'],
  ])('a malformed %s is refused by name, and nothing is stored', async (field, value) => {
    const member = await server.signUp();
    const body = { ...uploadOf({ startedAt }), [field]: value };
    await expect(save(member, body)).rejects.toMatchObject({ status: 400, reply: { field } });
    expect((await member.call(listActivities, { query: {} })).activities).toEqual([]);
  });

  test('is refused past 5,000 activities in two months', async () => {
    const member = await server.signUp();
    const { activity } = await save(member, uploadOf({ startedAt, distanceM: 100 }));
    await server.db.execute(sql`
      insert into activities
      select (jsonb_populate_record(activities, jsonb_build_object('id', gen_random_uuid()))).*
      from activities, generate_series(2, 5000) where id = ${activity.id}`);
    const reply = await save(member, uploadOf({ startedAt })).catch((error: unknown) => error);
    await server.db.execute(
      sql`delete from activities where user_id = ${member.id} and id <> ${activity.id}`,
    );
    expect(reply).toMatchObject(refused(409, 'too_many_activities'));
  });
});

describe('repeating an upload', () => {
  test('retries make one activity, totals agree, and a deleted one stays deleted', async () => {
    const member = await server.signUp();
    const upload = uploadOf({ startedAt });
    const replies = await Promise.all([1, 2, 3].map(() => save(member, upload)));
    expect(replies.map(({ activity }) => activity.points)).toEqual([32, 32, 32]);
    expect(await member.call(getMyPoints, { query: {} })).toMatchObject({ points: 32, activityCount: 1 });
    expect((await member.call(getLeaderboard, { query: {} })).own?.points).toBe(32);

    const params = { id: upload.id };
    await Promise.all([1, 2].map(() => member.call(deleteActivity, { params })));
    await expect(save(member, upload)).rejects.toMatchObject(refused(410, 'activity_deleted'));
    await expect(member.call(getActivity, { params })).rejects.toMatchObject(
      refused(410, 'activity_deleted'),
    );
    expect(await member.call(getMyPoints, { query: {} })).toMatchObject({ points: 0, activityCount: 0 });
  });

  test('undoes no edit', async () => {
    const member = await server.signUp();
    const upload = uploadOf({ startedAt, distanceM: 2000 });
    await save(member, upload);
    await member.call(editActivity, { params: { id: upload.id }, body: { type: 'walk', title: 'Park' } });
    const { activity } = await save(member, { ...upload, distanceM: 2100 });
    expect(activity).toMatchObject({ type: 'walk', title: 'Park', distanceM: 2000, points: 10 });
  });

  test('a delete that overtakes its upload still wins', async () => {
    const member = await server.signUp();
    const upload = uploadOf({ startedAt });
    await member.call(deleteActivity, { params: { id: upload.id } });
    await expect(save(member, upload)).rejects.toMatchObject(refused(410, 'activity_deleted'));
  });

  test("another user's activity can be neither claimed, read, edited nor deleted", async () => {
    const members = [await server.signUp(), await server.signUp()];
    const upload = uploadOf({ startedAt });
    const outcomes = await Promise.allSettled(members.map((member) => save(member, upload)));
    const loser = outcomes.findIndex(({ status }) => status === 'rejected');
    const [other, owner] = [members[loser] as TestMember, members[1 - loser] as TestMember];
    expect(outcomes[loser]).toMatchObject({ reason: refused(409, 'id_taken') });

    const [params, missing] = [{ id: upload.id }, refused(404, 'not_found')];
    await expect(save(other, upload)).rejects.toMatchObject(refused(409, 'id_taken'));
    await expect(other.call(getActivity, { params })).rejects.toMatchObject(missing);
    await expect(other.call(editActivity, { params, body: { type: 'walk' } })).rejects.toMatchObject(missing);
    await expect(other.call(deleteActivity, { params })).rejects.toMatchObject(missing);
    expect(await linesOf(owner, upload)).toEqual([32, 0, 0, 0]);
  });
});

test('History pages newest first through equal starts, with a thumbnail and no route', async () => {
  const member = await server.signUp();
  const uploads = Array.from({ length: 23 }, (_, i) =>
    uploadOf({ startedAt: `2027-01-0${i < 9 ? 1 : 2}T08:00:00Z` }),
  );
  await Promise.all(uploads.map((upload) => save(member, upload)));
  const first = await member.call(listActivities, { query: {} });
  const second = await member.call(listActivities, { query: { cursor: first.nextCursor ?? '' } });

  expect([first.activities.length, second.nextCursor]).toEqual([20, null]);
  expect([...first.activities, ...second.activities].map(({ id }) => id)).toEqual(
    uploads.map(({ id }) => id).reverse(),
  );
  expect(first.activities[0]).not.toHaveProperty('polyline');
  expect(first.activities[0]?.thumbnail.map(decodeLine)).toEqual([decodeLine(uploads[0]?.polyline ?? '')]);
});
