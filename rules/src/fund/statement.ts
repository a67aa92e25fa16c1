import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { count, houseId, month } from '../contract/fields';
import { PROOF_MEDIA_TYPES } from '../contract/proofFiles';
import { perHouse } from '../houses';
import { CURRENCIES } from './money';

export const currency = z.enum(CURRENCIES);
export const decimal = z.string().regex(/^\d+(\.\d+)?$/);
export const sha256Hex = z.string().regex(/^[0-9a-f]{64}$/);
export const byHouse = <T extends z.ZodType>(value: T) => z.object(perHouse(() => value));

/** A proof is known by its content. Its file name stays private, since names often carry personal details. */
export const statedProof = z.object({
  sha256: sha256Hex,
  mediaType: z.enum(PROOF_MEDIA_TYPES),
  sizeBytes: count,
});
export type StatedProof = z.infer<typeof statedProof>;

export const statedPayment = z.object({
  id: z.string(),
  houseId,
  partner: z.string(),
  amount: decimal,
  paidOn: z.iso.date(),
  reference: z.string(),
  /** What the donation was for. */
  purpose: z.string().optional(),
  /** Why the receipt shows another amount, say: a bank fee, or another currency. */
  note: z.string().optional(),
  proofs: z.array(statedProof),
});
export type StatedPayment = z.infer<typeof statedPayment>;

export const partner = z.object({
  name: z.string(),
  website: z.string().nullable(),
  registrationNumber: z.string().optional(),
});
export type Partner = z.infer<typeof partner>;

/** The operator's own figures. Unless shown they are absent, so that not even a hash can be guessed against. */
const revenue = z.object({
  revenueAmount: decimal,
  solidaireRevenueAmount: decimal,
  baseSharePct: decimal,
  solidaireExtraPct: decimal,
  directAmount: decimal,
  subscribers: byHouse(count),
});

export const figures = z.object({
  currency,
  revenue: revenue.nullable(),
  poolAmount: decimal,
  points: byHouse(count),
  perHouse: byHouse(decimal),
  solidaireDirect: byHouse(decimal),
  partners: byHouse(partner),
  payments: z.array(statedPayment),
  /** Why paid is not what was owed; null where they are equal. */
  differenceReasons: byHouse(z.string().nullable()),
});
export type Figures = z.infer<typeof figures>;

export const revisionKind = z.enum(['original', 'correction', 'late_payment']);

/**
 * Statements are hashed as they stand, so a reader that drops a field it does not know would report a forgery. A new
 * field therefore needs a new format, and a statement takes the lowest one that holds it.
 */
export function formatFor({ payments, partners }: Figures): Statement['format'] {
  const hasDetails =
    payments.some(({ purpose, note }) => purpose ?? note) ||
    Object.values(partners).some(({ registrationNumber }) => registrationNumber);
  return hasDetails ? 2 : 1;
}

export const statement = figures.extend({
  format: z.literal([1, 2]),
  /** The place in the one chain that runs through all months, from 1. */
  sequence: z.int().min(1),
  previousHash: sha256Hex.nullable(),
  month,
  revision: z.int().min(1),
  kind: revisionKind,
  reason: z.string().nullable(),
  publishedAt: z.iso.datetime(),
});
export type Statement = z.infer<typeof statement>;

function withSortedKeys(_key: string, value: unknown): unknown {
  if (value === null || typeof value !== 'object' || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** Canonical JSON as in RFC 8785: sorted keys, no spaces. Fields that are no part of a statement are left out. */
export function statementText(source: Statement): string {
  return JSON.stringify(statement.parse(source), withSortedKeys);
}

export function hashOf(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)));
}
