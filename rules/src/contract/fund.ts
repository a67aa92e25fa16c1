import { z } from 'zod';
import { change } from '../fund/changes';
import { blocker, draft, terms } from '../fund/draft';
import { partnerProfile } from '../fund/partnerProfile';
import { MAX_PLEDGE_DAYS, pledges } from '../fund/pledge';
import { byHouse, currency, decimal, figures, sha256Hex, statedProof } from '../fund/statement';
import { HOUSE_IDS } from '../houses';
import { withoutInvisibles } from '../invisibles';
import { endpoint } from './endpoint';
import { count, houseId, id, month, text, versioned } from './fields';
import { publicText } from './publicText';
import { publishedPage, takeDown } from './transparency';

export const MAX_PROOFS_PER_PAYMENT = 10;
export const MAX_PAYMENTS_PER_MONTH = 40;

/** As a person typed it. Forms and the server both read it with `parseAmount` or `parsePercent`. */
export const typedNumber = z.string().max(40, 'This number is too long.');
export const webAddress = (maxLength: number) =>
  z
    .string()
    .overwrite(withoutInvisibles)
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .transform((typed) => (typed === '' || typed.includes('://') ? typed : `https://${typed}`))
    .pipe(
      z.union([z.literal(''), z.httpUrl({ normalize: true })], 'Enter a web address, such as example.org.'),
    );

export const typedPartner = z.object({
  name: publicText(0, 100),
  website: webAddress(200).pipe(publicText(0, 2000)),
  registrationNumber: publicText(0, 60).default(''),
  description: z.object({ en: publicText(0, 300), fr: publicText(0, 300) }).default({ en: '', fr: '' }),
});

const PLEDGE_RANGE = `Use a number of days from 1 to ${MAX_PLEDGE_DAYS}.`;
export const pledgeDays = z.int(PLEDGE_RANGE).min(1, PLEDGE_RANGE).max(MAX_PLEDGE_DAYS, PLEDGE_RANGE);

const params = z.object({ month });

export const fundSettings = versioned.extend({
  currency,
  baseSharePct: decimal.nullable(),
  solidaireExtraPct: decimal.nullable(),
  directAmount: decimal.nullable(),
  partners: byHouse(partnerProfile.nullable()),
  pledges,
});
export type FundSettings = z.infer<typeof fundSettings>;

export const getFundSettings = endpoint({
  method: 'GET',
  path: '/admin/api/fund/settings',
  access: 'operator',
  summary: 'Rates, the direct amount, partner charities and the pledge',
  response: fundSettings,
});

export const saveFundSettings = endpoint({
  method: 'PUT',
  path: '/admin/api/fund/settings',
  access: 'operator',
  summary: 'Change the settings for months not closed yet; an empty field stays unset',
  body: versioned.extend({
    currency,
    baseSharePct: typedNumber,
    solidaireExtraPct: typedNumber,
    directAmount: typedNumber,
    partners: byHouse(typedPartner),
    /** Null withdraws the pledge; left out, it stands. */
    publishWithinDays: pledgeDays.nullish(),
  }),
  response: fundSettings,
});

/** "running" has not ended in UTC; "revising" is published, with a correction or a late payment in draft. */
const monthState = z.enum(['running', 'open', 'closed', 'published', 'revising']);
export type MonthState = z.infer<typeof monthState>;

export const listFundMonths = endpoint({
  method: 'GET',
  path: '/admin/api/fund/months',
  access: 'operator',
  summary: 'Every month since the service began, newest first',
  response: z.object({
    months: z.array(
      z.object({
        month,
        state: monthState,
        published: z.object({ revision: count, currency, paid: decimal, shortfall: decimal }).nullable(),
        /** Under the pledge, for a month that has ended and is not published. */
        deadline: z.object({ dueOn: z.iso.date(), isLate: z.boolean() }).nullable(),
      }),
    ),
  }),
});

export const fundMonth = versioned.extend({
  month,
  state: monthState,
  currency,
  draft,
  /** Live until the month is closed, and null while a setting is missing. */
  terms: terms.nullable(),
  /** What the draft leads to; null without terms or revenue. */
  figures: figures.nullable(),
  /** What blocks the next step: closing while the month is open, publishing after that. */
  blockers: z.array(blocker),
  /** While revising, what differs from the published revision. */
  changes: z.array(change),
  published: publishedPage.nullable(),
  /** The proofs of all its published revisions, earlier ones included. */
  publishedProofs: z.array(statedProof.extend({ houseId, takenDown: takeDown.nullable() })),
});
export type FundMonth = z.infer<typeof fundMonth>;

