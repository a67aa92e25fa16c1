import { useStore } from 'zustand';
import { queueStore, type Queue } from '../services/sync/queueStorage';
import { useAccountId } from './useAccountId';

/** Undefined for the moment that it takes to read it at launch. */
export function useQueue(): Queue | undefined {
  const accountId = useAccountId();
  return useStore(queueStore, (queues) => queues[accountId]);
}
