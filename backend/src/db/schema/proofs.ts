import type { ProofMediaType } from '@charity/rules/contract/proofFiles';
import { boolean, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { bytesColumn, instantColumn } from '../columns';

/** Keyed by content, so that taking a proof down reaches every payment that cites it. */
export const proofs = pgTable('proofs', {
  sha256: text().primaryKey(),
  mediaType: text().$type<ProofMediaType>().notNull(),
  sizeBytes: integer().notNull(),
  uploadedAt: instantColumn().notNull(),
  isPublished: boolean().notNull().default(false),
  /** A draft's proof that release 1.0 stored with its hidden data. It cannot be published as it is. */
  needsCleaning: boolean().notNull().default(false),
  takenDown: jsonb().$type<{ note: string; takenDownAt: string }>(),
});

/** A proof's content, in pieces so that no query, reader or backup holds a whole file. None once taken down. */
export const proofChunks = pgTable(
  'proof_chunks',
  {
    sha256: text()
      .notNull()
      .references(() => proofs.sha256, { onDelete: 'cascade' }),
    offsetBytes: integer().notNull(),
    bytes: bytesColumn().notNull(),
  },
  (table) => [primaryKey({ name: 'proof_chunks_pkey', columns: [table.sha256, table.offsetBytes] })],
);
