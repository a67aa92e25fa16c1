import type { HouseId } from '@charity/rules/houses';
import { sql, type SQL } from 'drizzle-orm';
import { bigint, index, integer, pgTable, primaryKey, smallint, text } from 'drizzle-orm/pg-core';
import { houseColumn } from '../columns';
import { userColumn } from './users';

// All three tables are written by services/scoring/totals.ts alone, in one transaction with the scores they sum.

/** All of a runner's points, or those earned for one House. */
type Board = 'community' | HouseId;

export const runnerTotals = pgTable(
  'runner_totals',
  {
    userId: userColumn().notNull(),
    month: text().notNull(),
    board: text().$type<Board>().notNull(),
    points: integer().notNull(),
    distanceM: bigint({ mode: 'number' }).notNull(),
    activityCount: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.month, table.board] }),
    index('runner_totals_ranking').on(table.month, table.board, table.points, table.userId),
  ],
);

/**
 * A sum that every runner adds to is spread over this many rows, and each transaction adds to one of them.
 * With a single row, each commit would wait for the one before. Only the sum over the slots means anything.
 */
export const SLOT_COUNT = 8;

export const houseTotals = pgTable(
  'house_totals',
  {
    month: text().notNull(),
    houseId: houseColumn().notNull(),
    slot: smallint().notNull(),
    points: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.month, table.houseId, table.slot] })],
);

/** How many runners with points each band of a board holds, so that a rank is found without counting them all. */
export const rankBands = pgTable(
  'rank_bands',
  {
    month: text().notNull(),
    board: text().$type<Board>().notNull(),
    band: integer().notNull(),
    slot: smallint().notNull(),
    runners: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.month, table.board, table.band, table.slot] })],
);

/** Bands widen as points rise and runners thin out: 5 points wide at 100, 25 at 2,500. */
export const bandOf = (points: SQL) => sql`floor(sqrt(16::float8 * (${points})))::int`;

/** The most points that a band holds. */
export const topOfBand = (band: SQL) => sql`(((${band} + 1) * (${band} + 1) - 1) / 16)`;
