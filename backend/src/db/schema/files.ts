import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytesColumn, instantColumn } from '../columns';
import { userColumn } from './users';

/** Avatars and proofs live in the database, so one backup holds everything and servers share no disk. */
export const files = pgTable(
  'files',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Set for an avatar. A proof has no owner and outlives whoever uploaded it. */
    ownerId: userColumn(),
    contentType: text().notNull(),
    sha256: text().notNull(),
    sizeBytes: integer().notNull(),
    bytes: bytesColumn().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index('files_owner').on(table.ownerId)],
);
