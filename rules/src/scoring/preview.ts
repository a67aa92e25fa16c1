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

function estimateShare(upload: ActivityUpload, points: number, { basis, houseId }: PreviewInput) {
  if (!basis || !houseId || monthOf(basis.asOf) !== monthOf(upload.startedAt)) return null;
  const totals = { ...basis.housePoints, [houseId]: basis.housePoints[houseId] + points };
  return shareChangeOf(totals, houseId, points);
}

/** What the server is expected to answer for an upload. Its own answer is final. */
export function previewPoints(upload: ActivityUpload, input: PreviewInput): Preview {
  const { basis, pending = [], nowMs } = input;
  const unsent = [...pending, upload].map((each) => factsOf(each, nowMs));
  const known = new Map([...(basis?.recent ?? []), ...unsent].map((facts) => [facts.id, facts]));
  const scores = scoreActivities([...known.values()].map((facts) => withTerms(facts, basis)));
  const score = scoreOf(scores, upload.id);
  return { ...score, share: estimateShare(upload, score.points, input) };
}
