import type { ReplyOf } from '@charity/rules/contract/endpoint';
import { cheerActivity, getFeed, type FeedItem } from '@charity/rules/contract/feed';
import { useInfiniteQuery, useMutation, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { showError } from '../components/common/toast';
import { api } from '../services/api';
import { tick } from '../services/haptics';
import { byCursor } from './paging';

export const FEED_KEY = ['feed'] as const;

export function useFeed() {
  return useInfiniteQuery({
    queryKey: FEED_KEY,
    queryFn: ({ pageParam }) => api(getFeed, { query: { cursor: pageParam } }),
    ...byCursor,
  });
}

/** The cheer shows at once, and is taken back if the server does not get it. */
export function useCheer(): (item: FeedItem) => void {
  const client = useQueryClient();
  const show = (id: string, { cheerCount, cheered }: ReplyOf<typeof cheerActivity>) =>
    client.setQueryData<InfiniteData<ReplyOf<typeof getFeed>>>(
      FEED_KEY,
      (feed) =>
        feed && {
          ...feed,
          pages: feed.pages.map((page) => ({
            ...page,
            items: page.items.map((item) => (item.id === id ? { ...item, cheerCount, cheered } : item)),
          })),
        },
      // A cheer does not make the rest of the feed any fresher.
      { updatedAt: client.getQueryState(FEED_KEY)?.dataUpdatedAt },
    );
  const { mutate } = useMutation({
    mutationFn: ({ id }: FeedItem) => api(cheerActivity, { params: { id } }),
    onMutate: async ({ id, cheerCount }) => {
      // A refresh that began before the cheer would undo it on screen.
      await client.cancelQueries({ queryKey: FEED_KEY });
      show(id, { cheerCount: cheerCount + 1, cheered: true });
    },
    onSuccess: (cheers, { id }) => show(id, cheers),
    onError: (error, before) => {
      show(before.id, before);
      showError(error);
    },
  });
  return (item) => {
    if (item.cheered) return;
    tick();
    mutate(item);
  };
}
