import type { ActivityUpload } from '../contract/activities';
import type { ScoringBasis, ScoringFacts } from '../contract/points';
import { DEFAULT_POINT_CONFIG } from './config';
import { factsOf } from './flaws';
import type { Score, Terms } from './formula';
import { scoreActivities, scoreOf } from './score';
import { configAt, planAt } from './terms';

// The phone's estimates, from the last basis that it fetched. Without one they are a new, free account's.

function termsAt(startedAtMs: number, basis: ScoringBasis | undefined): Terms {
  if (!basis) return { config: DEFAULT_POINT_CONFIG, plan: 'free' };
  const endsAtMs = basis.planExpiresAt ? Date.parse(basis.planExpiresAt) : Infinity;
  const plans = basis.plans ?? [{ plan: basis.plan, startsAtMs: 0, endsAtMs }];
  const config = basis.configs ? configAt(basis.configs, startedAtMs) : basis.config;
  return { config, plan: planAt(plans, startedAtMs) };
}

/** Scores what the server has not seen, among what it has. An id in both takes its unsent facts. */
export function previewScores(unsent: readonly ScoringFacts[], basis?: ScoringBasis): Map<string, Score> {
  const known = new Map([...(basis?.recent ?? []), ...unsent].map((facts) => [facts.id, facts]));
  return scoreActivities([...known.values()], ({ startedAtMs }) => termsAt(startedAtMs, basis));
}

/** What the server is expected to answer for one upload. Its own answer is final. */
export function previewPoints(
  upload: ActivityUpload,
  { basis, nowMs }: { basis?: ScoringBasis; nowMs: number },
): Score {
  return scoreOf(previewScores([factsOf(upload, nowMs)], basis), upload.id);
}
