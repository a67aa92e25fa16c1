import { getNews, listCheers, markCheersSeen } from '@charity/rules/contract/feed';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from '../services/api';
import { useMe } from './me';

export const NEWS_KEY = ['news'] as const;

/** There are no push messages, so the app asks while it is open. */
const ASK_EVERY_MS = 120_000;

export function useNews() {
  const { suspensionReason } = useMe();
  const { data, dataUpdatedAt } = useQuery({
    queryKey: NEWS_KEY,
    queryFn: () => api(getNews),
    refetchInterval: ASK_EVERY_MS,
    enabled: !suspensionReason,
  });
  return data && !suspensionReason ? { ...data, dataUpdatedAt } : undefined;
}

/** New cheers and unanswered requests, for the Feed tab. Undefined when there are none. */
export function useFeedBadge(): number | undefined {
  const news = useNews();
  return (news && news.newCheerCount + news.requestCount) || undefined;
}

export function useMarkCheersSeen() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (upTo: string) => api(markCheersSeen, { body: { upTo } }),
    onSuccess: () => client.invalidateQueries({ queryKey: NEWS_KEY }),
  });
}

export const useCheerers = (id: string) =>
  useQuery({ queryKey: [...NEWS_KEY, id], queryFn: () => api(listCheers, { params: { id } }) }).data?.users;
