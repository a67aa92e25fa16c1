import type { ActivityUpload, ShareChange } from '../contract/activities';
import type { ScoringBasis, ScoringFacts } from '../contract/points';
import type { HouseId } from '../houses';
import { monthOf } from '../months';
import { DEFAULT_POINT_CONFIG } from './config';
import { factsOf } from './flaws';
import type { Scorable, Score } from './formula';
import { scoreActivities, scoreOf } from './score';
import { shareChangeOf } from './share';
import { planAt } from './terms';

// The phone's estimates, from the last basis that it fetched. Without one they are a new, free account's.

function withTerms(facts: ScoringFacts, basis: ScoringBasis | undefined): Scorable {
  if (!basis) return { ...facts, config: DEFAULT_POINT_CONFIG, plan: 'free' };
  const endsAtMs = basis.planExpiresAt ? Date.parse(basis.planExpiresAt) : Infinity;
  const plans = basis.plans ?? [{ plan: basis.plan, startsAtMs: 0, endsAtMs }];
  return { ...facts, config: basis.config, plan: planAt(plans, facts.startedAtMs) };
}

/** Scores what the server has not seen, among what it has. An id in both takes its unsent facts. */
export function previewScores(unsent: readonly ScoringFacts[], basis?: ScoringBasis): Map<string, Score> {
  const known = new Map([...(basis?.recent ?? []), ...unsent].map((facts) => [facts.id, facts]));
  return scoreActivities([...known.values()].map((facts) => withTerms(facts, basis)));
}

/** Null when the totals of the activity's month are not at hand. */
export function previewShare(
  startedAt: string,
  points: number,
  houseId: HouseId,
  basis?: ScoringBasis,
): ShareChange | null {
  if (!basis || monthOf(basis.asOf) !== monthOf(startedAt)) return null;
  const totals = { ...basis.housePoints, [houseId]: basis.housePoints[houseId] + points };
  return shareChangeOf(totals, houseId, points);
}

/** What the server is expected to answer for one upload. Its own answer is final. */
export function previewPoints(
  upload: ActivityUpload,
  { basis, nowMs }: { basis?: ScoringBasis; nowMs: number },
): Score {
  return scoreOf(previewScores([factsOf(upload, nowMs)], basis), upload.id);
}
