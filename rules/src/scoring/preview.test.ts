import { expect, test } from 'vitest';
import type { ScoringBasis } from '../contract/points';
import { perHouse } from '../houses';
import { uploadOf } from '../testing/uploads';
import { DEFAULT_POINT_CONFIG } from './config';
import { previewPoints } from './preview';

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
const preview = (changes: Partial<ScoringBasis>, of = upload) =>
  previewPoints(of, { basis: { ...basis, ...changes }, houseId: 'water', nowMs });

test('with nothing fetched, it is what a new free account earns, with no share', () => {
  expect(previewPoints(upload, { nowMs })).toMatchObject({ points: 32, share: null });
});

test('uploads that are waiting count toward bonuses, and the activity does not overlap itself', () => {
  const pending = [uploadOf({ startedAt: '2027-01-09T08:00:00Z' }), upload];
  expect(previewPoints(upload, { basis, pending, nowMs }).points).toBe(42);
});

test('a plan counts until it lapses', () => {
  expect(preview({ plan: 'solidaire', planExpiresAt: '2027-01-10T08:00:01Z' }).points).toBe(38);
  expect(preview({ plan: 'solidaire', planExpiresAt: '2027-01-10T08:00:00Z' }).points).toBe(32);
});

test('the share moves by the points alone', () => {
  expect(preview({}).share).toEqual({ before: 0.25, after: 132 / 432 });
  expect(preview({}, { ...upload, distanceM: 400 }).share).toEqual({ before: 0.25, after: 0.25 });
  expect(preview({ housePoints: perHouse(() => 0) }).share).toEqual({ before: 0, after: 1 });
});

test("last month's totals give no share", () => {
  expect(preview({ asOf: '2026-12-31T00:00:00Z' }).share).toBeNull();
});
