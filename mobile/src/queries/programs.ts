import { enrollInProgram, getProgram, listPrograms } from '@charity/rules/contract/programs';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { showError } from '../components/common/toast';
import { api } from '../services/api';

export function usePrograms() {
  return useQuery({ queryKey: ['programs'], queryFn: () => api(listPrograms) });
}

export function useProgram(id: string) {
  return useQuery({ queryKey: ['programs', id], queryFn: () => api(getProgram, { params: { id } }) });
}

export function useEnroll(id: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => api(enrollInProgram, { params: { id } }),
    onSuccess: (followed) => {
      client.setQueryData(['programs', id], followed);
      void client.invalidateQueries({ queryKey: ['programs'], exact: true });
    },
    onError: showError,
  });
}
