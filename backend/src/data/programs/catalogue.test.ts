import {
  programEdit,
  programLevel,
  type Program,
  type TrainingSession,
} from '@charity/rules/contract/programs';
import { sessionTimer } from '@charity/rules/cues/sessionTimer';
import { describe, expect, test } from 'vitest';
import { CATALOGUE } from './catalogue';
import { first5k } from './fiveK';
import { marathon } from './marathon';
import { NOTES } from './notes';
import { ramadan } from './ramadan';

const EASY_MINUTES_PER_KM = 6.5;
const minutesOf = ({ targetSeconds, targetDistanceM }: TrainingSession) =>
  (targetSeconds ?? 0) / 60 + ((targetDistanceM ?? 0) / 1000) * EASY_MINUTES_PER_KM;
const runsOf = (program: Program) => program.sessions.filter(({ kind }) => kind !== 'rest');
const dayOf = ({ week, day }: TrainingSession) => (week - 1) * 7 + day;

function weeklyMinutes(runs: TrainingSession[]) {
  const weeks: number[] = [];
  for (const run of runs) weeks[run.week - 1] = (weeks[run.week - 1] ?? 0) + minutesOf(run);
  return weeks;
}

test('ten programs cover every level, and no session id is used twice', () => {
  expect(CATALOGUE).toHaveLength(10);
  expect([...new Set(CATALOGUE.map(({ level }) => level))]).toEqual(programLevel.options);
  const ids = CATALOGUE.flatMap(({ sessions }) => sessions.map(({ id }) => id));
  expect(new Set(ids).size).toBe(ids.length);
});

describe.each(CATALOGUE)('$id', (program) => {
  const runs = runsOf(program);
  const weeks = weeklyMinutes(runs.slice(0, -1));

  test('an operator can save it unchanged, and it is written in both languages', () => {
    expect(programEdit.safeParse({ ...program, version: 0 }).error).toBeUndefined();
    for (const { en, fr } of [program.description, ...program.sessions.map(({ notes }) => notes)]) {
      expect(fr).not.toBe('');
      expect(fr).not.toBe(en);
    }
  });

  test('no week is more than 15% above the hardest before it', () => {
    weeks.slice(1).forEach((minutes, index) => {
      expect(minutes / Math.max(...weeks.slice(0, index + 1))).toBeLessThanOrEqual(1.15);
    });
  });

  test('a week at least 10% lighter comes every four weeks or sooner', () => {
    const pattern = weeks.map((minutes, index) => (minutes <= 0.9 * weeks[index - 1] ? 'light' : '-'));
    expect(pattern.join('')).not.toContain('----');
  });

  test('the last week tapers to under 60% of the peak', () => {
    expect(weeks.at(-1)).toBeLessThan(0.6 * Math.max(...weeks));
  });

  test('the timed warm-up is the one that the notes describe', () => {
    for (const run of runs.filter(({ intervals }) => intervals)) {
      const [warmUp] = sessionTimer(run, { distanceM: 0, movingSeconds: 0, activeSeconds: 0 }).steps;
      expect(run.notes.en).toContain(`for ${warmUp.seconds / 60} minutes first`);
    }
  });

  test('only its last run is marked as the goal', () => {
    expect(runs.filter(({ isGoal }) => isGoal)).toEqual(program === ramadan ? [] : runs.slice(-1));
  });

  test('it has intervals, and a hard day never follows another', () => {
    expect(runs.some(({ intervals }) => intervals)).toBe(true);
    const hardDays = runs.filter(({ kind }) => kind !== 'easy').map(dayOf);
    expect(hardDays.filter((day) => hardDays.includes(day + 1))).toEqual([]);
  });
});

test.each([
  ['first-5k', 5000],
  ['faster-5k', 5000],
  ['first-10k', 10_000],
  ['faster-10k', 10_000],
  ['first-half', 21_100],
  ['faster-half', 21_100],
  ['marathon', 42_200],
])('%s ends on %i m, after long runs that grow by 2 km at most', (id, goalM) => {
  const longRunsM = CATALOGUE.filter((program) => program.id === id)
    .flatMap(runsOf)
    .filter(({ kind }) => kind === 'long')
    .map(({ targetDistanceM }) => targetDistanceM ?? 0);
  expect(longRunsM.pop()).toBe(goalM);
  expect(Math.max(...longRunsM)).toBeGreaterThanOrEqual(0.75 * goalM);
  longRunsM.slice(1).forEach((metres, index) => {
    expect(metres - Math.max(...longRunsM.slice(0, index + 1))).toBeLessThanOrEqual(2000);
  });
});

test('in Ramadan, only short easy runs come before iftar, none follows it from the 21st night, and Eid is free', () => {
  const runs = runsOf(ramadan);
  for (const run of runs.filter((each) => dayOf(each) <= 30)) {
    expect(run.notes.en).toMatch(run.kind === 'easy' ? /^Before iftar/ : /^2 to 3 hours after iftar/);
    expect(minutesOf(run)).toBeLessThanOrEqual(run.kind === 'easy' ? 30 : 60);
  }
  expect(runs.filter((run) => dayOf(run) >= 20 && run.kind !== 'easy')).toEqual([]);
  expect(runs.filter((run) => [30, 31].includes(dayOf(run)))).toEqual([]);
});

test("First 5K's first two weeks stay within the 20 minutes that it asks of a newcomer", () => {
  expect(runsOf(first5k).filter((run) => run.week <= 2 && minutesOf(run) > 20)).toEqual([]);
});

test('Marathon builds up to an hour at race pace', () => {
  const minutes = runsOf(marathon)
    .filter(({ notes }) => notes === NOTES.marathonPace)
    .map(({ intervals }) => (intervals.repeats * intervals.workSeconds) / 60);
  expect(minutes).toEqual([30, 40, 60, 40, 20]);
});
