import { enrollInProgram, getProgram, listPrograms } from '@charity/rules/contract/programs';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { showError } from '../components/common/toast';
import { api } from '../services/api';

export const PROGRAMS_KEY = ['programs'] as const;

export function usePrograms() {
  return useQuery({ queryKey: PROGRAMS_KEY, queryFn: () => api(listPrograms) });
}

export function useProgram(id: string) {
  return useQuery({ queryKey: [...PROGRAMS_KEY, id], queryFn: () => api(getProgram, { params: { id } }) });
}

export function useEnroll(id: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => api(enrollInProgram, { params: { id } }),
    onSuccess: (followed) => {
      client.setQueryData([...PROGRAMS_KEY, id], followed);
      void client.invalidateQueries({ queryKey: PROGRAMS_KEY, exact: true });
    },
    onError: showError,
  });
}
