import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LANGUAGES } from '../format';
import { CURRENCIES, formatMoney, formatRate, toAmount } from './money';
import { parseAmount, parsePercent } from './typedNumbers';

test.each([
  ['1234.56', '1234.56'],
  ['1 234,56', '1234.56'],
  ['1\u202f234,56\u00a0€', '1234.56'],
  ['1,234.56', '1234.56'],
  ['1.234,56', '1234.56'],
  ['1’234.56', '1234.56'],
  ['€1234', '1234.00'],
  [' eur 1234.5 ', '1234.50'],
  ['12 euros', '12.00'],
  ['12€50', '12.50'],
  ['1 234', '1234.00'],
  ['1,234,567', '1234567.00'],
  ['12,34,567.80', '1234567.80'],
  [',5', '0.50'],
  ['12.', '12.00'],
  ['1234.500', '1234.50'],
  ['١٢٣٤٫٥٦', '1234.56'],
  ['۱۲', '12.00'],
])('reads %s', (typed, value) => {
  expect(parseAmount(typed, 'EUR')).toEqual({ ok: true, value });
});

test.each([
  ['1,234', 'ambiguous: the comma could mark thousands or decimals'],
  ['€1.234', 'ambiguous: the point'],
  ['', 'Enter a number'],
  ['lots', 'Enter a number'],
  ['-5', 'negative'],
  ['0.125', 'at most 2 decimals'],
  ['1234,567', 'at most 2 decimals'],
  ['$12', 'in EUR, not "$"'],
  ['12 USD', 'in EUR, not "USD"'],
  ['1,23,4', 'not a number'],
  ['12 34', 'not a number'],
  ['1e5', 'not a number'],
  ['12€5', 'not a number'],
  ['1234567890123', 'too large'],
])('refuses "%s" and names the cause', (typed, cause) => {
  expect(parseAmount(typed, 'EUR')).toEqual({ ok: false, message: expect.stringContaining(cause) });
});

test("follows each currency's digits", () => {
  expect(parseAmount('1,234', 'JPY')).toEqual({ ok: true, value: '1234' });
  expect(parseAmount('12.5', 'JPY').ok).toBe(false);
  expect(parseAmount('1.234', 'TND')).toEqual({ ok: true, value: '1.234' });
  expect(parseAmount('1,234', 'TND').ok).toBe(false);
});

test('an amount that we wrote is never read back as another', () => {
  const written = fc.tuple(
    fc.bigInt(0n, 10n ** 11n),
    fc.constantFrom(...CURRENCIES),
    fc.constantFrom(...LANGUAGES),
  );
  fc.assert(
    fc.property(written, ([minor, currency, language]) => {
      const value = toAmount(minor, currency);
      expect(parseAmount(value, currency)).toEqual({ ok: true, value });
      const parsed = parseAmount(formatMoney(value, currency, language), currency);
      expect(parsed).toEqual(
        parsed.ok ? { ok: true, value } : { ok: false, message: expect.stringMatching('ambig') },
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['12,5 %', '12.5'],
  ['10', '10'],
  ['100%', '100'],
  ['0', '0'],
  ['0.05', '0.05'],
])('reads the rate %s', (typed, value) => {
  expect(parsePercent(typed)).toEqual({ ok: true, value });
});

test.each(['100.01', '-1', '1.005', 'ten', ''])('refuses the rate "%s"', (typed) => {
  expect(parsePercent(typed).ok).toBe(false);
});

test('formats money and rates in both languages', () => {
  expect(formatMoney('1234.50', 'EUR', 'en')).toBe('€1,234.50');
  expect(formatMoney('1234.50', 'EUR', 'fr')).toBe('1\u00a0234,50\u00a0€');
  expect(formatMoney('1234', 'XOF', 'en')).toBe('XOF\u00a01,234');
  expect(formatRate('12.5', 'fr')).toBe('12,5\u00a0%');
});
