import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns';
import { userColumn } from './users';

export const blocks = pgTable(
  'blocks',
  {
    userId: userColumn().notNull(),
    blockedId: userColumn().notNull(),
    /** The name that the blocker could see at the time. It tells private profiles apart in their list. */
    knownAs: text(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.blockedId] }),
    index('blocks_blocked').on(table.blockedId),
  ],
);
