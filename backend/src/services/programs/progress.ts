import { sessionsCompletedBy } from '@charity/rules/programs';
import { and, eq, isNotNull } from 'drizzle-orm';
import { activities } from '../../db/schema/activities';
import { enrollments, programs } from '../../db/schema/programs';
import type { Db } from '../../db/types';

type ProgramRow = typeof programs.$inferSelect;
type EnrollmentRow = typeof enrollments.$inferSelect;
type Attempt = Awaited<ReturnType<typeof readAttempts>>[number];

/** The user's activities that were started from a training session. */
export async function readAttempts(db: Db, userId: string) {
  const { id, sessionId, distanceM, movingSeconds, startedAt, endedAt, receivedAt } = activities;
  const rows = await db
    .select({ id, sessionId, distanceM, movingSeconds, startedAt, endedAt, receivedAt })
    .from(activities)
    .where(and(eq(activities.userId, userId), isNotNull(sessionId)));
  return rows.map((row) => ({
    ...row,
    startedAt: row.startedAt.toISOString(),
    endedAt: row.endedAt.toISOString(),
  }));
}

/** Worked out from the activities on each read, so that it follows late uploads and deletions by itself. */
function withProgress({ sessions }: ProgramRow, enrollment: EnrollmentRow, attempts: Attempt[]) {
  const dismissed = new Set(enrollment.dismissedActivityIds);
  const counted = attempts.filter(
    ({ id, sessionId }) => !dismissed.has(id) && sessions.some((session) => session.id === sessionId),
  );
  const activeAt = counted.reduce(
    (latest, { receivedAt }) => (receivedAt > latest ? receivedAt : latest),
    enrollment.startedAt,
  );
  return {
    startedAt: enrollment.startedAt.toISOString(),
    activeAt: activeAt.toISOString(),
    completedSessionIds: [
      ...new Set([...enrollment.completedSessionIds, ...sessionsCompletedBy(sessions, counted)]),
    ],
  };
}

/** Every program, or the one named, each with the user's progress if they follow it. */
export async function readFollowed(db: Db, userId: string, programId?: string) {
  const rows = await db
    .select({ program: programs, enrollment: enrollments })
    .from(programs)
    .leftJoin(enrollments, and(eq(enrollments.programId, programs.id), eq(enrollments.userId, userId)))
    .where(programId ? eq(programs.id, programId) : undefined)
    .orderBy(programs.position);
  const attempts = rows.some(({ enrollment }) => enrollment) ? await readAttempts(db, userId) : [];
  return rows.map(({ program, enrollment }) => ({
    program,
    enrollment: enrollment && withProgress(program, enrollment, attempts),
  }));
}

export async function readEnrollments(db: Db, userId: string) {
  return (await readFollowed(db, userId)).flatMap(({ program, enrollment }) =>
    enrollment
      ? {
          programId: program.id,
          startedAt: enrollment.startedAt,
          completedSessionIds: enrollment.completedSessionIds,
        }
      : [],
  );
}
