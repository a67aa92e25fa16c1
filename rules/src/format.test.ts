import { expect, test } from 'vitest';
import { formatElapsed, formatInteger, formatKm, formatTimePerKm, formatShare, paceSecPerKm } from './format';

test.each([
  [0, '0.00', '0,00'],
  [499, '0.49', '0,49'],
  [500, '0.50', '0,50'],
  [2300, '2.30', '2,30'],
  [3209, '3.20', '3,20'],
  [1_234_560, '1,234.56', '1\u00a0234,56'],
])('%i m is truncated to %s km', (metres, english, french) => {
  expect([formatKm(metres, 'en'), formatKm(metres, 'fr')]).toEqual([english, french]);
});

test('a pace never reads 5:60, NaN or Infinity', () => {
  expect([359.6, 303, paceSecPerKm(0, 60), NaN, Infinity, null].map(formatTimePerKm)).toEqual([
    '6:00',
    '5:03',
    '–',
    '–',
    '–',
    '–',
  ]);
});

test('durations gain hours when they need them', () => {
  expect([0, 59, 3599, 3599.6, 86_400].map(formatElapsed)).toEqual([
    '0:00',
    '0:59',
    '59:59',
    '1:00:00',
    '24:00:00',
  ]);
});

test('shares and counts follow the language', () => {
  expect([formatShare(0.261, 'en'), formatShare(1, 'fr')]).toEqual(['26.10%', '100,00\u00a0%']);
  expect(formatInteger(-1234567, 'en')).toBe('-1,234,567');
});
