import { describe, expect, it } from 'vitest';
import type { Fix } from './fix';
import {
  course,
  go,
  repeat,
  seededRandom,
  stand,
  withNoise,
  withSpeeds,
  withWander,
} from './testing/courses';
import { finish, percentOff } from './testing/recordings';

const reporting = (speedMps?: number) => (fixes: Fix[]) => fixes.map((fix) => ({ ...fix, speedMps }));

describe.each<[string, number, (fixes: Fix[]) => Fix[]]>([
  ['about right', 1, (fixes) => withSpeeds(fixes, 1)],
  ['15% low', 2, (fixes) => withSpeeds(fixes, 2, 0.85)],
  ['15% high', 3, (fixes) => withSpeeds(fixes, 3, 1.15)],
  ['missing', 4, reporting(undefined)],
  ['stuck at 0', 5, reporting(0)],
  ['-1', 6, reporting(-1)],
  ['stuck at 3', 7, reporting(3)],
])('with speeds that are %s', (_, seed, withTheirSpeeds) => {
  it('red lights add neither time nor ground', () => {
    const lights = withTheirSpeeds(course(...repeat(6, go(100, 3), stand(50)), go(100, 3)));
    const { upload } = finish(withWander(lights, seed, 2));
    expect(percentOff(upload.distanceM, 2100)).toBeLessThan(1);
    expect(Math.abs(upload.movingSeconds - 700)).toBeLessThan(12);
  });

  it('a shop with no signal is not moving time', () => {
    const errand = withWander(withTheirSpeeds(course(go(200, 3), stand(300), go(200, 3))), seed, 2);
    const { upload } = finish(errand.filter((_, second) => second < 195 || second > 510));
    expect(percentOff(upload.distanceM, 1200)).toBeLessThan(1.5);
    expect(Math.abs(upload.movingSeconds - 400)).toBeLessThan(6);
  });

  it('an hour indoors adds next to nothing', () => {
    const fixes = withTheirSpeeds(course(go(400, 3), stand(3600)));
    const { upload } = finish([...fixes.slice(0, 401), ...withWander(fixes.slice(401), seed, 10)]);
    expect(Math.abs(upload.distanceM - 1200)).toBeLessThan(50);
  });

  it('50 m lengths keep their turns', () => {
    const lengths = withTheirSpeeds(course(...repeat(12, go(18, 50 / 18), go(18, -50 / 18))));
    expect(percentOff(finish(withNoise(lengths, seed)).upload.distanceM, 1200)).toBeLessThan(5);
  });

  it.each([1.3, 0.6])('a hike at %d m/s and 15 m of accuracy keeps its length', (speedMps) => {
    const hike = withWander(withTheirSpeeds(course(go(2400, speedMps))), seed, 7.5);
    expect(percentOff(finish(hike, 'hike').upload.distanceM, 2400 * speedMps)).toBeLessThan(8);
  });

  it('slow switchbacks with rests keep their length, though fixes claim only 15 m', () => {
    const climb = withTheirSpeeds(
      course(...repeat(12, [50, 0.4, 0.3], stand(20), [50, -0.4, 0.3], stand(30))),
    );
    const { upload } = finish(
      climb.map((fix) => ({ ...fix, accuracyM: 15 })),
      'hike',
    );
    expect(percentOff(upload.distanceM, 600)).toBeLessThan(8);
  });

  it.each([5, 10, 30])('a walk with a fix every %i s keeps its ground and its time', (spacing) => {
    const walk = withNoise(withTheirSpeeds(course([600, 1.25, 0], [600, 0, 1.25])), seed);
    const { upload } = finish(
      walk.filter((_, second) => second % spacing === 0),
      'walk',
    );
    expect(percentOff(upload.distanceM, 1500)).toBeLessThan(4);
    expect(percentOff(upload.movingSeconds, 1200)).toBeLessThan(4);
  });
});

it.each([0, 300])('loses little to speeds that turn to noise after %i s', (second) => {
  const random = seededRandom(1);
  const run = withSpeeds(course(go(1000, 3)), 1).map((fix, i) =>
    i < second ? fix : { ...fix, speedMps: 0.2 * random() },
  );
  expect(percentOff(finish(run).upload.distanceM, 3000)).toBeLessThan(2);
});

it('finds no climb in a cold start or a wavering altitude, and nearly all of a hill', () => {
  const gainM = (altitudeAt: (second: number) => number) =>
    finish(course(go(3000, 1.4)).map((fix, second) => ({ ...fix, altitudeM: altitudeAt(second) }))).upload
      .elevationGainM;
  expect(gainM((second) => 40 - 80 * Math.exp(-second / 15) + 8 * Math.sin(second / 50))).toBe(0);
  expect(gainM((second) => Math.min(second, 3000 - second) / 5)).toBeGreaterThan(270);
});
