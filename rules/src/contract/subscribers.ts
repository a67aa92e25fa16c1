import { z } from 'zod';
import { currency, decimal } from '../fund/statement';
import { endpoint } from './endpoint';
import { count, cursor, id, publicUser, versioned } from './fields';
import { typedNumber, webAddress } from './fund';
import { byPlan, paidPeriodInput, planPeriod } from './plans';

export const MAX_IMPORT_ROWS = 20_000;
export const MAX_IMPORT_MEGABYTES = 8;
/** A batch holds its members' accounts until it commits, so a long file goes in several. */
export const IMPORT_BATCH_SIZE = 500;

const planSettings = versioned.extend({
  currency,
  plans: byPlan(z.object({ price: decimal.nullable(), paymentLink: z.string().nullable() })),
  linksOnPhones: z.boolean(),
});
export type PlanSettings = z.infer<typeof planSettings>;

export const getPlanSettings = endpoint({
  method: 'GET',
  path: '/admin/api/plan-settings',
  access: 'operator',
  summary: "Each plan's monthly price and payment link",
  response: planSettings,
});

const paymentLink = webAddress(1000).refine((link) => !link.startsWith('http:'), 'Use an https address.');

export const savePlanSettings = endpoint({
  method: 'PUT',
  path: '/admin/api/plan-settings',
  access: 'operator',
  summary: 'Set the prices and payment links; an empty field stays unset',
  body: planSettings.extend({ plans: byPlan(z.object({ price: typedNumber, paymentLink })) }),
  response: planSettings,
});

export const namedMember = publicUser.pick({ id: true, username: true, displayName: true });
export type NamedMember = z.infer<typeof namedMember>;

export const listPaidPeriods = endpoint({
  method: 'GET',
  path: '/admin/api/plan-periods',
  access: 'operator',
  summary: 'Every paid period, latest start first, 50 a page',
  query: z.object({ cursor: cursor.optional() }),
  response: z.object({
    periods: z.array(planPeriod.extend({ member: namedMember })),
    nextCursor: cursor.nullable(),
  }),
});

export const dateOrder = z.enum(['day_first', 'month_first']);
export type DateOrder = z.infer<typeof dateOrder>;

/** Rows are numbered as a spreadsheet shows them. */
const importPreview = z.object({
  /** How the file was read: which column gave what, and any date order taken from its rows. */
  notes: z.array(z.string()),
  hasAmbiguousDates: z.boolean(),
  dateOrder: dateOrder.optional(),
  periods: z.array(planPeriod.omit({ id: true, source: true }).extend({ row: count, member: namedMember })),
  /** Rows that are on record already, or that repeat an earlier row. */
  repeatCount: count,
  problems: z.array(z.object({ row: count, message: z.string() })),
});
export type ImportPreview = z.infer<typeof importPreview>;

export const previewImport = endpoint({
  method: 'POST',
  path: '/admin/api/plan-periods/import-preview',
  access: 'operator',
  summary: 'Read a CSV file of payments and match it to members; nothing is stored',
  body: z.object({ csv: z.string(), dateOrder: dateOrder.optional() }),
  response: importPreview,
});

export const importPeriods = endpoint({
  method: 'POST',
  path: '/admin/api/plan-periods/import',
  access: 'operator',
  summary: "Record a preview's periods, skipping any that is already covered or whose member is gone",
  body: z.object({
    periods: z
      .array(paidPeriodInput.safeExtend({ userId: id }))
      .min(1)
      .max(IMPORT_BATCH_SIZE, `Send at most ${IMPORT_BATCH_SIZE} periods at a time.`),
  }),
  response: z.object({ addedCount: count }),
});
