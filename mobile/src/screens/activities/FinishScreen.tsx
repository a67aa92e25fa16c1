import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { ActivityFields, checkedDraft, useTitleProblem } from '../../components/activities/ActivityFields';
import { PointsCard } from '../../components/activities/PointsCard';
import { SummaryCard } from '../../components/activities/SummaryCard';
import { useActivityText } from '../../components/activities/useActivityText';
import { WeekSummary } from '../../components/activities/WeekSummary';
import { Button, IconButton } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { Row } from '../../components/common/Stack';
import { showError } from '../../components/common/toast';
import { SessionOutcome } from '../../components/programs/SessionOutcome';
import type { FinishDraft } from '../../hooks/useFinishDraft';
import { useProgress } from '../../hooks/useLocalTotals';
import { useToday } from '../../hooks/useToday';
import { errorMessage } from '../../i18n/errorMessage';
import { progressQuery } from '../../queries/activities';
import { scoringBasisQuery } from '../../queries/points';
import { buzzSuccess } from '../../services/haptics';
import { canResume } from '../../services/recording/recording';
import { editRecording, resumeRecording, saveRecording } from '../../stores/recordingStore';
import type { ScreenProps } from '../../types/navigation';
import { UnstoredNotice } from '../recording/UnstoredNotice';
import { DiscardButton } from './DiscardButton';
import { FinishGate } from './FinishGate';
import { FinishNotices } from './FinishNotices';
import { HowPointsWorkLink } from './HowPointsWorkLink';
import { Outcome } from './Outcome';
import { TrimLink } from './TrimScreen';

type Props = FinishDraft & Pick<ScreenProps<'Finish'>, 'navigation'>;

function Finish({ recording, finished, untrimmed, view, draft, navigation }: Props) {
  const { t } = useTranslation();
  const { activity } = view;
  const text = useActivityText(activity);
  const today = useToday();
  const { progress } = useProgress(view);
  const titleRef = useRef<TextInput>(null);
  const [hasTried, setHasTried] = useState(false);
  // Saving seals the recording, and the buttons must not shift under the thumb.
  const [offersResume] = useState(canResume(recording));
  const titleProblem = useTitleProblem(draft);
  const editTitle = () => titleRef.current?.focus();
  const save = useMutation({
    mutationFn: saveRecording,
    onSuccess: ({ id }) => {
      buzzSuccess();
      navigation.replace('Activity', { id });
    },
  });
  const resume = useMutation({
    mutationFn: resumeRecording,
    onSuccess: () => navigation.replace('Record'),
    onError: showError,
  });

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
      <Row wrap gap="sm">
        {offersResume && (
          <Button
            label={t('activities.finish.resume')}
            accessibilityHint={t('activities.finish.resumeHint')}
            look="secondary"
            size="small"
            disabled={!canResume(recording) || resume.isPending}
            style={{ alignSelf: 'stretch', flexGrow: 1 }}
            onPress={() => resume.mutate()}
          />
        )}
        <Button
          label={t('common.save')}
          icon="checkmark"
          size="large"
          busy={save.isPending}
          disabled={resume.isPending}
          style={{ flexGrow: 4 }}
          onPress={submit}
        />
      </Row>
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
      <UnstoredNotice id={activity.id} />
      <Outcome isUnsaved view={view} />
      <FinishNotices finished={finished} />
      <SessionOutcome training={recording.header.training} activity={finished.upload} />
      <SummaryCard activity={activity} segments={view.segments} mapHeight={160}>
        {!recording.header.sealed && <TrimLink wholeM={untrimmed.distanceM} keptM={activity.distanceM} />}
      </SummaryCard>
      <PointsCard activity={activity} link={<HowPointsWorkLink />} />
      {progress && <WeekSummary progress={progress} today={today} />}
      <Card>
        <ActivityFields
          draft={draft}
          defaultTitle={text.defaultTitle}
          titleRef={titleRef}
          onChange={editRecording}
        />
      </Card>
      <Row wrap gap="md">
        <Button
          label={t('activities.story.title')}
          icon="share-social"
          look="outline"
          style={{ flexGrow: 1 }}
          onPress={() => navigation.navigate('Story', { id: activity.id })}
        />
        <DiscardButton disabled={save.isPending} />
      </Row>
    </Screen>
  );
}

export function FinishScreen({ navigation }: ScreenProps<'Finish'>) {
  // Other runners have moved the totals since this one set off, and another phone may have set a best.
  useQuery({ ...scoringBasisQuery, refetchOnMount: 'always' });
  useQuery({ ...progressQuery, refetchOnMount: 'always' });
  return <FinishGate>{(draft) => <Finish {...draft} navigation={navigation} />}</FinishGate>;
}
