import { activityUpload } from '@charity/rules/contract/activities';
import { course } from '@charity/rules/recording/testing/courses';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, it, onTestFinished } from 'vitest';

it('prints a line for each good file, and names each bad one with its fault', () => {
  const folder = mkdtempSync(join(tmpdir(), 'replay-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const tracks = {
    'run.json': { type: 'run', points: [...course([1000, 0, 3.2]), { lat: 1, lon: null }] },
    'swim.json': { type: 'swim', points: [] },
    'empty.json': { type: 'run', points: [] },
    'walk.json': { type: 'walk', points: course([1600, 1.25, 0]) },
  };
  for (const [name, track] of Object.entries(tracks))
    writeFileSync(join(folder, name), JSON.stringify(track));

  const script = fileURLToPath(new URL('replay.ts', import.meta.url));
  const { stdout, stderr, status } = spawnSync(
    process.execPath,
    ['--import', 'tsx', script, ...Object.keys(tracks)],
    { encoding: 'utf8', env: { ...process.env, INIT_CWD: folder } },
  );

  const lines = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toMatchObject([
    { distanceM: 3200, movingSeconds: 1000, points: 32, suggestedType: 'run' },
    { distanceM: 2000, movingSeconds: 1600, points: 10, suggestedType: 'walk' },
  ]);
  expect(activityUpload.parse(lines[0].upload).splitSeconds).toHaveLength(3);
  expect(stderr).toMatch(/swim\.json: .*\n.*type\nempty\.json: .*No fix/);
  expect(status).toBe(1);
});
