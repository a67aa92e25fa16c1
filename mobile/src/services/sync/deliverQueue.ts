import { loadQueue } from './queueStorage';
import { sendChange } from './sendChange';

/** Sends the queue once, with no screen to take the answers. Each row gets its turn before a failure rejects. */
export async function deliverQueue(accountId: string): Promise<void> {
  const failures: unknown[] = [];
  for (const id of (await loadQueue(accountId)).changes.keys())
    await sendChange(accountId, id).catch((error: unknown) => failures.push(error));
  if (failures.length > 0) throw failures[0];
}
