import { dayAt, zoneNamed } from '../clock';
import type { ScoringFacts } from '../contract/points';
import { paceSecPerKm } from '../format';
import { DAY_MS } from '../zones';
import { earnedScore, zeroScore, type Score, type Terms } from './formula';
import { LONGEST_OVERLAP_MS, overlapped } from './overlaps';

export const PACE_WINDOW_DAYS = 30;
const PACE_WINDOW_MS = PACE_WINDOW_DAYS * DAY_MS;

/**
 * An activity's score depends only on those that start within this reach of it: the pace window, and whatever
 * overlaps that. So a change to one affects only those that start from `afterMs` before it to `beforeMs` after.
 */
export const SCORE_REACH = { beforeMs: PACE_WINDOW_MS + LONGEST_OVERLAP_MS, afterMs: LONGEST_OVERLAP_MS };

const byStart = (a: ScoringFacts, b: ScoringFacts) => a.startedAtMs - b.startedAtMs || (a.id < b.id ? -1 : 1);

/** For each run, the runs of the 30 days before it, taken together. */
function usualEfforts(scoring: ScoringFacts[]) {
  const runs = scoring.filter(({ type }) => type === 'run');
  const usual = new Map<ScoringFacts, { seconds: number; metres: number }>();
  let [seconds, metres, oldest] = [0, 0, 0];
  for (const run of runs) {
    for (let old = runs[oldest]; old && old.startedAtMs < run.startedAtMs - PACE_WINDOW_MS;) {
      seconds -= old.movingSeconds;
      metres -= old.distanceM;
      old = runs[++oldest];
    }
    if (metres > 0) usual.set(run, { seconds, metres });
    seconds += run.movingSeconds;
    metres += run.distanceM;
  }
  return usual;
}

/**
 * Scores one runner's activities, by id. The order they are given in makes no difference.
 * Those that start before `fromMs` are only compared with.
 */
export function scoreActivities<Activity extends ScoringFacts>(
  activities: readonly Activity[],
  termsOf: (activity: Activity) => Terms,
  fromMs = -Infinity,
): Map<string, Score> {
  const scores = new Map<string, Score>();
  const sound: Activity[] = [];
  for (const activity of activities) {
    const reason = activity.voided ? 'voided' : activity.flaw;
    if (reason) scores.set(activity.id, zeroScore(reason));
    else sound.push(activity);
  }

  const losers = overlapped(sound.sort(byStart));
  for (const { id } of losers) scores.set(id, zeroScore('overlap'));

  const scoring = sound.filter((activity) => !losers.has(activity));
  const efforts = usualEfforts(scoring);
  scoring.forEach((activity, index) => {
    if (activity.startedAtMs < fromMs) return;
    const terms = termsOf(activity);
    const allowance = terms.config.bonusActivitiesPerDay;
    const zone = zoneNamed(activity.timeZone);
    const today = dayAt(activity.startedAtMs, zone);
    // While today's allowance lasts, this many reach back to the last activity before today.
    const latestDays = scoring
      .slice(Math.max(0, index - allowance), index)
      .map(({ startedAtMs }) => dayAt(startedAtMs, zone));
    const usual = efforts.get(activity);
    const score = earnedScore(activity, terms, {
      usualSecPerKm: usual ? paceSecPerKm(usual.metres, usual.seconds) : null,
      isFasterThanUsual:
        !!usual && activity.movingSeconds * usual.metres < usual.seconds * activity.distanceM,
      bonusesUsedUp: latestDays.filter((day) => day === today).length >= allowance,
      followsActiveDay: latestDays.includes(today - 1),
      startsStreak: latestDays.every((day) => day < today - 1),
    });
    scores.set(activity.id, score);
  });
  return scores;
}

export function scoreOf(scores: Map<string, Score>, id: string): Score {
  const score = scores.get(id);
  if (!score) throw new Error(`Activity ${id} was not among those scored.`);
  return score;
}
