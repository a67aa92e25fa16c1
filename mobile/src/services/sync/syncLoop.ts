import { ApiError } from '@charity/rules/contract/errors';
import { isOnline, onOnlineChange } from '../connection';
import { onForeground } from '../foreground';
import { onSessionRenewed } from '../session';
import { onOtherTabWrite } from './otherTabs';
import type { QueuedChange } from './queuedChange';
import { isQueueKey, loadQueue } from './queueStorage';
import { sendChange, type OnAnswer } from './sendChange';
import { onQueued } from './uploadQueue';

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 300_000;
/** A failed request marks the app offline until the next probe. That blip must not cut the wait short. */
const REAL_OUTAGE_MS = 12_000;

/** Doubles each time, with a spread so that phones do not all return at once after an outage. */
function waitMs(failures: number): number {
  return Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), LONGEST_WAIT_MS) * (1 + Math.random() / 4);
}

interface SyncListener {
  onAnswer: OnAnswer;
  /** The server's totals have moved. Resolves once the screens have caught up. */
  onSynced: () => Promise<unknown>;
  /** The device's storage failed. The queue is kept and tried again. */
  onError: (error: unknown) => void;
}

/** Sends an account's queue now, and whenever there is a reason to, until the returned function is called. */
export function startSync(accountId: string, { onAnswer, onSynced, onError }: SyncListener): () => void {
  const failuresById = new Map<string, number>();
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let state: 'idle' | 'sending' | 'wanted again' | 'stopped' = 'idle';
  let offlineSinceMs = Date.now();

  // What has failed goes last, so that one activity which the server chokes on holds up no other.
  const failuresOf = ({ id }: QueuedChange) => failuresById.get(id) ?? 0;
  const startOf = ({ upload }: QueuedChange) => (upload ? Date.parse(upload.startedAt) : 0);
  const inOrder = (a: QueuedChange, b: QueuedChange) =>
    failuresOf(a) - failuresOf(b) || startOf(a) - startOf(b);

  async function drain(): Promise<void> {
    const { changes } = await loadQueue(accountId);
    let answered = false;
    try {
      for (const change of [...changes.values()].sort(inOrder)) {
        if (state === 'stopped' || !isOnline()) return;
        failuresById.set(change.id, failuresOf(change) + 1);
        await sendChange(accountId, change.id, (id, saved) => {
          answered = true;
          failures = 0;
          onAnswer(id, saved);
        });
        failuresById.delete(change.id);
      }
      failures = 0;
    } finally {
      if (answered && state !== 'stopped') void onSynced();
    }
  }

  function backOff(error: unknown): void {
    if (state === 'stopped') return;
    if (!(error instanceof ApiError) && failures === 0) onError(error);
    retry = setTimeout(wake, waitMs(++failures));
  }

  function rest(): void {
    if (state === 'stopped') return;
    const isWanted = state === 'wanted again';
    state = 'idle';
    if (isWanted) wake();
  }

  function wake(): void {
    if (state === 'sending') state = 'wanted again';
    if (state !== 'idle') return;
    state = 'sending';
    clearTimeout(retry);
    retry = undefined;
    void drain().catch(backOff).finally(rest);
  }

  const stops = [
    onForeground(wake),
    onQueued(wake),
    onSessionRenewed(wake),
    onOnlineChange((online) => {
      if (!online) offlineSinceMs = Date.now();
      else if (retry === undefined || Date.now() - offlineSinceMs >= REAL_OUTAGE_MS) wake();
    }),
    onOtherTabWrite((key, wasRemoved) => {
      if (!isQueueKey(accountId, key)) return;
      // A row that the other tab has sent stays on show here until the server's copy can take its place.
      const caughtUp = wasRemoved ? onSynced() : Promise.resolve();
      caughtUp.then(() => loadQueue(accountId)).catch(onError);
    }),
  ];
  wake();

  return () => {
    state = 'stopped';
    clearTimeout(retry);
    for (const stop of stops) stop();
  };
}
