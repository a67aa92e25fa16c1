import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { currentAccountId } from './session';
import { accountKey } from './storage';

// Android reads 2 MB a row and holds 6 MB in all, most of which belongs to runs. A character is up to 3 bytes.
const BUDGET_CHARS = 500_000;
const KEPT_PAGES = 3;

type CachedQuery = PersistedClient['clientState']['queries'][number];

function isPaged(data: unknown): data is { pages: unknown[]; pageParams: unknown[] } {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** A query whose last refresh failed is stored as the data that it still has. */
function storable(query: CachedQuery): CachedQuery {
  const { data } = query.state;
  const kept = isPaged(data)
    ? { pages: data.pages.slice(0, KEPT_PAGES), pageParams: data.pageParams.slice(0, KEPT_PAGES) }
    : data;
  return {
    ...query,
    state: { ...query.state, data: kept, status: 'success', error: null, fetchFailureReason: null },
  };
}

const priority = (query: CachedQuery) =>
  query.meta?.essential ? Number.MAX_SAFE_INTEGER : query.state.dataUpdatedAt;

/** Keeps the queries marked `meta.essential`, then the most recent, within the budget. */
export function serializeCache(client: PersistedClient): string {
  let room = BUDGET_CHARS;
  const queries = [...client.clientState.queries]
    .sort((a, b) => priority(b) - priority(a))
    .map(storable)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export const cacheKey = (accountId: string | null) => accountKey(accountId ?? 'guest', 'cache');

export function cachePersister(accountId: string | null) {
  return createAsyncStoragePersister({
    key: cacheKey(accountId),
    serialize: serializeCache,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, and a late one must not bring back what signing out removed.
      setItem: (key, value) =>
        accountId === currentAccountId() ? AsyncStorage.setItem(key, value) : undefined,
    },
  });
}
