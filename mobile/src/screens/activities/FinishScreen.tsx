import type { ActivityType } from '@charity/rules/contract/activities';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { ActivityFields, checkedDraft, useTitleProblem } from '../../components/activities/ActivityFields';
import { SummaryCard } from '../../components/activities/SummaryCard';
import { useActivityText } from '../../components/activities/useActivityText';
import { Button, IconButton } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ConfirmDialog } from '../../components/common/Dialog';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { useGoBack } from '../../components/common/ScreenHeader';
import { Skeleton } from '../../components/common/Skeleton';
import { Row } from '../../components/common/Stack';
import { useFinishDraft, type FinishDraft } from '../../hooks/useFinishDraft';
import { errorMessage } from '../../i18n/errorMessage';
import { scoringBasisQuery } from '../../queries/points';
import { buzzSuccess } from '../../services/haptics';
import { discardRecording, saveRecording, useRecordingStore } from '../../stores/recordingStore';
import { SPACE } from '../../theme/tokens';
import type { ScreenProps } from '../../types/navigation';
import { Outcome } from './Outcome';

function Suggestion({ type, onAccept }: { type: Exclude<ActivityType, 'run'>; onAccept: () => void }) {
  const { t } = useTranslation();
  return (
    <Notice icon="bulb-outline" message={t(`activities.finish.suggest.${type}`)}>
      <Button
        label={t(`activities.finish.accept.${type}`)}
        look="outline"
        size="small"
        style={{ marginTop: SPACE.xs }}
        onPress={onAccept}
      />
    </Notice>
  );
}

interface SummaryProps {
  finished: FinishDraft;
  onSaved: (id: string) => void;
  onDiscarded: () => void;
  onStory: (id: string) => void;
}

function Summary({ finished, onSaved, onDiscarded, onStory }: SummaryProps) {
  const { t } = useTranslation();
  const { view, draft, setDraft, suggestedType } = finished;
  const { activity } = view;
  const text = useActivityText(activity);
  const titleRef = useRef<TextInput>(null);
  const [confirming, setConfirming] = useState(false);
  const [hasTried, setHasTried] = useState(false);
  const titleProblem = useTitleProblem(draft);
  const save = useMutation({ mutationFn: saveRecording, onSuccess: ({ id }) => onSaved(id) });
  const discard = useMutation({ mutationFn: discardRecording, onSuccess: onDiscarded });
  const editTitle = () => titleRef.current?.focus();

  function submit() {
    const checked = checkedDraft(draft);
    setHasTried(!checked);
    if (checked) save.mutate(checked);
    else editTitle();
  }

  const footer = (
    <>
      {/* The field and its own message may have been scrolled away. */}
      {hasTried && titleProblem && (
        <Notice tone="bad" title={t('activities.form.title')} message={titleProblem} />
      )}
      {save.error && (
        <Notice tone="bad" title={t('activities.finish.saveFailed')} message={errorMessage(save.error)} />
      )}
      <Button label={t('common.save')} icon="checkmark" size="large" busy={save.isPending} onPress={submit} />
    </>
  );
  return (
    <Screen
      title={text.title}
      subtitle={text.dateTime}
      right={
        <IconButton icon="create-outline" label={t('activities.finish.editTitle')} onPress={editTitle} />
      }
      footer={footer}
    >
      <SummaryCard activity={activity} segments={view.segments} mapHeight={160} />
      {suggestedType && suggestedType !== 'run' && suggestedType !== draft.type && (
        <Suggestion type={suggestedType} onAccept={() => setDraft({ ...draft, type: suggestedType })} />
      )}
      <Outcome view={view} />
      <Card>
        <ActivityFields
          draft={draft}
          defaultTitle={text.defaultTitle}
          titleRef={titleRef}
          onChange={setDraft}
        />
      </Card>
      <Row wrap gap="md">
        <Button
          label={t('activities.story.title')}
          icon="share-social"
          look="outline"
          style={{ flexGrow: 1 }}
          onPress={() => onStory(activity.id)}
        />
        <Button
          label={t('activities.finish.discard')}
          look="danger"
          disabled={save.isPending}
          style={{ flexGrow: 1 }}
          onPress={() => setConfirming(true)}
        />
      </Row>
      {confirming && (
        <ConfirmDialog
          danger
          title={t('activities.finish.discardTitle')}
          message={t('activities.finish.discardMessage')}
          confirmLabel={t('activities.finish.discardConfirm')}
          cancelLabel={t('activities.finish.keep')}
          busy={discard.isPending}
          onConfirm={() => discard.mutate()}
          onClose={() => setConfirming(false)}
        >
          {discard.error && <Notice tone="bad" message={errorMessage(discard.error)} />}
        </ConfirmDialog>
      )}
    </Screen>
  );
}

export function FinishScreen({ navigation }: ScreenProps<'Finish'>) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const finished = useFinishDraft();
  const isLoading = useRecordingStore(({ status }) => status === 'loading');
  // Other runners have moved the totals since this one set off.
  useQuery({ ...scoringBasisQuery, refetchOnMount: 'always' });

  if (!finished) {
    return (
      <Screen title={t('activities.detail.title')}>
        {isLoading ? (
          <Skeleton heights={[320, 200]} />
        ) : (
          <EmptyState icon="flag-outline" title={t('activities.finish.nothing')}>
            <Button label={t('common.close')} look="secondary" onPress={goBack} />
          </EmptyState>
        )}
      </Screen>
    );
  }
  return (
    <Summary
      finished={finished}
      onSaved={(id) => {
        buzzSuccess();
        navigation.replace('Activity', { id });
      }}
      onDiscarded={goBack}
      onStory={(id) => navigation.navigate('Story', { id })}
    />
  );
}
