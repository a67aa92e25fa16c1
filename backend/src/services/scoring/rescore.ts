import { monthOf } from '@charity/rules/months';
import type { Scorable } from '@charity/rules/scoring/formula';
import { scoreActivities, scoreOf } from '@charity/rules/scoring/score';
import { configAt, planAt } from '@charity/rules/scoring/terms';
import { eq, sql } from 'drizzle-orm';
import type { ActivityRow } from '../../db/schema/activities';
import { runnerTotals } from '../../db/schema/totals';
import { users } from '../../db/schema/users';
import type { Tx } from '../../db/types';
import { lockAccount } from '../accounts/accounts';
import { commitChanges, lockNotHeld, type Changes, type Commit, type Delta } from './commit';
import { readLedger, spanAround, type Entry, type Ledger, type Span } from './ledger';
import { isSameScore, toStored } from './storedScore';

function withTerms(entry: Entry, { configs, plans }: Ledger): Scorable {
  // A phone whose clock runs ahead must not be given parameters that were set after its upload.
  const config = configAt(configs, Math.min(entry.startedAtMs, entry.receivedAtMs));
  // Not a spread: copying every entry is a measurable part of a save.
  return Object.assign(entry, { config, plan: planAt(plans, entry.startedAtMs) });
}

/** Scores the ledger's span afresh, with an arriving activity if there is one, and lists what has changed. */
export function scoreChanges(ledger: Ledger, arriving: Entry[] = []) {
  const fresh = scoreActivities([...ledger.entries, ...arriving].map((entry) => withTerms(entry, ledger)));
  const changes: Changes = { scores: [], deltas: [] };
  for (const entry of ledger.entries) {
    if (entry.startedAtMs < ledger.span.fromMs || entry.startedAtMs > ledger.span.toMs) continue;
    const score = toStored(scoreOf(fresh, entry.id));
    if (isSameScore(score, entry)) continue;
    changes.scores.push({ id: entry.id, ...score });
    changes.deltas.push({
      month: monthOf(entry.startedAtMs),
      houseId: entry.houseId,
      points: score.points - entry.points,
      distanceM: 0,
      activityCount: 0,
    });
  }
  return { fresh, changes };
}

/** What an activity adds to the totals, or with a sign of -1 takes from them. */
export function deltaOf(row: ActivityRow, sign: 1 | -1): Delta {
  return {
    month: monthOf(row.startedAt),
    houseId: row.houseIdAtTime,
    points: sign * row.points,
    distanceM: sign * row.distanceM,
    activityCount: sign,
  };
}

async function commitUnderLock(tx: Tx, commit: Commit): Promise<void> {
  if (!(await commitChanges(tx, commit))) throw lockNotHeld();
}

async function rescoreSpan(tx: Tx, userId: string, span: Span, deltas: Delta[] = []): Promise<void> {
  const ledger = await readLedger(tx, userId, span);
  const { changes } = scoreChanges(ledger);
  changes.deltas.push(...deltas);
  await commitUnderLock(tx, { userId, version: ledger.version, changes });
}

/** Call it under `lockAccount`, after changing an activity or, with its negative delta, deleting one. */
export function rescoreAround(tx: Tx, row: ActivityRow, deltas?: Delta[]): Promise<void> {
  return rescoreSpan(tx, row.userId, spanAround(row.startedAt.getTime()), deltas);
}

/** Call it once, last in the transaction that changes the user's plan between these instants. */
export async function rescoreUser(tx: Tx, userId: string, from: Date, to: Date): Promise<void> {
  await lockAccount(tx, userId);
  await rescoreSpan(tx, userId, { fromMs: from.getTime(), toMs: to.getTime() });
}

/** Makes any save of this user that is under way read again before it writes. */
export async function outdateSaves(tx: Tx, userId: string): Promise<void> {
  await tx
    .update(users)
    .set({ scoreVersion: sql`${users.scoreVersion} + 1` })
    .where(eq(users.id, userId));
}

/** Takes a user's points out of every live total, ahead of the deletion of the account. */
export async function withdrawTotals(tx: Tx, userId: string): Promise<void> {
  const { scoreVersion } = await lockAccount(tx, userId);
  const totals = await tx.select().from(runnerTotals).where(eq(runnerTotals.userId, userId));
  const deltas = totals.flatMap(({ month, board, points, distanceM, activityCount }) =>
    board === 'community'
      ? []
      : { month, houseId: board, points: -points, distanceM: -distanceM, activityCount: -activityCount },
  );
  await commitUnderLock(tx, { userId, version: scoreVersion, changes: { scores: [], deltas } });
}
