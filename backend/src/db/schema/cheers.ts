import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns';
import { activities } from './activities';
import { userColumn } from './users';

export const cheers = pgTable(
  'cheers',
  {
    activityId: uuid()
      .notNull()
      .references(() => activities.id, { onDelete: 'cascade' }),
    userId: userColumn().notNull(),
    createdAt: instantColumn().notNull(),
    /** When the activity's runner first saw it. */
    seenAt: instantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.activityId, table.userId] }),
    index('cheers_user').on(table.userId),
  ],
);
