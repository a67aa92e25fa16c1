import { z } from 'zod';
import { LANGUAGES } from '../format';
import { endpoint } from './endpoint';
import { text, versioned } from './fields';

export const legalPage = z.enum(['privacy', 'terms']);
export type LegalPage = z.infer<typeof legalPage>;

const eachText = <T extends z.ZodType>(value: T) => z.record(legalPage, z.record(z.enum(LANGUAGES), value));

export const operatorEntry = z.object({
  name: text(1, 100),
  /** An email or postal address, as the public should see it. */
  contact: text(1, 300),
  /** Markdown. An empty one stands for the starting text. */
  texts: eachText(text(0, 40_000)),
});
export type OperatorEntry = z.infer<typeof operatorEntry>;

const operatorDetails = versioned.extend({
  name: z.string(),
  contact: z.string(),
  texts: eachText(z.string()),
  /** Which texts are still the model-written ones that come with the software. */
  isStartingText: eachText(z.boolean()),
});
export type OperatorDetails = z.infer<typeof operatorDetails>;

export const getOperatorDetails = endpoint({
  method: 'GET',
  path: '/admin/api/operator',
  access: 'operator',
  summary: "The operator's name and contact, and the privacy and terms texts",
  response: operatorDetails,
});

export const saveOperatorDetails = endpoint({
  method: 'PUT',
  path: '/admin/api/operator',
  access: 'operator',
  summary: 'Replace them; they are public at once (409 stale_version)',
  body: operatorEntry.extend(versioned.shape),
  response: operatorDetails,
});
