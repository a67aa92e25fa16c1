import type { ProgramLevel, TrainingSession, Translated } from '@charity/rules/contract/programs';
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns';
import { userColumn } from './users';

export const programs = pgTable('programs', {
  id: text().primaryKey(),
  position: integer().notNull(),
  /** Rises with each edit, so that two operators cannot overwrite each other. At 0 it follows the catalogue. */
  version: integer().notNull().default(0),
  title: jsonb().$type<Translated>().notNull(),
  description: jsonb().$type<Translated>().notNull(),
  level: text().$type<ProgramLevel>().notNull(),
  weeks: integer().notNull(),
  sessions: jsonb().$type<TrainingSession[]>().notNull(),
});

export const enrollments = pgTable(
  'enrollments',
  {
    userId: userColumn().notNull(),
    programId: text()
      .notNull()
      .references(() => programs.id),
    startedAt: instantColumn().notNull(),
    /** Marked done by the runner, or by release 1.0; activities complete others. It may name sessions that are gone. */
    completedSessionIds: text().array().notNull().default([]),
    /** Activities that no longer complete their session, since it was marked not done or the program restarted. */
    dismissedActivityIds: uuid().array().notNull().default([]),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.programId] }),
    index('enrollments_program').on(table.programId),
  ],
);
