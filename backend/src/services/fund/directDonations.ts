import { HOUSE_IDS, perHouse, type HouseId } from '@charity/rules/houses';
import { addMonths } from '@charity/rules/months';
import { paidMonthsOf } from '@charity/rules/paidPeriods';
import { and, between, count, eq, inArray, isNotNull, isNull, ne, or, sql } from 'drizzle-orm';
import { directDonations } from '../../db/schema/directDonations';
import { fundMonths } from '../../db/schema/fund';
import { houseHistory } from '../../db/schema/houseHistory';
import type { Db, Tx } from '../../db/types';
import type { PaidPeriod } from '../plans/paidPlans';

const isWithdrawn = and(isNull(directDonations.periodId), isNotNull(directDonations.userId));
const isStanding = or(isNotNull(directDonations.periodId), isNull(directDonations.userId));

const monthEnd = sql`((${directDonations.month} || '-01')::timestamp + interval '1 month') at time zone 'UTC'`;
// The last pick before the month's end, or else the first one after it.
const houseAtMonthEnd = sql`(
  select ${houseHistory.houseId} from ${houseHistory} where ${houseHistory.userId} = ${directDonations.userId}
  order by case when ${houseHistory.since} < ${monthEnd} then ${houseHistory.since} end desc nulls last,
    ${houseHistory.since}
  limit 1
)`;

/** Null while the payer has picked no House. */
export const donationHouse = sql<HouseId | null>`coalesce(${directDonations.houseId}, ${houseAtMonthEnd})`;

/** The uncounted donations of an open month, with those recorded late for the closed months just before it. */
export async function dueIn(db: Db, month: string) {
  const rows = await db
    .select({ month: fundMonths.month })
    .from(fundMonths)
    .where(ne(fundMonths.stage, 'open'));
  const closed = new Set(rows.map((row) => row.month));
  let from = month;
  while (closed.has(addMonths(from, -1))) from = addMonths(from, -1);
  return and(isStanding, isNull(directDonations.countedIn), between(directDonations.month, from, month));
}

export async function countDueDonations(db: Db, month: string): Promise<Record<HouseId, number>> {
  const rows = await db
    .select({ houseId: donationHouse, count: count() })
    .from(directDonations)
    .where(await dueIn(db, month))
    .groupBy(sql`1`);
  return perHouse((houseId) => rows.find((row) => row.houseId === houseId)?.count ?? 0);
}

/** Marks and counts in one statement, so that a period recorded meanwhile is in both or in neither. */
export async function claimDonations(tx: Tx, month: string): Promise<Record<HouseId, number>> {
  const rows = await tx
    .update(directDonations)
    .set({ countedIn: month })
    .where(and(await dueIn(tx, month), isNotNull(donationHouse)))
    .returning({ houseId: donationHouse });
  return perHouse((houseId) => rows.filter((row) => row.houseId === houseId).length);
}

export async function releaseDonations(tx: Tx, month: string): Promise<void> {
  await tx.update(directDonations).set({ countedIn: null }).where(eq(directDonations.countedIn, month));
}

/** A period may be dated before the first account, and its month must still come up for closing. */
export async function monthsWithDonationsDue(db: Db): Promise<string[]> {
  const rows = await db
    .selectDistinct({ month: directDonations.month })
    .from(directDonations)
    .where(and(isStanding, isNull(directDonations.countedIn)));
  return rows.map(({ month }) => month);
}

export async function monthsPaidByDeletedAccounts(db: Db): Promise<string[]> {
  const rows = await db
    .selectDistinct({ month: directDonations.month })
    .from(directDonations)
    .where(isNull(directDonations.userId));
  return rows.map(({ month }) => month);
}

/** A period that is removed and recorded again takes its old donations back, so a counted one stays counted once. */
export async function addDonations(tx: Tx, periods: PaidPeriod[]): Promise<void> {
  const solidaire = periods.filter(({ plan }) => plan === 'solidaire');
  if (solidaire.length === 0) return;
  const payerIds = solidaire.map(({ userId }) => userId);
  const withdrawn = await tx
    .select()
    .from(directDonations)
    .where(and(isWithdrawn, inArray(directDonations.userId, payerIds)))
    .orderBy(sql`${directDonations.countedIn} nulls last`);
  const rows = solidaire.flatMap(({ id: periodId, userId, ...period }) =>
    paidMonthsOf(period).map((month) => {
      const index = withdrawn.findIndex((old) => old.userId === userId && old.month === month);
      const [old] = index < 0 ? [] : withdrawn.splice(index, 1);
      return { id: old?.id, userId, periodId, month };
    }),
  );
  await tx
    .insert(directDonations)
    .values(rows)
    .onConflictDoUpdate({ target: directDonations.id, set: { periodId: sql`excluded.period_id` } });
}

/** Call it under `lockAccount`, before the account is deleted. A payer with no House gives to the first one. */
export async function keepDonationsOf(tx: Tx, userId: string): Promise<void> {
  const ofPayer = eq(directDonations.userId, userId);
  await tx.delete(directDonations).where(and(ofPayer, isWithdrawn));
  await tx
    .update(directDonations)
    .set({ houseId: sql`coalesce(${donationHouse}, ${HOUSE_IDS[0]})` })
    .where(ofPayer);
}
