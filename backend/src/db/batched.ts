import DataLoader from 'dataloader';
import { oncePerDatabase } from './prepared';
import type { Db } from './types';

const MAX_BATCH_SIZE = 64;

/**
 * Calls made on one database or transaction in the same turn of the event loop share a statement, and so a
 * round trip and a commit. A call that is alone waits for nothing. `runAll` answers in the order it is asked.
 */
export function batched<Input, Output>(runAll: (db: Db, inputs: readonly Input[]) => Promise<Output[]>) {
  const loaderOf = oncePerDatabase(
    (db) =>
      new DataLoader<Input, Output>((inputs) => runAll(db, inputs), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: (dispatch) => setImmediate(dispatch),
      }),
  );
  return (db: Db, input: Input) => loaderOf(db).load(input);
}
