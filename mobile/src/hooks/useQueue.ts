import { useSyncExternalStore } from 'react';
import { loadedQueue, onQueueChange, type Queue } from '../services/sync/queueStorage';
import { useAccountId } from './useAccountId';

/** Undefined for the moment that it takes to read it at launch. */
export function useQueue(): Queue | undefined {
  const accountId = useAccountId();
  return useSyncExternalStore(onQueueChange, () => loadedQueue(accountId));
}
