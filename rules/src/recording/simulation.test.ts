import { expect, it } from 'vitest';
import type { ActivityUpload } from '../contract/activities';
import { monthOf } from '../months';
import { factsOf } from '../scoring/flaws';
import { previewPoints } from '../scoring/preview';
import { finishedRecording } from './finish';
import { measureTrack } from './replay';
import { simulatedRun } from './simulation';

function simulateMany(count: number, firstAt: number): ActivityUpload[] {
  const uploads: ActivityUpload[] = [];
  for (let index = 0; index < count; index++) {
    const now = firstAt + index * 20_000;
    const busy = uploads.map((upload) => factsOf(upload, now));
    const totals = measureTrack('run', simulatedRun(busy, now, index / count))!;
    expect(totals.endedAt).toBeLessThan(now);
    uploads.push(finishedRecording({ id: String(index), type: 'run', timeZone: 'UTC' }, totals).upload);
  }
  return uploads;
}

it('earns points however often it is tried, and costs no earlier run its own', () => {
  const nowMs = Date.UTC(2027, 0, 15, 12);
  const pending = simulateMany(12, nowMs);
  for (const upload of pending) expect(previewPoints(upload, { pending, nowMs }).points).toBeGreaterThan(20);
});

it('shortens itself to stay in a month that has just begun', () => {
  const nowMs = Date.UTC(2027, 1, 1, 0, 6);
  const pending = simulateMany(2, nowMs);
  expect(pending.map(({ startedAt }) => monthOf(startedAt))).toEqual(['2027-02', '2027-01']);
  expect(previewPoints(pending[0]!, { pending, nowMs }).points).toBeGreaterThan(0);
});

it("reaches a session's target", () => {
  const now = Date.UTC(2027, 0, 15, 12);
  for (const variety of [0, 0.4, 0.9]) {
    const run = (training: object) => measureTrack('run', simulatedRun([], now, variety, { training }))!;
    expect(run({ targetDistanceM: 8000 }).distanceM).toBeGreaterThanOrEqual(8000);
    expect(run({ targetSeconds: 1800 }).movingSeconds).toBeGreaterThanOrEqual(1800);
  }
});

it('starts under a plan just bought, and in the past once there is no room for that', () => {
  const now = Date.UTC(2027, 0, 15, 12);
  const planSinceMs = now - 30_000;
  const first = simulatedRun([], now, 0.5, { planSinceMs });
  expect(first[0]!.t).toBeGreaterThan(planSinceMs);
  expect(first[0]!.t).toBeLessThan(now);
  const busy = [{ startedAtMs: first[0]!.t, endedAtMs: first.at(-1)!.t }];
  expect(simulatedRun(busy, now, 0.5, { planSinceMs }).at(-1)!.t).toBeLessThan(first[0]!.t);
});
