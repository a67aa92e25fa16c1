import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, test } from 'vitest';

test('answers each line in order, and names what is wrong with a bad one', () => {
  const good = { lat: 52.481, lon: -1.9, timeZone: 'Europe/London', date: '2027-04-10', time: '13:00' };
  const row = { date: '2027-04-10', fajr: '4h45', dhuhr: '1:15', asr: '5.50', maghrib: '8:00', isha: '9:15' };
  const lines = [
    { ...good, timeZone: 'Europe/Brum' },
    { ...good, date: '2027-02-30' },
    good,
    { ...good, countryCode: 'gb' },
    { ...good, mosqueDays: [row] },
    { ...good, mosqueDays: [{ ...row, isha: '7:30' }] },
  ];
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
    { dhuhr: '13:14' },
    { fajr: '04:45', asr: '17:50', isha: '21:15', reminderLocal: '2027-04-10T13:35' },
    { error: expect.stringContaining('isha is not after the prayer before it') },
    { error: expect.stringContaining('Line 8') },
  ]);
  expect(status).toBe(1);
});
