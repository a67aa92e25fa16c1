import type { FollowedProgram, ProgramSummary } from '@charity/rules/contract/programs';
import { unlocksPrograms } from '@charity/rules/plans';
import { progressOf } from '@charity/rules/programs';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { notFound, refusal } from '../../core/refusals';
import { enrollments } from '../../db/schema/programs';
import type { Db } from '../../db/types';
import { currentPlan } from '../plans/currentPlan';
import { readAttempts, readFollowed } from './progress';

const hasSolidaire = async ({ db, clock }: Context, userId: string) =>
  unlocksPrograms(await currentPlan(db, userId, clock.now()), clock.now().getTime());

const enrollmentOf = (userId: string, programId: string) =>
  and(eq(enrollments.userId, userId), eq(enrollments.programId, programId));

async function activityIdsFor(db: Db, userId: string, sessions: { id: string }[]): Promise<string[]> {
  return (await readAttempts(db, userId))
    .filter(({ sessionId }) => sessions.some(({ id }) => id === sessionId))
    .map(({ id }) => id);
}

export async function readProgramList(ctx: Context, userId: string): Promise<ProgramSummary[]> {
  const locked = !(await hasSolidaire(ctx, userId));
  const rows = await readFollowed(ctx.db, userId);
  return rows.map(({ program: { id, title, level, weeks, sessions }, enrollment }) => ({
    id,
    title,
    level,
    weeks,
    locked,
    progress: enrollment && {
      ...progressOf(sessions, enrollment.completedSessionIds),
      activeAt: enrollment.activeAt,
    },
  }));
}

export async function readProgram(ctx: Context, userId: string, programId: string): Promise<FollowedProgram> {
  if (!(await hasSolidaire(ctx, userId))) {
    throw refusal(403, 'solidaire_needed', 'Training programs come with the Solidaire plan.');
  }
  const [followed] = await readFollowed(ctx.db, userId, programId);
  if (!followed) throw notFound('program');
  return followed;
}

/** Runs from an earlier go at the program stay in History, and complete nothing in this one. */
async function freshEnrollment({ db, clock }: Context, userId: string, { program }: FollowedProgram) {
  return {
    userId,
    programId: program.id,
    startedAt: clock.now(),
    completedSessionIds: [],
    dismissedActivityIds: await activityIdsFor(db, userId, program.sessions),
  };
}

export async function enroll(ctx: Context, userId: string, programId: string): Promise<FollowedProgram> {
  const fresh = await freshEnrollment(ctx, userId, await readProgram(ctx, userId, programId));
  await ctx.db.insert(enrollments).values(fresh).onConflictDoNothing();
  return readProgram(ctx, userId, programId);
}

export async function restart(ctx: Context, userId: string, programId: string): Promise<FollowedProgram> {
  const fresh = await freshEnrollment(ctx, userId, await readProgram(ctx, userId, programId));
  await ctx.db
    .insert(enrollments)
    .values(fresh)
    .onConflictDoUpdate({ target: [enrollments.userId, enrollments.programId], set: fresh });
  return readProgram(ctx, userId, programId);
}

export async function leave(ctx: Context, userId: string, programId: string): Promise<FollowedProgram> {
  const { program } = await readProgram(ctx, userId, programId);
  await ctx.db.delete(enrollments).where(enrollmentOf(userId, programId));
  return { program, enrollment: null };
}

interface SessionMark {
  programId: string;
  sessionId: string;
  done: boolean;
}

/** "Not done" sets aside the runs made so far, so a later one completes the session again. */
export async function setSessionDone(
  ctx: Context,
  userId: string,
  { programId, sessionId, done }: SessionMark,
): Promise<FollowedProgram> {
  const { program } = await readProgram(ctx, userId, programId);
  const session = program.sessions.find(({ id, kind }) => id === sessionId && kind !== 'rest');
  if (!session) throw notFound('session');
  await ctx.db.transaction(async (tx) => {
    const [before] = await tx.select().from(enrollments).where(enrollmentOf(userId, programId)).for('update');
    if (!before) throw refusal(409, 'not_enrolled', 'Follow this program before marking its sessions.');
    const others = before.completedSessionIds.filter((id) => id !== sessionId);
    const dismissed = done ? [] : await activityIdsFor(tx, userId, [session]);
    await tx
      .update(enrollments)
      .set({
        completedSessionIds: done ? [...others, sessionId] : others,
        dismissedActivityIds: [...new Set([...before.dismissedActivityIds, ...dismissed])],
      })
      .where(enrollmentOf(userId, programId));
  });
  return readProgram(ctx, userId, programId);
}
