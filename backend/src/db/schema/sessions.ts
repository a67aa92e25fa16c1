import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns';
import { userColumn } from './users';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: userColumn().notNull(),
    createdAt: instantColumn().notNull(),
    /** The default dates the sessions of release 1.0 from the upgrade, since their use was not recorded. */
    lastUsedAt: instantColumn().notNull().defaultNow(),
    /** Opened with the store reviewer's code, and so good only while that sign-in is switched on. */
    isReviewer: boolean().notNull().default(false),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

/** The tokens of deleted accounts, tied to no one, so that a phone which still holds one learns to clear itself. */
export const deletedAccountTokens = pgTable('deleted_account_tokens', { tokenHash: text().primaryKey() });
