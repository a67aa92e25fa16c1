import { z } from 'zod';
import type { NearPrayer } from '../prayer/prayersAround';
import { MINUTE_MS } from '../zones';
import type { SessionTimer, Step } from './sessionTimer';

const COUNTDOWN_SECONDS = 3;
/** With less time left, "3, 2, 1" would run into the step that it announces. */
const SHORTEST_COUNTDOWN_SECONDS = 2;
/** A step announced later than this gives the time that is left of it, not its length. */
const LATE_SECONDS = 5;
/** A longer cue waits if a step ends within this time, so that the countdown is heard when it is due. */
const QUIET_SECONDS = 8;
/** A prayer's time shifts a little as the runner moves. */
const SAME_PRAYER_MS = 60 * MINUTE_MS;

export type Cue =
  | { kind: 'kilometre'; km: number; seconds: number }
  | { kind: 'step'; step: Step }
  | { kind: 'countdown' | 'halfway' | 'targetReached' }
  | { kind: 'prayer'; name: NearPrayer['name']; inMin: number };

/** What has been said of one recording. It is stored, so that a restart repeats nothing. */
export const said = z.object({
  km: z.number(),
  /** How many steps have been announced, and how many counted down to their end. */
  steps: z.number(),
  countdowns: z.number(),
  /** 0.5 after "halfway", and 1 after "target reached". */
  share: z.number(),
  prayer: z.object({ name: z.string(), at: z.number() }).nullable(),
});
export type Said = z.infer<typeof said>;

export const NOTHING_SAID: Said = { km: 0, steps: 0, countdowns: 0, share: 0, prayer: null };

/** A recording that is under way, at one instant. */
export interface Moment {
  now: number;
  isMoving: boolean;
  lastSplit: { km: number; seconds: number } | null;
  timer: SessionTimer | null;
  /** The next one; null where prayer times are not set up. */
  prayer: { name: NearPrayer['name']; at: number; bufferMin: number } | null;
}

type Rule = (moment: Moment, before: Said) => { cue: Cue; said: Partial<Said> } | null;

const nextStep: Rule = ({ timer }, before) => {
  const step = timer?.steps[timer.stepIndex];
  if (!timer || !step || timer.stepIndex < before.steps) return null;
  const left = Math.round(timer.secondsLeft ?? 0);
  const seconds = step.seconds !== null && step.seconds - left > LATE_SECONDS ? left : step.seconds;
  if (seconds !== null && seconds <= COUNTDOWN_SECONDS) return null;
  return { cue: { kind: 'step', step: { ...step, seconds } }, said: { steps: timer.stepIndex + 1 } };
};

const countdown: Rule = ({ timer }, before) => {
  if (!timer?.secondsLeft || timer.stepIndex < before.countdowns) return null;
  if (timer.secondsLeft > COUNTDOWN_SECONDS || timer.secondsLeft < SHORTEST_COUNTDOWN_SECONDS) return null;
  return { cue: { kind: 'countdown' }, said: { countdowns: timer.stepIndex + 1 } };
};

const milestone: Rule = ({ timer }, before) => {
  const share = Math.floor((timer?.share ?? 0) * 2) / 2;
  return share > before.share
    ? { cue: { kind: share === 1 ? 'targetReached' : 'halfway' }, said: { share } }
    : null;
};

/** Of several kilometres that arrive together, only the last is still news. */
const kilometre: Rule = ({ lastSplit }, before) =>
  lastSplit && lastSplit.km > before.km
    ? { cue: { kind: 'kilometre', ...lastSplit }, said: { km: lastSplit.km } }
    : null;

/** Only on the move: a phone that was left recording may by now be in a mosque. */
const nextPrayer: Rule = ({ now, isMoving, prayer }, before) => {
  if (!prayer || !isMoving) return null;
  const { name, at, bufferMin } = prayer;
  const inMin = Math.ceil((at - now) / MINUTE_MS);
  if (inMin < 1 || inMin > Math.max(bufferMin, 1)) return null;
  if (before.prayer?.name === name && Math.abs(before.prayer.at - at) < SAME_PRAYER_MS) return null;
  return { cue: { kind: 'prayer', name, inMin }, said: { prayer: { name, at } } };
};

/** What to say now, the most urgent first, and what will then have been said. */
export function dueCues(moment: Moment, before: Said): { cues: Cue[]; said: Said } {
  const hasRoom = (moment.timer?.secondsLeft ?? Infinity) > QUIET_SECONDS;
  const rules = hasRoom ? [nextStep, milestone, kilometre, nextPrayer] : [nextStep, countdown];
  const due = rules.flatMap((rule) => rule(moment, before) ?? []);
  return {
    cues: due.map(({ cue }) => cue),
    said: due.reduce((all, each) => ({ ...all, ...each.said }), before),
  };
}

/** When the clock alone will bring the next cue. Infinity where only a new fix can. */
export function secondsToNextCue(timer: SessionTimer | null): number {
  const toEnd = timer?.secondsLeft ?? Infinity;
  return Math.min(
    toEnd > COUNTDOWN_SECONDS ? toEnd - COUNTDOWN_SECONDS : toEnd,
    timer?.secondsToHalfway ?? Infinity,
  );
}
