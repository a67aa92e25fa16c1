import fc from 'fast-check';
import { expect, it } from 'vitest';
import { activityUpload } from '../contract/activities';
import { routeLengthM } from '../route';
import { factsOf } from '../scoring/flaws';
import { finishedRecording } from './finish';
import { measureTrack } from './replay';
import { course, go, stand, withNoise } from './testing/courses';
import { at, finish } from './testing/recordings';
import { trimmed } from './trim';

it('cuts the ends, and the time, splits, route and dates follow', () => {
  const totals = measureTrack('run', course(go(200, 1), go(500, 4), go(150, 2)))!;
  const middle = trimmed(totals, { startM: 200, endM: 300 });
  expect(middle).toMatchObject({
    distanceM: 2000,
    movingSeconds: 500,
    splitSeconds: [250, 250],
    startedAt: expect.closeTo(at(200), -2),
    endedAt: expect.closeTo(at(700), -2),
  });
  expect(routeLengthM(middle.route)).toBeCloseTo(2000, 0);
});

it('takes off exactly what was asked, and leaves an upload that agrees with itself', () => {
  const legs = course(go(400, 3), stand(60), go(90, 11), stand(20), go(400, 3));
  const fixes = withNoise(legs, 1).filter((_, second) => second < 100 || second > 190);
  const [totals, details] = [measureTrack('run', fixes)!, finish(fixes).upload];
  const property = fc.property(fc.nat(2000), fc.nat(2000), (startM, endM) => {
    const upload = activityUpload.parse(finishedRecording(details, trimmed(totals, { startM, endM })).upload);
    expect(upload.distanceM).toBe(Math.max(0, totals.distanceM - startM - endM));
    expect(factsOf(upload, Infinity).flaw).toBe(upload.distanceM < 500 ? 'too_short' : null);
  });
  fc.assert(property, { seed: 1 });
});
