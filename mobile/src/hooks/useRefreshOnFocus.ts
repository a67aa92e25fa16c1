import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Tabs stay mounted, so coming back to one refreshes its stale queries under these keys. */
export function useRefreshOnFocus(...keys: (readonly [string])[]): void {
  const client = useQueryClient();
  const names = keys.join();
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
