import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Tabs stay mounted, so coming back to one refreshes its stale queries, named by the first part of their keys. */
export function useRefreshOnFocus(...resources: string[]): void {
  const client = useQueryClient();
  const names = resources.join();
  useFocusEffect(
    useCallback(() => {
      for (const name of names.split(',')) {
        void client.refetchQueries(
          { queryKey: [name], stale: true, type: 'active' },
          { cancelRefetch: false },
        );
      }
    }, [client, names]),
  );
}
