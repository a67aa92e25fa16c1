import { activeMs, liveSeconds, liveState } from '../recording/live';
import type { Reading } from '../recording/recorder';
import type { Moment } from './cues';
import { sessionTimer, type SessionTimer } from './sessionTimer';
import { workoutOf, type Training } from './training';

// Both go by the settled distance, since a kilometre or a target cannot be unsaid if it proves to be a bus's.

export function timerOf(training: Training, reading: Reading, now: number): SessionTimer {
  return sessionTimer(workoutOf(training), {
    distanceM: reading.settledM,
    movingSeconds: liveSeconds(reading, now),
    activeSeconds: activeMs(reading, now) / 1000,
  });
}

export function momentOf(
  training: Training | undefined,
  reading: Reading,
  now: number,
): Omit<Moment, 'prayer'> {
  const { lastSplit, settledM } = reading;
  return {
    now,
    isMoving: liveState(reading, now) === 'moving',
    lastSplit: lastSplit && lastSplit.km * 1000 <= settledM ? lastSplit : null,
    timer: training ? timerOf(training, reading, now) : null,
  };
}
