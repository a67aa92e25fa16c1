import { useQuery } from '@tanstack/react-query';
import { loadCitySearch } from '../services/reminders/cityList';

export function useCitySearch() {
  return useQuery({
    queryKey: ['cities'],
    queryFn: loadCitySearch,
    // The list ships with the app, so it needs no connection and no place in the stored cache.
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
    meta: { persist: false },
  });
}
