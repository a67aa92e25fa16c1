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
