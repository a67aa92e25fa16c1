import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { useQueue } from '../../hooks/useQueue';
import { useOpenActivity } from './useOpenActivity';

/** What the queue cannot solve by itself. A refused activity may be far down the list. */
export function QueueNotices() {
  const { t } = useTranslation();
  const open = useOpenActivity();
  const queue = useQueue();
  if (!queue) return null;
  const refused = [...queue.changes.values()].filter(({ refusal }) => refusal);
  const [first] = refused;
  return (
    <>
      {first && (
        <Notice tone="caution" message={t('activities.sync.refusedCount', { count: refused.length })}>
          <Button
            label={t('activities.sync.seeWhy')}
            look="outline"
            size="small"
            onPress={() => open(first.id)}
          />
        </Notice>
      )}
      {queue.unreadableCount > 0 && (
        <Notice tone="caution" message={t('activities.sync.unreadable', { count: queue.unreadableCount })} />
      )}
    </>
  );
}
