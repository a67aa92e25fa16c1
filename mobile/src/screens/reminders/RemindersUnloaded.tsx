import { ErrorState } from '../../components/common/EmptyState';
import { Skeleton } from '../../components/common/Skeleton';
import { useAccountId } from '../../hooks/useAccountId';
import { loadReminders, useReminderStore } from '../../stores/reminderStore';

/** Stands in until the settings have been read from the device. */
export function RemindersUnloaded() {
  const accountId = useAccountId();
  const loadError = useReminderStore((state) => state.loadError);
  if (!loadError) return <Skeleton heights={[160, 280, 160]} />;
  return <ErrorState error={loadError} onRetry={() => loadReminders(accountId)} />;
}
