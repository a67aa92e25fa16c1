import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { userColumn } from './users';

export const appleAccounts = pgTable(
  'apple_accounts',
  {
    /** Apple's `sub`: the one identifier that never changes. */
    subject: text().primaryKey(),
    userId: userColumn().notNull(),
    /** Kept only to be revoked when the account is deleted; useless without the operator's Apple key. */
    refreshToken: text(),
  },
  (table) => [index('apple_accounts_user').on(table.userId)],
);
