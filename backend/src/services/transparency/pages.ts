import type { MonthPage, Overview } from '@charity/rules/contract/transparency';
import { monthOf } from '@charity/rules/months';
import { houseShares } from '@charity/rules/scoring/share';
import { pageOf, publishedMonthOf } from '@charity/rules/transparency/pages';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { notFound } from '../../core/refusals';
import { statements } from '../../db/schema/fund';
import type { Db } from '../../db/types';
import { endedMonths } from '../fund/calendar';
import { readLatestStatements, readStatements, readTakeDowns } from '../fund/chain';
import { readFundSettings } from '../fund/settings';
import { readHousePoints } from '../scoring/houseTotals';

async function readFirstPublications(db: Db): Promise<Record<string, string>> {
  const originals = await db
    .select({ month: statements.month, at: sql<string>`${statements.text}::json ->> 'publishedAt'` })
    .from(statements)
    .where(eq(statements.revision, 1))
    .orderBy(statements.month);
  return Object.fromEntries(originals.map(({ month, at }) => [month, at]));
}

export async function readOverview({ db, clock }: Context): Promise<Overview> {
  const currentMonth = monthOf(clock.now());
  const latest = await readLatestStatements(db);
  const takeDowns = await readTakeDowns(db);
  const published = latest.map(({ month }) => month);
  const ended = await endedMonths(db, currentMonth, published);
  const { partners, pledges } = await readFundSettings(db);
  return {
    months: latest.map((sealed) => publishedMonthOf(sealed, takeDowns)),
    unpublishedMonths: ended.filter((month) => !published.includes(month)),
    currentMonth,
    partners,
    pledges,
    firstPublishedAt: await readFirstPublications(db),
  };
}

export async function readMonthPage({ db, clock }: Context, month: string): Promise<MonthPage> {
  const currentMonth = monthOf(clock.now());
  if (month > currentMonth) throw notFound('month');
  if (month === currentMonth)
    return { state: 'current', month, houses: houseShares(await readHousePoints(db, month)) };
  const earlier = await readStatements(db, month);
  const latest = earlier.pop();
  return latest ? pageOf(earlier, latest, await readTakeDowns(db)) : { state: 'unpublished', month };
}
