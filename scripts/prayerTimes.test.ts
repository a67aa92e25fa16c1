import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, test } from 'vitest';

test('answers each line in order, and names what is wrong with a bad one', () => {
  const good = { lat: 52.481, lon: -1.9, timeZone: 'Europe/London', date: '2027-04-10', time: '13:00' };
  const lines = [{ ...good, timeZone: 'Europe/Brum' }, { ...good, date: '2027-02-30' }, good];
  const { stdout, status } = spawnSync(
    process.execPath,
    ['--import', 'tsx', join(import.meta.dirname, 'prayerTimes.ts')],
    {
      input: `${lines.map((line) => JSON.stringify(line)).join('\r\n')}\n\n{`,
      encoding: 'utf8',
    },
  );
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { error: expect.stringContaining('Line 1: timeZone') },
    { error: expect.stringContaining('Line 2: date') },
    { dhuhr: '13:10', reminderLocal: '2027-04-10T13:30' },
    { error: expect.stringContaining('Line 5') },
  ]);
  expect(status).toBe(1);
});
