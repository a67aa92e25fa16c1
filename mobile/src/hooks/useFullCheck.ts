import type { Progress } from '@charity/rules/transparency/verifyDonations';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { checkEverything } from '../services/transparency/checkEverything';

/** "Check everything". It stops downloading when it is stopped, and when its screen closes. */
export function useFullCheck(seenHash: string | undefined) {
  const [progress, setProgress] = useState<Progress | null>(null);
  const { mutate, reset, variables, isPending, data, error } = useMutation({
    mutationFn: (stop: AbortController) => checkEverything(stop, { seenHash, onProgress: setProgress }),
    onMutate: () => setProgress(null),
  });
  useEffect(() => () => variables?.abort(), [variables]);
  return {
    start: () => mutate(new AbortController()),
    stop: reset,
    isRunning: isPending,
    progress,
    verdict: data,
    error,
  };
}
