import { describe, expect, test } from 'vitest';
import { dueCues, NOTHING_SAID, said, secondsToNextCue, type Cue, type Moment } from './cues';
import { sessionTimer } from './sessionTimer';
import { training, workoutOf } from './training';

const NONE = { targetDistanceM: null, targetSeconds: null, intervals: null };
const intervals = { repeats: 2, workSeconds: 60, recoverySeconds: 90 };
const session = { ...NONE, targetSeconds: 1200, intervals };

function short(cue: Cue) {
  if (cue.kind === 'step') return `${cue.step.kind}${cue.step.repeat || ''} ${cue.step.seconds}`;
  if (cue.kind === 'kilometre') return `km${cue.km}`;
  return cue.kind === 'prayer' ? `${cue.name} ${cue.inMin}` : cue.kind;
}

/** What is said at each of these seconds, with a restart from storage between every two. */
function heard(seconds: number[], momentAt: (second: number) => Partial<Moment>) {
  let stored = JSON.stringify(NOTHING_SAID);
  return seconds.flatMap((second) => {
    const quiet = { now: second * 1000, isMoving: true, lastSplit: null, timer: null, prayer: null };
    const due = dueCues({ ...quiet, ...momentAt(second) }, said.parse(JSON.parse(stored)));
    stored = JSON.stringify(due.said);
    return due.cues.map((cue) => `${second}: ${short(cue)}`);
  });
}

const upTo = (last: number) => Array.from({ length: last + 1 }, (_, second) => second);
const splitEvery = (seconds: number) => (second: number) => ({
  lastSplit: second < seconds ? null : { km: Math.floor(second / seconds), seconds },
});
const standing = (workout) => (activeSeconds: number) => ({
  timer: sessionTimer(workout, { distanceM: 0, movingSeconds: 0, activeSeconds }),
});
const running = (workout) => (second: number) => ({
  timer: sessionTimer(workout, { distanceM: 4 * second, movingSeconds: second, activeSeconds: second }),
});

describe('kilometres', () => {
  test('each is said once', () => {
    expect(heard(upTo(1000), splitEvery(300))).toEqual(['300: km1', '600: km2', '900: km3']);
  });

  test('of a late batch only the last is said, and one that is taken back is not said again', () => {
    expect(heard([300, 950, 890, 900], splitEvery(300))).toEqual(['300: km1', '950: km3']);
  });

  test('one that would talk over a countdown follows the step', () => {
    const cues = heard(upTo(610), (second) => ({ ...standing(session)(second), ...splitEvery(595)(second) }));
    expect(cues.slice(1)).toEqual(['597: countdown', '600: effort1 60', '600: halfway', '600: km1']);
  });
});

describe('a session', () => {
  const WHOLE = [
    ['0: warmUp 600', '597: countdown'],
    ['600: effort1 60', '600: halfway', '657: countdown', '660: recovery1 90', '747: countdown'],
    ['750: effort2 60', '807: countdown', '810: recovery2 90', '897: countdown'],
    ['900: coolDown 300', '1197: countdown', '1200: targetReached'],
  ].flat();

  test('of intervals is timed to its end, even standing', () => {
    expect(heard(upTo(1500), standing(session))).toEqual(WHOLE);
  });

  test('needs no fix to be heard whole', () => {
    const wakes = [0];
    while (wakes.at(-1) < Infinity)
      wakes.push(wakes.at(-1) + secondsToNextCue(standing(session)(wakes.at(-1)).timer));
    expect(heard(wakes.slice(0, -1), standing(session))).toEqual(WHOLE);
  });

  test('heard late skips what is over, and gives the time that is left', () => {
    expect(heard([0, 599, 780, 899, 900], standing(session))).toEqual([
      '0: warmUp 600',
      '780: effort2 30',
      '780: halfway',
      '900: coolDown 300',
    ]);
  });

  test('by distance has its halfway and its end', () => {
    expect(heard(upTo(900), running({ ...NONE, targetDistanceM: 2000 }))).toEqual([
      '250: halfway',
      '500: targetReached',
    ]);
  });

  test('by time counts moving time only', () => {
    const workout = { ...NONE, targetSeconds: 600 };
    expect(heard(upTo(900), running(workout))).toEqual([
      '300: halfway',
      '597: countdown',
      '600: targetReached',
    ]);
    expect(heard(upTo(900), standing(workout))).toEqual([]);
  });

  test('with intervals and a distance cools down to that distance, and never ends before its repeats', () => {
    const ending = (targetDistanceM) =>
      heard(upTo(2000), running({ ...NONE, intervals, targetDistanceM })).slice(-2);
    expect(ending(5000)).toEqual(['900: coolDown null', '1250: targetReached']);
    expect(ending(1000)).toEqual(['897: countdown', '900: targetReached']);
  });

  test('that is all repeats starts on its first effort', () => {
    expect(heard([0], standing({ ...session, targetSeconds: 300 }))).toEqual(['0: effort1 60']);
  });

  test('from a link has its figures read, and faulty ones dropped', () => {
    const link = {
      sessionId: 'a',
      targetSeconds: '1200',
      targetDistanceM: 'far',
      workSeconds: '60',
      recoverySeconds: '90',
    };
    expect(workoutOf(training.parse({ ...link, repeats: '2' }))).toEqual(session);
    expect(workoutOf(training.parse({ ...link, repeats: '1e9' })).intervals).toBeNull();
  });
});

describe('a prayer', () => {
  const maghrib = { name: 'maghrib' as const, at: 1_800_000, bufferMin: 20 };

  test('is said once, the buffer before, though its time shifts as the runner moves', () => {
    const shifting = (second) => ({ prayer: { ...maghrib, at: maghrib.at + (second > 700 ? 60_000 : 0) } });
    expect(heard(upTo(2400), shifting)).toEqual(['600: maghrib 20']);
  });

  test('waits until the runner moves, and is dropped once it has begun', () => {
    const movingFrom = (start) => (second) => ({ prayer: maghrib, isMoving: second >= start });
    expect(heard(upTo(2400), movingFrom(900))).toEqual(['900: maghrib 15']);
    expect(heard(upTo(2400), movingFrom(1800))).toEqual([]);
  });
});
