import type { ReportReason } from '@charity/rules/contract/moderation';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns';
import { activities } from './activities';
import { userColumn } from './users';

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: userColumn().notNull(),
    reportedId: userColumn().notNull(),
    activityId: uuid().references(() => activities.id, { onDelete: 'set null' }),
    reason: text().$type<ReportReason>().notNull(),
    note: text().notNull(),
    createdAt: instantColumn().notNull(),
    closedAt: instantColumn(),
  },
  (table) => [
    index('reports_reporter').on(table.reporterId, table.createdAt),
    index('reports_reported').on(table.reportedId),
    index('reports_activity').on(table.activityId),
    index('reports_created').on(table.createdAt, table.id),
  ],
);
