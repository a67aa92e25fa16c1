import type { RecordingSnapshot } from '../recording/recording';
import { readStoredAccountId } from '../session';
import { readStoredBasis } from '../storedBasis';
import { pointsSoFar, type LocalState } from '../sync/localView';
import { loadQueue } from '../sync/queueStorage';

/** What Finish would show if the activity ended here. */
export function livePoints(
  { header, reading }: RecordingSnapshot,
  local: Pick<LocalState, 'changes' | 'basis'>,
): number {
  const { id, type, timeZone, startedAt } = header;
  const { distanceM, movingMs, clockAt } = reading;
  const movingSeconds = Math.round(movingMs / 1000);
  return pointsSoFar(
    { id, type, timeZone, startedAtMs: startedAt, endedAtMs: clockAt, distanceM, movingSeconds },
    local,
  );
}

/** The same with no screen, from what the device holds. */
export async function readLivePoints(recording: RecordingSnapshot): Promise<number> {
  const accountId = await readStoredAccountId();
  if (accountId === null) throw new Error('Points need a signed-in account.');
  const [basis, { changes }] = await Promise.all([readStoredBasis(accountId), loadQueue(accountId)]);
  return livePoints(recording, { changes, basis });
}
