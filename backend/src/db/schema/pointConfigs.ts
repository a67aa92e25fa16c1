import type { PointConfig } from '@charity/rules/scoring/config';
import { jsonb, pgTable } from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns';

/** Each change to the point parameters. The defaults stand before the first. */
export const pointConfigs = pgTable('point_configs', {
  effectiveAt: instantColumn().primaryKey(),
  config: jsonb().$type<PointConfig>().notNull(),
});
