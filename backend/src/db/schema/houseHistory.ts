import { pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { houseColumn, instantColumn } from '../columns';
import { userColumn } from './users';

/** The first pick and every change, so that a late upload counts for the House of its day. */
export const houseHistory = pgTable(
  'house_history',
  {
    userId: userColumn().notNull(),
    since: instantColumn().notNull(),
    houseId: houseColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.since] })],
);
