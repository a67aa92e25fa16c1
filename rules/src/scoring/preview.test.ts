import { expect, test } from 'vitest';
import type { ScoringBasis } from '../contract/points';
import { perHouse } from '../houses';
import { uploadOf } from '../testing/uploads';
import { DEFAULT_POINT_CONFIG } from './config';
import { factsOf } from './flaws';
import { previewPoints, previewScores } from './preview';

const upload = uploadOf({ startedAt: '2027-01-10T08:00:00Z' });
const basis: ScoringBasis = {
  asOf: '2027-01-08T00:00:00Z',
  config: DEFAULT_POINT_CONFIG,
  plan: 'free',
  planExpiresAt: null,
  housePoints: perHouse(() => 100),
  recent: [],
};
const nowMs = Date.parse('2027-01-10T09:00:00Z');
const pointsWith = (changes: Partial<ScoringBasis>) =>
  previewPoints(upload, { basis: { ...basis, ...changes }, nowMs }).points;

test('with nothing fetched, it is what a new free account earns', () => {
  expect(previewPoints(upload, { nowMs }).points).toBe(32);
});

test('uploads that are waiting count toward bonuses, and one that has arrived does not overlap itself', () => {
  const [yesterday, today] = [
    factsOf(uploadOf({ startedAt: '2027-01-09T08:00:00Z' }), nowMs),
    factsOf(upload, nowMs),
  ];
  expect(previewScores([yesterday, today], { ...basis, recent: [{ ...today }] }).get(upload.id)?.points).toBe(
    42,
  );
});

test('a plan counts until it lapses', () => {
  expect(pointsWith({ plan: 'solidaire', planExpiresAt: '2027-01-10T08:00:01Z' })).toBe(38);
  expect(pointsWith({ plan: 'solidaire', planExpiresAt: '2027-01-10T08:00:00Z' })).toBe(32);
});

test('a plan bought after the start adds nothing', () => {
  const plans = [{ plan: 'solidaire', startsAtMs: nowMs - 1, endsAtMs: nowMs + 1 }] as const;
  expect(pointsWith({ plan: 'solidaire', plans: [...plans] })).toBe(32);
});
