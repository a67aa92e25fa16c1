import type { ActivityUpload, ShareChange } from '../contract/activities';
import type { ScoringBasis, ScoringFacts } from '../contract/points';
import type { HouseId } from '../houses';
import { monthOf } from '../months';
import { DEFAULT_POINT_CONFIG } from './config';
import { factsOf } from './flaws';
import type { Scorable, Score } from './formula';
import { scoreActivities, scoreOf } from './score';
import { shareChangeOf } from './share';

interface PreviewInput {
  /** The last one fetched. Without it, the estimate is that of a new, free account. */
  basis?: ScoringBasis;
  /** Saved on the device but not yet uploaded. It may include the upload being previewed. */
  pending?: readonly ActivityUpload[];
  houseId?: HouseId | null;
  nowMs: number;
}

export interface Preview extends Score {
  /** Null when the totals of the activity's month are not at hand. */
  share: ShareChange | null;
}

function withTerms(facts: ScoringFacts, basis: ScoringBasis | undefined): Scorable {
  if (!basis) return { ...facts, config: DEFAULT_POINT_CONFIG, plan: 'free' };
  const lapsed = basis.planExpiresAt !== null && Date.parse(basis.planExpiresAt) <= facts.startedAtMs;
  return { ...facts, config: basis.config, plan: lapsed ? 'free' : basis.plan };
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

/** What the server is expected to answer for an upload. Its own answer is final. */
export function previewPoints(upload: ActivityUpload, input: PreviewInput): Preview {
  const { basis, pending = [], houseId, nowMs } = input;
  const unsent = [...pending, upload].map((each) => factsOf(each, nowMs));
  const score = scoreOf(previewScores(unsent, basis), upload.id);
  return { ...score, share: houseId ? previewShare(upload.startedAt, score.points, houseId, basis) : null };
}
