import type { EditableProgram, ProgramEdit } from '@charity/rules/contract/programs';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Context, Operator } from '../../core/context';
import { invalid, notFound, refusal } from '../../core/refusals';
import { CATALOGUE } from '../../data/programs/catalogue';
import { enrollments, programs } from '../../db/schema/programs';
import type { Db } from '../../db/types';
import { recordAudit } from '../operators/audit';

/**
 * Adds the programs that are missing, and corrects those that no operator has edited. Sessions keep their ids,
 * and so everyone's progress. It is one statement, so servers may start together.
 */
export async function installPrograms(db: Db): Promise<void> {
  await db
    .insert(programs)
    .values(CATALOGUE.map((program, position) => ({ ...program, position })))
    .onConflictDoUpdate({
      target: programs.id,
      set: {
        title: sql`excluded.title`,
        description: sql`excluded.description`,
        level: sql`excluded.level`,
        weeks: sql`excluded.weeks`,
        sessions: sql`excluded.sessions`,
      },
      setWhere: eq(programs.version, 0),
    });
}

const selectEditable = (db: Db) =>
  db
    .select({
      ...getTableColumns(programs),
      enrolledCount: db.$count(enrollments, eq(enrollments.programId, programs.id)),
    })
    .from(programs);

export function readEditablePrograms({ db }: Context): Promise<EditableProgram[]> {
  return selectEditable(db).orderBy(programs.position);
}

export function saveProgram(
  { db, clock }: Context,
  operator: Operator,
  programId: string,
  edit: ProgramEdit,
): Promise<EditableProgram> {
  return db.transaction(async (tx) => {
    const [before] = await selectEditable(tx).where(eq(programs.id, programId)).for('no key update');
    if (!before) throw notFound('program');
    if (before.version !== edit.version) {
      throw refusal(409, 'program_changed', 'Someone else has saved this program. Reload it and edit again.');
    }
    const knownIds = new Set(before.sessions.map(({ id }) => id));
    const sessions = edit.sessions
      .map(({ id, ...session }, index) => {
        if (id && !knownIds.has(id))
          throw invalid(`sessions.${index}.id`, 'This program has no such session.');
        return { ...session, id: id ?? randomUUID(), programId };
      })
      .sort((a, b) => a.week - b.week || a.day - b.day);
    const weeks = Math.max(...sessions.map(({ week }) => week));
    const after = { ...edit, sessions, weeks, version: edit.version + 1 };
    await tx.update(programs).set(after).where(eq(programs.id, programId));
    await recordAudit(tx, {
      operator,
      at: clock.now(),
      action: 'program_edited',
      subject: programId,
      details: {
        version: after.version,
        sessionsBefore: before.sessions.length,
        sessionsAfter: sessions.length,
      },
    });
    return { ...before, ...after };
  });
}
