import type { ScoringFacts } from '@charity/rules/contract/points';
import type { HouseId } from '@charity/rules/houses';
import { SCORE_REACH } from '@charity/rules/scoring/score';
import type { ConfigChange, HousePick, PlanSpan } from '@charity/rules/scoring/terms';
import { sql, type SQL } from 'drizzle-orm';
import { oncePerDatabase } from '../../db/prepared';
import { epochMs, givenRows, instantAt, selectList, selectObject } from '../../db/preparedSql';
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
}

/** All that the scores of the activities in a span depend on, from one snapshot. */
export interface Ledger {
  span: Span;
  /** The activities in the span, and those around it that they are compared with. */
  entries: Entry[];
  /** What those in the span earn so far. */
  scores: (StoredScore & { id: string; startedAtMs: number; houseId: HouseId })[];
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

const asked = givenRows({ userId: activities.userId, fromMs: 'bigint', toMs: 'bigint' });
const { userId, fromMs, toMs } = asked.row;
const from = instantAt(sql`${fromMs} - ${SCORE_REACH.beforeMs}`.inlineParams());
const to = instantAt(sql`${toMs} + ${SCORE_REACH.afterMs}`.inlineParams());

// The limit is a subquery so that PostgreSQL plans once, instead of for each value.
const startingBetween = (first: SQL, last: SQL) =>
  sql`from ${activities} where ${activities.userId} = ${userId} and ${activities.startedAt} between ${first} and ${last}
    limit (select ${sql.placeholder('maxEntries')}::int)`;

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
  },
  startingBetween(from, to),
);

const scores = selectList(
  {
    id: activities.id,
    startedAtMs: epochMs(activities.startedAt),
    houseId: activities.houseIdAtTime,
    ...scoreColumns,
  },
  startingBetween(instantAt(fromMs), instantAt(toMs)),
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
  db
    .select({ ledger: selectObject({ entries, scores, plans, configs, housePicks }) })
    .from(asked.table)
    .prepare('read_ledgers'),
);

/** One for each span, in order. A ledger that holds `maxEntries` may have been cut short. */
export async function readLedgers(
  db: Db,
  spans: Span[],
  maxEntries: number | null = null,
): Promise<Ledger[]> {
  const found = await selectLedgers(db).execute({ maxEntries, ...asked.values(spans) });
  return found.map(({ ledger }, index) => ({ span: spans[index] as Span, ...ledger }));
}

export async function readLedger(db: Db, span: Span): Promise<Ledger> {
  return (await readLedgers(db, [span]))[0] as Ledger;
}
