import { Mutex } from 'async-mutex';

/** Jobs with the same key run one at a time, in order. Each is told whether it had to wait. */
export function turnsByKey<Key>() {
  const turns = new Map<Key, Mutex>();
  return async <T>(key: Key, job: (waited: boolean) => Promise<T>): Promise<T> => {
    const turn = turns.get(key) ?? new Mutex();
    turns.set(key, turn);
    const waited = turn.isLocked();
    try {
      return await turn.runExclusive(() => job(waited));
    } finally {
      if (!turn.isLocked()) turns.delete(key);
    }
  };
}
