import { ApiError } from '@charity/rules/contract/errors';
import { QueryClient, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactNode } from 'react';
import { AccountIdContext } from '../hooks/useAccountId';
import { cachePersister } from '../services/cachePersister';

/** Raise it when a cached reply changes shape: older caches are then fetched afresh. */
const CACHE_VERSION = '1';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A request is always tried, so that being offline is an error which a screen can explain.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: 15_000,
        gcTime: Infinity,
        retry: (failures, error) => failures < 1 && error instanceof ApiError && error.status >= 500,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function OnceRestored({ children }: { children: ReactNode }) {
  return useIsRestoring() ? null : children;
}

/** One cache for each account, kept on the device. Give it the account as its `key`. */
export function AccountCacheProvider({
  accountId,
  children,
}: {
  accountId: string | null;
  children: ReactNode;
}) {
  const [client] = useState(createQueryClient);
  const [persister] = useState(() => cachePersister(accountId));
  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={{
        persister,
        maxAge: Infinity,
        buster: CACHE_VERSION,
        dehydrateOptions: {
          shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.persist !== false,
        },
      }}
      // Whatever came from the device is shown at once, and then checked with the server.
      onSuccess={() => client.invalidateQueries({ refetchType: 'none' })}
    >
      <AccountIdContext value={accountId}>
        <OnceRestored>{children}</OnceRestored>
      </AccountIdContext>
    </PersistQueryClientProvider>
  );
}