export const MONTH_PATH = '/admin/api/fund/months/:month';
const monthCall = { access: 'operator', params, response: fundMonth } as const;

export const getFundMonth = endpoint({
  ...monthCall,
  method: 'GET',
  path: MONTH_PATH,
  summary: "A month's draft",
});

export const saveRevenue = endpoint({
  ...monthCall,
  method: 'PUT',
  path: `${MONTH_PATH}/revenue`,
  summary: 'Enter revenue, in an open month or a correction',
  body: versioned.extend({ revenueAmount: typedNumber, solidaireRevenueAmount: typedNumber }),
});

export const closeMonth = endpoint({
  ...monthCall,
  method: 'POST',
  path: `${MONTH_PATH}/close`,
  summary: 'Freeze points, rates, partners and subscriber counts (409 figures_changed)',
  /** Live figures move without a new version, so the caller also names the `terms` that it showed. */
  body: versioned.extend({ seen: terms.optional() }),
});

export const reopenMonth = endpoint({
  ...monthCall,
  method: 'POST',
  path: `${MONTH_PATH}/reopen`,
  summary: 'Unfreeze a month that is not published; its payments are kept',
  body: versioned,
});

export const savePayment = endpoint({
  ...monthCall,
  method: 'PUT',
  path: `${MONTH_PATH}/payments/:id`,
  summary: 'Record or edit a payment, under an id that the client makes up',
  params: params.extend({ id }),
  body: versioned.extend({
    /** It may not replace another payment (409 payment_exists), and the same call repeated records it once. */
    isNew: z.boolean().optional(),
    houseId,
    partner: publicText(1, 100),
    amount: typedNumber,
    paidOn: z.iso.date('Enter the date of the payment.'),
    reference: publicText(1, 100),
    purpose: publicText(0, 200).default(''),
    note: publicText(0, 300).default(''),
    proofs: z
      .array(z.object({ sha256: sha256Hex, fileName: text(0, 255) }))
      .max(MAX_PROOFS_PER_PAYMENT, `Attach at most ${MAX_PROOFS_PER_PAYMENT} proofs.`),
  }),
});

export const removePayment = endpoint({
  ...monthCall,
  method: 'POST',
  path: `${MONTH_PATH}/payments/:id/remove`,
  summary: 'Take a payment out of the draft',
  params: params.extend({ id }),
  body: versioned,
});

export const saveNotes = endpoint({
  ...monthCall,
  method: 'PATCH',
  path: `${MONTH_PATH}/notes`,
  summary: 'Set the public reasons, and whether revenue and rates are shown; fields left out are kept',
  body: versioned.extend({
    showRevenue: z.boolean().optional(),
    differenceReasons: byHouse(publicText(0, 500)).partial().optional(),
    reason: publicText(0, 500).optional(),
  }),
});

export const previewMonth = endpoint({
  ...monthCall,
  method: 'GET',
  path: `${MONTH_PATH}/preview`,
  summary: 'The public page that publishing now would give',
  response: publishedPage,
});

export const publishMonth = endpoint({
  ...monthCall,
  method: 'POST',
  path: `${MONTH_PATH}/publish`,
  summary: 'Add the draft to the chain of statements; the same call repeated publishes once',
  body: versioned,
});

export const startRevision = endpoint({
  ...monthCall,
  method: 'POST',
  path: `${MONTH_PATH}/revision`,
  summary: 'Draft a correction or a late payment for a published month',
  body: versioned.extend({
    kind: z.enum(['correction', 'late_payment']),
    /** For a month closed with a wrong rate or partner. Its points and subscriber counts stay frozen. */
    useCurrentRates: z.boolean().optional(),
    useCurrentPartners: z.array(houseId).max(HOUSE_IDS.length).optional(),
    /** Stands for both, as release 1.0 sent them. */
    useCurrentSettings: z.boolean().optional(),
  }),
});

export const discardRevision = endpoint({
  ...monthCall,
  method: 'POST',
  path: `${MONTH_PATH}/revision/discard`,
  summary: 'Drop the draft of a correction or a late payment',
  body: versioned,
});
