import {
  acceptFriend,
  blockRunner,
  declineFriend,
  listFriends,
  MAX_FRIENDS,
  removeFriend,
  requestFriend,
  searchRunners,
  unblockRunner,
} from '@charity/rules/contract/friends';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { friendships } from '../db/schema/friendships';
import { users } from '../db/schema/users';
import { to } from '../testing/friends';
import { startTestServer, type TestMember, type TestServer } from '../testing/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const twoMembers = async () => [await server.signUp(), await server.signUp()];
const relationsOf = async (member: TestMember) =>
  (await member.call(listFriends)).runners.map(({ relation }) => relation);

test('a request is sent once, accepted, and then ended by either side', async () => {
  const [amina, bilal] = await twoMembers();
  await amina.call(requestFriend, to(bilal));
  await amina.call(requestFriend, to(bilal));
  expect([await relationsOf(amina), await relationsOf(bilal)]).toEqual([['sent'], ['received']]);
  await bilal.call(acceptFriend, to(amina));
  expect(await bilal.call(declineFriend, to(amina))).toEqual({ relation: 'friend' });
  expect([await relationsOf(amina), await relationsOf(bilal)]).toEqual([['friend'], ['friend']]);
  await bilal.call(removeFriend, to(amina));
  expect([await relationsOf(amina), await relationsOf(bilal)]).toEqual([[], []]);
});

test('no one can accept their own request, or one that was withdrawn', async () => {
  const [amina, bilal] = await twoMembers();
  const refused = { status: 404, reply: { code: 'request_not_found' } };
  await amina.call(requestFriend, to(bilal));
  await expect(amina.call(acceptFriend, to(bilal))).rejects.toMatchObject(refused);
  await amina.call(removeFriend, to(bilal));
  await expect(bilal.call(acceptFriend, to(amina))).rejects.toMatchObject(refused);
});

test('a declined request is not announced and does not come back, but its receiver may relent', async () => {
  const [amina, bilal] = await twoMembers();
  await amina.call(requestFriend, to(bilal));
  await bilal.call(declineFriend, to(amina));
  await amina.call(requestFriend, to(bilal));
  expect([await relationsOf(amina), await relationsOf(bilal)]).toEqual([['sent'], []]);
  expect(await bilal.call(requestFriend, to(amina))).toEqual({ relation: 'friend' });
});

test('withdrawing a declined request, or blocking and unblocking, does not let it be sent again', async () => {
  const [pest, bilal] = await twoMembers();
  await pest.call(requestFriend, to(bilal));
  await bilal.call(declineFriend, to(pest));
  for (const detour of [[removeFriend], [blockRunner, unblockRunner]]) {
    for (const step of detour) await pest.call(step, to(bilal));
    expect(await relationsOf(pest)).toEqual([]);
    await pest.call(requestFriend, to(bilal));
    expect([await relationsOf(pest), await relationsOf(bilal)]).toEqual([['sent'], []]);
  }

  await pest.call(removeFriend, to(bilal));
  await expect(bilal.call(acceptFriend, to(pest))).rejects.toMatchObject({ status: 404 });
  await bilal.call(requestFriend, to(pest));
  expect([await relationsOf(pest), await relationsOf(bilal)]).toEqual([['received'], ['sent']]);
});

test('crossed requests make one friendship', async () => {
  const [amina, bilal] = await twoMembers();
  await Promise.all([amina.call(requestFriend, to(bilal)), bilal.call(requestFriend, to(amina))]);
  expect([await relationsOf(amina), await relationsOf(bilal)]).toEqual([['friend'], ['friend']]);
});

test('a request to oneself or to no one is refused', async () => {
  const amina = await server.signUp();
  await expect(amina.call(requestFriend, to(amina))).rejects.toMatchObject({ status: 400 });
  await expect(amina.call(requestFriend, to({ id: randomUUID() }))).rejects.toMatchObject({ status: 404 });
});

test('at the limit, a runner can neither ask nor accept, but can still be asked', async () => {
  const [amina, bilal] = await twoMembers();
  const createdAt = server.clock.now();
  const crowd = await server.db
    .insert(users)
    .values(
      Array.from({ length: MAX_FRIENDS }, (_, n) => ({ username: `crowd${n}`, displayName: 'C', createdAt })),
    )
    .returning();
  await server.db
    .insert(friendships)
    .values(
      crowd.map(({ id }) => ({ fromUserId: id, toUserId: amina.id, status: 'accepted' as const, createdAt })),
    );
  const refused = { status: 409, reply: { code: 'too_many_friends' } };
  await expect(amina.call(requestFriend, to(bilal))).rejects.toMatchObject(refused);
  await bilal.call(requestFriend, to(amina));
  await expect(amina.call(acceptFriend, to(bilal))).rejects.toMatchObject(refused);
  expect((await bilal.call(searchRunners, { query: { username: 'crowd' } })).runners).toHaveLength(20);
});

test('search takes a username as people type it, keeps wildcards as text and shows no email', async () => {
  const seeker = await server.signUp({ username: 'sara_self' });
  const sara = await server.signUp({ username: 'sara_k', displayName: 'سارة' });
  await server.signUp({ username: 'sarah' });
  await seeker.call(requestFriend, to(sara));
  const search = async (username: string) =>
    (await seeker.call(searchRunners, { query: { username } })).runners;

  expect(await search(' @SARA_ ')).toEqual([
    {
      relation: 'sent',
      user: { id: sara.id, username: 'sara_k', displayName: 'سارة', avatarUrl: null, houseId: 'water' },
    },
  ]);
  expect((await search('sara')).map(({ relation }) => relation)).toEqual(['sent', 'none']);
  expect(await search('Sára K')).toMatchObject([{ user: { id: sara.id } }]);
  for (const typed of ['', '%', 's%', '____', 'sara\\', '\0', "' or 1=1", sara.email]) {
    expect(await search(typed)).toEqual([]);
  }
});
