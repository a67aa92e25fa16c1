import type { FundSettings } from '@charity/rules/contract/fund';
import type { Draft, Terms } from '@charity/rules/fund/draft';
import type { PartnerProfile } from '@charity/rules/fund/partnerProfile';
import type { Partner } from '@charity/rules/fund/statement';
import type { HouseId } from '@charity/rules/houses';
import { integer, jsonb, pgTable, text, unique } from 'drizzle-orm/pg-core';

/** Release 1.0 stored no pledge and no descriptions. */
type StoredSettings = Omit<FundSettings, 'version' | 'partners' | 'pledges'> &
  Partial<Pick<FundSettings, 'pledges'>> & { partners: Record<HouseId, Partner | PartnerProfile | null> };

/** One row for each save; the highest version holds. */
export const fundSettings = pgTable('fund_settings', {
  version: integer().primaryKey(),
  values: jsonb().$type<StoredSettings>().notNull(),
});

/** The treasurer's side of a month. Nothing public is ever read from here. */
export const fundMonths = pgTable('fund_months', {
  month: text().primaryKey(),
  version: integer().notNull(),
  stage: text({ enum: ['open', 'closed', 'published', 'revising'] }).notNull(),
  draft: jsonb().$type<Draft>().notNull(),
  /** Null while the month is open. */
  terms: jsonb().$type<Terms>(),
  /** What the latest statement was made from: a discarded revision goes back to it. */
  lastPublished: jsonb().$type<{ version: number; draft: Draft; terms: Terms }>(),
});

export type FundMonthRow = typeof fundMonths.$inferSelect;

/** Rows are only ever added. */
export const statements = pgTable(
  'statements',
  {
    sequence: integer().primaryKey(),
    month: text().notNull(),
    revision: integer().notNull(),
    /** Text rather than jsonb, which would not keep the bytes that `hash` covers. */
    text: text().notNull(),
    hash: text().notNull(),
  },
  (table) => [unique('statements_revision').on(table.month, table.revision)],
);
