import { z } from 'zod';
import type { Language } from '../format';
import { partner } from './statement';

/** A partner as it is presented today. What it does is no part of a statement, so it can be reworded at any time. */
export const partnerProfile = partner.extend({ description: z.object({ en: z.string(), fr: z.string() }) });
export type PartnerProfile = z.infer<typeof partnerProfile>;

/** In the other language if the operator wrote only that one, and empty if neither. */
export const descriptionIn = ({ description }: PartnerProfile, language: Language): string =>
  description[language] || description.en || description.fr;
