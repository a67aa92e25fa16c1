/** Spread into `useInfiniteQuery` for any endpoint that answers with `nextCursor`. */
export const byCursor = {
  // Not undefined, which the stored cache would bring back as null and send as "null".
  initialPageParam: '',
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor ?? undefined,
};
