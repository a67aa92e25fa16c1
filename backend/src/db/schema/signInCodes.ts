import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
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

/** One for each email sent. Asking for another leaves it standing, since the asker may be a stranger. */
export const longSignInCodes = pgTable(
  'long_sign_in_codes',
  {
    email: text()
      .notNull()
      .references(() => signInCodes.email, { onDelete: 'cascade' }),
    codeHash: text().notNull(),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.email, table.codeHash] })],
);
