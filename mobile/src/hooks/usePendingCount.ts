import { useQueue } from './useQueue';

/** How many of this account's activities have changes that the server has not taken yet. */
export function usePendingCount(): number {
  return useQueue()?.changes.size ?? 0;
}
