import {
  deleteActivity,
  editActivity,
  getActivity,
  saveActivity,
  type ActivityEdit,
  type ActivityWithShare,
} from '@charity/rules/contract/activities';
import { ApiError } from '@charity/rules/contract/errors';
import { apiAs } from '../api';
import type { QueuedChange } from './queuedChange';
import { readChange, updateChange } from './queueStorage';

/** Told how an activity now stands on the server (null once it is gone), before its row leaves the queue. */
export type OnAnswer = (id: string, saved: ActivityWithShare | null) => void;

/** What is left of an edit once the server holds these values. The runner may have typed on meanwhile. */
function editBeyond(edit: ActivityEdit = {}, held: ActivityEdit = {}): ActivityEdit | undefined {
  const left = {
    ...(edit.title !== undefined && edit.title !== held.title && { title: edit.title }),
    ...(edit.type !== undefined && edit.type !== held.type && { type: edit.type }),
  };
  return Object.keys(left).length > 0 ? left : undefined;
}

/** A 404 to an upload comes from a wrong server, not from a deletion, so the run is kept. */
function meansGone({ reply }: ApiError, sent: QueuedChange): boolean {
  return (
    reply.code === 'activity_deleted' || (reply.code === 'not_found' && (!sent.upload || !!sent.delivered))
  );
}

async function request(accountId: string, { id, upload, edit = {}, deleted, delivered }: QueuedChange) {
  if (deleted) return apiAs(accountId, deleteActivity, { params: { id } }).then(() => null);
  // Sending an edit again could undo a later one from another device.
  if (delivered) return apiAs(accountId, getActivity, { params: { id } });
  if (upload) return apiAs(accountId, saveActivity, { body: { ...upload, ...edit } });
  return apiAs(accountId, editActivity, { params: { id }, body: edit });
}

async function sendOnce(accountId: string, sent: QueuedChange, onAnswer?: OnAnswer): Promise<void> {
  const { id } = sent;
  let saved: ActivityWithShare | null = null;
  try {
    saved = await request(accountId, sent);
  } catch (error) {
    if (!(error instanceof ApiError) || error.isTemporary) throw error;
    if (!meansGone(error, sent)) {
      return updateChange(accountId, id, (stored) => {
        const hasMovedOn = stored.deleted !== sent.deleted || editBeyond(stored.edit, sent.edit);
        return hasMovedOn ? stored : { ...stored, refusal: error.reply };
      });
    }
  }
  onAnswer?.(id, saved);
  const held = sent.upload && !sent.delivered ? saved?.activity : sent.edit;
  await updateChange(accountId, id, (stored) => {
    const left = saved ? { id, deleted: stored.deleted, edit: editBeyond(stored.edit, held) } : { id };
    return onAnswer || left.deleted || left.edit ? left : { ...stored, delivered: true };
  });
}

/**
 * Sends one activity's row until it is empty or refused, or with no `onAnswer`, until it is delivered.
 * Rejects if it should be tried again later.
 */
export async function sendChange(accountId: string, id: string, onAnswer?: OnAnswer): Promise<void> {
  for (;;) {
    const change = await readChange(accountId, id);
    if (!change || change.refusal || (change.delivered && !onAnswer)) return;
    await sendOnce(accountId, change, onAnswer);
  }
}
