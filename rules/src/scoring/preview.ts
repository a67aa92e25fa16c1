import type { ActivityUpload } from '../contract/activities';
import type { ScoringBasis, ScoringFacts } from '../contract/points';
import { DEFAULT_POINT_CONFIG } from './config';
import { factsOf } from './flaws';
import type { Scorable, Score } from './formula';
import { scoreActivities, scoreOf } from './score';
import { configAt, planAt } from './terms';

// The phone's estimates, from the last basis that it fetched. Without one they are a new, free account's.

function withTerms(facts: ScoringFacts, basis: ScoringBasis | undefined): Scorable {
  if (!basis) return { ...facts, config: DEFAULT_POINT_CONFIG, plan: 'free' };
  const endsAtMs = basis.planExpiresAt ? Date.parse(basis.planExpiresAt) : Infinity;
  const plans = basis.plans ?? [{ plan: basis.plan, startsAtMs: 0, endsAtMs }];
  const config = basis.configs ? configAt(basis.configs, facts.startedAtMs) : basis.config;
  return { ...facts, config, plan: planAt(plans, facts.startedAtMs) };
}

/** Scores what the server has not seen, among what it has. An id in both takes its unsent facts. */
export function previewScores(unsent: readonly ScoringFacts[], basis?: ScoringBasis): Map<string, Score> {
  const known = new Map([...(basis?.recent ?? []), ...unsent].map((facts) => [facts.id, facts]));
  return scoreActivities([...known.values()].map((facts) => withTerms(facts, basis)));
}

/** What the server is expected to answer for one upload. Its own answer is final. */
export function previewPoints(
  upload: ActivityUpload,
  { basis, nowMs }: { basis?: ScoringBasis; nowMs: number },
): Score {
  return scoreOf(previewScores([factsOf(upload, nowMs)], basis), upload.id);
}
