import { saveActivity } from '@charity/rules/contract/activities';
import { requestCode, signOut, verifyCode } from '@charity/rules/contract/auth';
import { getMe, updateMe } from '@charity/rules/contract/me';
import { getHealth } from '@charity/rules/contract/server';
import { uploadOf } from '@charity/rules/testing/uploads';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startCluster, type Cluster } from '../testing/cluster';
import { createScratchDatabase, runStatement } from '../testing/database';
import { httpClient, launch, startProcess } from '../testing/process';
import { startSaving, UNLIMITED } from '../testing/saveLoad';
import { startSmtp } from '../testing/smtp';

let cluster: Cluster;
beforeAll(async () => {
  cluster = await startCluster();
});
afterAll(() => cluster.remove());

const newDatabase = async () => ({
  DATABASE_URL: (await createScratchDatabase(cluster.url)).url,
  ...UNLIMITED,
});
const statusOf = (call: Promise<unknown>) =>
  call.then(
    () => 200,
    ({ status }) => status,
  );

test('while PostgreSQL restarts under load the answer is a clear 503, and then all is well', async () => {
  const env = await newDatabase();
  const server = await startProcess({ env });
  const load = await startSaving(server, 24);

  // Renaming uses a transaction. A connection that one failed to give back would, in time, empty the pool.
  const call = httpClient(server.address, await server.signUp('renamer@example.com'));
  const renameStatuses = new Set<number>();
  let isRenaming = true;
  const renamers = Array.from({ length: 8 }, async () => {
    while (isRenaming)
      renameStatuses.add(await statusOf(call(updateMe, { body: { displayName: 'Renamed' } })));
  });

  try {
    for (const mode of ['fast', 'immediate', 'fast', 'immediate', 'fast', 'immediate'] as const) {
      await load.waitForSaves(100);
      await cluster.stop(mode);
      await expect(server.call(getHealth)).rejects.toMatchObject({
        status: 503,
        reply: { code: 'unavailable' },
      });
      await cluster.start();
    }
    await load.waitForSaves(100);
  } finally {
    isRenaming = false;
  }
  await Promise.all([load.stop(), ...renamers]);

  expect(new Set(load.failures.map(({ reply }) => reply.code))).toEqual(new Set(['unavailable']));
  expect(renameStatuses).toEqual(new Set([200, 503]));
  expect(await server.call(getHealth)).toEqual({ ok: true });
  // The pool closes only once every connection is back in it.
  expect((await server.stop()).code).toBe(0);
  await load.expectNothingLost(env);
});

test('two servers that start together on one database behave as one', async () => {
  const env = await newDatabase();
  const [one, two] = await Promise.all([startProcess({ env }), startProcess({ env })]);
  const onBoth = async (times: number, act: (address: string, index: number) => Promise<unknown>) => {
    const calls = Array.from({ length: times }, (_, index) => act([one, two][index % 2].address, index));
    return (await Promise.all(calls.map(statusOf))).sort();
  };

  const email = 'limits@example.com';
  expect(await onBoth(6, (at) => httpClient(at)(requestCode, { body: { email } }))).toEqual([
    200, 429, 429, 429, 429, 429,
  ]);
  const [, code] = await vi.waitUntil(() => /limits@example.com: (\d+)/.exec(one.output() + two.output()));
  const wrong = code === '000000' ? '000001' : '000000';
  await onBoth(5, (at) => httpClient(at)(verifyCode, { body: { email, code: wrong } }));
  expect(await onBoth(2, (at) => httpClient(at)(verifyCode, { body: { email, code } }))).toEqual([401, 401]);

  const load = await startSaving(one, 16);
  load.addresses.push(two.address);
  const token = await two.signUp('both@example.com', 'water');
  const body = uploadOf({ startedAt: new Date(Date.now() - 3_600_000).toISOString() });
  expect(await onBoth(4, (at) => httpClient(at, token)(saveActivity, { body }))).toEqual([
    200, 200, 200, 200,
  ]);
  load.acknowledged.add(body.id);
  const houses = ['nature', 'sick'] as const;
  expect(
    await onBoth(2, (at, n) => httpClient(at, token)(updateMe, { body: { houseId: houses[n] } })),
  ).toEqual([200, 409]);
  await httpClient(one.address, token)(signOut);
  expect(await onBoth(2, (at) => httpClient(at, token)(getMe))).toEqual([401, 401]);

  await load.waitForSaves(500);
  await load.stop();
  expect(load.failures).toEqual([]);
  await load.expectNothingLost(env);
});

test('in production the code goes by mail, and the console shows nothing of it', async () => {
  const smtp = await startSmtp();
  const production = { NODE_ENV: 'production', SMTP_URL: smtp.url, ADMIN_EMAILS: 'ana@example.org' };
  const server = await startProcess({ env: { ...(await newDatabase()), ...production, LOG_LEVEL: 'info' } });

  await server.call(requestCode, { body: { email: 'ana@example.org' } });
  const [, code] = /code is (\d{6})/.exec(smtp.inbox[0].source);
  const { token, user } = await server.call(verifyCode, { body: { email: 'ana@example.org', code } });
  expect(user.isOperator).toBe(true);
  expect(await statusOf(server.call(requestCode, { body: { email: 'nobody@example.org' } }))).toBe(503);

  const { output } = await server.stop();
  expect(output).toContain('mail_failed');
  expect(output).not.toMatch(new RegExp(`example\\.org|${token}|(?<![\\d.])${code}(?!\\d)`));
});

test('a database that cannot be reached stops the start, with the reason and without the password', async () => {
  const DATABASE_URL = cluster.url.replace('postgres@', 'postgres:secret@').replace(/postgres$/, 'missing');
  expect(await launch([], { env: { DATABASE_URL } }).exited).toEqual({
    code: 1,
    output: 'Cannot connect to the PostgreSQL in DATABASE_URL: database "missing" does not exist\n',
  });
});

test('a role that may not create tables is told so', async () => {
  const { DATABASE_URL } = await newDatabase();
  await runStatement(DATABASE_URL, 'create role reader login');
  expect(
    await launch([], { env: { DATABASE_URL: DATABASE_URL.replace('postgres@', 'reader@') } }).exited,
  ).toEqual({
    code: 1,
    output: expect.stringMatching(/^The database refused: permission denied .*\n$/),
  });
});
