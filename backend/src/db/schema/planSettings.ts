import type { PlanSettings } from '@charity/rules/contract/subscribers';
import { integer, jsonb, pgTable } from 'drizzle-orm/pg-core';

/** One row for each save; the highest version holds. */
export const planSettings = pgTable('plan_settings', {
  version: integer().primaryKey(),
  values: jsonb().$type<Omit<PlanSettings, 'version'>>().notNull(),
});
