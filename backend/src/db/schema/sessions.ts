import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns';
import { userColumn } from './users';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: userColumn().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);
