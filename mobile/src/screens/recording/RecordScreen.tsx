import { training as trainingParams, type Training } from '@charity/rules/cues/training';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { useRecordingStore } from '../../stores/recordingStore';
import type { ScreenProps } from '../../types/navigation';
import { BeforeStart } from './BeforeStart';
import { LiveRecording } from './LiveRecording';
import { SessionConflict } from './SessionConflict';
import { UnreadableRecording } from './UnreadableRecording';

/** Apart from the header, which need not be redrawn with every fix. */
function Body({ training }: { training?: Training }) {
  const { t } = useTranslation();
  const { status, recording } = useRecordingStore();
  if (status === 'loading') return <ActivityIndicator aria-label={t('common.loading')} style={{ flex: 1 }} />;
  if (status === 'unreadable') return <UnreadableRecording />;
  if (status === 'elsewhere') {
    return (
      <EmptyState
        icon="browsers-outline"
        title={t('recording.elsewhere.title')}
        message={t('recording.elsewhere.message')}
      />
    );
  }
  return recording ? <LiveRecording recording={recording} /> : <BeforeStart training={training} />;
}

/** Leaving this screen does not stop the recording; Home leads back to it. */
export function RecordScreen({ navigation, route }: ScreenProps<'Record'>) {
  const { t } = useTranslation();
  const type = useRecordingStore(({ recording }) => recording?.header.type);
  const finished = useRecordingStore(({ recording }) => Boolean(recording?.finished));
  const training = trainingParams.safeParse(route.params).data;
  const conflict = useRecordingStore(
    ({ recording }) =>
      !!training && !!recording && recording.header.training?.sessionId !== training.sessionId,
  );
  const focused = useIsFocused();

  useEffect(() => {
    if (finished && focused && !conflict) navigation.replace('Finish');
  }, [finished, focused, conflict, navigation]);

  if (training && conflict) {
    return (
      <Screen title={training.sessionLabel ?? t('recording.title')}>
        <SessionConflict training={training} />
      </Screen>
    );
  }
  return (
    <Screen bare title={type ? t(`common.types.${type}`) : t('recording.title')}>
      {!finished && <Body training={training} />}
    </Screen>
  );
}
