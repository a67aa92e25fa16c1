import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { accountKey, keysUnder, readStored, writeStored } from '../storage';
import { makingRoom } from '../storageRoom';
import { queuedChange, type QueuedChange } from './queuedChange';

export interface Queue {
  changes: ReadonlyMap<string, QueuedChange>;
  /** Activities that storage had no room for. They would be lost if the app closed before they are sent. */
  unstored: ReadonlySet<string>;
  /** Rows that could not be read. They are left in place and tried again at the next load. */
  unreadableCount: number;
}

/** Each account's queue as last read or written, for drawing. Undefined until it is loaded. */
export const queueStore = createStore<Partial<Record<string, Queue>>>(() => ({}));

const prefixOf = (accountId: string) => accountKey(accountId, 'queue/v1/');
export const isQueueKey = (accountId: string, key: string) => key.startsWith(prefixOf(accountId));

const mutex = new Mutex();
const inMemory = new Map<string, QueuedChange>();

export const isUnstored = (accountId: string, id: string) => inMemory.has(prefixOf(accountId) + id);

const readRow = async (key: string) => inMemory.get(key) ?? (await readStored(key, queuedChange));

/** A new activity that cannot be stored is sent from memory. An edit that cannot be stored just fails. */
async function writeRow(key: string, row: QueuedChange): Promise<void> {
  try {
    await makingRoom(() => writeStored(key, row));
    inMemory.delete(key);
  } catch (error) {
    if (!row.upload && !inMemory.has(key)) throw error;
    inMemory.set(key, row);
  }
}

async function removeRow(key: string): Promise<void> {
  // On a full disk a removal can fail too, so one that would remove nothing is not tried.
  if ((await AsyncStorage.getItem(key)) !== null) await AsyncStorage.removeItem(key);
  inMemory.delete(key);
}

function publish(accountId: string, changes: Queue['changes'], unreadableCount: number): Queue {
  const unstored = new Set([...changes.keys()].filter((id) => isUnstored(accountId, id)));
  const queue = { changes, unstored, unreadableCount };
  queueStore.setState({ [accountId]: queue });
  return queue;
}

export function loadQueue(accountId: string): Promise<Queue> {
  return mutex.runExclusive(async () => {
    for (const [key, row] of [...inMemory]) await writeRow(key, row);
    const held = [...inMemory.keys()].filter((key) => isQueueKey(accountId, key));
    const keys = new Set([...(await keysUnder(prefixOf(accountId))), ...held]);
    const rows = await Promise.allSettled([...keys].map(readRow));
    const changes = rows.flatMap((row) => (row.status === 'fulfilled' && row.value ? row.value : []));
    const unreadableCount = rows.filter((row) => row.status === 'rejected').length;
    return publish(accountId, new Map(changes.map((change) => [change.id, change])), unreadableCount);
  });
}

export function readChange(accountId: string, id: string): Promise<QueuedChange | null> {
  return mutex.runExclusive(() => readRow(prefixOf(accountId) + id));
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
  return mutex.runExclusive(async () => {
    const key = prefixOf(accountId) + id;
    const next = update((await readRow(key)) ?? { id });
    const isDone = !next.upload && !next.edit && !next.deleted;
    await (isDone ? removeRow(key) : writeRow(key, next));

    const queue = queueStore.getState()[accountId];
    if (!queue) return;
    const changes = new Map(queue.changes);
    if (isDone) changes.delete(id);
    else changes.set(id, next);
    publish(accountId, changes, queue.unreadableCount);
  });
}
