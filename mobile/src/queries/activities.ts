import { getActivity, listActivities } from '@charity/rules/contract/activities';
import { ApiError } from '@charity/rules/contract/errors';
import { getProgress } from '@charity/rules/contract/progress';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { api } from '../services/api';
import { byCursor } from './paging';

export const ACTIVITIES_KEY = ['activities'] as const;

export const historyQuery = infiniteQueryOptions({
  queryKey: [...ACTIVITIES_KEY, 'history'],
  queryFn: ({ pageParam }) => api(listActivities, { query: { cursor: pageParam } }),
  meta: { essential: true },
  ...byCursor,
});

export const progressQuery = queryOptions({
  queryKey: [...ACTIVITIES_KEY, 'progress'],
  queryFn: () => api(getProgress),
  meta: { essential: true },
});

/** A link with a malformed id is refused as a bad request. */
const NO_SUCH_ACTIVITY = [400, 404, 410];

/** Null for an activity that is gone, so that the answer replaces a cached copy. */
export const activityQuery = (id: string) =>
  queryOptions({
    queryKey: [...ACTIVITIES_KEY, 'detail', id],
    queryFn: () =>
      api(getActivity, { params: { id } }).catch((error: unknown) => {
        if (error instanceof ApiError && NO_SUCH_ACTIVITY.includes(error.status)) return null;
        throw error;
      }),
  });
