import { getHealth } from '@charity/rules/contract/server';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { openDatabase } from '../db/open';
import { startCluster, type Cluster } from '../testing/cluster';
import { launch, scratchFolder, startProcess } from '../testing/process';
import { startSaving, UNLIMITED } from '../testing/saveLoad';

let cluster: Cluster;
beforeEach(async () => {
  cluster = await startCluster();
});
afterEach(() => cluster.remove());

test('while PostgreSQL hangs the server answers 503, says why, and recovers with nothing lost', async () => {
  const env = { DATABASE_URL: cluster.url, ...UNLIMITED };
  const server = await startProcess({ env });
  const load = await startSaving(server, 24);
  await load.waitForSaves(100);

  await cluster.whileHung(async () => {
    await expect(server.call(getHealth)).rejects.toMatchObject({ status: 503 });
    await expect.poll(() => load.failures.length, { timeout: 60_000 }).toBeGreaterThanOrEqual(24);
  });
  expect(server.output()).toContain('Query read timeout');

  await load.waitForSaves(100);
  await load.stop();
  expect(new Set(load.failures.map(({ reply }) => reply.code))).toEqual(new Set(['unavailable']));
  expect(await server.call(getHealth)).toEqual({ ok: true });

  await cluster.whileHung(async () => expect((await server.stop()).code).toBe(0));
  await load.expectNothingLost(env);
}, 180_000);

test.each(['SIGINT', 'SIGTERM'] as const)(
  'a backup that is ended by %s leaves nothing behind',
  async (signal) => {
    await (await openDatabase({ databaseUrl: cluster.url })).close();
    const blocker = new pg.Client(cluster.url);
    await blocker.connect();
    await blocker.query('begin; lock table activities');

    const folder = scratchFolder();
    const backup = launch(['backup', join(folder, 'backup.gz')], { env: { DATABASE_URL: cluster.url } });
    await expect.poll(() => readdirSync(folder), { timeout: 60_000 }).toHaveLength(1);
    expect((await backup.stop(signal)).code).toBe(1);
    await blocker.end();
    expect(readdirSync(folder)).toEqual([]);
  },
);
