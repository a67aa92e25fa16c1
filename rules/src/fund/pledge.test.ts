import { expect, test } from 'vitest';
import { deadlineOf, pledgedDays, withPledge } from './pledge';

const tenDays = withPledge([], 10, '2026-11');
const at = Date.parse;

test('a month is late from the first instant after its last day', () => {
  expect(deadlineOf(tenDays, '2026-12', at('2027-01-10T23:59:59Z'))).toEqual({
    dueOn: '2027-01-10',
    isLate: false,
  });
  expect(deadlineOf(tenDays, '2026-12', at('2027-01-11'))?.isLate).toBe(true);
  expect(deadlineOf([], '2026-12', at('2030-01-01'))).toBeNull();
});

test('a published month is judged by when it was first published', () => {
  expect(deadlineOf(tenDays, '2026-12', at('2027-06-01'), '2027-01-09T08:00:00Z')?.isLate).toBe(false);
  expect(deadlineOf(tenDays, '2026-12', at('2027-06-01'), '2027-01-12T08:00:00Z')?.isLate).toBe(true);
});

test.each([60, null])('changing the pledge to %s excuses no month that has ended', (days) => {
  const changed = withPledge(tenDays, days, '2027-01');
  expect(pledgedDays(changed)).toBe(days);
  expect(deadlineOf(changed, '2026-12', at('2027-01-15'))?.isLate).toBe(true);
  expect(deadlineOf(changed, '2027-01', at('2027-02-15'))?.isLate).toBeFalsy();
});

test('a slip is corrected within its month, and saving the same pledge adds nothing', () => {
  expect(withPledge(withPledge([], 1, '2026-11'), 10, '2026-11')).toEqual(tenDays);
  expect(withPledge(tenDays, 10, '2027-01')).toEqual(tenDays);
});

test('the first pledge covers earlier months only while they are unpublished', () => {
  expect(deadlineOf(tenDays, '2026-09', at('2026-11-20'))).toEqual({ dueOn: '2026-10-10', isLate: true });
  expect(deadlineOf(tenDays, '2026-09', at('2026-11-20'), '2026-10-25T08:00:00Z')).toBeNull();
});
