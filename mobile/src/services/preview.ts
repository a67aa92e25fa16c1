import type { PublishedPage } from '@charity/rules/contract/transparency';

/** Only the web build is framed by the back office. */
export const isPreview = (_month: string): boolean => false;

export function onPreview(_listener: (page: PublishedPage) => void): () => void {
  return () => undefined;
}
