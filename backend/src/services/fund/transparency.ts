import type { ReplyOf } from '@charity/rules/contract/endpoint';
import type { getTransparency, MonthPage } from '@charity/rules/contract/transparency';
import { monthOf } from '@charity/rules/months';
import { houseShares } from '@charity/rules/scoring/share';
import { sql } from 'drizzle-orm';
import { gzipSync } from 'node:zlib';
import type { Context } from '../../core/context';
import { sha256 } from '../../core/hash';
import { notFound } from '../../core/refusals';
import { oncePerDatabase } from '../../db/prepared';
import { statements } from '../../db/schema/fund';
import { proofs } from '../../db/schema/proofs';
import type { Db } from '../../db/types';
import { readHousePoints } from '../scoring/houseTotals';
import { endedMonths } from './calendar';
import { pageOf, publishedMonthOf, readLatestStatements, readStatements, readTakeDowns } from './chain';

async function writeOverview(db: Db, currentMonth: string) {
  const latest = await readLatestStatements(db);
  const takeDowns = await readTakeDowns(db);
  const published = latest.map(({ month }) => month);
  const ended = await endedMonths(db, currentMonth, published);
  const overview: ReplyOf<typeof getTransparency> = {
    months: latest.map((sealed) => publishedMonthOf(sealed, takeDowns)),
    unpublishedMonths: ended.filter((month) => !published.includes(month)),
    currentMonth,
  };
  const json = Buffer.from(JSON.stringify(overview));
  return { json, gzipped: gzipSync(json), hash: sha256(json) };
}

const overviewCache = oncePerDatabase((db) => ({
  editionQuery: db
    .select({
      published: sql<number | null>`max(${statements.sequence})`,
      takenDown: sql<number>`(select count(*)::int from ${proofs} where taken_down is not null)`,
    })
    .from(statements)
    .prepare('transparency_edition'),
  byEdition: new Map<string, Awaited<ReturnType<typeof writeOverview>>>(),
}));

/**
 * The reply grows by a month's statement every month, but changes only with a publication, a take-down or a new
 * month. So it is written and compressed once, and each request only asks the database whether it still holds.
 */
export async function readOverview({ db, clock }: Context) {
  const { editionQuery, byEdition } = overviewCache(db);
  const currentMonth = monthOf(clock.now());
  const edition = JSON.stringify([currentMonth, await editionQuery.execute()]);
  const overview = byEdition.get(edition) ?? (await writeOverview(db, currentMonth));
  byEdition.clear();
  byEdition.set(edition, overview);
  return overview;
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
