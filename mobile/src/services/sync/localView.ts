import {
  flaw,
  type ActivityLine,
  type ActivitySummary,
  type ActivityUpload,
  type PointReasons,
} from '@charity/rules/contract/activities';
import type { ErrorReply } from '@charity/rules/contract/errors';
import type { ScoringBasis, ScoringFacts } from '@charity/rules/contract/points';
import { paceSecPerKm } from '@charity/rules/format';
import { monthOf } from '@charity/rules/months';
import { summarizeRoute } from '@charity/rules/route';
import { factsOf, MAX_SCORING_SECONDS, MIN_SCORING_DISTANCE_M } from '@charity/rules/scoring/flaws';
import { previewScores } from '@charity/rules/scoring/preview';
import { scoreOf } from '@charity/rules/scoring/score';
import { houseAt, type HousePick } from '@charity/rules/scoring/terms';
import type { Queue } from './queueStorage';
import { uploadsIn } from './uploadQueue';

/** An activity as the runner should see it: the server's copy with this device's unsent changes on top. */
export interface ShownActivity extends ActivityLine {
  thumbnail?: string[];
  /** Lists do not carry them. */
  reasons?: PointReasons | null;
  isPending?: boolean;
  /** The points were worked out on the device. */
  isEstimate?: boolean;
  refusal?: ErrorReply;
}

export interface LocalState {
  changes: Queue['changes'];
  basis: ScoringBasis | undefined;
  /** The present House, which the basis may not know of yet. */
  latestPick: HousePick;
}

const DIGESTS_KEPT = 200;
const digests = new Map<
  string,
  { polyline: string; figures: string; facts: ScoringFacts; thumbnail: string[] }
>();

/** Decoding a long route is the costly part of drawing a queued run, so it is done once. */
function digestOf(upload: ActivityUpload) {
  const known = digests.get(upload.id);
  const figures = [upload.startedAt, upload.endedAt, upload.distanceM, upload.movingSeconds].join();
  if (known?.polyline === upload.polyline && known.figures === figures) return known;
  const { lengthM, thumbnail } = summarizeRoute(upload);
  // The device's clock stamped it, so only the server can tell that it starts in the future.
  const facts = factsOf(upload, Date.parse(upload.endedAt), lengthM);
  const digest = { polyline: upload.polyline, figures, facts, thumbnail };
  if (digests.size >= DIGESTS_KEPT) digests.clear();
  digests.set(upload.id, digest);
  return digest;
}

const factsOfUpload = (upload: ActivityUpload) => ({ ...digestOf(upload).facts, type: upload.type });

export function factsOfLine(line: ActivityLine): ScoringFacts {
  const { id, type, timeZone, distanceM, movingSeconds, startedAt, endedAt, zeroReason } = line;
  return {
    id,
    type,
    timeZone,
    distanceM,
    movingSeconds,
    startedAtMs: Date.parse(startedAt),
    endedAtMs: Date.parse(endedAt),
    flaw: flaw.safeParse(zeroReason).data ?? null,
    voided: zeroReason === 'voided',
  };
}

/** Scores the given activities as they will stand once the queue has been sent. */
function estimateScores(subjects: ScoringFacts[], { changes, basis }: Pick<LocalState, 'changes' | 'basis'>) {
  const recent = (basis?.recent ?? []).flatMap((facts) => {
    const change = changes.get(facts.id);
    return change?.deleted ? [] : { ...facts, type: change?.edit?.type ?? facts.type };
  });
  const unsent = [...uploadsIn(changes.values()).map(factsOfUpload), ...subjects];
  return previewScores(unsent, basis && { ...basis, recent });
}

/** What a recording would earn if it ended now. It has no route yet, so only its length can rule it out. */
export function pointsSoFar(
  live: Omit<ScoringFacts, 'flaw' | 'voided'>,
  local: Pick<LocalState, 'changes' | 'basis'>,
): number {
  if (live.distanceM < MIN_SCORING_DISTANCE_M || live.movingSeconds > MAX_SCORING_SECONDS) return 0;
  return scoreOf(estimateScores([{ ...live, flaw: null, voided: false }], local), live.id).points;
}

/** Activities that the server has not scored yet, with the points that it is expected to give. */
export function estimateUploads(uploads: ActivityUpload[], local: LocalState): ShownActivity[] {
  if (uploads.length === 0) return [];
  const scores = estimateScores(uploads.map(factsOfUpload), local);
  const picks = [...(local.basis?.housePicks ?? []), local.latestPick];
  return uploads.map((upload) => {
    const { splitSeconds, polyline, segmentBreaks, ...line } = upload;
    const summary: ActivitySummary = {
      ...line,
      ...scoreOf(scores, upload.id),
      avgPaceSecPerKm: paceSecPerKm(upload.distanceM, upload.movingSeconds),
      houseIdAtTime: houseAt(picks, Date.parse(upload.startedAt)) ?? local.latestPick.houseId,
      month: monthOf(upload.startedAt),
      voidNote: null,
      thumbnail: digestOf(upload).thumbnail,
    };
    const change = local.changes.get(upload.id);
    return { ...summary, isEstimate: true, isPending: !!change, refusal: change?.refusal };
  });
}

/** Null once it has been deleted on this device. */
export function withChange(saved: ShownActivity, local: LocalState): ShownActivity | null {
  const change = local.changes.get(saved.id);
  if (!change) return saved;
  if (change.deleted && !change.refusal) return null;
  const edited = { ...saved, ...change.edit, isPending: true, refusal: change.refusal };
  if (edited.type === saved.type) return edited;
  return { ...edited, ...scoreOf(estimateScores([factsOfLine(edited)], local), saved.id), isEstimate: true };
}

export function newestFirst(a: ActivityLine, b: ActivityLine): number {
  return Date.parse(b.startedAt) - Date.parse(a.startedAt) || (a.id < b.id ? 1 : -1);
}

/** The server's list with the queue applied. An upload that is in both shows once. */
export function mergeQueue(saved: ActivityLine[], local: LocalState): ShownActivity[] {
  if (local.changes.size === 0) return saved;
  const savedIds = new Set(saved.map(({ id }) => id));
  const unsent = uploadsIn(local.changes.values()).filter(({ id }) => !savedIds.has(id));
  return [...estimateUploads(unsent, local), ...saved.flatMap((each) => withChange(each, local) ?? [])].sort(
    newestFirst,
  );
}

/**
 * What sending the queue will add to the server's totals, and take from them. An edited activity is in both.
 * `saved` are the activities that those totals are known to count.
 */
export function unsentEffect(saved: ActivityLine[], local: LocalState) {
  const isUnsent = ({ id }: ActivityLine) => local.changes.has(id) && !local.changes.get(id)?.refusal;
  const removed = saved.filter(isUnsent);
  return { added: mergeQueue(removed, local).filter(isUnsent), removed };
}
