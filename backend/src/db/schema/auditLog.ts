import { integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns';

export const auditLog = pgTable('audit_log', {
  id: integer().primaryKey().generatedByDefaultAsIdentity(),
  at: instantColumn().notNull(),
  /** The address rather than a reference, so that an entry outlives the operator's account. */
  operatorEmail: text().notNull(),
  action: text().notNull(),
  subject: text().notNull(),
  details: jsonb().$type<Record<string, unknown>>().notNull(),
});
