import type { ActivityUpload, ActivityWithShare } from '@charity/rules/contract/activities';
import { monthOf } from '@charity/rules/months';
import type { HousePoints } from '@charity/rules/scoring/share';
import { houseAt } from '@charity/rules/scoring/terms';
import type { Context } from '../../core/context';
import { refusal } from '../../core/refusals';
import { batched } from '../../db/batched';
import type { Db, Tx } from '../../db/types';
import { lockAccount } from '../accounts/accounts';
import { readLedger, readLedgers } from '../scoring/ledger';
import { inRunnersTurn, lockFreeRunners } from '../scoring/runnerLocks';
import { updateScores } from '../scoring/storedScore';
import { addToTotals, deltaOf } from '../scoring/totals';
import { findActivity } from './activities';
import { toActivityWithShare } from './activityViews';
import {
  insertActivities,
  receiveUpload,
  scoreUpload,
  type ReceivedUpload,
  type ScoredUpload,
} from './newActivities';

/** Within about a month either side of an upload. It bounds the cost of scoring one. */
export const MAX_NEARBY_ACTIVITIES = 5000;
/** From this many on, a runner's saves are slow enough to be kept apart from other runners'. */
const MANY_NEARBY_ACTIVITIES = 300;
/** Enough for the server to have one to work on while the database has the others. More would only be smaller. */
const BATCHES_AT_ONCE = 3;

export function saveUpload({ db, clock }: Context, userId: string, upload: ActivityUpload) {
  return inRunnersTurn(userId, async () => {
    const received = receiveUpload(userId, upload, clock.now());
    return (await saveWithOthers(db, received)) ?? saveAlone(db, received);
  });
}

/**
 * The usual way. Uploads that arrive together, each from a different runner, share one transaction.
 * One that would make the others wait, or that cannot simply be stored, is left for `saveAlone`.
 */
const saveWithOthers = batched(BATCHES_AT_ONCE, (db, uploads: readonly ReceivedUpload[]) =>
  db.transaction(async (tx) => {
    const locked = await lockFreeRunners(
      tx,
      uploads.map(({ userId }) => userId),
    );
    const spans = uploads.map(({ span }) => span);
    const ledgers = await readLedgers(tx, spans, MANY_NEARBY_ACTIVITIES);
    const scored = uploads.flatMap((received, index) => {
      const ledger = ledgers[index];
      if (!locked.has(received.userId) || !ledger || ledger.entries.length >= MANY_NEARBY_ACTIVITIES)
        return [];
      const houseId = houseAt(ledger.housePicks, received.facts.startedAtMs);
      return houseId ? scoreUpload(received, ledger, houseId) : [];
    });
    const replies = await store(tx, scored);
    return uploads.map(({ userId }) => replies.get(userId));
  }),
);

/** Waits for the runner's lock, answers a repeat with what is stored, and gives each refusal its reason. */
function saveAlone(db: Db, received: ReceivedUpload): Promise<ActivityWithShare> {
  const { userId, upload, facts, span } = received;
  return db.transaction(async (tx) => {
    await lockAccount(tx, userId);
    const repeated = await findActivity(tx, userId, upload.id);
    if (repeated) return repeated;

    const ledger = await readLedger(tx, span);
    const houseId = houseAt(ledger.housePicks, facts.startedAtMs);
    if (!houseId) throw refusal(409, 'house_needed', 'Pick a House before saving an activity.');
    if (ledger.entries.length >= MAX_NEARBY_ACTIVITIES) {
      const message = `An account holds at most ${MAX_NEARBY_ACTIVITIES} activities in two months.`;
      throw refusal(409, 'too_many_activities', message);
    }

    const reply = (await store(tx, [scoreUpload(received, ledger, houseId)])).get(userId);
    if (!reply) throw refusal(409, 'id_taken', 'Another activity has this id.', { field: 'id' });
    return reply;
  });
}

/** Writes the activities, the scores that they change and the totals. Returns the reply for each runner stored. */
async function store(tx: Tx, uploads: ScoredUpload[]): Promise<Map<string, ActivityWithShare>> {
  const inserted = await insertActivities(
    tx,
    uploads.map(({ row }) => row),
  );
  const stored = uploads.filter(({ row }) => inserted.has(row.userId));
  const changes = stored.flatMap((upload) => upload.changes);
  await updateScores(
    tx,
    changes.map(({ score }) => score),
  );
  const pointsByMonth = await addToTotals(tx, [
    ...stored.map(({ row }) => deltaOf(row, 1)),
    ...changes.map(({ delta }) => delta),
  ]);

  const replies = new Map<string, ActivityWithShare>();
  for (const { row, reasons } of stored) {
    const housePoints = pointsByMonth.get(monthOf(row.startedAt)) as HousePoints;
    replies.set(row.userId, toActivityWithShare(row, housePoints, reasons));
  }
  return replies;
}
