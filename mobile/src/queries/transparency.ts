import { getMonthPage, getTransparency } from '@charity/rules/contract/transparency';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../services/api';
import { isPreview, onPreview } from '../services/preview';

export const TRANSPARENCY_KEY = ['transparency'] as const;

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
