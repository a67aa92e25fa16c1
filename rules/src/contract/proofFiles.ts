import type { Language } from '../format';
import { ApiError } from './errors';

export const MAX_PROOF_MEGABYTES = 20;
export const MAX_PROOF_BYTES = MAX_PROOF_MEGABYTES * 1024 * 1024;

export const PROOF_MEDIA_TYPES = ['application/pdf', 'image/png', 'image/jpeg', 'image/webp'] as const;
export type ProofMediaType = (typeof PROOF_MEDIA_TYPES)[number];

export function proofTooLarge(): ApiError {
  return new ApiError(413, {
    code: 'too_large',
    message: `This file is larger than ${MAX_PROOF_MEGABYTES} MB. Scan it at a lower resolution, or split it in two.`,
  });
}

interface ViewerOptions {
  /** The proof's path on this server. */
  file: string;
  language: Language;
  /** Left out, the viewer follows the system. */
  theme?: 'light' | 'dark';
}

/** The page that draws a proof, for the app's web view, its web build and the back office alike. */
export function proofViewerPath({ file, language, theme }: ViewerOptions): string {
  return `/admin/viewer.html?file=${encodeURIComponent(file)}&lang=${language}${theme ? `&theme=${theme}` : ''}`;
}
