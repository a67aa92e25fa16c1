import type { ActivityUpload } from './contract/activities';
import type { SessionContent, TrainingSession } from './contract/programs';

/** How much of its target an activity must cover to complete a session. */
export const COMPLETING_PERCENT = 80;

/** What a session asks for. */
export type Workout = Pick<SessionContent, 'targetDistanceM' | 'targetSeconds' | 'intervals'>;
export type SessionAttempt = Pick<ActivityUpload, 'distanceM' | 'movingSeconds' | 'startedAt' | 'endedAt'>;

/** 1 at the target. A session with both a distance and a duration ends at whichever comes first. */
export function targetShare({ targetDistanceM, targetSeconds }: Workout, distanceM: number, seconds: number) {
  return Math.max(distanceM / (targetDistanceM ?? Infinity), seconds / (targetSeconds ?? Infinity));
}

export function completesSession(workout: Workout, attempt: SessionAttempt): boolean {
  const { distanceM, movingSeconds, startedAt, endedAt } = attempt;
  const stillSeconds = Math.max(0, (Date.parse(endedAt) - Date.parse(startedAt)) / 1000 - movingSeconds);
  // A recovery may be taken standing, which moving time leaves out.
  const { repeats = 0, recoverySeconds = 0 } = workout.intervals ?? {};
  const seconds = movingSeconds + Math.min(stillSeconds, repeats * recoverySeconds);
  return targetShare(workout, distanceM, seconds) >= COMPLETING_PERCENT / 100;
}

/** The ids of the sessions that these activities complete. */
export function sessionsCompletedBy(
  sessions: readonly TrainingSession[],
  attempts: readonly (SessionAttempt & Pick<ActivityUpload, 'sessionId'>)[],
): string[] {
  return sessions
    .filter((session) =>
      attempts.some((attempt) => attempt.sessionId === session.id && completesSession(session, attempt)),
    )
    .map(({ id }) => id);
}

/** Rest days are not counted, nor are completed sessions that an edit has since removed. */
export function progressOf(sessions: readonly TrainingSession[], completedIds: readonly string[]) {
  const runs = sessions.filter(({ kind }) => kind !== 'rest');
  const done = runs.map(({ id }) => completedIds.includes(id));
  return {
    completed: done.filter(Boolean).length,
    total: runs.length,
    /**
     * What follows the latest completed session, so that skipping one holds no one back. The skipped ones come
     * round at the end, so there is none only when all are done.
     */
    next: runs[done.lastIndexOf(true) + 1] ?? runs[done.indexOf(false)],
  };
}
