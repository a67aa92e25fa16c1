import { id } from '@charity/rules/contract/fields';
import type { AuditEntry } from '@charity/rules/contract/operators';
import { formatKm } from '@charity/rules/format';
import { eq, inArray, sql } from 'drizzle-orm';
import { activities } from '../../db/schema/activities';
import { auditLog } from '../../db/schema/auditLog';
import { programs } from '../../db/schema/programs';
import { users } from '../../db/schema/users';
import type { Db } from '../../db/types';

type Names = Pick<AuditEntry, 'subjectName' | 'runner'>;

const runner = { id: users.id, displayName: users.displayName };

/** A proof has a name only in the payments that cite it, and the log keeps every one of those. */
async function proofNames(db: Db, subjects: string[]) {
  if (subjects.length === 0) return [];
  const { rows } = await db.execute<{ sha256: string; fileName: string }>(sql`
    select proof->>'sha256' as sha256, proof->>'fileName' as "fileName"
    from ${auditLog}, jsonb_path_query(${auditLog.details}, '$.after.proofs[*]') proof
    where ${auditLog.action} = 'payment_saved' and proof->>'sha256' in ${subjects}
    order by ${auditLog.id}`);
  return rows;
}

/** The log stores ids alone, so that deleting an account removes its names. They are looked up as it is read. */
export async function nameSubjects(db: Db, subjects: string[]): Promise<(subject: string) => Names> {
  const ids = subjects.filter((subject) => id.safeParse(subject).success);
  const members = await db.select(runner).from(users).where(inArray(users.id, ids));
  const runs = await db
    .select({
      id: activities.id,
      type: activities.type,
      distanceM: activities.distanceM,
      startedAt: activities.startedAt,
      runner,
    })
    .from(activities)
    .innerJoin(users, eq(users.id, activities.userId))
    .where(inArray(activities.id, ids));
  const titles = await db
    .select({ id: programs.id, title: programs.title })
    .from(programs)
    .where(inArray(programs.id, subjects));

  const names = new Map<string, Partial<Names>>();
  for (const member of members) names.set(member.id, { runner: member });
  for (const program of titles) names.set(program.id, { subjectName: program.title.en });
  for (const proof of await proofNames(db, subjects))
    names.set(proof.sha256, { subjectName: proof.fileName });
  for (const run of runs) {
    const subjectName = `${formatKm(run.distanceM, 'en')} km ${run.type} of ${run.startedAt.toISOString().slice(0, 10)}`;
    names.set(run.id, { subjectName, runner: run.runner });
  }
  return (subject) => ({ subjectName: null, runner: null, ...names.get(subject) });
}
