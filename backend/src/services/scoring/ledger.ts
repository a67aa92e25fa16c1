import type { ScoringFacts } from '@charity/rules/contract/points';
import type { HouseId } from '@charity/rules/houses';
import { SCORE_REACH } from '@charity/rules/scoring/score';
import type { ConfigChange, PlanSpan } from '@charity/rules/scoring/terms';
import { sql } from 'drizzle-orm';
import { signedOut } from '../../core/refusals';
import { epochMs, statement } from '../../db/statement';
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
interface Arrival {
  /** Set when its id is in use. */
  ownerId: string | null;
  wasDeleted: boolean;
  /** At its start; the first House if it started before the pick. */
  houseAtStart: HouseId | null;
}

/** The activities whose score can change when one that starts at this instant comes, goes or changes. */
export const spanAround = (startedAtMs: number): Span => ({
  fromMs: startedAtMs - SCORE_REACH.afterMs,
  toMs: startedAtMs + SCORE_REACH.beforeMs,
});

const selectLedger = statement<
  Record<'userId' | 'from' | 'to', string> & Record<'arrivingId' | 'arrivingStart', string | null>,
  Omit<Ledger, 'userId' | 'span'> & Arrival
>('read_ledger', (value) => {
  const [from, to] = [value('from', 'timestamptz'), value('to', 'timestamptz')];
  const arrivingId = value('arrivingId', 'uuid');
  return sql`
    select
      score_version as version,
      (select coalesce(json_agg(entry), '[]') from (
        select id, type, ${epochMs(sql`started_at`)} as "startedAtMs", ${epochMs(sql`ended_at`)} as "endedAtMs",
          ${epochMs(sql`received_at`)} as "receivedAtMs", time_zone as "timeZone", distance_m as "distanceM",
          moving_seconds as "movingSeconds", flaw, void_note is not null as voided, house_id_at_time as "houseId",
          points, distance_points as "distancePoints", pace_points as "pacePoints", plan_points as "planPoints",
          streak_points as "streakPoints", zero_reason as "zeroReason"
        from activities where user_id = users.id and started_at between ${from} and ${to}
      ) entry) as entries,
      (select coalesce(json_agg(span), '[]') from (
        select plan, ${epochMs(sql`starts_at`)} as "startsAtMs", ${epochMs(sql`ends_at`)} as "endsAtMs"
        from plan_periods where user_id = users.id and ends_at > ${from} and starts_at <= ${to}
      ) span) as plans,
      (select coalesce(json_agg(change order by "effectiveAtMs" desc), '[]') from (
        select ${epochMs(sql`effective_at`)} as "effectiveAtMs", config from point_configs
        where effective_at between
          coalesce((select max(effective_at) from point_configs where effective_at <= ${from}), ${from}) and ${to}
      ) change) as configs,
      (select user_id from activities where id = ${arrivingId}) as "ownerId",
      exists (select from deleted_activities where user_id = users.id and id = ${arrivingId}) as "wasDeleted",
      coalesce(
        (select house_id from house_history
          where user_id = users.id and since <= ${value('arrivingStart', 'timestamptz')} order by since desc limit 1),
        (select house_id from house_history where user_id = users.id order by since limit 1)
      ) as "houseAtStart"
    from users where id = ${value('userId', 'uuid')}`;
});

const iso = (instantMs: number) => new Date(instantMs).toISOString();

export async function readLedger(
  db: Db,
  userId: string,
  span: Span,
  arriving?: Pick<ScoringFacts, 'id' | 'startedAtMs'>,
): Promise<Ledger & Arrival> {
  const [row] = await selectLedger(db, {
    userId,
    from: iso(span.fromMs - SCORE_REACH.beforeMs),
    to: iso(span.toMs + SCORE_REACH.afterMs),
    arrivingId: arriving?.id ?? null,
    arrivingStart: arriving ? iso(arriving.startedAtMs) : null,
  });
  if (!row) throw signedOut();
  return { ...row, userId, span };
}
