import { Semaphore } from 'async-mutex';
import DataLoader from 'dataloader';
import type { Db } from './types';

const MAX_BATCH_SIZE = 64;

/**
 * Calls that arrive together, or while earlier ones are still running, are run as one batch, and so share its
 * round trips and its commit. A call that is alone waits for nothing. `runAll` answers in the order it is asked.
 */
export function batched<Input, Output>(
  batchesAtOnce: number,
  runAll: (db: Db, inputs: readonly Input[]) => Promise<Output[]>,
) {
  const loaders = new WeakMap<Db, DataLoader<Input, Output>>();

  function createLoader(db: Db) {
    const running = new Semaphore(batchesAtOnce);
    return new DataLoader<Input, Output>(
      async (inputs) => {
        try {
          return await runAll(db, inputs);
        } finally {
          running.release();
        }
      },
      {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: (dispatch) => void running.acquire().then(() => setImmediate(dispatch)),
      },
    );
  }

  return (db: Db, input: Input) => {
    const loader = loaders.get(db) ?? createLoader(db);
    loaders.set(db, loader);
    return loader.load(input);
  };
}
