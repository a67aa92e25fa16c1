import { getActivity, listActivities, saveActivity } from '@charity/rules/contract/activities';
import { getFeed } from '@charity/rules/contract/feed';
import { publishMonth } from '@charity/rules/contract/fund';
import { listPrograms } from '@charity/rules/contract/programs';
import { uploadOf } from '@charity/rules/testing/uploads';
import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { verifyCommand } from '../cli/verify';
import { connectTestDatabase } from '../testing/database';
import { expectTotalsToMatch } from '../testing/recomputation';
import { startTestServer } from '../testing/server';
import { treasurerOf } from '../testing/treasurer';
import { restoreBackup } from './restore';

// Restoring loads the rows into that release's schema and migrates from there, as an upgrade does.
test("release 1.0's data opens, still verifies, and can be added to", async () => {
  const database = await connectTestDatabase();
  await restoreBackup(database.db, fileURLToPath(new URL('fixtures/release-1.0.jsonl.gz', import.meta.url)));
  const server = await startTestServer({ now: '2027-01-16T12:00:00Z', openDatabase: async () => database });
  onTestFinished(server.close);

  const owner = await server.signUp({ email: 'owner@example.com', houseId: null });
  expect(owner.user).toMatchObject({ displayName: 'ليلى 🏃', houseId: 'nature', plan: 'solidaire' });
  expect((await server.inject({ url: owner.user.avatarUrl })).headers['content-type']).toBe('image/jpeg');
  const { activities } = await owner.call(listActivities, { query: {} });
  expect(activities.map(({ points }) => points)).toEqual([64, 0, 38]);
  const { activity } = await owner.call(getActivity, { params: { id: activities[0].id } });
  expect(activity).toMatchObject({ distanceM: 5432, houseIdAtTime: 'water', title: 'Home\u2028"loop" \\ é' });
  expect((await owner.call(getFeed, { query: {} })).items).toMatchObject([{ cheerCount: 1, cheered: true }]);
  expect((await owner.call(listPrograms)).programs[0].progress.completed).toBe(1);

  await owner.call(saveActivity, { body: uploadOf({ id: randomUUID(), startedAt: '2027-01-15T18:00:00Z' }) });
  expect(await expectTotalsToMatch(server.db)).toHaveLength(5);
  await treasurerOf(await server.signUpOperator(), '2026-11').step(publishMonth);
  expect(await verifyCommand(await server.app.listen({ host: '127.0.0.1', port: 0 }))).toEqual({
    exitCode: 0,
    output: expect.stringContaining('3 statement(s)'),
  });
});
