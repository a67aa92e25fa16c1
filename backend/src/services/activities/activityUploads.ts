import type { ActivityUpload, ActivityWithShare } from '@charity/rules/contract/activities';
import type { ScoringFacts } from '@charity/rules/contract/points';
import { decodeRoute, routeThumbnail } from '@charity/rules/route';
import { factsOf } from '@charity/rules/scoring/flaws';
import { scoreOf } from '@charity/rules/scoring/score';
import type { Context } from '../../core/context';
import { refusal } from '../../core/refusals';
import { isUniqueViolation } from '../../db/errors';
import type { ActivityRow } from '../../db/schema/activities';
import type { Db } from '../../db/types';
import { lockAccount } from '../accounts/accounts';
import { activityDeleted, readActivity } from './activities';
import { toActivityWithShare } from './activityViews';
import { completeSession } from '../programs/enrollments';
import { commitChanges, lockNotHeld } from '../scoring/commit';
import { readLedger, spanAround } from '../scoring/ledger';
import { deltaOf, scoreChanges } from '../scoring/rescore';
import { toStored } from '../scoring/storedScore';

/** Within about a month either side of an upload. It bounds the cost of scoring one. */
const MAX_NEARBY_ACTIVITIES = 5000;

const idTaken = () => refusal(409, 'id_taken', 'Another activity has this id.', { field: 'id' });

interface ReceivedUpload {
  userId: string;
  upload: ActivityUpload;
  facts: ScoringFacts;
  thumbnail: string[];
  receivedAt: Date;
}

/** One read and one write. Returns null if the user's points changed between the two. */
async function attemptSave(db: Db, received: ReceivedUpload): Promise<ActivityWithShare | null> {
  const { userId, upload, facts, thumbnail, receivedAt } = received;
  const ledger = await readLedger(db, userId, spanAround(facts.startedAtMs), facts);
  if (ledger.wasDeleted) throw activityDeleted();
  if (ledger.ownerId === userId) return readActivity(db, userId, upload.id);
  if (ledger.ownerId) throw idTaken();
  const houseId = ledger.houseAtStart;
  if (!houseId) throw refusal(409, 'house_needed', 'Pick a House before saving an activity.');
  if (ledger.entries.length >= MAX_NEARBY_ACTIVITIES) {
    const message = `An account holds at most ${MAX_NEARBY_ACTIVITIES} activities in two months.`;
    throw refusal(409, 'too_many_activities', message);
  }

  const { fresh, changes } = scoreChanges(ledger, [
    { ...facts, houseId, receivedAtMs: receivedAt.getTime() },
  ]);
  const added: ActivityRow = Object.assign(toStored(scoreOf(fresh, upload.id)), upload, {
    userId,
    startedAt: new Date(facts.startedAtMs),
    endedAt: new Date(facts.endedAtMs),
    receivedAt,
    houseIdAtTime: houseId,
    flaw: facts.flaw,
    voidNote: null,
    sessionId: upload.sessionId ?? null,
    thumbnail,
  });
  if (upload.sessionId) await completeSession(db, userId, upload.sessionId);
  changes.added = added;
  changes.deltas.push(deltaOf(added, 1));
  const housePoints = await commitChanges(db, { userId, version: ledger.version, changes });
  return housePoints && toActivityWithShare(added, housePoints);
}

/** A clash of ids fails the whole statement, so each save that shared it goes on to try alone. */
function saveWithoutLock(db: Db, received: ReceivedUpload): Promise<ActivityWithShare | null> {
  return attemptSave(db, received).catch((error: unknown) => {
    if (isUniqueViolation(error)) return null;
    throw error;
  });
}

async function saveUnderLock(db: Db, received: ReceivedUpload): Promise<ActivityWithShare> {
  try {
    return await db.transaction(async (tx) => {
      await lockAccount(tx, received.userId);
      const saved = await attemptSave(tx, received);
      if (!saved) throw lockNotHeld();
      return saved;
    });
  } catch (error) {
    throw isUniqueViolation(error) ? idTaken() : error;
  }
}

/** A runner seldom writes twice at once, so the lock and its three extra round trips are kept for when one does. */
export async function saveUpload({ db, clock }: Context, userId: string, upload: ActivityUpload) {
  const receivedAt = clock.now();
  const route = decodeRoute(upload);
  const facts = factsOf(upload, receivedAt.getTime(), route);
  const received = { userId, upload, facts, thumbnail: routeThumbnail(route), receivedAt };
  // Completing a training session is a second write, which needs the transaction.
  const saved = upload.sessionId ? null : await saveWithoutLock(db, received);
  return saved ?? saveUnderLock(db, received);
}
