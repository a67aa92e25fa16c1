import type { Intervals } from '../contract/programs';
import { targetShare, type Workout } from '../programs';

const COOL_DOWN_SECONDS = 300;
/** For intervals in a session that gives a distance but no duration. */
const DEFAULT_WARM_UP_SECONDS = 600;

export interface Step {
  kind: 'warmUp' | 'effort' | 'recovery' | 'coolDown';
  /** The 3 and the 6 of "3 of 6". */
  repeat: number;
  repeats: number;
  /** Null for a cool-down that lasts until the target distance. */
  seconds: number | null;
}

export interface Effort {
  distanceM: number;
  movingSeconds: number;
  /** Time spent recording: it runs on through auto-pause and a lost signal, and stops for a manual pause. */
  activeSeconds: number;
}

export interface SessionTimer {
  /** Empty for a session without intervals. */
  steps: Step[];
  /** `steps.length` once they are all over. */
  stepIndex: number;
  /** Of the step, or else of the session. Null where a distance ends it, and once the target is reached. */
  secondsLeft: number | null;
  /** Null for a session without a duration, and once it is past. */
  secondsToHalfway: number | null;
  /** From 0, to 1 when the target is reached. */
  share: number;
}

/** The time around the repeats is a warm-up of whole minutes, and a cool-down of about five or half of it. */
function stepsOf({ repeats, workSeconds, recoverySeconds }: Intervals, targetSeconds: number | null): Step[] {
  const step = (kind: Step['kind'], seconds: number | null, repeat = 0) => ({
    kind,
    seconds,
    repeat,
    repeats,
  });
  const spare = targetSeconds === null ? null : targetSeconds - repeats * (workSeconds + recoverySeconds);
  const warmUp =
    spare === null
      ? DEFAULT_WARM_UP_SECONDS
      : 60 * Math.floor(Math.max(spare - COOL_DOWN_SECONDS, spare / 2, 0) / 60);
  return [
    step('warmUp', warmUp),
    ...Array.from({ length: repeats }, (_, index) => [
      step('effort', workSeconds, index + 1),
      step('recovery', recoverySeconds, index + 1),
    ]).flat(),
    step('coolDown', spare === null ? null : spare - warmUp),
  ].filter(({ seconds }) => seconds === null || seconds > 0);
}

function stepAt(steps: readonly Step[], seconds: number): Pick<SessionTimer, 'stepIndex' | 'secondsLeft'> {
  let end = 0;
  for (const [stepIndex, step] of steps.entries()) {
    if (step.seconds === null) return { stepIndex, secondsLeft: null };
    end += step.seconds;
    if (seconds < end) return { stepIndex, secondsLeft: end - seconds };
  }
  return { stepIndex: steps.length, secondsLeft: null };
}

/** Where a runner is in a session. Intervals run on active time, so that a standing recovery still ends. */
export function sessionTimer(workout: Workout, effort: Effort): SessionTimer {
  const { intervals, targetSeconds } = workout;
  const seconds = Math.max(0, intervals ? effort.activeSeconds : effort.movingSeconds);
  const until = (mark: number) => (mark > seconds ? mark - seconds : null);
  const steps = intervals ? stepsOf(intervals, targetSeconds) : [];
  const repeatsEnd = steps.reduce(
    (sum, step) => sum + (step.kind === 'coolDown' ? 0 : (step.seconds ?? 0)),
    0,
  );
  // A distance covered early does not cut the repeats short.
  const share = Math.min(
    targetShare(workout, effort.distanceM, seconds),
    intervals ? seconds / repeatsEnd : 1,
    1,
  );
  if (share === 1)
    return { steps, stepIndex: steps.length, secondsLeft: null, secondsToHalfway: null, share };
  return {
    steps,
    ...(intervals ? stepAt(steps, seconds) : { stepIndex: 0, secondsLeft: until(targetSeconds ?? 0) }),
    secondsToHalfway: share < 0.5 ? until((targetSeconds ?? 0) / 2) : null,
    share,
  };
}
