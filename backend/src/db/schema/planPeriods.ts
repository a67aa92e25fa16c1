import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns';
import { userColumn } from './users';

/** A plan holds from `startsAt` up to, but not including, `endsAt`. Where periods overlap, Solidaire wins. */
export const planPeriods = pgTable(
  'plan_periods',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userColumn().notNull(),
    plan: text({ enum: ['essentiel', 'solidaire'] }).notNull(),
    /** Only `paid` periods, which an operator records, count as money. */
    source: text({ enum: ['sandbox', 'paid'] }).notNull(),
    startsAt: instantColumn().notNull(),
    endsAt: instantColumn().notNull(),
    /** True on a user's latest sandbox purchase, until it is cancelled. */
    renews: boolean().notNull().default(false),
    /** The operator's own record of a payment. */
    reference: text().notNull().default(''),
  },
  (table) => [index('plan_periods_user').on(table.userId, table.endsAt)],
);
