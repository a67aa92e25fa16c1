import type { CheckedInputOf, ReplyOf } from '@charity/rules/contract/endpoint';
import type { listReports, reportRunner } from '@charity/rules/contract/moderation';
import { and, desc, eq, gt, isNotNull, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isDeepStrictEqual } from 'node:util';
import type { Context, Operator } from '../../core/context';
import { pageOf, readCursor } from '../../core/cursor';
import { invalid, notFound, refusal } from '../../core/refusals';
import { activities } from '../../db/schema/activities';
import { reports } from '../../db/schema/reports';
import { publicUserColumns, users } from '../../db/schema/users';
import { lockAccount } from '../accounts/accounts';
import { recordAudit } from '../operators/audit';

/** More than anyone has cause for, and too few to bury the reports of others. */
const MAX_REPORTS_A_DAY = 20;
const PAGE_SIZE = 50;

export async function fileReport(
  { db, clock }: Context,
  reporterId: string,
  reportedId: string,
  { reason, note, activityId }: CheckedInputOf<typeof reportRunner>['body'],
): Promise<void> {
  if (reporterId === reportedId) throw invalid('id', 'You cannot report yourself.');
  const now = clock.now();
  await db.transaction(async (tx) => {
    await lockAccount(tx, reporterId);
    if (!(await tx.$count(users, eq(users.id, reportedId)))) throw notFound('runner');
    // The report stands even if the activity was deleted while it was being written.
    const isTheirs =
      activityId &&
      (await tx.$count(activities, and(eq(activities.id, activityId), eq(activities.userId, reportedId))));
    const report = { reportedId, reason, note, activityId: isTheirs ? activityId : null, closedAt: null };
    const today = await tx
      .select({
        reportedId: reports.reportedId,
        reason: reports.reason,
        note: reports.note,
        activityId: reports.activityId,
        closedAt: reports.closedAt,
      })
      .from(reports)
      .where(
        and(eq(reports.reporterId, reporterId), gt(reports.createdAt, new Date(now.getTime() - 86_400_000))),
      );
    // Sent again because its answer was lost.
    if (today.some((earlier) => isDeepStrictEqual(earlier, report))) return;
    if (today.length >= MAX_REPORTS_A_DAY) {
      throw refusal(
        429,
        'too_many_reports',
        `You can send ${MAX_REPORTS_A_DAY} reports a day. Try again tomorrow.`,
      );
    }
    await tx.insert(reports).values({ ...report, reporterId, createdAt: now });
  });
}

export async function readReports(
  { db }: Context,
  { state, cursor }: CheckedInputOf<typeof listReports>['query'],
): Promise<ReplyOf<typeof listReports>> {
  const reporters = alias(users, 'reporters');
  const before = readCursor(cursor);
  const found = await db
    .select({
      id: reports.id,
      user: publicUserColumns,
      isSuspended: isNotNull(users.suspensionReason).mapWith(Boolean),
      reporter: { id: reporters.id, displayName: reporters.displayName },
      reason: reports.reason,
      note: reports.note,
      activity: { type: activities.type, startedAt: activities.startedAt, distanceM: activities.distanceM },
      createdAt: reports.createdAt,
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.reportedId))
    .innerJoin(reporters, eq(reporters.id, reports.reporterId))
    .leftJoin(activities, eq(activities.id, reports.activityId))
    .where(
      and(
        (state === 'open' ? isNull : isNotNull)(reports.closedAt),
        sql`(${reports.createdAt}, ${reports.id}) < (${new Date(before.key).toISOString()}::timestamptz, ${before.id}::uuid)`,
      ),
    )
    .orderBy(desc(reports.createdAt), desc(reports.id))
    .limit(PAGE_SIZE + 1);
  const { rows, nextCursor } = pageOf(found, PAGE_SIZE, ({ id, createdAt }) => ({
    id,
    key: createdAt.getTime(),
  }));
  return {
    reports: rows.map(({ activity, createdAt, ...report }) => ({
      ...report,
      activity: activity && { ...activity, startedAt: activity.startedAt.toISOString() },
      createdAt: createdAt.toISOString(),
    })),
    nextCursor,
  };
}

/** Closing it again does nothing. The reporter's note stays out of the log, which outlives their account. */
export function markReportClosed({ db, clock }: Context, operator: Operator, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    const [report] = await tx.select().from(reports).where(eq(reports.id, id)).for('update');
    if (!report) throw notFound('report');
    if (report.closedAt) return;
    const at = clock.now();
    await tx.update(reports).set({ closedAt: at }).where(eq(reports.id, id));
    await recordAudit(tx, { operator, at, action: 'report_closed', subject: report.reportedId });
  });
}
