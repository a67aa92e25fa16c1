import type { ReplyOf } from '@charity/rules/contract/endpoint';
import type { getTransparency, MonthPage } from '@charity/rules/contract/transparency';
import { monthOf } from '@charity/rules/months';
import { houseShares } from '@charity/rules/scoring/share';
import type { Context } from '../../core/context';
import { notFound } from '../../core/refusals';
import { endedMonths } from '../fund/calendar';
import { pageOf, publishedMonthOf, readLatestStatements, readStatements, readTakeDowns } from '../fund/chain';
import { readHousePoints } from '../scoring/houseTotals';

export async function readOverview({ db, clock }: Context): Promise<ReplyOf<typeof getTransparency>> {
  const currentMonth = monthOf(clock.now());
  const latest = await readLatestStatements(db);
  const takeDowns = await readTakeDowns(db);
  const published = latest.map(({ month }) => month);
  const ended = await endedMonths(db, currentMonth, published);
  return {
    months: latest.map((sealed) => publishedMonthOf(sealed, takeDowns)),
    unpublishedMonths: ended.filter((month) => !published.includes(month)),
    currentMonth,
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
