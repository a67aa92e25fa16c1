import type { ReplyOf } from '@charity/rules/contract/endpoint';
import type { getProgram, ProgramSummary } from '@charity/rules/contract/programs';
import { unlocksPrograms } from '@charity/rules/plans';
import { progressOf } from '@charity/rules/programs';
import { and, arrayContains, eq, inArray, not, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { notFound, refusal } from '../../core/refusals';
import { enrollments, programs } from '../../db/schema/programs';
import type { Db } from '../../db/types';
import { currentPlan } from '../plans/currentPlan';

type FollowedProgram = ReplyOf<typeof getProgram>;

const hasSolidaire = async ({ db, clock }: Context, userId: string) =>
  unlocksPrograms(await currentPlan(db, userId, clock.now()), clock.now().getTime());

const selectFollowed = (db: Db, userId: string) =>
  db
    .select({ program: programs, enrollment: enrollments })
    .from(programs)
    .leftJoin(enrollments, and(eq(enrollments.programId, programs.id), eq(enrollments.userId, userId)));

export async function readProgramList(ctx: Context, userId: string): Promise<ProgramSummary[]> {
  const locked = !(await hasSolidaire(ctx, userId));
  const rows = await selectFollowed(ctx.db, userId).orderBy(programs.position);
  return rows.map(({ program: { id, title, level, weeks, sessions }, enrollment }) => ({
    id,
    title,
    level,
    weeks,
    locked,
    progress: enrollment && progressOf(sessions, enrollment.completedSessionIds),
  }));
}

export async function readProgram(ctx: Context, userId: string, programId: string): Promise<FollowedProgram> {
  if (!(await hasSolidaire(ctx, userId))) {
    throw refusal(403, 'solidaire_needed', 'Training programs come with the Solidaire plan.');
  }
  const [row] = await selectFollowed(ctx.db, userId).where(eq(programs.id, programId));
  if (!row) throw notFound('program');
  const { program, enrollment } = row;
  return {
    program,
    enrollment: enrollment && { ...enrollment, startedAt: enrollment.startedAt.toISOString() },
  };
}

export async function enroll(ctx: Context, userId: string, programId: string): Promise<FollowedProgram> {
  const followed = await readProgram(ctx, userId, programId);
  if (followed.enrollment) return followed;
  await ctx.db
    .insert(enrollments)
    .values({ userId, programId, startedAt: ctx.clock.now() })
    .onConflictDoNothing();
  return readProgram(ctx, userId, programId);
}

/**
 * Marks a session of a program that the user follows. It ignores any other id, so that a run is never
 * refused because its session was removed, and it asks for no plan, which may lapse before a run syncs.
 */
export async function completeSession(tx: Db, userId: string, sessionId: string): Promise<void> {
  const holdsSession = sql`${programs.sessions} @> jsonb_build_array(jsonb_build_object('id', ${sessionId}::text))`;
  await tx
    .update(enrollments)
    .set({ completedSessionIds: sql`array_append(${enrollments.completedSessionIds}, ${sessionId})` })
    .where(
      and(
        eq(enrollments.userId, userId),
        inArray(enrollments.programId, tx.select({ id: programs.id }).from(programs).where(holdsSession)),
        not(arrayContains(enrollments.completedSessionIds, [sessionId])),
      ),
    );
}
