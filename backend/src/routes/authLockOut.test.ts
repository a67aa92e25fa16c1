import { requestCode, verifyCode } from '@charity/rules/contract/auth';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { signInCodes } from '../db/schema/signInCodes';
import { thenUndo } from '../testing/community';
import { startTestServer, type TestServer } from '../testing/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
});
afterAll(() => server.close());

const statusOf = (call: Promise<unknown>) =>
  call.then(
    () => 200,
    ({ status }) => status,
  );
const ask = (email: string) => server.call(requestCode, { body: { email } });
const verify = (email: string, code: string) => statusOf(server.call(verifyCode, { body: { email, code } }));
const wouldOpen = async (email: string, code: string) =>
  (await thenUndo(server, () => verify(email, code))) === 200;
const guess = (email: string) => verify(email, server.codes.get(email) === '000000' ? '000001' : '000000');

async function exhaustTries(email: string) {
  for (let tries = 0; tries < 5; tries++) await guess(email);
  await verify(email, '0'.repeat(20));
}

test('while a stranger asks for every code and uses up its tries, the newest email always lets the owner in', async () => {
  const email = 'admin@example.com';
  for (let round = 0; round < 12; round++) {
    const beingTyped = server.longCodes.get(email);
    const { resendAt } = await ask(email);
    await exhaustTries(email);
    expect(await wouldOpen(email, server.codes.get(email))).toBe(false);
    expect(await wouldOpen(email, server.longCodes.get(email))).toBe(true);
    if (beingTyped) expect(await wouldOpen(email, beingTyped)).toBe(true);
    server.clock.set(resendAt);
    expect(await wouldOpen(email, server.longCodes.get(email))).toBe(true);
  }
});

test('a thief who never rests has 155 guesses in a day that could be right', async () => {
  const email = 'target@example.com';
  const dayEndMs = server.clock.now().getTime() + 86_400_000;
  let guesses = 0;
  while (server.clock.now().getTime() < dayEndMs) {
    const { resendAt } = await ask(email);
    for (; guesses < 1000 && (await wouldOpen(email, server.codes.get(email))); guesses++) await guess(email);
    server.clock.set(resendAt);
  }
  expect(guesses).toBe(155);
  expect(server.longCodes.get(email)).toMatch(/^(\d{5} ){3}\d{5}$/);
});

test('a long code opens its own address once, until ten minutes after the next email may be asked for', async () => {
  const [{ resendAt }] = await Promise.all([ask('early@example.com'), ask('late@example.com')]);
  const code = server.longCodes.get('early@example.com');
  server.clock.set(Date.parse(resendAt) + 599_000);
  expect(await verify('late@example.com', code)).toBe(401);
  expect((await Promise.all([1, 2, 3].map(() => verify('early@example.com', code)))).sort()).toEqual([
    200, 401, 401,
  ]);
  server.clock.advance({ seconds: 1 });
  expect(await verify('late@example.com', server.longCodes.get('late@example.com'))).toBe(401);
});

test("guesses at a code whose email fails neither delay the owner's next one nor come back", async () => {
  const email = 'bounced@example.com';
  vi.spyOn(server.ctx.mailer, 'sendCode').mockImplementationOnce(async (_, code) => {
    server.codes.set(email, code);
    await exhaustTries(email);
    throw new Error('The mail server is down.');
  });
  expect(await statusOf(ask(email))).toBe(503);
  await ask(email);
  expect(await server.db.select().from(signInCodes).where(eq(signInCodes.email, email))).toMatchObject([
    { triesLeft: 0 },
  ]);
  expect(await verify(email, server.longCodes.get(email))).toBe(200);
});
