import { z } from 'zod';
import { change } from '../fund/changes';
import { partnerProfile } from '../fund/partnerProfile';
import { pledges } from '../fund/pledge';
import { byHouse, decimal, sha256Hex, statedPayment, statedProof, statement } from '../fund/statement';
import { endpoint } from './endpoint';
import { month } from './fields';
import { houseTotal } from './leaderboards';

export const takeDown = z.object({ note: z.string(), takenDownAt: z.iso.datetime() });
export type TakeDown = z.infer<typeof takeDown>;

const takenDownProof = takeDown.extend({ sha256: sha256Hex });
export type TakenDownProof = z.infer<typeof takenDownProof>;

const publicProof = statedProof.extend({
  /** A path on the server. It answers 410 once the proof is taken down. */
  url: z.string(),
  takenDown: takeDown.nullable(),
});
export type PublicProof = z.infer<typeof publicProof>;

const publicPayment = statedPayment.extend({ proofs: z.array(publicProof) });
export type PublicPayment = z.infer<typeof publicPayment>;

/** A month's latest statement, with its hash and the addresses of its proofs. */
const publishedMonth = statement.extend({
  hash: sha256Hex,
  /** What was paid, which is not always what was owed. */
  totalDonated: decimal,
  payments: z.array(publicPayment),
});
export type PublishedMonth = z.infer<typeof publishedMonth>;

export const getTransparency = endpoint({
  method: 'GET',
  path: '/transparency',
  access: 'public',
  summary: 'Every published month, newest first, with the ended months that are not published',
  response: z.object({
    months: z.array(publishedMonth),
    unpublishedMonths: z.array(month),
    /** Its page gives shares only: there is no money to speak of until a month has ended. */
    currentMonth: month,
    // A reply that release 1.0 cached on a phone has none of the following.
    partners: byHouse(partnerProfile.nullable()).optional(),
    pledges: pledges.optional(),
    /** By month. The pledge is judged on this, whatever corrections came later. */
    firstPublishedAt: z.record(z.string(), z.iso.datetime()).optional(),
  }),
});
export type Overview = z.infer<typeof getTransparency.response>;

export const chainLink = statement
  .pick({ sequence: true, month: true, revision: true })
  .extend({ hash: sha256Hex });
export type ChainLink = z.infer<typeof chainLink>;

export const revision = chainLink.extend({
  ...statement.pick({ kind: true, reason: true, publishedAt: true }).shape,
  changes: z.array(change),
});
export type Revision = z.infer<typeof revision>;

export const publishedPage = z.object({
  state: z.literal('published'),
  month,
  latest: publishedMonth,
  /** Newest first, down to the original. */
  revisions: z.array(revision),
  /** From any revision: the note outlasts a correction that replaces the file. */
  takenDown: z.array(takenDownProof),
});
export type PublishedPage = z.infer<typeof publishedPage>;

const monthPage = z.discriminatedUnion('state', [
  publishedPage,
  z.object({ state: z.literal('current'), month, houses: z.array(houseTotal) }),
  z.object({ state: z.literal('unpublished'), month }),
]);
export type MonthPage = z.infer<typeof monthPage>;

export const getMonthPage = endpoint({
  method: 'GET',
  path: '/transparency/:month',
  access: 'public',
  summary: "A month's latest statement and its corrections",
  params: z.object({ month }),
  response: monthPage,
});

export const getChain = endpoint({
  method: 'GET',
  path: '/transparency/statements',
  access: 'public',
  summary: 'Every statement ever published, oldest first, and the proofs that were taken down',
  response: z.object({
    statements: z.array(chainLink),
    takenDown: z.array(takenDownProof),
  }),
});

export const proofQuery = z.object({ download: z.literal('1').optional() });

// These four answer with a file. Build their addresses with `requestFor(endpoint, input).url`.

export const getStatement = endpoint({
  method: 'GET',
  path: '/transparency/statements/:sequence',
  access: 'public',
  summary: 'A statement, as the exact bytes that its hash covers',
  params: z.object({ sequence: z.coerce.number<number>().int().min(1).max(1_000_000) }),
  response: z.unknown(),
});

export const getProof = endpoint({
  method: 'GET',
  path: '/transparency/proofs/:sha256',
  access: 'public',
  summary: 'A published proof file',
  params: z.object({ sha256: sha256Hex }),
  query: proofQuery,
  response: z.unknown(),
});

export const downloadCsv = endpoint({
  method: 'GET',
  path: '/transparency/donations.csv',
  access: 'public',
  summary: 'What was owed and each payment, for one month or for all, as a spreadsheet',
  query: z.object({ month: month.optional() }),
  response: z.unknown(),
});

export const downloadJson = endpoint({
  method: 'GET',
  path: '/transparency/donations.json',
  access: 'public',
  summary: 'Every statement with its hash, for one month or for all',
  query: z.object({ month: month.optional() }),
  response: z.unknown(),
});

/** The back office frames this page of the web build, and answers its `PREVIEW_READY` with a `previewMessage`. */
export const PREVIEW_PATH = '/app/transparency/preview';
export const PREVIEW_READY = { type: 'preview-ready' } as const;
export const previewMessage = z.object({ type: z.literal('preview'), month: publishedPage });
