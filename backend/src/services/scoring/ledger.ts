import type { ScoringFacts } from '@charity/rules/contract/points';
import type { HouseId } from '@charity/rules/houses';
import { SCORE_REACH } from '@charity/rules/scoring/score';
import type { ConfigChange, PlanSpan } from '@charity/rules/scoring/terms';
import { sql } from 'drizzle-orm';
import { signedOut } from '../../core/refusals';
import { batched } from '../../db/batched';
import { epochMs, preparedSql } from '../../db/preparedSql';
import type { Db } from '../../db/types';
import type { StoredScore } from './storedScore';

/** The starts, both ends included, of the activities to be scored. */
export interface Span {
  fromMs: number;
  toMs: number;
}

export interface Entry extends ScoringFacts {
  receivedAtMs: number;
  houseId: HouseId;
}

/** All that the scores of one runner's activities in a span depend on, from one snapshot. */
export interface Ledger {
  userId: string;
  span: Span;
  version: number;
  entries: (Entry & StoredScore)[];
  plans: PlanSpan[];
  configs: ConfigChange[];
}

/** What is known of an activity that is being uploaded. */
interface UploadStatus {
  /** Set when its id is in use. */
  ownerId: string | null;
  wasDeleted: true | null;
  /** At its start; the first House if it started before the pick. */
  houseAtStart: HouseId | null;
}

/** The activities whose score can change when one that starts at this instant comes, goes or changes. */
export const spanAround = (startedAtMs: number): Span => ({
  fromMs: startedAtMs - SCORE_REACH.afterMs,
  toMs: startedAtMs + SCORE_REACH.beforeMs,
});

interface LedgerRequest {
  userId: string;
  from: Date;
  to: Date;
  arrivingId?: string;
  arrivingStart?: Date;
}

type Found = Pick<Ledger, 'entries' | 'plans' | 'configs'> & UploadStatus & { version: number | null };

const selectLedgers = preparedSql<{ requests: string }, { found: Found[] }>(
  'read_ledgers',
  (value) => sql`
    select json_agg(ledger) as found from (
      select
        (select score_version from users where id = "userId") as version,
        (select coalesce(json_agg(entry), '[]') from (
          select id, type, ${epochMs(sql`started_at`)} as "startedAtMs", ${epochMs(sql`ended_at`)} as "endedAtMs",
            ${epochMs(sql`received_at`)} as "receivedAtMs", time_zone as "timeZone", distance_m as "distanceM",
            moving_seconds as "movingSeconds", flaw, void_note is not null as voided, house_id_at_time as "houseId",
            points, distance_points as "distancePoints", pace_points as "pacePoints", plan_points as "planPoints",
            streak_points as "streakPoints", zero_reason as "zeroReason"
          from activities where user_id = "userId" and started_at between "from" and "to"
        ) entry) as entries,
        (select coalesce(json_agg(span), '[]') from (
          select plan, ${epochMs(sql`starts_at`)} as "startsAtMs", ${epochMs(sql`ends_at`)} as "endsAtMs"
          from plan_periods where user_id = "userId" and ends_at > "from" and starts_at <= "to"
        ) span) as plans,
        (select coalesce(json_agg(change order by "effectiveAtMs" desc), '[]') from (
          select ${epochMs(sql`effective_at`)} as "effectiveAtMs", config from point_configs
          where effective_at <= "to"
            and effective_at >= coalesce((select max(effective_at) from point_configs where effective_at <= "from"), "from")
        ) change) as configs,
        (select user_id from activities where id = "arrivingId") as "ownerId",
        (select true from deleted_activities where user_id = "userId" and id = "arrivingId") as "wasDeleted",
        coalesce(
          (select house_id from house_history
            where user_id = "userId" and since <= "arrivingStart" order by since desc limit 1),
          (select house_id from house_history where user_id = "userId" order by since limit 1)
        ) as "houseAtStart"
      from json_to_recordset(${value('requests', 'json')})
        as given("userId" uuid, "from" timestamptz, "to" timestamptz, "arrivingId" uuid, "arrivingStart" timestamptz)
    ) ledger`,
);

const findLedger = batched<LedgerRequest, Found>(async (db, requests) => {
  const [row] = await selectLedgers(db, { requests: JSON.stringify(requests) });
  return row?.found ?? [];
});

export async function readLedger(
  db: Db,
  userId: string,
  span: Span,
  arriving?: Pick<ScoringFacts, 'id' | 'startedAtMs'>,
): Promise<Ledger & UploadStatus> {
  const found = await findLedger(db, {
    userId,
    from: new Date(span.fromMs - SCORE_REACH.beforeMs),
    to: new Date(span.toMs + SCORE_REACH.afterMs),
    arrivingId: arriving?.id,
    arrivingStart: arriving && new Date(arriving.startedAtMs),
  });
  if (found.version === null) throw signedOut();
  return Object.assign(found, { userId, span, version: found.version });
}
