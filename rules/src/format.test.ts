import { expect, test } from 'vitest';
import {
  formatElapsed,
  formatInteger,
  formatKm,
  formatTimePerKm,
  formatHundredths,
  formatShare,
  formatShareChange,
  paceSecPerKm,
} from './format';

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

test.each([
  ['a plain rise', 0.261, 0.2612, '26.10% 26.12%'],
  ['no change', 0.25, 0.25, '25.00% 25.00%'],
  ['32 points among 50 million', 13_050_000 / 50_000_000, 13_050_032 / 50_000_032, '26.10000% 26.10005%'],
  ['a speck that two decimals would round into a rise', 0.2610499, 0.2610501, '26.10499% 26.10501%'],
])('a change of share shows the decimals that it needs: %s', (_, before, after, expected) => {
  expect(Object.values(formatShareChange({ before, after }, 'en')).join(' ')).toBe(expected);
});

test('a rate shows no needless zero', () => {
  expect([1000, 250, 29, 0].map((rate) => formatHundredths(rate, 'fr'))).toEqual(['10', '2,5', '0,29', '0']);
});
