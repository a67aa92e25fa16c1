import { monthOf } from '@charity/rules/months';
import type { Score, Terms } from '@charity/rules/scoring/formula';
import { scoreActivities, scoreOf } from '@charity/rules/scoring/score';
import { configAt, planAt } from '@charity/rules/scoring/terms';
import { eq } from 'drizzle-orm';
import { runnerTotals } from '../../db/schema/totals';
import type { Tx } from '../../db/types';
import { readLedgers, type Entry, type Ledger, type Span } from './ledger';
import { lockRunners } from './runnerLocks';
import { isSameScore, toStored, updateScores, type NewScore } from './storedScore';
import { addToTotals, type Delta } from './totals';

/** Bounds the memory that scoring many runners again takes. */
const LEDGERS_AT_ONCE = 200;

function termsOf(entry: Entry, { configs, plans }: Ledger): Terms {
  // A phone whose clock runs ahead must not be given parameters that were set after its upload.
  const config = configAt(configs, Math.min(entry.startedAtMs, entry.receivedAtMs));
  return { config, plan: planAt(plans, entry.startedAtMs) };
}

/** By id. Only the scores within the ledger's span are right: the other entries are there to be compared with. */
export function scoreLedger(ledger: Ledger, uploaded: Entry[] = []): Map<string, Score> {
  return scoreActivities(
    [...ledger.entries, ...uploaded],
    (entry) => termsOf(entry, ledger),
    ledger.span.fromMs,
  );
}

/** The stored scores of the ledger's span that differ from these, each with what that does to the totals. */
export function changedScores(ledger: Ledger, scores: Map<string, Score>) {
  const changes: { score: NewScore; delta: Delta }[] = [];
  for (const stored of ledger.scores) {
    const { id, startedAtMs, houseId } = stored;
    const score = toStored(scoreOf(scores, id));
    if (isSameScore(score, stored)) continue;
    const amounts = { points: score.points - stored.points, distanceM: 0, activityCount: 0 };
    const delta = { userId: ledger.span.userId, month: monthOf(startedAtMs), houseId, ...amounts };
    changes.push({ score: { id, ...score }, delta });
  }
  return changes;
}

/**
 * Scores the spans afresh, and adds what changed to the totals along with `deltas`. The spans must not overlap.
 * Call it once, last in a transaction that holds these runners' locks.
 */
export async function rescore(tx: Tx, spans: Span[], deltas: Delta[] = []): Promise<void> {
  const allDeltas = [deltas];
  for (let first = 0; first < spans.length; first += LEDGERS_AT_ONCE) {
    const ledgers = await readLedgers(tx, spans.slice(first, first + LEDGERS_AT_ONCE));
    const changes = ledgers.flatMap((ledger) => changedScores(ledger, scoreLedger(ledger)));
    await updateScores(
      tx,
      changes.map(({ score }) => score),
    );
    allDeltas.push(changes.map(({ delta }) => delta));
  }
  await addToTotals(tx, allDeltas.flat());
}

/** Call it once, last in the transaction that changes these users' plans between these instants. */
export async function rescoreUsers(
  tx: Tx,
  periods: { userId: string; from: Date; to: Date }[],
): Promise<void> {
  const spans = new Map<string, Span>();
  for (const { userId, from, to } of periods) {
    const { fromMs = Infinity, toMs = -Infinity } = spans.get(userId) ?? {};
    spans.set(userId, {
      userId,
      fromMs: Math.min(fromMs, from.getTime()),
      toMs: Math.max(toMs, to.getTime()),
    });
  }
  await lockRunners(tx, [...spans.keys()]);
  await rescore(tx, [...spans.values()]);
}

export const rescoreUser = (tx: Tx, userId: string, from: Date, to: Date) =>
  rescoreUsers(tx, [{ userId, from, to }]);

/** Takes a user's points out of every live total. Call it under `lockAccount`, ahead of deleting the account. */
export async function withdrawTotals(tx: Tx, userId: string): Promise<void> {
  const totals = await tx.select().from(runnerTotals).where(eq(runnerTotals.userId, userId));
  const deltas = totals.flatMap(({ month, board, points, distanceM, activityCount }) =>
    board === 'community'
      ? []
      : {
          userId,
          month,
          houseId: board,
          points: -points,
          distanceM: -distanceM,
          activityCount: -activityCount,
        },
  );
  await addToTotals(tx, deltas);
}
