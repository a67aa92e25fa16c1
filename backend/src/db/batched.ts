import { Semaphore } from 'async-mutex';
import DataLoader from 'dataloader';
import { oncePerDatabase } from './prepared';
import type { Db } from './types';

const MAX_BATCH_SIZE = 64;
/** With two, the server works on one while the database works on the other. More would only be smaller. */
const BATCHES_AT_ONCE = 2;

/**
 * Calls that arrive together, or while earlier ones are still running, are run as one batch, and so share its
 * round trips and its commit. A call that is alone waits for nothing. `runAll` answers in the order it is asked.
 */
export function batched<Input, Output>(runAll: (db: Db, inputs: readonly Input[]) => Promise<Output[]>) {
  const loaderOf = oncePerDatabase((db) => {
    const running = new Semaphore(BATCHES_AT_ONCE);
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
  });
  return (db: Db, input: Input) => loaderOf(db).load(input);
}
