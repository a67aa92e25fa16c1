import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMonths, monthOf } from './months';
import { lastDayAfterMonths, lastDayBefore, paidMonthsOf, periodOfDays, periodsOverlap } from './paidPeriods';

test.each([
  ['2027-03-20', '2027-04-20', ['2027-03']],
  ['2027-03-31', '2027-04-01', ['2027-03']],
  ['2027-02-01', '2027-02-28', ['2027-02']],
  ['2027-03-01', '2027-04-14', ['2027-03']],
  ['2027-03-01', '2027-04-15', ['2027-03', '2027-04']],
  ['2026-12-31', '2027-03-30', ['2026-12', '2027-01', '2027-02']],
])('%s to %s pays for %j', (firstDay, lastDay, months) => {
  expect(paidMonthsOf(periodOfDays(firstDay, lastDay))).toEqual(months);
});

test('so many months, from any day, are that many paid months', () => {
  const day = fc.date({ min: new Date('2026-01-01'), max: new Date('2029-01-01'), noInvalidDate: true });
  const property = fc.property(day, fc.integer({ min: 1, max: 12 }), (date, length) => {
    const firstDay = date.toISOString().slice(0, 10);
    const months = Array.from({ length }, (_, index) => addMonths(monthOf(date), index));
    expect(paidMonthsOf(periodOfDays(firstDay, lastDayAfterMonths(firstDay, length)))).toEqual(months);
  });
  fc.assert(property, { seed: 32, numRuns: 500 });
});

test('a month runs to the day before its renewal, or to the end of a shorter month', () => {
  expect(['2027-03-15', '2027-01-31', '2026-12-01'].map((day) => lastDayAfterMonths(day, 1))).toEqual([
    '2027-04-14',
    '2027-02-28',
    '2026-12-31',
  ]);
  expect(lastDayBefore(periodOfDays('2027-03-15', '2027-04-14').endsAt)).toBe('2027-04-14');
});

test.each([
  ['2027-04-15', '2027-05-15', false],
  ['2027-05-01', '2027-05-31', false],
  ['2027-04-14', '2027-05-14', true],
  ['2027-04-01', '2027-04-01', true],
])('whether %s to %s overlaps 15 March to 15 April is %s', (firstDay, lastDay, overlaps) => {
  expect(periodsOverlap(periodOfDays('2027-03-15', '2027-04-15'), periodOfDays(firstDay, lastDay))).toBe(
    overlaps,
  );
});
