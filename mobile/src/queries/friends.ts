import type { InputOf } from '@charity/rules/contract/endpoint';
import {
  acceptFriend,
  blockRunner,
  declineFriend,
  listFriends,
  removeFriend,
  requestFriend,
  searchRunners,
  unblockRunner,
} from '@charity/rules/contract/friends';
import { reportRunner } from '@charity/rules/contract/moderation';
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from '../services/api';
import { FEED_KEY } from './feed';
import { NEWS_KEY } from './feedNews';
import { LEADERBOARDS_KEY } from './leaderboards';

export const FRIENDS_KEY = ['friends'] as const;

const CHANGES = {
  request: requestFriend,
  accept: acceptFriend,
  decline: declineFriend,
  remove: removeFriend,
  block: blockRunner,
  unblock: unblockRunner,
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

export function useFriendChange(userId: string, onError?: (error: Error) => void) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (change: keyof typeof CHANGES) => api(CHANGES[change], { params: { id: userId } }),
    onError,
    // A refusal also means that the lists are out of date. The row stays busy until they are fresh.
    onSettled: () => {
      for (const queryKey of [FEED_KEY, NEWS_KEY, LEADERBOARDS_KEY])
        void client.invalidateQueries({ queryKey });
      return client.invalidateQueries({ queryKey: FRIENDS_KEY });
    },
  });
}

export const useReportRunner = (id: string) =>
  useMutation({
    mutationFn: (body: InputOf<typeof reportRunner>['body']) => api(reportRunner, { params: { id }, body }),
  });
