import { afterAll, beforeAll, expect, test } from 'vitest';
import { startCluster, type Cluster } from '../testing/cluster';
import { scratchFolder, startProcess } from '../testing/process';
import { startSaving, UNLIMITED } from '../testing/saveLoad';

const KILLS = 50;

let cluster: Cluster;
beforeAll(async () => {
  cluster = await startCluster();
});
afterAll(() => cluster.remove());

test.each([
  ['the embedded database', () => ({ DATA_DIR: scratchFolder() })],
  ['PostgreSQL', () => ({ DATABASE_URL: cluster.url })],
])(`${KILLS} kills in the middle of saves lose nothing on %s`, async (_name, location) => {
  const env = { ...location(), ...UNLIMITED };
  let server = await startProcess({ env });
  const load = await startSaving(server, 12);

  for (let kill = 0; kill < KILLS; kill++) {
    await load.waitForSaves(5 + ((kill * 17) % 40));
    expect(load.unacknowledged.size).toBeGreaterThan(0);
    await server.stop('SIGKILL');
    server = await startProcess({ env });
    load.addresses = [server.address];
  }
  await load.waitForSaves(24);
  await load.stop();
  await server.stop('SIGKILL');

  expect(new Set(load.failures.map(({ reply }) => reply.code))).toEqual(new Set(['unreachable']));
  await load.expectNothingLost(env);
});
