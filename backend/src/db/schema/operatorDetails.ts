import type { OperatorEntry } from '@charity/rules/contract/operatorDetails';
import { integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns';

/** One row for each save, so that the terms of any past day can be found. The highest version holds. */
export const operatorDetails = pgTable('operator_details', {
  version: integer().primaryKey(),
  savedAt: instantColumn().notNull(),
  name: text().notNull(),
  contact: text().notNull(),
  /** Empty where the starting text stands, so that a release can keep that one true. */
  texts: jsonb().$type<OperatorEntry['texts']>().notNull(),
});
