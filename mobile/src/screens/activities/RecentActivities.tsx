import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityRow } from '../../components/activities/ActivityRow';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card, Divider } from '../../components/common/Card';
import { IconDisc } from '../../components/common/Icon';
import { Section } from '../../components/common/Section';
import { Skeleton } from '../../components/common/Skeleton';
import { Row } from '../../components/common/Stack';
import { useHistory } from '../../hooks/useActivities';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { errorMessage } from '../../i18n/errorMessage';
import { ACTIVITIES_KEY } from '../../queries/activities';
import { QueueNotices } from './QueueNotices';
import { useOpenActivity } from './useOpenActivity';

const ROW_COUNT = 3;

function Rows() {
  const { t } = useTranslation();
  const open = useOpenActivity();
  const { query, activities } = useHistory();
  if (activities.length > 0) {
    return (
      <Card flush>
        {activities.slice(0, ROW_COUNT).map((activity, index) => (
          <Fragment key={activity.id}>
            {index > 0 && <Divider />}
            <ActivityRow dated activity={activity} onOpen={open} />
          </Fragment>
        ))}
      </Card>
    );
  }
  if (!query.data && !query.error) return <Skeleton heights={[92]} />;
  return (
    <Card>
      <Row gap="md">
        <IconDisc name={query.data ? 'footsteps' : 'cloud-offline-outline'} tone="muted" />
        <AppText tone="muted" style={{ flex: 1 }}>
          {query.data ? t('activities.history.empty') : errorMessage(query.error)}
        </AppText>
      </Row>
    </Card>
  );
}

export function RecentActivities() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useRefreshOnFocus(ACTIVITIES_KEY);
  const link = (
    <Button
      label={t('common.seeAll')}
      look="text"
      size="small"
      style={{ paddingRight: 0 }}
      onPress={() => navigation.navigate('History')}
    />
  );
  return (
    <Section title={t('activities.history.recent')} action={link}>
      <QueueNotices />
      <Rows />
    </Section>
  );
}
