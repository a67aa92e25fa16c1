import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../core/settings';
import { openDatabase } from '../db/open';
import { startCluster } from '../testing/cluster';
import { readAllTables } from '../testing/database';
import { launch, scratchFolder, startProcess } from '../testing/process';

async function contentsOf(env: Record<string, string>) {
  const { db, close } = await openDatabase(readSettings(env));
  return readAllTables(db).finally(close);
}

test('a backup of the embedded database restores into PostgreSQL, and back, with every value the same', async () => {
  const folder = scratchFolder();
  const cluster = await startCluster();
  onTestFinished(cluster.remove);
  const demo = await startProcess({ env: { DATA_DIR: folder } }, ['demo']);
  await demo.signUp('visitor@example.com');
  await demo.stop();

  const places = [
    { DATA_DIR: join(folder, 'demo') },
    { DATABASE_URL: cluster.url },
    { DATA_DIR: join(folder, 'back') },
  ];
  const original = await contentsOf(places[0]);
  expect(original.activities.length).toBeGreaterThan(200);
  expect(original.proofs.length).toBeGreaterThan(4);

  for (const from of [0, 1]) {
    const file = join(folder, `${from}.jsonl.gz`);
    expect(await launch(['backup', file], { env: places[from] }).exited).toMatchObject({ code: 0 });
    expect(await launch(['restore', file], { env: places[from + 1] }).exited).toMatchObject({ code: 0 });
    expect(await contentsOf(places[from + 1])).toEqual(original);
  }
});
