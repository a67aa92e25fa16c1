import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns';

/** The counters live here, not in memory, so that every server enforces the same limits. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    email: text().primaryKey(),
    codeHash: text().notNull(),
    triesLeft: integer().notNull(),
    /** Codes sent since the last sign-in or quiet day. */
    sentCount: integer().notNull(),
    sentAt: instantColumn().notNull(),
    resendAt: instantColumn().notNull(),
  },
  (table) => [index('sign_in_codes_sent').on(table.sentAt)],
);
