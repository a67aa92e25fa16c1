import { deleteActivity, saveActivity } from '@charity/rules/contract/activities';
import { getLeaderboard, type BoardRow } from '@charity/rules/contract/leaderboards';
import { updateMe } from '@charity/rules/contract/me';
import { uploadOf } from '@charity/rules/testing/uploads';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestMember, type TestServer } from '../testing/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const run = (member: TestMember, startedAt: string, distanceM: number) =>
  member.call(saveActivity, { body: uploadOf({ startedAt, distanceM }) });
const board = (member: TestMember, scope: 'community' | 'house' | 'houses', month: string, cursor?: string) =>
  member.call(getLeaderboard, { query: { scope, month, cursor } });
const standings = (rows: BoardRow[]) => rows.map(({ rank, points }) => [rank, points]);

test('an empty month has four Houses at 0, and the caller pinned with 0', async () => {
  const member = await server.signUp();
  const reply = await member.call(getLeaderboard, { query: { month: '' } });
  expect(reply).toMatchObject({ month: '2027-01', rows: [], nextCursor: null });
  expect(reply.own).toMatchObject({ rank: 1, points: 0, user: { id: member.id } });
  expect(reply.houses).toEqual(
    ['orphan', 'water', 'nature', 'sick'].map((houseId) => ({ houseId, points: 0, share: 0 })),
  );
});

test('ties share a rank, and a runner with no points is pinned below everyone', async () => {
  for (const distanceM of [5000, 3000, 5000])
    await run(await server.signUp(), '2026-03-02T08:00:00Z', distanceM);
  const idle = await server.signUp();
  const { activity } = await run(idle, '2026-03-02T08:00:00Z', 9000);
  await idle.call(deleteActivity, { params: { id: activity.id } });

  const { rows, own } = await board(idle, 'community', '2026-03');
  expect(standings(rows)).toEqual([
    [1, 50],
    [1, 50],
    [3, 30],
  ]);
  expect(own).toMatchObject({ rank: 4, points: 0 });
  expect(Object.keys(rows[0]?.user ?? {})).toEqual(['id', 'username', 'displayName', 'avatarUrl', 'houseId']);
});

test('pages list everyone once with exact ranks, through a tie that spans two page ends', async () => {
  const points = Array.from({ length: 112 }, (_, i) => (i < 45 ? 160 - i : i < 103 ? 100 : 202 - i));
  const rankOf = (own: number) => 1 + points.filter((other) => other > own).length;
  const members = [];
  for (const each of points) {
    const member = await server.signUp();
    await run(member, '2026-05-02T08:00:00Z', each * 100);
    members.push(member);
  }
  for (const [index, member] of members.entries()) {
    expect((await board(member, 'house', '2026-05')).own?.rank).toBe(rankOf(points[index] ?? 0));
  }

  const reader = await server.signUp();
  const pages = [await board(reader, 'community', '2026-05')];
  for (let cursor; (cursor = pages.at(-1)?.nextCursor);) {
    pages.push(await board(reader, 'community', '2026-05', cursor));
  }
  const rows = pages.flatMap((page) => page.rows);
  expect(pages.map((page) => [page.rows.length, page.own?.rank])).toEqual([
    [50, 113],
    [50, undefined],
    [12, undefined],
  ]);
  expect(standings(rows)).toEqual(points.map((each) => [rankOf(each), each]));
  expect(new Set(rows.map((row) => row.user.id)).size).toBe(points.length);
});

test('after a change of House, Community counts everything and My House only what was earned for it', async () => {
  const member = await server.signUp({ houseId: 'orphan' });
  server.clock.set('2027-02-10T00:00:00Z');
  await run(member, '2027-02-02T08:00:00Z', 3000);
  await member.call(updateMe, { body: { houseId: 'sick' } });
  server.clock.advance({ days: 1 });
  await run(member, '2027-02-10T08:00:00Z', 1000);

  expect((await board(member, 'community', '2027-02')).own?.points).toBe(40);
  expect(standings((await board(member, 'house', '2027-02')).rows)).toEqual([[1, 10]]);
  const { houses, rows, own } = await board(member, 'houses', '2027-02');
  expect(houses.map(({ share }) => share)).toEqual([0.75, 0, 0, 0.25]);
  expect({ rows, own }).toEqual({ rows: [], own: null });
});

test('before a House is picked, My House is empty', async () => {
  const reply = await board(await server.signUp({ houseId: null }), 'house', '2026-03');
  expect(reply).toMatchObject({ rows: [], own: { points: 0 } });
});

test.each([
  ['month', '?month=2027-13'],
  ['scope', '?scope=world'],
  ['cursor', '?cursor=12_x'],
])('a bad %s is refused by name', async (field, search) => {
  const response = await (await server.signUp()).inject({ url: `/leaderboards${search}` });
  expect([response.statusCode, response.json().field]).toEqual([400, field]);
});
