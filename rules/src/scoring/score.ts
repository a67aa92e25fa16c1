import { dayAt, zoneNamed } from '../clock';
import { DAY_MS } from '../zones';
import { earnedScore, zeroScore, type Scorable, type Score } from './formula';

const PACE_WINDOW_MS = 30 * DAY_MS;
/** A recording left open for days does not cancel the runs made meanwhile. */
const LONGEST_OVERLAP_MS = DAY_MS;

/**
 * An activity's score depends only on those that start within this reach of it: the pace window, and whatever
 * overlaps that. So a change to one affects only those that start from `afterMs` before it to `beforeMs` after.
 */
export const SCORE_REACH = { beforeMs: PACE_WINDOW_MS + LONGEST_OVERLAP_MS, afterMs: LONGEST_OVERLAP_MS };

const byStart = (a: Scorable, b: Scorable) => a.startedAtMs - b.startedAtMs || (a.id < b.id ? -1 : 1);

/** The shorter of each two that overlap in time; of equals, the later. Takes them in order of start. */
function overlapped(activities: Scorable[]): Set<Scorable> {
  const losers = new Set<Scorable>();
  let underWay: Scorable[] = [];
  for (const activity of activities) {
    underWay = underWay.filter(
      (other) => Math.min(other.endedAtMs, other.startedAtMs + LONGEST_OVERLAP_MS) > activity.startedAtMs,
    );
    for (const other of underWay) losers.add(other.distanceM < activity.distanceM ? other : activity);
    underWay.push(activity);
  }
  return losers;
}

/** The runs strictly faster than the runs of the 30 days before them, taken together. */
function fasterThanUsual(scoring: Scorable[]): Set<Scorable> {
  const runs = scoring.filter(({ type }) => type === 'run');
  const faster = new Set<Scorable>();
  const usual = { seconds: 0, metres: 0 };
  let oldest = 0;
  for (const run of runs) {
    for (let old = runs[oldest]; old && old.startedAtMs < run.startedAtMs - PACE_WINDOW_MS;) {
      usual.seconds -= old.movingSeconds;
      usual.metres -= old.distanceM;
      old = runs[++oldest];
    }
    if (run.movingSeconds * usual.metres < usual.seconds * run.distanceM) faster.add(run);
    usual.seconds += run.movingSeconds;
    usual.metres += run.distanceM;
  }
  return faster;
}

/** Scores one runner's activities, by id. The order they are given in makes no difference. */
export function scoreActivities(activities: readonly Scorable[]): Map<string, Score> {
  const scores = new Map<string, Score>();
  const sound: Scorable[] = [];
  for (const activity of activities) {
    const reason = activity.voided ? 'voided' : activity.flaw;
    if (reason) scores.set(activity.id, zeroScore(reason));
    else sound.push(activity);
  }

  const losers = overlapped(sound.sort(byStart));
  for (const { id } of losers) scores.set(id, zeroScore('overlap'));

  const scoring = sound.filter((activity) => !losers.has(activity));
  const faster = fasterThanUsual(scoring);
  scoring.forEach((activity, index) => {
    const allowance = activity.config.bonusActivitiesPerDay;
    const zone = zoneNamed(activity.timeZone);
    const dayOf = ({ startedAtMs }: Scorable) => dayAt(startedAtMs, zone);
    const today = dayOf(activity);
    // While today's allowance lasts, this many reach back to the last activity before today.
    const latestDays = scoring.slice(Math.max(0, index - allowance), index).map(dayOf);
    const allowed = latestDays.filter((day) => day === today).length < allowance;
    scores.set(
      activity.id,
      earnedScore(activity, {
        pace: allowed && faster.has(activity),
        streak: allowed && latestDays.includes(today - 1),
      }),
    );
  });
  return scores;
}

export function scoreOf(scores: Map<string, Score>, id: string): Score {
  const score = scores.get(id);
  if (!score) throw new Error(`Activity ${id} was not among those scored.`);
  return score;
}
