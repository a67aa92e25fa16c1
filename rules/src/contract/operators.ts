import { z } from 'zod';
import { endpoint } from './endpoint';
import { count, cursor, instant, publicUser, text } from './fields';
import { me } from './me';

export const findUsers = endpoint({
  method: 'GET',
  path: '/admin/api/users',
  access: 'operator',
  summary:
    'Up to 20 accounts, by id, payment reference, whole email address, the start of a username or part of a display name',
  query: z.object({ search: text(1, 254) }),
  response: z.object({ users: z.array(me) }),
});

export const auditEntry = z.object({
  id: count,
  at: instant,
  operatorEmail: z.string(),
  /** In snake_case and the past tense, such as `month_published`. */
  action: z.string(),
  /** What it was done to: a month or an id. */
  subject: z.string(),
  /** Today's name of the program, proof or activity that `subject` identifies. */
  subjectName: z.string().nullable(),
  /** The member whom it concerns, while the account exists. */
  runner: publicUser.pick({ id: true, displayName: true }).nullable(),
  details: z.record(z.string(), z.unknown()),
});
export type AuditEntry = z.infer<typeof auditEntry>;

export const listAuditLog = endpoint({
  method: 'GET',
  path: '/admin/api/audit-log',
  access: 'operator',
  summary: 'What operators have changed, newest first, 50 a page',
  query: z.object({ cursor: cursor.regex(/^\d{1,9}$/, 'Use the cursor of the previous page.').optional() }),
  response: z.object({ entries: z.array(auditEntry), nextCursor: cursor.nullable() }),
});
