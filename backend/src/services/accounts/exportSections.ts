import { and, eq, getTableColumns, inArray, or, sql, type Column } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../../core/context';
import { activities, deletedActivities } from '../../db/schema/activities';
import { appleAccounts } from '../../db/schema/appleAccounts';
import { auditLog } from '../../db/schema/auditLog';
import { avatars } from '../../db/schema/avatars';
import { blocks } from '../../db/schema/blocks';
import { cheers } from '../../db/schema/cheers';
import { directDonations } from '../../db/schema/directDonations';
import { friendships } from '../../db/schema/friendships';
import { houseHistory } from '../../db/schema/houseHistory';
import { planPeriods } from '../../db/schema/planPeriods';
import { enrollments } from '../../db/schema/programs';
import { reports } from '../../db/schema/reports';
import { sessions } from '../../db/schema/sessions';
import { longSignInCodes, signInCodes } from '../../db/schema/signInCodes';
import { runnerTotals } from '../../db/schema/totals';
import { users } from '../../db/schema/users';
import { readEnrollments } from '../programs/progress';
import { otherUserOf } from '../social/friendships';
import { isNamedTo } from '../social/visibility';

interface Section {
  /** The columns that tie these records to a member. A test holds the whole list against the database. */
  ties: Column[];
  read: (ctx: Context, userId: string) => Promise<unknown[]>;
}

/** The rows whose `tie` names the member, with all of their columns but those withheld. */
function rowsOf<Table extends PgTable>(
  table: Table,
  tie: PgColumn,
  ...withheld: (keyof Table['_']['columns'])[]
): Section {
  const all: [string, PgColumn][] = Object.entries(getTableColumns(table));
  const shown = Object.fromEntries(all.filter(([key, column]) => column !== tie && !withheld.includes(key)));
  const read: Section['read'] = ({ db }, userId) =>
    db
      .select(shown)
      .from(tie.table)
      .innerJoin(users, eq(tie, tie.name === 'email' ? users.email : users.id))
      .where(eq(users.id, userId));
  return { ties: [tie], read };
}

const readPhoto: Section['read'] = async ({ db }, userId) =>
  (await db.select().from(avatars).where(eq(avatars.userId, userId))).map(({ id, jpeg }) => ({
    id,
    jpegBase64: jpeg.toString('base64'),
  }));

const readFriendships: Section['read'] = async ({ db }, userId) => {
  const rows = await db
    .select({ row: friendships, username: users.username })
    .from(friendships)
    .leftJoin(users, and(eq(users.id, otherUserOf(userId)), isNamedTo(userId)))
    .where(or(eq(friendships.fromUserId, userId), eq(friendships.toUserId, userId)));
  return rows.flatMap(({ row: { fromUserId, status, createdAt }, username }) => {
    const wasSent = fromUserId === userId;
    // A decline belongs to the runner who made it, and its sender is never told.
    if (wasSent && status === 'declined_withdrawn') return [];
    return { username, wasSent, status: wasSent && status === 'declined' ? 'pending' : status, createdAt };
  });
};

const readCheersReceived: Section['read'] = ({ db }, userId) =>
  db
    .select({ activityId: cheers.activityId, createdAt: cheers.createdAt, seenAt: cheers.seenAt })
    .from(cheers)
    .innerJoin(activities, eq(activities.id, cheers.activityId))
    .where(eq(activities.userId, userId));

const readOperatorActions: Section['read'] = ({ db }, userId) => {
  const own = db
    .select({ id: sql`${activities.id}::text` })
    .from(activities)
    .where(eq(activities.userId, userId));
  return db
    .select({
      at: auditLog.at,
      action: auditLog.action,
      subject: auditLog.subject,
      details: auditLog.details,
    })
    .from(auditLog)
    .where(or(eq(auditLog.subject, userId), inArray(auditLog.subject, own)))
    .orderBy(auditLog.id);
};

/**
 * All of a member's records but their activities. It withholds secrets that open the account, and who has
 * blocked or reported them.
 */
export const EXPORT_SECTIONS: Record<string, Section> = {
  photos: { ties: [avatars.userId], read: readPhoto },
  houseHistory: rowsOf(houseHistory, houseHistory.userId),
  monthlyTotals: rowsOf(runnerTotals, runnerTotals.userId),
  deletedActivities: rowsOf(deletedActivities, deletedActivities.userId),
  planPeriods: rowsOf(planPeriods, planPeriods.userId),
  directDonations: {
    ...rowsOf(directDonations, directDonations.userId),
    ties: [directDonations.userId, directDonations.periodId],
  },
  enrollments: { ties: [enrollments.userId], read: ({ db }, userId) => readEnrollments(db, userId) },
  friendships: { ties: [friendships.fromUserId, friendships.toUserId], read: readFriendships },
  cheersGiven: rowsOf(cheers, cheers.userId, 'seenAt'),
  cheersReceived: { ties: [cheers.activityId], read: readCheersReceived },
  blocks: { ...rowsOf(blocks, blocks.userId), ties: [blocks.userId, blocks.blockedId] },
  reportsMade: { ...rowsOf(reports, reports.reporterId), ties: [reports.reporterId, reports.activityId] },
  // A note, an activity or a time could each give the reporter away.
  reportsReceived: rowsOf(reports, reports.reportedId, 'reporterId', 'note', 'activityId', 'createdAt'),
  operatorActions: { ties: [auditLog.subject], read: readOperatorActions },
  sessions: rowsOf(sessions, sessions.userId, 'tokenHash'),
  signInCodes: rowsOf(signInCodes, signInCodes.email, 'codeHash'),
  longSignInCodes: rowsOf(longSignInCodes, longSignInCodes.email, 'codeHash'),
  appleAccounts: rowsOf(appleAccounts, appleAccounts.userId, 'refreshToken'),
};
