import type { ActivityWithShare } from '@charity/rules/contract/activities';
import {
  enrollInProgram,
  getProgram,
  leaveProgram,
  listPrograms,
  markSession,
  restartProgram,
  type FollowedProgram,
} from '@charity/rules/contract/programs';
import { sessionsCompletedBy } from '@charity/rules/programs';
import { useMutation, useQuery, useQueryClient, type Query, type QueryClient } from '@tanstack/react-query';
import { api } from '../services/api';

export const PROGRAMS_KEY = ['programs'] as const;

export function usePrograms() {
  return useQuery({ queryKey: PROGRAMS_KEY, queryFn: () => api(listPrograms) });
}

export function useProgram(id: string) {
  return useQuery({ queryKey: [...PROGRAMS_KEY, id], queryFn: () => api(getProgram, { params: { id } }) });
}

/** So that a pending session turns done as its activity leaves the queue, even if the network then drops. */
export function cacheCompletedSession(client: QueryClient, { activity }: ActivityWithShare): void {
  const programs = { queryKey: PROGRAMS_KEY, predicate: ({ queryKey }: Query) => queryKey.length > 1 };
  client.setQueriesData<FollowedProgram>(programs, (followed) => {
    const [id] = sessionsCompletedBy(followed?.program.sessions ?? [], [activity]);
    if (!id || !followed?.enrollment) return undefined;
    const completedSessionIds = [...followed.enrollment.completedSessionIds, id];
    return { ...followed, enrollment: { ...followed.enrollment, completedSessionIds } };
  });
}

function useProgramChange<Input = void>(id: string, send: (input: Input) => Promise<FollowedProgram>) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: send,
    // In turn, since each reply holds the whole progress and an older one must not land last.
    scope: { id: `program/${id}` },
    onSuccess: async (followed) => {
      await client.cancelQueries({ queryKey: [...PROGRAMS_KEY, id] });
      client.setQueryData([...PROGRAMS_KEY, id], followed);
      void client.invalidateQueries({ queryKey: PROGRAMS_KEY, exact: true });
    },
    // The change may have been made, and only its reply lost.
    onError: () => void client.invalidateQueries({ queryKey: PROGRAMS_KEY }),
  });
}

const ENROLLMENT_CALLS = { enroll: enrollInProgram, restart: restartProgram, leave: leaveProgram };

export function useEnrollmentChange(id: string, action: keyof typeof ENROLLMENT_CALLS) {
  return useProgramChange(id, () => api(ENROLLMENT_CALLS[action], { params: { id } }));
}

export function useMarkSession(id: string) {
  return useProgramChange(id, ({ sessionId, done }: { sessionId: string; done: boolean }) =>
    api(markSession, { params: { id, sessionId }, body: { done } }),
  );
}
