import type { InfiniteData } from '@tanstack/react-query';

/** Pages cached by release 1.0 have none. */
interface Dated {
  loadedAtMs?: number;
}

export const dated = <Page extends object>(page: Page): Page & Dated => ({ ...page, loadedAtMs: Date.now() });

/** A list is as old as its first page. The query's own time moves on with each further page. */
export const loadedAtMs = (query: { data?: InfiniteData<Dated>; dataUpdatedAt: number }) =>
  query.data?.pages[0]?.loadedAtMs ?? query.dataUpdatedAt;
