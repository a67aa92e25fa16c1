import { deleteActivity, saveActivity } from '@charity/rules/contract/activities';
import {
  cheerActivity,
  getFeed,
  getNews,
  listCheers,
  markCheersSeen,
  type FeedItem,
} from '@charity/rules/contract/feed';
import { removeFriend, requestFriend } from '@charity/rules/contract/friends';
import { voidActivity } from '@charity/rules/contract/pointsAdmin';
import { uploadOf } from '@charity/rules/testing/uploads';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { befriend, runYesterday, to } from '../testing/friends';
import { startTestServer, type TestMember, type TestServer } from '../testing/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function runHoursAgo(member: TestMember, hours: number) {
  const startedAt = new Date(server.clock.now().getTime() - hours * 3_600_000).toISOString();
  const { activity } = await member.call(saveActivity, { body: uploadOf({ startedAt, title: 'From home' }) });
  return activity;
}

async function wholeFeed(member: TestMember) {
  const pages: FeedItem[][] = [];
  let cursor: string | undefined;
  do {
    const page = await member.call(getFeed, { query: { cursor } });
    pages.push(page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return pages;
}

test("the feed holds accepted friends' activities alone, with no route or title", async () => {
  const [reader, friend, asked, stranger] = await Promise.all([1, 2, 3, 4].map(() => server.signUp()));
  await befriend(reader, friend);
  await reader.call(requestFriend, { params: { id: asked.id } });
  const [run] = await Promise.all([friend, reader, asked, stranger].map((member) => runHoursAgo(member, 2)));
  await runHoursAgo(friend, -48);
  const { id, username, displayName } = friend.user;

  expect((await wholeFeed(reader)).flat()).toEqual([
    {
      id: run.id,
      user: { id, username, displayName, avatarUrl: null, houseId: 'water' },
      type: 'run',
      startedAt: run.startedAt,
      distanceM: 3200,
      movingSeconds: run.movingSeconds,
      cheerCount: 0,
      cheered: false,
    },
  ]);
  expect(await wholeFeed(asked)).toEqual([[]]);
  await friend.call(removeFriend, { params: { id: reader.id } });
  expect(await wholeFeed(reader)).toEqual([[]]);
});

test('pages skip and repeat nothing, with a club starting together and one friend who runs a lot', async () => {
  const reader = await server.signUp();
  const runs = [];
  for (let index = 0; index < 24; index++) {
    const friend = await server.signUp();
    await (index % 2 ? befriend(reader, friend) : befriend(friend, reader));
    runs.push(await runHoursAgo(friend, 30));
    if (index === 0) for (let hours = 1; hours <= 25; hours++) runs.push(await runHoursAgo(friend, hours));
  }
  const pages = await wholeFeed(reader);
  const placeOf = ({ startedAt, id }: { startedAt: string; id: string }) => startedAt + id;
  expect(pages.map((page) => page.length)).toEqual([20, 20, 9]);
  expect(pages.flat().map(placeOf)).toEqual(runs.map(placeOf).sort().reverse());
  await expect(reader.call(getFeed, { query: { cursor: 'page 2' } })).rejects.toMatchObject({ status: 400 });
});

test('each friend cheers once, and no one else can', async () => {
  const [runner, first, second, asking] = await Promise.all([1, 2, 3, 4].map(() => server.signUp()));
  await befriend(runner, first);
  await befriend(second, runner);
  await asking.call(requestFriend, { params: { id: runner.id } });
  const params = { id: (await runHoursAgo(runner, 1)).id };

  const twice = await Promise.all([1, 2].map(() => first.call(cheerActivity, { params })));
  expect(twice.map(({ cheerCount }) => cheerCount)).toEqual([1, 1]);
  expect(await wholeFeed(first)).toMatchObject([[{ cheerCount: 1, cheered: true }]]);
  expect(await wholeFeed(second)).toMatchObject([[{ cheerCount: 1, cheered: false }]]);
  expect(await second.call(cheerActivity, { params })).toEqual({ cheerCount: 2, cheered: true });
  for (const member of [runner, asking]) {
    await expect(member.call(cheerActivity, { params })).rejects.toMatchObject({ status: 404 });
  }

  await runner.call(deleteActivity, { params });
  await expect(first.call(cheerActivity, { params })).rejects.toMatchObject({ status: 404 });
});

test('a ride or a voided activity stays out of the feed, and a short run does not', async () => {
  const [reader, friend, operator] = [
    await server.signUp(),
    await server.signUp(),
    await server.signUpOperator(),
  ];
  await befriend(reader, friend);
  const ride = await runYesterday(friend, { distanceM: 20_000, movingSeconds: 2000 });
  const short = await runYesterday(friend, { startedAt: '2027-01-13T08:00:00Z', distanceM: 300 });
  const voided = await runHoursAgo(friend, 1);
  await operator.call(voidActivity, { ...to(voided), body: { reason: 'A slow ride' } });

  expect(ride.zeroReason).toBe('too_fast');
  expect(await wholeFeed(reader)).toMatchObject([[{ id: short.id }]]);
  await expect(reader.call(cheerActivity, to(ride))).rejects.toMatchObject({ status: 404 });
});

test('a runner sees who cheered, and each cheer is new until it has been seen', async () => {
  const [runner, first, second, asking] = await Promise.all([1, 2, 3, 4].map(() => server.signUp()));
  await befriend(runner, first);
  await befriend(runner, second);
  await asking.call(requestFriend, to(runner));
  const run = await runHoursAgo(runner, 1);
  await first.call(cheerActivity, to(run));
  const shown = await runner.call(getNews);
  expect(shown).toMatchObject({ requestCount: 1, newCheerCount: 1 });

  server.clock.advance({ seconds: 1 });
  await second.call(cheerActivity, to(run));
  await runner.call(markCheersSeen, { body: { upTo: shown.lastCheerAt } });
  const users = [{ id: second.id }, { id: first.id }];
  expect(await runner.call(getNews)).toMatchObject({ newCheerCount: 1, cheered: [{ id: run.id, users }] });

  server.clock.advance({ days: 1 });
  expect((await runner.call(getNews)).cheered).toMatchObject([{ users: [{ id: second.id }] }]);
  expect(await runner.call(listCheers, to(run))).toMatchObject({ users });
});
