import { sql } from 'drizzle-orm';
import * as fs from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { tmpdir } from 'node:os';
import manifest from '../../package.json';
import { launch, scratchFolder, startProcess } from '../testing/process';
import { UPKEEP_INTERVAL_MS } from './embedded';
import { openDatabase } from './open';

vi.mock('node:fs', async (original) => {
  const real = await original<typeof fs>();
  return { ...real, fsyncSync: vi.fn(real.fsyncSync) };
});

const dataDir = fs.mkdtempSync(join(tmpdir(), 'charity-'));
const location = { dataDir, databaseUrl: undefined };
beforeAll(async () => (await openDatabase(location)).close());
afterAll(() => fs.rmSync(dataDir, { recursive: true }));

async function open() {
  const database = await openDatabase(location);
  onTestFinished(() => database.close());
  return database.db;
}

test('the version is pinned exactly, since minor versions change the format on disk', () => {
  expect(manifest.dependencies['@electric-sql/pglite']).toMatch(/^\d+\.\d+\.\d+$/);
});

test('a second process is refused with the reason, and the first carries on', async () => {
  const db = await open();
  expect(await launch([], { env: { DATA_DIR: dataDir } }).exited).toEqual({
    code: 1,
    output: expect.stringMatching(/^The database in .* is in use by another process\. .*\n$/),
  });
  expect((await db.execute(sql`select 1 as one`)).rows).toEqual([{ one: 1 }]);
});

test('every commit is flushed to the disk', async () => {
  const db = await open();
  await db.execute(sql`create table flushed (n int)`);
  for (let n = 0; n < 5; n++) {
    vi.mocked(fs.fsyncSync).mockClear();
    await db.execute(sql`insert into flushed values (${n})`);
    expect(fs.fsyncSync).toHaveBeenCalled();
  }
});

test('in a folder that others can open, files old and new are for their owner alone', async () => {
  fs.chmodSync(dataDir, 0o755);
  fs.chmodSync(join(dataDir, 'database', 'PG_VERSION'), 0o666);
  await (await open()).execute(sql`create table private as select 1`);
  const isOpen = (name) => fs.statSync(join(dataDir, name)).mode & 0o077;
  expect(fs.readdirSync(dataDir, { recursive: true }).filter(isOpen)).toEqual([]);
});

test('upkeep gives back the space of dead rows', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const db = await open();
  const size = async () =>
    (await db.execute(sql`select pg_relation_size('churned')::int as bytes`)).rows[0].bytes;
  await db.execute(sql`create table churned as select generate_series(1, 5000) as n`);
  await db.execute(sql`delete from churned`);
  expect(await size()).toBeGreaterThan(0);
  vi.advanceTimersByTime(UPKEEP_INTERVAL_MS);
  await expect.poll(size, { timeout: 60_000 }).toBe(0);
});

test('a first start that is killed half-way is simply done again', async () => {
  const env = { DATA_DIR: scratchFolder() };
  const first = launch([], { env });
  await vi.waitUntil(() => fs.existsSync(join(env.DATA_DIR, 'database.new', 'base')), {
    timeout: 100_000,
    interval: 5,
  });
  await first.stop('SIGKILL');
  expect(fs.existsSync(join(env.DATA_DIR, 'database'))).toBe(false);

  const second = await startProcess({ env });
  expect(await second.signUp('first@example.com')).toBeTruthy();
});

test('a folder in another format is explained and left alone', async () => {
  const other = { dataDir: scratchFolder(), databaseUrl: undefined };
  const directory = join(other.dataDir, 'database');
  fs.mkdirSync(directory);
  await expect(openDatabase(other)).rejects.toThrow('is not a database');
  fs.writeFileSync(join(directory, 'PG_VERSION'), '17\n');
  await expect(openDatabase(other)).rejects.toThrow(/has format 17.*"backup".*"restore"/);
  expect(fs.readdirSync(directory)).toEqual(['PG_VERSION']);
});
