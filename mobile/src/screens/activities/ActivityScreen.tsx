import { ApiError, type ErrorReply } from '@charity/rules/contract/errors';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PointsCard } from '../../components/activities/PointsCard';
import { splitsOf } from '../../components/activities/splits';
import { SplitsCard } from '../../components/activities/SplitsCard';
import { SummaryCard } from '../../components/activities/SummaryCard';
import { useActivityText } from '../../components/activities/useActivityText';
import { AppText } from '../../components/common/AppText';
import { Button, IconButton } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { Column } from '../../components/common/Stack';
import { showError } from '../../components/common/toast';
import { useAccountId } from '../../hooks/useAccountId';
import { useActivity, type ActivityView } from '../../hooks/useActivities';
import { useQueue } from '../../hooks/useQueue';
import { errorMessage } from '../../i18n/errorMessage';
import { retryRefused, sendNow } from '../../services/sync/uploadQueue';
import type { ScreenProps } from '../../types/navigation';
import { UnstoredNotice } from '../recording/UnstoredNotice';
import { ActivityCheers } from '../social/ActivityCheers';
import { DeleteDialog, EditDialog } from './ActivityDialogs';
import { ActivityGate } from './ActivityGate';
import { ExportGpxButton } from './ExportGpxButton';
import { HowPointsWorkLink } from './HowPointsWorkLink';
import { Outcome } from './Outcome';

function Refusal({ id, refusal }: { id: string; refusal: ErrorReply }) {
  const { t } = useTranslation();
  const accountId = useAccountId();
  return (
    <Notice
      tone="bad"
      title={t('activities.sync.refusedTitle')}
      message={errorMessage(new ApiError(400, refusal))}
    >
      <AppText variant="small">{t('activities.sync.refusedHint')}</AppText>
      <Button
        label={t('common.retry')}
        look="outline"
        size="small"
        onPress={() => void retryRefused(accountId, id).catch(showError)}
      />
    </Notice>
  );
}

interface DetailProps {
  view: ActivityView;
  onRefresh: () => Promise<unknown>;
  onDelete: () => void;
}

function Detail({ view, onRefresh, onDelete }: DetailProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activity, segments, splitSeconds } = view;
  const text = useActivityText(activity);
  const [editing, setEditing] = useState(false);
  const isOnServer = !useQueue()?.changes.get(activity.id)?.upload;
  const splits = splitSeconds && splitsOf(splitSeconds, activity.distanceM, activity.movingSeconds);
  return (
    <Screen
      title={t('activities.detail.title')}
      onRefresh={activity.isPending ? () => Promise.resolve(sendNow()) : onRefresh}
      right={
        <IconButton
          icon="create-outline"
          label={t('activities.detail.edit')}
          onPress={() => setEditing(true)}
        />
      }
      footer={
        <Button
          label={t('activities.story.title')}
          icon="share-social"
          onPress={() => navigation.navigate('Story', { id: activity.id })}
        />
      }
    >
      <Column>
        <AppText role="heading" variant="title">
          {text.title}
        </AppText>
        <AppText variant="small" tone="faint">
          {text.dateTime}
        </AppText>
      </Column>
      <UnstoredNotice id={activity.id} />
      {activity.refusal && <Refusal id={activity.id} refusal={activity.refusal} />}
      <SummaryCard activity={activity} segments={segments} mapHeight={240} />
      {isOnServer && <ActivityCheers activityId={activity.id} />}
      <Outcome view={view} />
      <PointsCard activity={activity} link={<HowPointsWorkLink />} />
      {!splits && <Notice icon="cloud-offline-outline" message={t('activities.detail.partial')} />}
      {splits && splits.length > 0 && <SplitsCard splits={splits} />}
      {isOnServer && segments.length > 0 && <ExportGpxButton activity={activity} />}
      <Button label={t('activities.detail.delete')} icon="trash-outline" look="danger" onPress={onDelete} />
      {editing && <EditDialog activity={activity} onClose={() => setEditing(false)} />}
    </Screen>
  );
}

export function ActivityScreen({ route }: ScreenProps<'Activity'>) {
  const { t } = useTranslation();
  const query = useActivity(route.params.id);
  // Held while it is being deleted, so that the screen does not empty as it slides away.
  const [deleting, setDeleting] = useState<ActivityView>();
  return (
    <>
      <ActivityGate title={t('activities.detail.title')} query={{ ...query, data: deleting ?? query.data }}>
        {(view) => <Detail view={view} onRefresh={query.refetch} onDelete={() => setDeleting(view)} />}
      </ActivityGate>
      {deleting && <DeleteDialog activity={deleting.activity} onClose={() => setDeleting(undefined)} />}
    </>
  );
}
