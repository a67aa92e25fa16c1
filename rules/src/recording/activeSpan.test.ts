import { expect, it } from 'vitest';
import type { Entry } from './fix';
import { course, go, type Leg, stand } from './testing/courses';
import { at, fed, press } from './testing/recordings';

/** The fixes from one second to another, of a course that begins with standing through the countdown. */
function fixesOf(...legs: Leg[]) {
  const fixes = course(stand(3), ...legs).map((fix, index) => ({ ...fix, t: at(index - 3) }));
  return (from: number, to: number) => fixes.slice(from + 3, to + 4);
}

const rested = fixesOf(go(200, 3), stand(100), go(300, 3), stand(60));
const [pause, resume, finish] = [press('pause', 200), press('resume', 300), press('finish', 600)];
const firstHalf = [...rested(-3, 200), pause, ...rested(201, 299), resume];

it.each<[string, Entry[]]>([
  [
    'lost just after Start',
    [...rested(-3, -1), ...rested(60, 200), pause, resume, ...rested(300, 600), finish],
  ],
  ['lost just after Resume', [...firstHalf, ...rested(390, 600), finish]],
  ['lost before Pause', [...rested(0, 110), pause, ...rested(215, 299), resume, ...rested(300, 600), finish]],
  ['back for one fix before Finish', [...firstHalf, ...rested(300, 510), ...rested(600, 600), finish]],
  ['back for one fix after Finish', [...firstHalf, ...rested(300, 510), finish, ...rested(610, 610)]],
  ['delivered only after Finish', [...firstHalf, ...rested(300, 540), finish, ...rested(541, 605)]],
])('loses nothing to a signal %s', (_, entries) => {
  expect(fed(entries).totals).toMatchObject({ distanceM: 1500, movingSeconds: 500, endedAt: at(600) });
});

it('waits for a fix after Finish only until one comes', () => {
  const recorder = fed([...rested(0, 140), press('finish', 200)]);
  expect(recorder.reading.awaitsFix).toBe(true);
  recorder.add(rested(205, 205)[0]!);
  expect([recorder.reading.awaitsFix, recorder.wants(rested(206, 206)[0]!)]).toEqual([false, false]);
});

it('bridges only the part of a gap that lies outside the pause', () => {
  const steady = fixesOf(go(600, 3));
  const entries = [...steady(0, 150), pause, ...steady(220, 280), resume, ...steady(350, 600), finish];
  expect(fed(entries).totals).toMatchObject({ distanceM: 1500, movingSeconds: 500 });
});

it('bridges no train ride, after Start or before Finish', () => {
  const trains = fixesOf(go(200, 10), go(200, 3), go(200, 10));
  const entries = [...trains(-3, 1), ...trains(200, 400), ...trains(600, 600), finish];
  expect(fed(entries).totals.distanceM).toBe(600);
});

it('counts nothing of the time that the app was dead', () => {
  const steady = fixesOf(go(600, 3));
  const entries = [...steady(0, 200), press('interrupt', 299), resume, ...steady(300, 600), finish];
  expect(fed(entries).totals).toMatchObject({ distanceM: 1500, movingSeconds: 500 });
});
