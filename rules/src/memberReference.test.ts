import { expect, test } from 'vitest';
import { idPrefixIn, memberReferenceOf, paymentUrlFor } from './memberReference';

test('a reference is found again as a bank hands it back', () => {
  const reference = memberReferenceOf('7b0f5c1e-3f0a-4b57-9d3e-0c6a4f1d2e88');
  expect(reference).toBe('RUN-7B0F5C1E3F0A');
  for (const words of [reference, 'VIR SEPA run7b0f5c1e3f0a JANVIER', '/REF RUN 7B0F5C1E3F0A/'])
    expect(idPrefixIn(words)).toBe('7b0f5c1e-3f0a');
  expect(idPrefixIn('run7b0f5c1e3f0a@example.com')).toBeUndefined();
});

test.each([
  ['https://pay.example.org/a', 'https://pay.example.org/a?reference=R'],
  ['https://pay.example.org/a?b=1#c?d', 'https://pay.example.org/a?b=1&reference=R#c?d'],
  ['https://pay.example.org/%7Breference%7D?id={Reference}', 'https://pay.example.org/R?id=R'],
])('%s carries the reference', (link, url) => {
  expect(paymentUrlFor(link, 'R')).toBe(url);
});
