import type { ActivityEdit, ActivityUpload } from '@charity/rules/contract/activities';
import { createStore } from 'zustand/vanilla';
import type { QueuedChange } from './queuedChange';
import { loadQueue, updateChange } from './queueStorage';

const sendRequests = createStore(() => 0);

/** Hears when this device has something new to send. */
export const onQueued = (listener: () => void) => sendRequests.subscribe(listener);

/** Cuts short any wait between tries. */
export const sendNow = () => sendRequests.setState((count) => count + 1);

/** A change from the runner may be what the server was missing, so it lifts a refusal. */
async function queue(accountId: string, id: string, update: (stored: QueuedChange) => QueuedChange) {
  await updateChange(accountId, id, ({ refusal, delivered, ...stored }) =>
    stored.deleted ? stored : update(stored),
  );
  sendNow();
}

/** Resolves once the activity is stored, or held in memory for want of room. Queuing the same id again adds nothing. */
export function queueUpload(accountId: string, upload: ActivityUpload): Promise<void> {
  return queue(accountId, upload.id, (stored) => {
    if (!stored.upload) return { ...stored, upload };
    // The first copy may already be on the server, so what differs in this one travels as an edit.
    const { title, type } = upload;
    const isSame = title === stored.upload.title && type === stored.upload.type;
    return isSame ? stored : { ...stored, edit: { title, type } };
  });
}

export function queueEdit(accountId: string, id: string, edit: ActivityEdit): Promise<void> {
  return queue(accountId, id, (stored) => ({ ...stored, edit: { ...stored.edit, ...edit } }));
}

/** The server hears of it even if the upload seems unsent: it may have arrived and its reply been lost. */
export function queueDelete(accountId: string, id: string): Promise<void> {
  return queue(accountId, id, () => ({ id, deleted: true }));
}

export function retryRefused(accountId: string, id: string): Promise<void> {
  return queue(accountId, id, (stored) => stored);
}

/** The activities that wait to be uploaded, with their edits applied. */
export function uploadsIn(changes: Iterable<QueuedChange>): ActivityUpload[] {
  return [...changes].flatMap(({ upload, edit }) => (upload ? { ...upload, ...edit } : []));
}

export async function queuedUploads(accountId: string): Promise<ActivityUpload[]> {
  return uploadsIn((await loadQueue(accountId)).changes.values());
}
