import { execFileSync, spawnSync } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { readSettings } from '../../backend/src/core/settings';
import { scratchFolder } from '../../backend/src/testing/process';

test('passwords with a $, and a pasted .p8 key, reach the server as they were typed', ({ skip }) => {
  skip(spawnSync('docker-compose', ['version']).status !== 0, 'docker-compose is not on PATH.');
  const folder = scratchFolder();
  cpSync(new URL('../../deploy', import.meta.url), folder, { recursive: true });
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const [databasePassword, mailPassword] = ['a$b ${c} @/#%:"', 'pa$word'];
  const filledIn = readFileSync(join(folder, '.env.example'), 'utf8')
    .replace('DATABASE-PASSWORD', () => databasePassword)
    .replace('MAIL-PASSWORD', () => mailPassword)
    .replace("KEY=''", `KEY='${privateKey.export({ type: 'pkcs8', format: 'pem' })}'`)
    .replaceAll("ID=''", "ID='example'");
  writeFileSync(join(folder, '.env'), filledIn);

  const resolved = execFileSync('docker-compose', ['config', '--format', 'json'], {
    cwd: folder,
    encoding: 'utf8',
  });
  // Compose prints a file that it could read again, in which every $ is doubled.
  const { server, database } = JSON.parse(resolved.replaceAll('$$', () => '$')).services;
  const settings = readSettings({ ...server.environment, NODE_ENV: 'production' });
  expect(new URL(settings.smtpUrl).password).toBe(mailPassword);
  expect(settings.apple.signer.key.equals(privateKey)).toBe(true);
  expect(database.environment.POSTGRES_PASSWORD).toBe(databasePassword);
  vi.stubEnv('PGPASSWORD', server.environment.PGPASSWORD);
  expect(new pg.Client(settings.databaseUrl).password).toBe(databasePassword);
});
