import { describe, expect, it } from 'vitest';
import { decodeRoute, routeLengthM } from '../route';
import { factsOf } from '../scoring/flaws';
import { liveHint } from './live';
import { course, go, type Leg, moved, repeat, stand, withSpeeds, withWander } from './testing/courses';
import { at, fed, finish, percentOff, press } from './testing/recordings';

const run = go(600, 3);
const drive = repeat(4, go(45, 11), stand(25));
const bus = (speedMps: number) => repeat(6, go(7, 3.5), go(36, speedMps), go(7, 3.5), stand(22));

describe.each([
  { phone: 'with speeds', seed: 1, speeds: true, everySeconds: 1 },
  { phone: 'with no speeds', seed: 2, speeds: false, everySeconds: 1 },
  { phone: 'with a fix every 5 s', seed: 3, speeds: true, everySeconds: 5 },
])('on a phone $phone', ({ seed, speeds, everySeconds }) => {
  const recorded = (legs: Leg[]) =>
    withWander(speeds ? withSpeeds(course(...legs), seed) : course(...legs), seed, 2).filter(
      (_, second) => second % everySeconds === 0,
    );

  it.each<[string, Leg[], number, number]>([
    ['a drive after the run', [run, stand(50), ...drive], 1800, 1980],
    ['a drive before it', [...drive, run], 1800, 1980],
    ['a bus in the middle', [run, stand(50), ...bus(10), run], 3600, 2454],
    ['a bus no faster than a sprinter', [run, stand(50), ...bus(7)], 1800, 1806],
    ['a drive still under way at Finish', [run, stand(20), go(300, 11)], 1800, 3300],
    [
      'a car park and a motorway',
      [run, stand(30), go(30, 3), go(600, 30), go(30, 3), stand(30)],
      1800,
      18_180,
    ],
    ['a traffic jam', [run, stand(50), ...drive, ...repeat(4, go(15, 3), stand(40)), ...drive], 1800, 4140],
  ])('leaves out %s, and says so', (_, legs, onFootM, drivenM) => {
    const { upload, leftOut } = finish(recorded(legs));
    expect(percentOff(upload.distanceM, onFootM)).toBeLessThan(1.5);
    expect(percentOff(upload.movingSeconds, onFootM / 3)).toBeLessThan(2);
    expect(percentOff(routeLengthM(decodeRoute(upload)), onFootM)).toBeLessThan(2);
    expect(factsOf(upload, Infinity).flaw).toBeNull();
    expect(leftOut).toMatchObject([{ reason: 'vehicle' }]);
    expect(percentOff(leftOut[0]!.distanceM, drivenM)).toBeLessThan(5);
  });

  it.each<[string, Leg[], number]>([
    ['200 m sprints with standing rests', repeat(12, go(27, 7.4), stand(80)), 2398],
    ['400 m repeats', repeat(6, go(60, 6.67), go(75, 2)), 3301],
    ['800 m in 1:55', [run, go(115, 6.96), stand(60)], 2600],
    ['5 km in 14:00', [go(840, 5.95)], 4998],
  ])('counts %s in full', (_, legs, metres) => {
    const { upload, leftOut } = finish(recorded(legs));
    expect(percentOff(upload.distanceM, metres)).toBeLessThan(2);
    expect([leftOut, factsOf(upload, Infinity).flaw]).toEqual([[], null]);
  });

  it('keeps a bicycle ride whole, so that its slow climbs earn nothing', () => {
    const { upload, leftOut } = finish(recorded(repeat(2, go(240, 3.5), go(500, 9.5))));
    expect([leftOut, factsOf(upload, Infinity).flaw]).toEqual([[], 'too_fast']);
  });

  it('does not suggest Run for a walk with a bus in it', () => {
    const { upload, ...rest } = finish(recorded([go(800, 1.25), stand(50), ...bus(10)]), 'walk');
    expect(percentOff(upload.distanceM, 1000)).toBeLessThan(2);
    expect(rest).toMatchObject({ suggestedType: 'walk', leftOut: [{ reason: 'vehicle' }] });
  });
});

it('takes a drive back from the live figures, and never settles the kilometre that it passed', () => {
  const recorder = fed([]);
  const readings = course(go(300, 3), stand(30), go(60, 11), stand(20), go(60, 3)).map((fix) => {
    recorder.add(fix);
    return recorder.reading;
  });
  expect(readings[345]!.distanceM).toBeGreaterThan(1000);
  expect(Math.max(...readings.map(({ settledM }) => settledM))).toBeLessThan(1000);
  expect(readings[380]).toMatchObject({ distanceM: 900, movingMs: 300_000, lastSplit: null });
  expect(routeLengthM(readings[380]!.sketch)).toBeCloseTo(900, -1);
  expect([380, 405, 470].map((second) => liveHint(readings[second]!, at(second)))).toEqual([
    'in_vehicle',
    'in_vehicle',
    null,
  ]);
  expect(readings[470]).toMatchObject({ distanceM: 1080, lastSplit: { km: 1, seconds: 333 } });
});

it('counts a run resumed after pausing in a vehicle', () => {
  const fixes = course(go(100, 11), go(300, 3));
  const { totals } = fed([
    ...fixes.slice(0, 81),
    press('pause', 80),
    ...fixes.slice(81, 100),
    press('resume', 100),
    ...fixes.slice(100),
  ]);
  expect(totals).toMatchObject({ distanceM: 900, leftOut: [{ reason: 'vehicle', seconds: 80 }] });
});

it('does not take a position that slides 200 m for a vehicle', () => {
  const slid = course(run).map((fix, i) => moved(fix, 25 * Math.min(8, Math.max(0, i - 300)), 0));
  expect(finish(slid)).toMatchObject({ leftOut: [], upload: { distanceM: 1776 } });
});
