import type { ActivityUpload } from '@charity/rules/contract/activities';
import type { HouseId } from '@charity/rules/houses';
import { bestSeconds } from '@charity/rules/progress';
import { summarizeRoute } from '@charity/rules/route';
import { factsOf } from '@charity/rules/scoring/flaws';
import { scoreOf } from '@charity/rules/scoring/score';
import { utcOffsetMinutes } from '@charity/rules/zones';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { oncePerDatabase } from '../../db/prepared';
import { givenRows } from '../../db/preparedSql';
import { activities, deletedActivities, type ActivityRow } from '../../db/schema/activities';
import type { Db } from '../../db/types';
import { spanAround, type Ledger } from '../scoring/ledger';
import { changedScores, scoreLedger } from '../scoring/rescore';
import { toStored } from '../scoring/storedScore';

/** All that can be worked out from an upload alone, before any lock is taken. */
export function receiveUpload(userId: string, upload: ActivityUpload, receivedAt: Date) {
  const { lengthM, thumbnail } = summarizeRoute(upload);
  const facts = factsOf(upload, receivedAt.getTime(), lengthM);
  const span = spanAround(userId, facts.startedAtMs);
  return { userId, upload, receivedAt, facts, span, thumbnail };
}
export type ReceivedUpload = ReturnType<typeof receiveUpload>;

/** The upload's row, and what it changes in its runner's other scores. */
export function scoreUpload(received: ReceivedUpload, ledger: Ledger, houseId: HouseId) {
  const { userId, upload, receivedAt, facts, thumbnail } = received;
  const scores = scoreLedger(ledger, [{ receivedAtMs: receivedAt.getTime(), ...facts }]);
  const score = scoreOf(scores, upload.id);
  // A field of the contract that is missing here, or that has no column, fails the type check.
  const row: ActivityRow & Record<keyof ActivityUpload, unknown> = {
    id: upload.id,
    userId,
    type: upload.type,
    title: upload.title,
    startedAt: new Date(facts.startedAtMs),
    endedAt: new Date(facts.endedAtMs),
    receivedAt,
    timeZone: upload.timeZone,
    utcOffsetMin: utcOffsetMinutes(facts.startedAtMs, upload.timeZone),
    movingSeconds: upload.movingSeconds,
    distanceM: upload.distanceM,
    elevationGainM: upload.elevationGainM,
    splitSeconds: upload.splitSeconds,
    best1kmSeconds: bestSeconds(upload.splitSeconds, 1),
    best5kmSeconds: bestSeconds(upload.splitSeconds, 5),
    best10kmSeconds: bestSeconds(upload.splitSeconds, 10),
    polyline: upload.polyline,
    segmentBreaks: upload.segmentBreaks,
    thumbnail,
    sessionId: upload.sessionId ?? null,
    houseIdAtTime: houseId,
    flaw: facts.flaw,
    voidNote: null,
    ...toStored(score),
  } satisfies ActivityRow;
  return { row, reasons: score.reasons, changes: changedScores(ledger, scores) };
}
export type ScoredUpload = ReturnType<typeof scoreUpload>;

const given = givenRows(getTableColumns(activities));

const insertRows = oncePerDatabase((db) => {
  const { id, userId } = given.row;
  const deletions = db.$count(
    deletedActivities,
    and(eq(deletedActivities.userId, userId), eq(deletedActivities.id, id)),
  );
  return db
    .insert(activities)
    .select(sql`select * from ${given.table} where ${deletions} = 0 order by ${id}`)
    .onConflictDoNothing({ target: activities.id })
    .returning({ userId: activities.userId })
    .prepare('insert_activities');
});

/** Takes one row a runner. Returns whose were stored: not those whose id is in use, or was deleted. */
export async function insertActivities(tx: Db, rows: ActivityRow[]): Promise<Set<string>> {
  return new Set((await insertRows(tx).execute(given.values(rows))).map(({ userId }) => userId));
}
