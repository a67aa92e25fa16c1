import { getTransparency } from '@charity/rules/contract/transparency';
import { expect, onTestFinished, test } from 'vitest';
import { verifyCommand } from '../cli/verify';
import { readHousePoints } from '../services/scoring/houseTotals';
import { startTestServer } from '../testing/server';
import { seedCommunity } from './seed';

test('in the first hours of a month, the demo has points in every House and three months that verify', async () => {
  const server = await startTestServer({ now: '2027-03-01T03:00:00Z' });
  onTestFinished(() => server.close());
  await seedCommunity(server.db, server.ctx.settings, server.clock.now());

  expect(Math.min(...Object.values(await readHousePoints(server.db, '2027-03')))).toBeGreaterThan(100);
  expect((await server.call(getTransparency)).months).toHaveLength(3);
  const address = await server.app.listen({ port: 0, host: '127.0.0.1' });
  expect(await verifyCommand(address)).toMatchObject({ exitCode: 0 });
});
