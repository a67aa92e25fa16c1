import { getHealth } from '@charity/rules/contract/server';
import { execFileSync } from 'node:child_process';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../db/open';
import { launch, scratchFolder, startProcess } from '../testing/process';
import { startSaving, UNLIMITED } from '../testing/saveLoad';

beforeEach(({ skip }) => skip(process.getuid?.() !== 0, 'Only root can mount a small disk.'));

function smallDisk() {
  const folder = scratchFolder();
  execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=200m', 'tmpfs', folder]);
  onTestFinished(() => void execFileSync('umount', [folder]));
  const filler = join(folder, 'filler');
  return {
    folder,
    fill: () => expect(() => writeFileSync(filler, Buffer.alloc(201 * 2 ** 20))).toThrow('ENOSPC'),
    free: () => rmSync(filler),
  };
}

test('on a full disk the embedded server answers 503, says why, and recovers with nothing lost', async () => {
  const disk = smallDisk();
  const env = { DATA_DIR: disk.folder, ...UNLIMITED };
  const server = await startProcess({ env });
  const load = await startSaving(server, 8);
  const health = () => server.call(getHealth).catch(({ status }) => status);

  for (let round = 0; round < 3; round++) {
    if (round > 0) disk.free();
    await load.waitForSaves(30);
    expect(await health()).toEqual({ ok: true });
    disk.fill();
    await expect.poll(health, { timeout: 60_000 }).toBe(503);
  }
  expect(server.output()).toMatch(/no space left on device.*the disk is full/s);
  disk.free();
  await load.waitForSaves(30);
  await load.stop();
  expect(new Set(load.failures.map(({ reply }) => reply.code))).toEqual(new Set(['unavailable']));

  disk.fill();
  expect((await server.stop()).code).toBe(0);
  expect(await launch([], { env }).exited).toEqual({
    code: 1,
    output: expect.stringMatching(/disk is full.*\n$/),
  });
  disk.free();
  await load.expectNothingLost(env);
});

test('a log that cannot grow, which crashes PostgreSQL, loses no commit either', async () => {
  const disk = smallDisk();
  const { db, close } = await openDatabase({ dataDir: disk.folder });
  onTestFinished(close);
  await db.execute('create table kept as select 7 as n');
  disk.fill();
  const writeToLog = () => db.execute("select pg_logical_emit_message(true, 'a', repeat('x', 20000000))");
  await expect(writeToLog()).rejects.toMatchObject({
    cause: { message: expect.stringContaining('no space') },
  });
  disk.free();
  await writeToLog();
  expect((await db.execute('select n from kept')).rows).toEqual([{ n: 7 }]);
});

test('a backup onto a full disk says so and leaves nothing behind', async () => {
  const [disk, dataDir] = [smallDisk(), scratchFolder()];
  await (await openDatabase({ dataDir })).close();
  disk.fill();
  const backup = launch(['backup', join(disk.folder, 'backup.gz')], { env: { DATA_DIR: dataDir } });
  expect(await backup.exited).toEqual({ code: 1, output: expect.stringMatching(/^ENOSPC.*\n$/) });
  expect(readdirSync(disk.folder)).toEqual(['filler']);
});
