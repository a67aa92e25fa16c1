import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { CheerersLine } from '../../components/social/CheerersLine';
import { useCheerers } from '../../queries/feedNews';

/** Who cheered one's own activity. Nothing, until someone has. */
export function ActivityCheers({ activityId }: { activityId: string }) {
  const { t } = useTranslation();
  const users = useCheerers(activityId);
  if (!users?.length) return null;
  return (
    <Card icon="thumbs-up" title={t('social.cheers', { count: users.length })} testID="activity-cheers">
      <CheerersLine users={users} />
    </Card>
  );
}
