import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { activities, type ActivityRow } from '../../db/schema/activities';
import { readMe } from './accounts';
import { EXPORT_SECTIONS } from './exportSections';

/** A route may be half a megabyte, and a member may have thousands. */
const ACTIVITIES_AT_ONCE = 25;

async function* activitiesOf({ db }: Context, userId: string): AsyncGenerator<ActivityRow> {
  let last: ActivityRow | undefined;
  do {
    const isLater =
      last &&
      sql`(${activities.startedAt}, ${activities.id}) > (${last.startedAt.toISOString()}::timestamptz, ${last.id}::uuid)`;
    const rows: ActivityRow[] = await db
      .select()
      .from(activities)
      .where(and(eq(activities.userId, userId), isLater))
      .orderBy(activities.startedAt, activities.id)
      .limit(ACTIVITIES_AT_ONCE);
    yield* rows;
    last = rows[ACTIVITIES_AT_ONCE - 1];
  } while (last);
}

async function* asJson(records: object, runs: AsyncIterable<ActivityRow>): AsyncGenerator<string> {
  yield `${JSON.stringify(records).slice(0, -1)},"activities":[`;
  let separator = '';
  for await (const activity of runs) {
    yield separator + JSON.stringify(activity);
    separator = ',';
  }
  yield ']}';
}

/** The pieces of one JSON document. Activities are read only as fast as the pieces are taken. */
export async function exportAccount(ctx: Context, userId: string): Promise<AsyncIterable<string>> {
  const records: Record<string, unknown> = {
    exportedAt: ctx.clock.now(),
    account: await readMe(ctx, userId),
  };
  for (const [name, { read }] of Object.entries(EXPORT_SECTIONS)) records[name] = await read(ctx, userId);
  return asJson(records, activitiesOf(ctx, userId));
}
