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

test('a malformed username is refused by name', async () => {
  const member = await server.signUp();
  await expect(member.call(updateMe, { body: { username: 'a b' } })).rejects.toMatchObject({
    status: 400,
    reply: { field: 'username' },
  });
});
