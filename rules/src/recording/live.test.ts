import { describe, expect, it } from 'vitest';
import { asStored } from './codec';
import type { Fix } from './fix';
import { activeMs, gpsSignal, liveHint, LONG_STILL_MS, nextLatestFix } from './live';
import { course, go, stand, withWander } from './testing/courses';
import { at, fed, finish, percentOff, press } from './testing/recordings';

const [here] = course() as [Fix];

describe('the signal before Start', () => {
  it('is usable when under 10 s old and within 30 m', () => {
    const signal = (accuracyM: number, age: number) => gpsSignal({ ...here, accuracyM }, at(age));
    expect([signal(5, 9), signal(30, 0), signal(31, 0), signal(-1, 0), signal(5, 10)]).toEqual([
      'strong',
      'fair',
      'weak',
      'weak',
      'none',
    ]);
  });

  it.each([-15, 3600, -1024 * 7 * 86_400])(
    'with a clock %i s out, is fresh from the second fix',
    (seconds) => {
      const first = nextLatestFix(null, { ...here, t: at(seconds), receivedAt: at(0) });
      const repeated = nextLatestFix(first, { ...here, t: at(seconds), receivedAt: at(1) });
      const second = nextLatestFix(first, { ...here, t: at(seconds + 1), receivedAt: at(1) });
      expect([first, repeated, second].map((fix) => gpsSignal(fix, at(1)))).toEqual([
        'none',
        'none',
        'strong',
      ]);
      expect(gpsSignal(second, at(11))).toBe('none');
    },
  );

  it('is never a mocked fix, which the recorder refuses too', () => {
    const mocked = course(go(400, 3)).map((fix) => asStored({ ...fix, mocked: true }));
    expect([gpsSignal(mocked[0]!, at(0)), fed(mocked).totals.distanceM]).toEqual(['weak', 0]);
  });
});

describe('a run started as a walk', () => {
  const fixes = withWander(course(go(200, 1.25), go(600, 4.2), go(60, 1.25)), 1, 2);

  it('gets a hint while it is too fast', () => {
    const hintAt = (second: number) => liveHint(fed(fixes.slice(0, second), 'walk').reading, at(second));
    expect([200, 225, 790, 850].map(hintAt)).toEqual([null, 'too_fast_for_type', 'too_fast_for_type', null]);
    expect(liveHint(fed(fixes.slice(0, 790)).reading, at(790))).toBeNull();
  });

  it('is told what was dropped and offered Run, which measures it whole', () => {
    const { upload, leftOut, suggestedType } = finish(fixes, 'walk');
    expect([suggestedType, leftOut[0]?.reason]).toEqual(['run', 'too_fast_for_type']);
    expect(percentOff(upload.distanceM + leftOut[0]!.distanceM, 2845)).toBeLessThan(2);
    expect(percentOff(finish(fixes).upload.distanceM, 2845)).toBeLessThan(1);
  });

  it('is offered Run at a jog too, while a slow hike stays a hike', () => {
    expect(finish(course(go(600, 2.8)), 'walk').suggestedType).toBe('run');
    expect(finish(course(go(600, 0.9)), 'hike').suggestedType).toBe('hike');
  });
});

it('notices a recording left running indoors, with or without a signal', () => {
  const run = course(go(100, 3), stand(1400));
  const indoors = fed([...run.slice(0, 101), ...withWander(run.slice(101), 1, 10)]).reading;
  const silent = fed(run.slice(0, 101)).reading;
  expect(liveHint(indoors, at(1500))).toBe('long_still');
  expect([-1, 0].map((ms) => liveHint(silent, at(100) + LONG_STILL_MS + ms))).toEqual([null, 'long_still']);
});

it('times a training session through stops, but not through a pause', () => {
  const { reading } = fed([...course(go(60, 3), stand(60)), press('pause', 120), press('resume', 200)]);
  expect(activeMs(reading, at(230))).toBe(150_000);
});
