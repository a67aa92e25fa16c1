import { LANGUAGES } from '@charity/rules/format';
import { z } from 'zod';
import { THEME_CHOICES } from '../theme/ThemeProvider';
import { readStored, writeStored } from './storage';

const KEY = 'preferences/v1';
const preferences = z.object({
  theme: z.enum(THEME_CHOICES),
  language: z.enum(['system', ...LANGUAGES]),
  voice: z.boolean().default(true),
});
export type Preferences = z.infer<typeof preferences>;

export const DEFAULT_PREFERENCES: Preferences = { theme: 'system', language: 'system', voice: true };

export async function readPreferences(): Promise<Preferences> {
  return (await readStored(KEY, preferences)) ?? DEFAULT_PREFERENCES;
}

export const writePreferences = (next: Preferences) => writeStored(KEY, next);
