import type { ReplyOf } from '@charity/rules/contract/endpoint';
import { cheerActivity, getFeed, type FeedItem } from '@charity/rules/contract/feed';
import { useInfiniteQuery, useMutation, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useState } from 'react';
import { showError } from '../components/common/toast';
import { api } from '../services/api';
import { tick } from '../services/haptics';
import { dated } from './pageAge';
import { byCursor } from './paging';

export const FEED_KEY = ['feed'] as const;

/** A cheer shows at once, over whatever a refresh under way brings, and is taken back if it does not arrive. */
export function useFeed() {
  const client = useQueryClient();
  const query = useInfiniteQuery({
    queryKey: FEED_KEY,
    queryFn: async ({ pageParam }) => dated(await api(getFeed, { query: { cursor: pageParam } })),
    ...byCursor,
  });
  const [cheeredIds, setCheeredIds] = useState<string[]>([]);
  const { mutate } = useMutation({
    mutationFn: (id: string) => api(cheerActivity, { params: { id } }),
    onSuccess: (cheers, id) =>
      client.setQueryData<InfiniteData<ReplyOf<typeof getFeed>>>(
        FEED_KEY,
        (feed) =>
          feed && {
            ...feed,
            pages: feed.pages.map((page) => ({
              ...page,
              items: page.items.map((item) => (item.id === id ? { ...item, ...cheers } : item)),
            })),
          },
        // A cheer does not make the rest of the feed any fresher.
        { updatedAt: client.getQueryState(FEED_KEY)?.dataUpdatedAt },
      ),
    onError: (error, id) => {
      setCheeredIds((ids) => ids.filter((other) => other !== id));
      showError(error);
    },
  });

  const withOwnCheer = (item: FeedItem) =>
    !item.cheered && cheeredIds.includes(item.id)
      ? { ...item, cheered: true, cheerCount: item.cheerCount + 1 }
      : item;

  function cheer({ id, cheered }: FeedItem): void {
    if (cheered) return;
    tick();
    setCheeredIds((ids) => [...ids, id]);
    mutate(id);
  }

  return { query, items: query.data?.pages.flatMap(({ items }) => items.map(withOwnCheer)), cheer };
}
