import { closeMonth } from '@charity/rules/contract/fund';
import { listAuditLog } from '@charity/rules/contract/operators';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { buildCommunity, type Community } from '../testing/community';
import { connectTestDatabase, readAllTables } from '../testing/database';
import { scratchFolder } from '../testing/process';
import { startTestServer, type TestServer } from '../testing/server';
import { treasurerOf } from '../testing/treasurer';
import { writeBackup } from './backup';
import { restoreBackup } from './restore';

const folder = mkdtempSync(join(tmpdir(), 'charity-'));
const file = join(folder, 'backup.jsonl.gz');
let server: TestServer;
let community: Community;
beforeAll(async () => {
  server = await startTestServer();
  community = await buildCommunity(server);
  await writeBackup(server.db, file);
});
afterAll(() => server.close().then(() => rmSync(folder, { recursive: true })));

test('a restored database holds the same values, keeps its sessions and carries on', async () => {
  const database = await connectTestDatabase();
  await restoreBackup(database.db, file);
  expect(await readAllTables(database.db)).toEqual(await readAllTables(server.db));

  const restored = await startTestServer({ openDatabase: async () => database });
  onTestFinished(restored.close);
  const operator = restored.withToken(community.operator.token);
  await treasurerOf(operator, community.fund.open.month).step(closeMonth);
  const { entries } = await operator.call(listAuditLog, { query: {} });
  expect(entries[0].id).toBe(entries[1].id + 1);
});

test('neither a backup nor a database in use is ever overwritten', async () => {
  await expect(writeBackup(server.db, file)).rejects.toThrow('already exists');
  await expect(restoreBackup(server.db, file)).rejects.toThrow('already in use');
  expect(readdirSync(folder)).toEqual(['backup.jsonl.gz']);
});

test('a damaged, foreign or newer file restores nothing, and a good one can follow it', async () => {
  const { db, close } = await connectTestDatabase();
  onTestFinished(close);
  const whole = readFileSync(file);
  const newer = gzipSync(String(gunzipSync(whole)).replace(/"schemaVersion":\d+/, '"schemaVersion":999'));
  const cases: [Buffer, string][] = [
    [whole.subarray(0, whole.length - 100), 'not a whole backup'],
    [Buffer.from('plain text'), 'not a whole backup'],
    [Buffer.alloc(0), 'not a whole backup'],
    [gzipSync('["users",["id"]]\n'), 'not a whole backup'],
    [newer, 'newer release'],
  ];
  for (const [bytes, reason] of cases) {
    const path = join(scratchFolder(), 'bad.gz');
    writeFileSync(path, bytes);
    await expect(restoreBackup(db, path)).rejects.toThrow(reason);
    expect(await readAllTables(db)).toEqual({});
  }
  expect(await restoreBackup(db, file)).toBeGreaterThan(50);
});
