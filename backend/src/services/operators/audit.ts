import type { ReplyOf } from '@charity/rules/contract/endpoint';
import type { listAuditLog } from '@charity/rules/contract/operators';
import { desc, lt } from 'drizzle-orm';
import type { Context, Operator } from '../../core/context';
import { auditLog } from '../../db/schema/auditLog';
import type { Db } from '../../db/types';
import { nameSubjects } from './auditNames';

const PAGE_SIZE = 50;

interface AuditEntry {
  operator: Operator;
  at: Date;
  /** In snake_case and the past tense, such as `month_published`. */
  action: string;
  /** What it was done to: a month or an id. Never a member's name or email, which deletion must remove. */
  subject: string;
  details?: Record<string, unknown>;
}

/** Call it with the transaction that makes the change, so that neither is stored without the other. */
export async function recordAudit(tx: Db, { operator, details = {}, ...entry }: AuditEntry): Promise<void> {
  await tx.insert(auditLog).values({ ...entry, details, operatorEmail: operator.email });
}

export async function readAuditLog({ db }: Context, cursor?: string): Promise<ReplyOf<typeof listAuditLog>> {
  const rows = await db
    .select()
    .from(auditLog)
    .where(cursor ? lt(auditLog.id, Number(cursor)) : undefined)
    .orderBy(desc(auditLog.id))
    .limit(PAGE_SIZE + 1);
  const namesOf = await nameSubjects(
    db,
    rows.map(({ subject }) => subject),
  );
  const entries = rows
    .slice(0, PAGE_SIZE)
    .map((row) => ({ ...row, ...namesOf(row.subject), at: row.at.toISOString() }));
  return { entries, nextCursor: rows.length > PAGE_SIZE ? String(entries.at(-1)?.id) : null };
}
