import type {
  Intervals,
  Program,
  SessionContent,
  SessionKind,
  Translated,
} from '@charity/rules/contract/programs';
import { NOTES } from './notes';

type Workout = Omit<SessionContent, 'week' | 'day'>;

const NO_TARGET = { targetDistanceM: null, targetSeconds: null, intervals: null };

export const byDistance = (kind: SessionKind, notes: Translated) => (km: number) => ({
  ...NO_TARGET,
  kind,
  notes,
  targetDistanceM: Math.round(km * 1000),
});

export const byTime = (kind: SessionKind, notes: Translated) => (minutes: number) => ({
  ...NO_TARGET,
  kind,
  notes,
  targetSeconds: minutes * 60,
});

/** `aroundMinutes` is the warm-up and the cool-down together, as the notes describe them. */
export const byRepeats =
  (notes: Translated, aroundMinutes: number) =>
  (repeats: number, workSeconds: number, recoverySeconds: number): Workout => {
    const intervals: Intervals = { repeats, workSeconds, recoverySeconds };
    const minutes = aroundMinutes + Math.ceil((repeats * (workSeconds + recoverySeconds)) / 60);
    return { ...byTime('interval', notes)(minutes), intervals };
  };

export const easy = byDistance('easy', NOTES.easy);
export const long = byDistance('long', NOTES.long);
export const goal = (km: number) => ({ ...byDistance('long', NOTES.goal)(km), isGoal: true });
export const fast = byRepeats(NOTES.fast, 15);
export const tempo = byRepeats(NOTES.tempo, 15);

interface Outline extends Omit<Program, 'weeks' | 'sessions'> {
  /** The day of the week for each column of `schedule`. */
  days: number[];
  lastWeekDays?: number[];
  /** One row a week. */
  schedule: Workout[][];
  restNotes?: Translated;
}

/** Lays a table of workouts out over the weeks, each of which ends on a rest day. */
export function layOut(outline: Outline): Program {
  const { days, lastWeekDays = days, schedule, restNotes = NOTES.rest, ...about } = outline;
  const rest: Workout = { ...NO_TARGET, kind: 'rest', notes: restNotes };
  const sessions = schedule.flatMap((workouts, row) =>
    [...workouts, rest].map((workout, column) => {
      const week = row + 1;
      const day = (week === schedule.length ? lastWeekDays : days)[column] ?? 7;
      return { ...workout, id: `${about.id}-w${week}d${day}`, programId: about.id, week, day };
    }),
  );
  return { ...about, weeks: schedule.length, sessions };
}
