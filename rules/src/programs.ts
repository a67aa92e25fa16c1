import type { TrainingSession } from './contract/programs';

/** Rest days are not counted, nor are completed sessions that an edit has since removed. */
export function progressOf(sessions: TrainingSession[], completedIds: string[]) {
  const runs = sessions.filter(({ kind }) => kind !== 'rest');
  const isCompleted = ({ id }: TrainingSession) => completedIds.includes(id);
  return {
    completed: runs.filter(isCompleted).length,
    total: runs.length,
    /** What follows the latest completed session, so that skipping one holds no one back. */
    next: runs[runs.map(isCompleted).lastIndexOf(true) + 1],
  };
}
