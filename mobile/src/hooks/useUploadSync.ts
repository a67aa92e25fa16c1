import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { showError } from '../components/common/toast';
import { cacheAnswer, refreshAfterSync } from '../queries/activityCache';
import { scoringBasisQuery } from '../queries/points';
import { startSync } from '../services/sync/syncLoop';
import { useAccountId } from './useAccountId';

export function useUploadSync(): void {
  const accountId = useAccountId();
  const client = useQueryClient();
  // Kept fresh from launch on, so that it is at hand when a run ends out of reach of the network.
  useQuery(scoringBasisQuery);
  useEffect(
    () =>
      startSync(accountId, {
        onAnswer: (id, saved) => cacheAnswer(client, id, saved),
        onSynced: () => refreshAfterSync(client),
        onError: showError,
      }),
    [accountId, client],
  );
}
