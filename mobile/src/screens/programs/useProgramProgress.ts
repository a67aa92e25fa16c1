import type { FollowedProgram } from '@charity/rules/contract/programs';
import { progressOf, sessionsCompletedBy } from '@charity/rules/programs';
import type { SessionState } from '../../components/programs/SessionRow';
import { useQueue } from '../../hooks/useQueue';
import { uploadsIn } from '../../services/sync/uploadQueue';

/** The server's progress, with this device's unsent activities on top. */
export function useProgramProgress(followed: FollowedProgram | undefined) {
  const queued = [...(useQueue()?.changes.values() ?? [])].filter(({ refusal }) => !refusal);
  const sessions = followed?.program.sessions ?? [];
  const doneIds = followed?.enrollment?.completedSessionIds ?? [];
  const pendingIds = followed?.enrollment ? sessionsCompletedBy(sessions, uploadsIn(queued)) : [];

  function stateOf({ id }: { id: string }): SessionState {
    if (doneIds.includes(id)) return 'done';
    return pendingIds.includes(id) ? 'pending' : 'todo';
  }
  return { ...progressOf(sessions, [...doneIds, ...pendingIds]), stateOf };
}
