import {
  acceptFriend,
  declineFriend,
  listFriends,
  removeFriend,
  requestFriend,
  searchRunners,
} from '@charity/rules/contract/friends';
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { showError } from '../components/common/toast';
import { api } from '../services/api';
import { FEED_KEY } from './feed';

export const FRIENDS_KEY = ['friends'] as const;

const CHANGES = {
  request: requestFriend,
  accept: acceptFriend,
  decline: declineFriend,
  remove: removeFriend,
};

export function useFriends() {
  return useQuery({ queryKey: FRIENDS_KEY, queryFn: () => api(listFriends) });
}

export function useRunnerSearch(username: string) {
  return useQuery({
    queryKey: [...FRIENDS_KEY, 'search', username],
    queryFn: () => api(searchRunners, { query: { username } }),
    enabled: username !== '',
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useFriendChange(userId: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (change: keyof typeof CHANGES) => api(CHANGES[change], { params: { id: userId } }),
    onError: showError,
    // A refusal also means that the lists are out of date. The row stays busy until they are fresh.
    onSettled: () => {
      void client.invalidateQueries({ queryKey: FEED_KEY });
      return client.invalidateQueries({ queryKey: FRIENDS_KEY });
    },
  });
}
