import type { ProofMediaType } from '@charity/rules/contract/proofFiles';
import { boolean, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { bytesColumn, instantColumn } from '../columns';

/** Keyed by content, so that taking a proof down reaches every payment that cites it. */
export const proofs = pgTable('proofs', {
  sha256: text().primaryKey(),
  mediaType: text().$type<ProofMediaType>().notNull(),
  sizeBytes: integer().notNull(),
  /** Null once taken down. */
  bytes: bytesColumn(),
  uploadedAt: instantColumn().notNull(),
  isPublished: boolean().notNull().default(false),
  takenDown: jsonb().$type<{ note: string; takenDownAt: string }>(),
});
