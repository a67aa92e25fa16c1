import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { asStored, ChunkWriter, readChunk } from './codec';
import { type Entry, type Fix, MARKS } from './fix';
import { activeMs, liveSeconds, liveState } from './live';
import { course, go, stand, withNoise, withSpeeds } from './testing/courses';
import { at, fed, press } from './testing/recordings';

const DAY = 86_400;
const ROLLOVER = 1024 * 7 * DAY;
type ErrorSeconds = (second: number) => number;
const right: ErrorSeconds = () => 0;
const stepping =
  (seconds: number): ErrorSeconds =>
  (second) =>
    second > 100 ? seconds : 0;

/** From the countdown on: 200 s of running, 50 s of running while paused, and 200 s more. */
function runWithClocks(receiver: ErrorSeconds, phone: ErrorSeconds): Entry[] {
  const marks = new Map([
    [200, 'pause'],
    [250, 'resume'],
    [450, 'finish'],
  ] as [number, (typeof MARKS)[number]][]);
  return course(go(453, 3)).flatMap((place, index) => {
    const second = index - 3;
    const fix = { ...place, t: at(second + receiver(second)), receivedAt: at(second + phone(second)) };
    const mark = marks.get(second);
    if (!mark) return [fix];
    return mark === 'resume' ? [{ mark, t: fix.receivedAt }, fix] : [fix, { mark, t: fix.receivedAt }];
  });
}

describe.each<[string, ErrorSeconds, ErrorSeconds]>([
  ['the phone is 15 s ahead', () => -15, right],
  ['the phone is 15 s behind', () => 15, right],
  ['the receiver is 1,024 weeks behind', () => -ROLLOVER, right],
  ['the receiver catches up 1,024 weeks', (second) => stepping(ROLLOVER)(second) - ROLLOVER, right],
  ['the receiver steps back 5 s', stepping(-5), right],
  ['the receiver steps back a minute', stepping(-60), right],
  ['the phone steps forward an hour', right, stepping(3600)],
  ['the phone steps back an hour', right, stepping(-3600)],
  ['both step back a day', stepping(-DAY), stepping(-DAY)],
])('when %s', (_, receiver, phone) => {
  const entries = runWithClocks(receiver, phone);

  it('the run keeps its ground, its time and its date', () => {
    expect(fed(entries).totals).toMatchObject({
      distanceM: 1200,
      movingSeconds: 400,
      startedAt: at(0),
      endedAt: at(450),
    });
  });

  it('the live clocks keep time', () => {
    const { reading } = fed(entries.slice(0, 154));
    const now = at(152 + phone(152));
    expect([liveState(reading, now), liveSeconds(reading, now), activeMs(reading, now)]).toEqual([
      'moving',
      152,
      152_000,
    ]);
  });
});

it.each([8, 30, 3600])('a step of both clocks forward by %i s adds no moving time', (seconds) => {
  expect(fed(runWithClocks(stepping(seconds), stepping(seconds))).totals).toMatchObject({
    distanceM: 1200,
    movingSeconds: 400,
  });
});

it('bridges a tunnel in which the clock steps back', () => {
  const fixes = course(go(300, 3)).map((fix, i) => ({ ...fix, t: at(i + stepping(-DAY)(i)) }));
  expect(fed(fixes.filter((_, i) => i <= 100 || i >= 160)).totals).toMatchObject({
    distanceM: 900,
    movingSeconds: 300,
  });
});

it('does not take a repeated or overtaken batch for a step', () => {
  const fixes = course(go(300, 3));
  const batches = [
    [0, 150],
    [0, 150],
    [160, 170],
    [150, 160],
    [165, 301],
  ];
  expect(fed(batches.flatMap((ends) => fixes.slice(...ends))).totals).toMatchObject({
    distanceM: 900,
    movingSeconds: 300,
  });
});

it('is the same when rebuilt from what it wanted stored, whatever the clocks and the runner did', () => {
  const fixes = withNoise(withSpeeds(course(go(80, 3), stand(30), go(50, 11), stand(20), go(80, 3)), 1), 1);
  const step = fc.record({
    receiver: fc.integer({ min: -4000, max: 4000 }),
    phone: fc.integer({ min: -90, max: 90 }),
  });
  const events = fc.array(fc.tuple(fc.nat(259), fc.oneof(step, fc.constantFrom(...MARKS), fc.nat(90))), {
    maxLength: 12,
  });
  const property = fc.property(events, fc.nat(260), (some, killedAt) => {
    const [live, journal, eventAt] = [fed([]), new ChunkWriter(), new Map(some)];
    let [error, silentUntil] = [{ receiver: 0, phone: 0 }, 0];
    const add = (entry: Entry) => [live, journal].forEach((each) => each.add(entry));
    fixes.slice(0, 261 - killedAt).forEach((place, second) => {
      const event = eventAt.get(second);
      if (typeof event === 'string') add(press(event, second + error.phone));
      if (typeof event === 'number') silentUntil = second + event;
      if (typeof event === 'object') error = event;
      const fix: Fix = asStored({
        ...place,
        t: at(second + error.receiver),
        receivedAt: at(second + error.phone),
      });
      if (second >= silentUntil && live.wants(fix)) add(fix);
    });
    const rebuilt = fed(readChunk(journal.text));
    const { strides, ...totals } = live.totals;
    expect(rebuilt.reading).toEqual(live.reading);
    expect(rebuilt.totals).toMatchObject(totals);
    expect(strides.every(({ from, to }, i) => to.t > from.t && from.t >= (strides[i - 1]?.to.t ?? 0))).toBe(
      true,
    );
    expect(1000 * totals.movingSeconds).toBeLessThanOrEqual(totals.endedAt - totals.startedAt + 500);
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});
