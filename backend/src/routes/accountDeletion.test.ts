import { getFeed } from '@charity/rules/contract/feed';
import { listFriends } from '@charity/rules/contract/friends';
import { getLeaderboard } from '@charity/rules/contract/leaderboards';
import { deleteMe, getMe } from '@charity/rules/contract/me';
import { getTransparency } from '@charity/rules/contract/transparency';
import { deleteActivity, saveActivity } from '@charity/rules/contract/activities';
import { uploadOf } from '@charity/rules/testing/uploads';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildCommunity } from '../testing/community';
import { readAllTables } from '../testing/database';
import { expectTotalsToMatch } from '../testing/recomputation';
import { startTestServer, type TestServer } from '../testing/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('deletion removes all that the account holds and its live points, and leaves published months alone', async () => {
  const { owner, friend, friendsRun, run, voided, avatarUrl } = await buildCommunity(server);
  await owner.call(deleteActivity, { params: { id: voided.id } });
  const published = await server.call(getTransparency);

  expect(await owner.call(deleteMe)).toEqual({ ok: true, revokeAppleByHand: false });

  await expect(owner.call(getMe)).rejects.toMatchObject({ status: 401 });
  const { audit_log: auditLog, ...tables } = await readAllTables(server.db);
  for (const trace of [owner.id, run.id, voided.id]) expect(JSON.stringify(tables)).not.toContain(trace);
  for (const trace of [owner.email, owner.user.displayName, 'owner']) {
    expect(JSON.stringify([tables, auditLog])).not.toContain(trace);
  }
  expect((await server.inject({ url: avatarUrl })).statusCode).toBe(404);
  expect((await friend.call(listFriends)).runners).toEqual([]);
  expect((await friend.call(getFeed, { query: {} })).items).toEqual([]);

  const { houses } = await friend.call(getLeaderboard, { query: { scope: 'houses' } });
  expect(houses.filter(({ points }) => points > 0)).toEqual([
    { houseId: 'water', points: friendsRun.points, share: 1 },
  ]);
  await expectTotalsToMatch(server.db);
  expect(await server.call(getTransparency)).toEqual(published);

  const returning = await server.signUp({ email: owner.email, username: 'owner' });
  expect(returning.id).not.toBe(owner.id);
  expect(returning.user).toMatchObject({ plan: 'free', avatarUrl: null });
});

test('saves that race with a deletion leave no points behind', async () => {
  for (let round = 0; round < 5; round++) {
    const member = await server.signUp();
    const saves = [1, 2, 3, 4, 5, 6].map((day) =>
      member
        .call(saveActivity, { body: uploadOf({ startedAt: `2027-01-0${day}T08:00:00Z` }) })
        .catch((error) => {
          expect(error.status).toBeLessThan(500);
        }),
    );
    await Promise.all([...saves, member.call(deleteMe)]);
    expect((await expectTotalsToMatch(server.db)).map(({ userId }) => userId)).not.toContain(member.id);
  }
});
