import { getFeatures } from '@charity/rules/contract/server';
import { useQuery } from '@tanstack/react-query';
import { api } from '../services/api';

/** Undefined until the server has answered once. */
export function useFeatures() {
  return useQuery({ queryKey: ['features'], queryFn: () => api(getFeatures), staleTime: 600_000 }).data;
}
