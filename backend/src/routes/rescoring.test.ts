import {
  deleteActivity,
  editActivity,
  getActivity,
  saveActivity,
  type ActivityUpload,
} from '@charity/rules/contract/activities';
import { getLeaderboard } from '@charity/rules/contract/leaderboards';
import { updateMe } from '@charity/rules/contract/me';
import { getMyPoints } from '@charity/rules/contract/points';
import { uploadOf } from '@charity/rules/testing/uploads';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { saveUpload } from '../services/activities/activityUploads';
import { expectTotalsToMatch } from '../testing/recomputation';
import { startTestServer, TEST_NOW, type TestMember, type TestServer } from '../testing/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterEach(async () => {
  server.clock.set(TEST_NOW);
  vi.unstubAllEnvs();
  await expectTotalsToMatch(server.db);
});
afterAll(() => server.close());

const startedAt = '2027-01-10T08:00:00.000Z';
const save = (member: TestMember, body: ActivityUpload) => member.call(saveActivity, { body });
const linesOf = async (member: TestMember, { id }: { id: string }) =>
  (await member.call(getActivity, { params: { id } })).activity.pointLines.map(({ points }) => points);
const refused = (status: number, code: string) => ({ status, reply: { code } });

describe('saves that arrive together', () => {
  test("one runner's are scored with each other in view", async () => {
    const member = await server.signUp();
    const uploads = ['01', '02', '03', '04'].map((day) =>
      uploadOf({ startedAt: `2027-01-${day}T08:00:00Z` }),
    );
    await Promise.all(uploads.map((upload) => saveUpload(server.ctx, member.id, upload)));
    expect((await member.call(getMyPoints, { query: {} })).points).toBe(32 + 3 * 42);
  });

  test("a burst from one runner does not come before another's save", async () => {
    const [busy, other] = [await server.signUp(), await server.signUp()];
    const answered: string[] = [];
    const send = ({ id }: TestMember) =>
      saveUpload(server.ctx, id, uploadOf({ startedAt })).then(() => answered.push(id));
    await Promise.all([...Array<TestMember>(12).fill(busy), other].map(send));
    expect(answered.indexOf(other.id)).toBeLessThan(2);
  });

  test('a clash of ids between two runners costs a third nothing', async () => {
    const members = [await server.signUp(), await server.signUp(), await server.signUp()];
    const [contested, own] = [uploadOf({ startedAt }), uploadOf({ startedAt })];
    const outcomes = await Promise.allSettled(
      members.map(({ id }, index) => saveUpload(server.ctx, id, index < 2 ? contested : own)),
    );
    expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: refused(409, 'id_taken') },
    ]);
    expect(outcomes[2]).toMatchObject({ value: { activity: { points: 32 } } });
  });
});

describe('one activity and the others', () => {
  test('a late upload, an edit and a delete each score the next day again', async () => {
    const member = await server.signUp();
    const today = uploadOf({ startedAt, movingSeconds: 1000 });
    const yesterday = uploadOf({ startedAt: '2027-01-09T08:00:00Z' });
    await save(member, today);
    await save(member, yesterday);
    expect(await linesOf(member, today)).toEqual([32, 5, 0, 10]);
    await member.call(editActivity, { params: { id: yesterday.id }, body: { type: 'hike' } });
    expect(await linesOf(member, today)).toEqual([32, 0, 0, 10]);
    await member.call(deleteActivity, { params: { id: yesterday.id } });
    expect(await linesOf(member, today)).toEqual([32, 0, 0, 0]);
  });

  test('an overlap is followed to the far end of the pace window', async () => {
    const member = await server.signUp();
    const long = { distanceM: 5000, endedAt: '2026-11-02T07:00:00Z' };
    const last = uploadOf({ startedAt: '2026-12-02T05:00:00Z', movingSeconds: 1000 });
    await save(member, uploadOf({ startedAt: '2026-11-02T06:00:00Z' }));
    await save(member, last);
    expect(await linesOf(member, last)).toEqual([32, 5, 0, 0]);
    await save(member, uploadOf({ startedAt: '2026-11-01T07:00:00Z', ...long }));
    expect(await linesOf(member, last)).toEqual([32, 0, 0, 0]);
  });

  test('a run made offline counts for the House of its start', async () => {
    const member = await server.signUp({ houseId: 'water' });
    const upload = uploadOf({ startedAt: '2027-06-02T08:00:00Z' });
    server.clock.set('2027-06-02T12:00:00Z');
    await member.call(updateMe, { body: { houseId: 'nature' } });
    await save(member, upload);
    const { houses, own } = await member.call(getLeaderboard, { query: {} });
    expect([own?.points, houses.map(({ points }) => points)]).toEqual([32, [0, 32, 0, 0]]);
  });

  test.each([
    [499, 0, 0],
    [500, 5, 10],
  ])('%i m earns %i, and a streak of %i the next day', async (distanceM, points, streak) => {
    const member = await server.signUp();
    const { activity } = await save(member, uploadOf({ startedAt: '2027-01-09T08:00:00Z', distanceM }));
    const next = await save(member, uploadOf({ startedAt, distanceM: 2300 }));
    expect([activity.points, await linesOf(member, next.activity)]).toEqual([points, [23, 0, 0, streak]]);
  });

  test.each(['UTC', 'Pacific/Auckland', 'America/Los_Angeles'])(
    '00:30 on 1 January in Paris counts toward December, on a server in %s',
    async (serverZone) => {
      vi.stubEnv('TZ', serverZone);
      const member = await server.signUp();
      const timeZone = 'Europe/Paris';
      await save(member, uploadOf({ startedAt: '2026-12-31T10:00:00+01:00', timeZone }));
      const { activity } = await save(member, uploadOf({ startedAt: '2027-01-01T00:30:00+01:00', timeZone }));
      expect(activity).toMatchObject({ month: '2026-12', points: 42 });
      const december = await member.call(getMyPoints, { query: { month: '2026-12' } });
      expect([december.points, december.activities.length]).toEqual([74, 2]);
    },
  );
});
