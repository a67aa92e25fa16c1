import { getMonthPage, getTransparency } from '@charity/rules/contract/transparency';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccountId } from '../hooks/useAccountId';
import { api } from '../services/api';
import { isPreview, onPreview } from '../services/preview';
import { noteAnnounced, readAnnounced, type Announced } from '../services/transparency/announced';
import { witnessChain } from '../services/transparency/witness';

export const TRANSPARENCY_KEY = ['transparency'] as const;
export const WITNESS_KEY = [...TRANSPARENCY_KEY, 'statements', 'witness'] as const;
export const ANNOUNCED_KEY = ['announced'] as const;

export function useTransparency() {
  return useQuery({ queryKey: TRANSPARENCY_KEY, queryFn: () => api(getTransparency) });
}

export function useMonthPage(month: string) {
  const client = useQueryClient();
  const isDraft = isPreview(month);
  useEffect(
    () =>
      isDraft ? onPreview((page) => client.setQueryData([...TRANSPARENCY_KEY, month], page)) : undefined,
    [client, isDraft, month],
  );
  return useQuery({
    queryKey: [...TRANSPARENCY_KEY, month],
    queryFn: isDraft ? skipToken : () => api(getMonthPage, { params: { month } }),
    // The list may already show a correction that a page read a moment ago lacks.
    staleTime: 0,
    meta: { persist: !isDraft },
  });
}

/** Asking for it is what makes this device a witness. */
export function useWitness() {
  return useQuery({ queryKey: WITNESS_KEY, queryFn: witnessChain }).data;
}

export function useAnnounced() {
  const accountId = useAccountId();
  const client = useQueryClient();
  const { data } = useQuery({
    queryKey: ANNOUNCED_KEY,
    queryFn: () => readAnnounced(accountId),
    staleTime: Infinity,
    meta: { persist: false },
  });
  return {
    announced: data,
    /** It stays on Home until that is next loaded. */
    markRead: (change: Partial<Announced>) => noteAnnounced(accountId, change),
    dismiss: (change: Partial<Announced>) => {
      client.setQueryData(ANNOUNCED_KEY, { ...data, ...change });
      return noteAnnounced(accountId, change);
    },
  };
}
