import type { ScoringFacts } from '@charity/rules/contract/points';
import type { HouseId } from '@charity/rules/houses';
import { SCORE_REACH } from '@charity/rules/scoring/score';
import type { ConfigChange, HousePick, PlanSpan } from '@charity/rules/scoring/terms';
import { sql } from 'drizzle-orm';
import { oncePerDatabase } from '../../db/prepared';
import { epochMs, givenRows, selectList } from '../../db/preparedSql';
import { activities } from '../../db/schema/activities';
import { houseHistory } from '../../db/schema/houseHistory';
import { planPeriods } from '../../db/schema/planPeriods';
import { pointConfigs } from '../../db/schema/pointConfigs';
import type { Db } from '../../db/types';
import { scoreColumns, type StoredScore } from './storedScore';

/** Whose activities are to be scored, and their earliest and latest start. */
export interface Span {
  userId: string;
  fromMs: number;
  toMs: number;
}

export interface Entry extends ScoringFacts {
  receivedAtMs: number;
  houseId: HouseId;
}

/** All that the scores of the activities in a span depend on, from one snapshot. */
export interface Ledger {
  span: Span;
  entries: (Entry & StoredScore)[];
  plans: PlanSpan[];
  configs: ConfigChange[];
  housePicks: HousePick[];
}

/** The activities whose score can change when one that starts at this instant comes, goes or changes. */
export const spanAround = (userId: string, startedAtMs: number): Span => ({
  userId,
  fromMs: startedAtMs - SCORE_REACH.afterMs,
  toMs: startedAtMs + SCORE_REACH.beforeMs,
});

const asked = givenRows({ userId: activities.userId, from: activities.startedAt, to: activities.startedAt });
const { userId, from, to } = asked.row;

const entries = selectList(
  {
    id: activities.id,
    type: activities.type,
    startedAtMs: epochMs(activities.startedAt),
    endedAtMs: epochMs(activities.endedAt),
    receivedAtMs: epochMs(activities.receivedAt),
    timeZone: activities.timeZone,
    distanceM: activities.distanceM,
    movingSeconds: activities.movingSeconds,
    flaw: activities.flaw,
    voided: sql<boolean>`${activities.voidNote} is not null`,
    houseId: activities.houseIdAtTime,
    ...scoreColumns,
  },
  // The limit is a subquery so that PostgreSQL plans once, instead of for each value.
  sql`from ${activities} where ${activities.userId} = ${userId} and ${activities.startedAt} between ${from} and ${to}
    limit (select ${sql.placeholder('maxEntries')}::int)`,
);

const plans = selectList(
  {
    plan: planPeriods.plan,
    startsAtMs: epochMs(planPeriods.startsAt),
    endsAtMs: epochMs(planPeriods.endsAt),
  },
  sql`from ${planPeriods}
    where ${planPeriods.userId} = ${userId} and ${planPeriods.endsAt} > ${from} and ${planPeriods.startsAt} <= ${to}`,
);

const { effectiveAt, config } = pointConfigs;
const standingSince = sql`(select max(${effectiveAt}) from ${pointConfigs} where ${effectiveAt} <= ${from})`;
const configs = selectList(
  { effectiveAtMs: epochMs(effectiveAt), config },
  sql`from ${pointConfigs} where ${effectiveAt} between coalesce(${standingSince}, ${from}) and ${to}
    order by ${effectiveAt} desc`,
);

const housePicks = selectList(
  { sinceMs: epochMs(houseHistory.since), houseId: houseHistory.houseId },
  sql`from ${houseHistory} where ${houseHistory.userId} = ${userId} order by ${houseHistory.since}`,
);

const selectLedgers = oncePerDatabase((db) =>
  db.select({ entries, plans, configs, housePicks }).from(asked.table).prepare('read_ledgers'),
);

/** One for each span, in order. A ledger that holds `maxEntries` may have been cut short. */
export async function readLedgers(
  db: Db,
  spans: Span[],
  maxEntries: number | null = null,
): Promise<Ledger[]> {
  const reaches = spans.map((span) => ({
    userId: span.userId,
    from: new Date(span.fromMs - SCORE_REACH.beforeMs),
    to: new Date(span.toMs + SCORE_REACH.afterMs),
  }));
  const found = await selectLedgers(db).execute({ ...asked.values(reaches), maxEntries });
  return found.map((ledger, index) => ({ ...ledger, span: spans[index] as Span }));
}

export async function readLedger(db: Db, span: Span): Promise<Ledger> {
  return (await readLedgers(db, [span]))[0] as Ledger;
}
