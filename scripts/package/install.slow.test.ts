import { listActivities, saveActivity } from '@charity/rules/contract/activities';
import { getLeaderboard } from '@charity/rules/contract/leaderboards';
import { setAvatar } from '@charity/rules/contract/me';
import { uploadProof } from '@charity/rules/contract/proofs';
import { uploadOf } from '@charity/rules/testing/uploads';
import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { samplePdf } from '../../backend/src/services/proofs/testing/proofSamples';
import { httpClient, launch, scratchFolder, startProcess } from '../../backend/src/testing/process';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const filesIn = (folder: string) => readdirSync(folder, { recursive: true }).sort();

// Vitest sets NODE_ENV, which would give test builds of the web pages.
const env = { ...process.env, NODE_ENV: undefined };
const npm = (cwd: string, ...args: string[]) =>
  promisify(execFile)('npm', args, { cwd, env, maxBuffer: 2 ** 26 });

test('the tarball installs outside the checkout, with no build step, and does the main job', async () => {
  const cwd = scratchFolder();
  const { stdout } = await npm(ROOT, 'pack', '--json', '--pack-destination', cwd);
  writeFileSync(join(cwd, 'package.json'), '{}');
  await npm(cwd, 'install', '--ignore-scripts', '--no-audit', `./${JSON.parse(stdout)[0].filename}`);

  const modules = join(cwd, 'node_modules');
  expect(
    ['expo', 'react-native', 'typescript', 'tsx'].filter((name) => existsSync(join(modules, name))),
  ).toEqual([]);
  for (const build of ['mobile/dist', 'admin/dist']) {
    expect(filesIn(join(modules, 'charity-running-tracker', build))).toEqual(filesIn(join(ROOT, build)));
  }

  const installed = { cwd, command: [join(modules, '.bin', 'charity-running-tracker')] };
  const run = (args: string[], env = {}) => launch(args, { ...installed, env }).exited;
  expect((await run(['--help'])).output).toMatch(/(?=.*verify-donations)(?=.*backup)(?=.*restore)/s);

  const server = await startProcess(installed);
  for (const page of ['/', '/app/plans', '/admin']) {
    const html = await (await fetch(server.address + page)).text();
    const script = await fetch(server.address + /<script[^>]* src="([^"]+)"/.exec(html)[1]);
    expect([script.status, script.headers.get('content-encoding')]).toEqual([200, expect.any(String)]);
  }

  const token = await server.signUp('runner@example.com', 'water');
  const call = httpClient(server.address, token);
  const body = uploadOf({ startedAt: new Date(Date.now() - 3_600_000).toISOString(), distanceM: 3200 });
  const { activity, share } = await call(saveActivity, { body });
  expect([activity.points, share]).toEqual([32, { before: 0, after: 1 }]);
  const { houses } = await call(getLeaderboard, { query: { scope: 'houses', month: activity.month } });
  expect(houses).toContainEqual({ houseId: 'water', points: 32, share: 1 });
  const imageBase64 = readFileSync(join(ROOT, 'mobile/assets/icon.png'), 'base64');
  expect((await call(setAvatar, { body: { imageBase64 } })).avatarUrl).toMatch(/^\/avatars\//);
  // PDFs are drawn by a program of their own, which must have been packed too.
  const form = new FormData();
  form.set('file', new Blob([await samplePdf()]), 'receipt.pdf');
  const headers = { authorization: `Bearer ${await server.signUp('admin@example.com')}` };
  const proof = await fetch(server.address + uploadProof.path, { method: 'POST', headers, body: form });
  expect(await proof.json()).toMatchObject({ mediaType: 'application/pdf' });
  expect((await run(['verify-donations', server.address])).code).toBe(0);
  expect((await server.stop()).code).toBe(0);

  expect((await run(['backup', 'backup.gz'])).code).toBe(0);
  expect((await run(['restore', 'backup.gz'], { DATA_DIR: 'restored' })).code).toBe(0);
  const restored = await startProcess({ ...installed, env: { DATA_DIR: 'restored' } });
  const { activities } = await httpClient(restored.address, token)(listActivities, { query: {} });
  expect(activities).toMatchObject([{ id: body.id, points: 32 }]);
});
