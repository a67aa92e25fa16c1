import { getHealth } from '@charity/rules/contract/server';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { api } from '../services/api';
import { serverClock } from '../services/serverClock';

/** The server's time less the phone's, measured again on each return from the phone's settings. Null if unknown. */
export function useClockOffsetMs(): number | null {
  useQuery({
    queryKey: ['clockOffset'],
    queryFn: () => api(getHealth),
    staleTime: 0,
    meta: { persist: false },
  });
  return useStore(serverClock, ({ offsetMs }) => offsetMs);
}
