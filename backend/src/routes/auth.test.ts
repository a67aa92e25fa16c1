import { requestCode, signOut, verifyCode } from '@charity/rules/contract/auth';
import { getMe, username } from '@charity/rules/contract/me';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { sessions } from '../db/schema/sessions';
import { longSignInCodes, signInCodes } from '../db/schema/signInCodes';
import { startTestServer, type TestServer } from '../testing/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

const WRONG_CODE = { status: 401, reply: { code: 'wrong_code' } };
const ask = (email: string) => server.call(requestCode, { body: { email } });
const verify = (email: string, code = server.codes.get(email)) =>
  server.call(verifyCode, { body: { email, code } });
const guess = (email: string) => verify(email, server.codes.get(email) === '000000' ? '000001' : '000000');
const successes = async (calls: Promise<unknown>[]) =>
  (await Promise.allSettled(calls)).filter(({ status }) => status === 'fulfilled').length;

test('a new address gets an account with no House and a username that does not reveal it', async () => {
  await ask('amina.diallo@example.com');
  const { token, user } = await verify('amina.diallo@example.com');
  expect(user).toMatchObject({ email: 'amina.diallo@example.com', houseId: null, isOperator: false });
  expect(username.parse(user.username) + user.displayName).not.toMatch(/amina|diallo/i);
  expect(await server.withToken(token).call(getMe)).toEqual(user);
});

test('an address and a code may be typed loosely', async () => {
  const member = await server.signUp({ email: 'loose@example.com' });
  await ask('  Loose@Example.COM ');
  const code = server.codes.get('loose@example.com').replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
  const { user } = await verify('LOOSE@example.com', ` ${code.slice(0, 3)} ${code.slice(3)}`);
  expect(user.id).toBe(member.id);
});

test('a code works once, even when it is sent several times at once', async () => {
  await ask('once@example.com');
  expect(await successes([1, 2, 3, 4].map(() => verify('once@example.com')))).toBe(1);
});

test('a code lasts ten minutes', async () => {
  await Promise.all([ask('early@example.com'), ask('late@example.com')]);
  server.clock.advance({ seconds: 599 });
  await verify('early@example.com');
  server.clock.advance({ seconds: 1 });
  await expect(verify('late@example.com')).rejects.toMatchObject(WRONG_CODE);
});

test('the fifth try still works, and the sixth does not', async () => {
  await Promise.all([ask('fifth@example.com'), ask('sixth@example.com')]);
  expect(await successes([1, 2, 3, 4].map(() => guess('fifth@example.com')))).toBe(0);
  await verify('fifth@example.com');
  expect(await successes([1, 2, 3, 4, 5].map(() => guess('sixth@example.com')))).toBe(0);
  await expect(verify('sixth@example.com')).rejects.toMatchObject(WRONG_CODE);
});

test("one address's code does not open another", async () => {
  await ask('owner@example.com');
  await expect(verify('other@example.com', server.codes.get('owner@example.com'))).rejects.toMatchObject(
    WRONG_CODE,
  );
});

test('each resend waits longer, up to an hour, and a quiet day starts afresh', async () => {
  const waits: number[] = [];
  for (let sent = 0; sent < 10; sent++) {
    const { resendAt } = await ask('eager@example.com');
    waits.push((Date.parse(resendAt) - server.clock.now().getTime()) / 1000);
    await expect(ask('eager@example.com')).rejects.toMatchObject({
      status: 429,
      reply: { code: 'too_many_codes', nextAllowedAt: resendAt },
    });
    server.clock.set(resendAt);
  }
  expect(waits).toEqual([30, 30, 60, 120, 240, 480, 960, 1920, 3600, 3600]);
  server.clock.advance({ days: 1 });
  expect(Date.parse((await ask('eager@example.com')).resendAt) - server.clock.now().getTime()).toBe(30_000);
});

test('parallel requests send one code', async () => {
  expect(await successes([1, 2, 3, 4, 5, 6].map(() => ask('parallel@example.com')))).toBe(1);
  expect((await verify('parallel@example.com')).user.email).toBe('parallel@example.com');
});

test('a code that could not be mailed can be asked for again at once', async () => {
  vi.spyOn(server.ctx.mailer, 'sendCode').mockRejectedValueOnce(new Error('The mail server is down.'));
  await expect(ask('retry@example.com')).rejects.toMatchObject({
    status: 503,
    reply: { code: 'mail_failed' },
  });
  await ask('retry@example.com');
  expect((await verify('retry@example.com')).user.email).toBe('retry@example.com');
});

test('codes and tokens are stored only as hashes', async () => {
  const { token } = await server.signUp();
  await ask('hashed@example.com');
  const rows = [
    ...(await server.db.select().from(signInCodes)),
    ...(await server.db.select().from(longSignInCodes)),
    ...(await server.db.select().from(sessions)),
  ];
  const stored = rows.flatMap(Object.values);
  expect(stored).not.toContain(token);
  expect(stored).not.toContain(server.codes.get('hashed@example.com'));
  expect(stored).not.toContain(server.longCodes.get('hashed@example.com').replaceAll(' ', ''));
});

test('signing out ends that session and no other', async () => {
  const phone = await server.signUp({ email: 'two@example.com' });
  const browser = await server.signUp({ email: 'two@example.com' });
  await phone.call(signOut);
  await expect(phone.call(getMe)).rejects.toMatchObject({ status: 401, reply: { code: 'signed_out' } });
  expect((await browser.call(getMe)).id).toBe(phone.id);
});
