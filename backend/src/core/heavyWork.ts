import { Mutex } from 'async-mutex';
import { refusal } from './refusals';

/**
 * A queue for jobs that take much memory, such as decoding a picture: one runs at a time, and one that would
 * be behind more than `maxWaiting` others is refused at once.
 */
export function heavyWorkQueue(maxWaiting: number) {
  const turn = new Mutex();
  let admitted = 0;
  return async <T>(job: () => Promise<T>): Promise<T> => {
    if (admitted > maxWaiting) {
      throw refusal(429, 'busy', 'The server is busy with other files. Try again in a minute.');
    }
    admitted += 1;
    try {
      return await turn.runExclusive(job);
    } finally {
      admitted -= 1;
    }
  };
}
