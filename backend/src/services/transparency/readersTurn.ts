import { Mutex } from 'async-mutex';
import { setImmediate } from 'node:timers/promises';

const line = new Mutex();

/**
 * Lets one reader of a public file through for each turn of the event loop. However large the crowd, a runner's
 * save then waits behind one small write at each of its steps.
 */
export const readersTurn = () => line.runExclusive(() => setImmediate());
