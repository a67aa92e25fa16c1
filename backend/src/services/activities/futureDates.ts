import { factsOf } from '@charity/rules/scoring/flaws';
import { houseAt } from '@charity/rules/scoring/terms';
import { utcOffsetMinutes } from '@charity/rules/zones';
import type { ActivityRow } from '../../db/schema/activities';
import type { Tx } from '../../db/types';
import { readLedger, type Entry } from '../scoring/ledger';
import { toActivity } from './activityViews';

/** The latest start, ending by `endMs`, that overlaps nothing: a phone may have sent several runs at once. */
function latestFreeStart(others: Entry[], endMs: number, durationMs: number): number {
  let startMs = endMs - durationMs;
  for (const other of others.toSorted((a, b) => b.startedAtMs - a.startedAtMs)) {
    const overlaps = other.startedAtMs < startMs + durationMs && other.endedAtMs > startMs;
    if (overlaps && !other.flaw && !other.voided) startMs = other.startedAtMs - durationMs;
  }
  return startMs;
}

/**
 * What makes an activity that arrived dated in the future count. If its date has since come, the server's clock
 * may have been the wrong one, and the date stands. Otherwise it was the phone's, and the nearest true time
 * known is when the activity arrived.
 */
export async function correctFutureDate(tx: Tx, row: ActivityRow, now: Date): Promise<Partial<ActivityRow>> {
  const { flaw } = factsOf(toActivity(row), row.endedAt.getTime());
  if (row.startedAt <= now) return { flaw, receivedAt: row.endedAt };

  const receivedAtMs = row.receivedAt.getTime();
  const durationMs = row.endedAt.getTime() - row.startedAt.getTime();
  const ledger = await readLedger(tx, { userId: row.userId, fromMs: receivedAtMs, toMs: receivedAtMs });
  const startMs = latestFreeStart(ledger.entries, receivedAtMs, durationMs);
  return {
    flaw,
    startedAt: new Date(startMs),
    endedAt: new Date(startMs + durationMs),
    utcOffsetMin: utcOffsetMinutes(startMs, row.timeZone),
    houseIdAtTime: houseAt(ledger.housePicks, startMs) ?? row.houseIdAtTime,
  };
}
