import { requestCode, verifyCode } from '@charity/rules/contract/auth';
import { deleteMe, getMe } from '@charity/rules/contract/me';
import { listAuditLog } from '@charity/rules/contract/operators';
import { eq } from 'drizzle-orm';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { sha256 } from '../core/hash';
import { restoreBackup } from '../db/restore';
import { sessions } from '../db/schema/sessions';
import { connectTestDatabase } from '../testing/database';
import { startTestServer, type TestServer } from '../testing/server';

const REVIEWER = { email: 'review@example.com', code: '31415 92653 58979 32384' };

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ env: { REVIEWER_EMAIL: REVIEWER.email, REVIEWER_CODE: REVIEWER.code } });
});
afterAll(() => server.close());

const refused = (code: string) => ({ status: 401, reply: { code } });
const signIn = async (email?: string) => server.withToken((await server.signUp({ email })).token);

test('a token lapses after 180 days unused, and each use starts them afresh', async () => {
  const [used, forgotten] = [await signIn(), await signIn()];
  server.clock.advance({ days: 179, hours: 23 });
  await used.call(getMe);
  server.clock.advance({ hours: 1 });
  await expect(forgotten.call(getMe)).rejects.toMatchObject(refused('signed_out'));
  server.clock.advance({ days: 179 });
  await expect(used.call(getMe)).resolves.toMatchObject({ isOperator: false });
});

test('of tokens used at the same moment, each starts afresh and no other does', async () => {
  const [forgotten, ...used] = [await signIn(), await signIn(), await signIn()];
  server.clock.advance({ days: 179 });
  await Promise.all([...used, ...used].map((member) => member.call(getMe)));
  server.clock.advance({ days: 1 });
  const replies = await Promise.allSettled([forgotten, ...used].map((member) => member.call(getMe)));
  expect(replies.map(({ status }) => status)).toEqual(['rejected', 'fulfilled', 'fulfilled']);
});

test('requests within an hour of a recorded use write nothing', async () => {
  const member = await signIn();
  const before = await server.db.select().from(sessions);
  server.clock.advance({ minutes: 59 });
  await member.call(getMe);
  expect(await server.db.select().from(sessions)).toEqual(before);
});

test("operator calls need a sign-in within 24 hours, while the same token's member calls go on", async () => {
  const operator = await signIn('admin@example.com');
  server.clock.advance({ hours: 23, minutes: 59 });
  await operator.call(listAuditLog, { query: {} });
  server.clock.advance({ minutes: 1 });
  await expect(operator.call(listAuditLog, { query: {} })).rejects.toMatchObject(refused('sign_in_again'));
  expect(await operator.call(getMe)).toMatchObject({ isOperator: true });
  expect(await (await signIn('admin@example.com')).call(listAuditLog, { query: {} })).toMatchObject({
    entries: [],
  });
});

test("a deleted account's other phone is told so, however late it asks and whoever has the address now", async () => {
  const [phone, otherPhone] = [await signIn('gone@example.com'), await signIn('gone@example.com')];
  await phone.call(deleteMe);
  await signIn('gone@example.com');
  server.clock.advance({ days: 400 });
  await expect(otherPhone.call(getMe)).rejects.toMatchObject(refused('account_deleted'));
  await expect(server.withToken('unknown').call(getMe)).rejects.toMatchObject(refused('signed_out'));
});

test("a store's reviewer signs in with no email, as one plain member, for as long as that is switched on", async () => {
  const verify = (body: typeof REVIEWER) => server.call(verifyCode, { body });
  for (let asked = 0; asked < 2; asked++) await server.call(requestCode, { body: REVIEWER });
  expect(server.codes.has(REVIEWER.email)).toBe(false);
  for (const wrong of [{ code: '314159' }, { code: '0'.repeat(20) }, { email: 'admin@example.com' }]) {
    await expect(verify({ ...REVIEWER, ...wrong })).rejects.toMatchObject(refused('wrong_code'));
  }
  const { token, user } = await verify(REVIEWER);
  expect((await verify(REVIEWER)).user).toMatchObject({ id: user.id, isOperator: false });

  server.ctx.settings.reviewer = undefined;
  await expect(server.withToken(token).call(getMe)).rejects.toMatchObject(refused('signed_out'));
  await expect(verify(REVIEWER)).rejects.toMatchObject(refused('wrong_code'));
});

test("release 1.0's sessions count as used at the upgrade, however old they are", async () => {
  const database = await connectTestDatabase();
  await restoreBackup(
    database.db,
    fileURLToPath(new URL('../db/fixtures/release-1.0.jsonl.gz', import.meta.url)),
  );
  const upgraded = await startTestServer({ now: new Date(), openDatabase: async () => database });
  onTestFinished(upgraded.close);
  // The backup holds hashes alone, so one of its sessions is given a token that the test knows.
  const [{ tokenHash, userId }] = await database.db.select().from(sessions);
  await database.db
    .update(sessions)
    .set({ tokenHash: sha256('released') })
    .where(eq(sessions.tokenHash, tokenHash));

  upgraded.clock.advance({ days: 179 });
  expect(await upgraded.withToken('released').call(getMe)).toMatchObject({ id: userId, isPrivate: false });
});
