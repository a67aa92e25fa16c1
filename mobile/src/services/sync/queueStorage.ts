import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountKey, keysUnder, readStored, writeStored } from '../storage';
import { queuedChange, type QueuedChange } from './queuedChange';

export interface Queue {
  changes: ReadonlyMap<string, QueuedChange>;
  /** Rows that could not be read. They are left in place and tried again at the next load. */
  unreadableCount: number;
}

const prefixOf = (accountId: string) => accountKey(accountId, 'queue/v1/');
export const isQueueKey = (accountId: string, key: string) => key.startsWith(prefixOf(accountId));

const loaded = new Map<string, Queue>();
const listeners = new Set<() => void>();
let lastTurn: Promise<unknown> = Promise.resolve();

function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
  const turn = lastTurn.then(task, task);
  lastTurn = turn;
  return turn;
}

function publish(accountId: string, queue: Queue): Queue {
  loaded.set(accountId, queue);
  for (const listener of listeners) listener();
  return queue;
}

/** The queue as last read or written, for drawing. Undefined until it is loaded. */
export const loadedQueue = (accountId: string) => loaded.get(accountId);

export function onQueueChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function loadQueue(accountId: string): Promise<Queue> {
  return inTurn(async () => {
    const keys = await keysUnder(prefixOf(accountId));
    const rows = await Promise.allSettled(keys.map((key) => readStored(key, queuedChange)));
    const changes = rows.flatMap((row) => (row.status === 'fulfilled' && row.value ? row.value : []));
    return publish(accountId, {
      changes: new Map(changes.map((change) => [change.id, change])),
      unreadableCount: rows.filter((row) => row.status === 'rejected').length,
    });
  });
}

export function readChange(accountId: string, id: string): Promise<QueuedChange | null> {
  return inTurn(() => readStored(prefixOf(accountId) + id, queuedChange));
}

/**
 * Rewrites one activity's row from what storage holds now, which another browser tab may have changed.
 * A row with nothing left to send is removed.
 */
export function updateChange(
  accountId: string,
  id: string,
  update: (stored: QueuedChange) => QueuedChange,
): Promise<void> {
  return inTurn(async () => {
    const key = prefixOf(accountId) + id;
    const next = update((await readStored(key, queuedChange)) ?? { id });
    const isDone = !next.upload && !next.edit && !next.deleted;
    await (isDone ? AsyncStorage.removeItem(key) : writeStored(key, next));

    const queue = loaded.get(accountId);
    if (!queue) return;
    const changes = new Map(queue.changes);
    if (isDone) changes.delete(id);
    else changes.set(id, next);
    publish(accountId, { ...queue, changes });
  });
}
