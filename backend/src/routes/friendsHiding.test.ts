import { cheerActivity, getFeed, getNews, listCheers } from '@charity/rules/contract/feed';
import {
  acceptFriend,
  blockRunner,
  listFriends,
  removeFriend,
  requestFriend,
  searchRunners,
  unblockRunner,
} from '@charity/rules/contract/friends';
import { getLeaderboard } from '@charity/rules/contract/leaderboards';
import { updateMe } from '@charity/rules/contract/me';
import { reinstateUser, suspendUser } from '@charity/rules/contract/moderation';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { befriend, runYesterday, to } from '../testing/friends';
import { startTestServer, type TestMember, type TestServer } from '../testing/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const NOT_FOUND = { status: 404, reply: { code: 'not_found' } };
const EVERYWHERE = ['board', 'search', 'friends', 'feed', 'news'];

async function placesNaming({ user }: TestMember, viewer: TestMember) {
  const places = {
    board: await viewer.call(getLeaderboard, { query: {} }),
    search: await viewer.call(searchRunners, { query: { username: user.username } }),
    friends: (await viewer.call(listFriends)).runners,
    feed: await viewer.call(getFeed, { query: {} }),
    news: await viewer.call(getNews),
  };
  const trace = new RegExp([user.id, user.username, user.displayName].join('|'));
  return EVERYWHERE.filter((place) => trace.test(JSON.stringify(places[place])));
}

async function friendsWhoCheered() {
  const [one, two] = [await server.signUp(), await server.signUp()];
  const [onesRun, twosRun] = [await runYesterday(one), await runYesterday(two)];
  await befriend(one, two);
  await one.call(cheerActivity, to(twosRun));
  await two.call(cheerActivity, to(onesRun));
  expect(await placesNaming(one, two)).toEqual(EVERYWHERE);
  return { one, two, onesRun, twosRun };
}

test('a block ends all contact both ways, and only its maker sees or lifts it', async () => {
  const { one, two, onesRun, twosRun } = await friendsWhoCheered();
  await Promise.all([1, 2].map(() => one.call(blockRunner, to(two))));
  await two.call(unblockRunner, to(one));
  for (const [member, other, othersRun] of [
    [one, two, twosRun],
    [two, one, onesRun],
  ] as const) {
    expect(await placesNaming(other, member)).toEqual([]);
    await expect(member.call(requestFriend, to(other))).rejects.toMatchObject(NOT_FOUND);
    await expect(member.call(cheerActivity, to(othersRun))).rejects.toMatchObject(NOT_FOUND);
  }
  expect((await one.call(listFriends)).blocked).toMatchObject([{ id: two.id, username: two.user.username }]);
  expect((await two.call(listFriends)).blocked).toEqual([]);

  expect(await one.call(unblockRunner, to(two))).toEqual({ relation: 'none' });
  expect(await placesNaming(two, one)).toEqual(['board', 'search']);
});

test('a block takes a waiting request with it', async () => {
  const [member, pest] = [await server.signUp(), await server.signUp()];
  await pest.call(requestFriend, to(member));
  await member.call(blockRunner, to(pest));
  expect((await member.call(getNews)).requestCount).toBe(0);
  await expect(member.call(acceptFriend, to(pest))).rejects.toMatchObject({ status: 404 });
});

test('a private profile keeps its place and its points, and is named only to friends', async () => {
  const { one, two, twosRun } = await friendsWhoCheered();
  const stranger = await server.signUp();
  const before = await stranger.call(getLeaderboard, { query: {} });
  await stranger.call(requestFriend, to(one));
  await one.call(updateMe, { body: { isPrivate: true } });

  const after = await stranger.call(getLeaderboard, { query: {} });
  const place = before.rows.findIndex(({ user }) => user.id === one.id);
  expect(after.houses).toEqual(before.houses);
  expect(after.rows[place]).toMatchObject({
    ...before.rows[place],
    user: { isAnonymous: true, houseId: 'water' },
  });
  expect(await placesNaming(one, stranger)).toEqual([]);
  expect(await placesNaming(one, two)).toEqual(EVERYWHERE);
  expect(await placesNaming(one, one)).toEqual(['board']);

  await one.call(removeFriend, to(two));
  expect(await placesNaming(one, two)).toEqual([]);
  expect((await two.call(listCheers, to(twosRun))).users).toMatchObject([{ isAnonymous: true }]);
});

test('a private profile is named to those whom it asks, and not to one who blocks it by its id', async () => {
  const [recluse, asked, prying] = [await server.signUp(), await server.signUp(), await server.signUp()];
  await recluse.call(updateMe, { body: { isPrivate: true } });
  await recluse.call(requestFriend, to(asked));
  expect(await placesNaming(recluse, asked)).toEqual(['search', 'friends']);

  for (const member of [asked, prying]) await member.call(blockRunner, to(recluse));
  await recluse.call(updateMe, { body: { displayName: 'Renamed' } });
  expect((await asked.call(listFriends)).blocked).toMatchObject([{ displayName: recluse.user.displayName }]);
  expect((await prying.call(listFriends)).blocked).toMatchObject([{ id: recluse.id, isAnonymous: true }]);
});

test('a suspended member is named to no one, and finds their friends again when reinstated', async () => {
  const { one, two, onesRun } = await friendsWhoCheered();
  const operator = await server.signUpOperator();
  await operator.call(suspendUser, { ...to(one), body: { reason: 'Abuse' } });
  expect(await placesNaming(one, two)).toEqual([]);
  await expect(two.call(cheerActivity, to(onesRun))).rejects.toMatchObject(NOT_FOUND);
  await operator.call(reinstateUser, { ...to(one), body: { reason: 'A mistake' } });
  expect(await placesNaming(one, two)).toEqual(EVERYWHERE);
});
