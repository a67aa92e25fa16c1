import { getMe, updateMe } from '@charity/rules/contract/me';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../testing/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('the first pick and picking the same House again are not changes', async () => {
  const member = await server.signUp({ houseId: 'water' });
  await member.call(updateMe, { body: { houseId: 'water' } });
  expect(await member.call(getMe)).toMatchObject({ houseId: 'water', houseChangedAt: null, plan: 'free' });
});

test('a House changes at most once in 168 hours, and the refusal gives the date', async () => {
  const member = await server.signUp({ houseId: 'water' });
  const allowedAt = new Date(server.clock.now().getTime() + 168 * 3_600_000).toISOString();
  expect(await member.call(updateMe, { body: { houseId: 'nature' } })).toMatchObject({
    nextHouseChangeAt: allowedAt,
  });

  server.clock.set(Date.parse(allowedAt) - 1);
  await expect(
    member.call(updateMe, { body: { houseId: 'sick', displayName: 'Changed' } }),
  ).rejects.toMatchObject({
    status: 409,
    reply: { code: 'house_change_blocked', nextAllowedAt: allowedAt },
  });
  expect(await member.call(updateMe, { body: { houseId: 'nature' } })).toMatchObject({
    displayName: member.user.displayName,
    nextHouseChangeAt: allowedAt,
  });

  server.clock.set(allowedAt);
  expect((await member.call(getMe)).nextHouseChangeAt).toBeNull();
  expect((await member.call(updateMe, { body: { houseId: 'sick' } })).houseId).toBe('sick');
});

test('of several House changes at once, one is made', async () => {
  const member = await server.signUp({ houseId: 'water' });
  const changes = await Promise.allSettled(
    (['orphan', 'nature', 'sick'] as const).map((houseId) => member.call(updateMe, { body: { houseId } })),
  );
  expect(changes.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('names are kept in any script, and a username is tidied', async () => {
  const member = await server.signUp();
  const changed = await member.call(updateMe, {
    body: { displayName: ' يوسف\n 🏃 ', username: ' @Yusuf_9 ' },
  });
  expect(changed).toMatchObject({ displayName: 'يوسف 🏃', username: 'yusuf_9' });
});

test.each([
  [{ username: 'a b' }, 'username'],
  [{ username: 'x'.repeat(21) }, 'username'],
  [{ displayName: '  ' }, 'displayName'],
  [{ displayName: '\u200b' }, 'displayName'],
  [{ houseId: 'fire' }, 'houseId'],
])('%j is refused by name', async (body, field) => {
  const member = await server.signUp();
  await expect(member.call(updateMe, { body })).rejects.toMatchObject({ status: 400, reply: { field } });
});

test('a taken username is refused, and nothing else in the request is applied', async () => {
  await server.signUp({ username: 'taken' });
  const member = await server.signUp();
  await expect(member.call(updateMe, { body: { username: 'TAKEN', houseId: 'sick' } })).rejects.toMatchObject(
    {
      status: 409,
      reply: { code: 'username_taken', field: 'username' },
    },
  );
  expect(await member.call(getMe)).toEqual(member.user);
});

test('members cannot give themselves a plan, an address or a role', async () => {
  const member = await server.signUp();
  const body = { plan: 'solidaire', email: 'admin@example.com', isOperator: true };
  expect(await member.call(updateMe, { body })).toEqual(member.user);
});
