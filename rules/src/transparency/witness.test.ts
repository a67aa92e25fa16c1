import { expect, test } from 'vitest';
import { afterSeeing, type Witness } from './witness';

const chainOf = (hashes: string) =>
  [...hashes].map((hash, index) => ({ sequence: index + 1, month: `2026-0${index + 1}`, revision: 1, hash }));

const breachesAfter = (...chains: string[]) =>
  chains.reduce<Witness | null>(
    (witness, hashes, day) => afterSeeing(witness, chainOf(hashes), `day ${day}`),
    null,
  )?.breaches;

test('a chain that only grows raises nothing', () => {
  expect(breachesAfter('', 'a', 'a', 'abc')).toEqual([]);
});

test('a rewritten statement is named, even behind an unchanged or longer end', () => {
  const lost = { sequence: 2, month: '2026-02', revision: 1, hash: 'b' };
  const expected = [{ kind: 'rewritten', lost, lastSeenAt: 'day 0', noticedAt: 'day 1' }];
  expect(breachesAfter('abc', 'axc')).toEqual(expected);
  expect(breachesAfter('abc', 'axyz', 'axyz')).toEqual(expected);
});

test('a chain that was cut short is remembered after it is put back', () => {
  expect(breachesAfter('abc', 'ab', 'abc')).toMatchObject([{ kind: 'cut_short', lost: { hash: 'c' } }]);
  expect(breachesAfter('abc', '')).toMatchObject([{ kind: 'cut_short', lost: { hash: 'a' } }]);
});

test('the history that replaces another is watched in its turn', () => {
  expect(breachesAfter('ab', 'ax', 'ay')).toMatchObject([{ lost: { hash: 'b' } }, { lost: { hash: 'x' } }]);
});
