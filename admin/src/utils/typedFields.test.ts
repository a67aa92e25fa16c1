import { expect, test } from 'vitest';
import { decimalNumber, wholeNumber } from './typedFields';

test('numbers are read in Arabic digits, as amounts are', () => {
  expect(wholeNumber.parse('٢٠ %')).toBe(20);
  expect(decimalNumber.parse(' ٠٫٥')).toBe(0.5);
});
