import { training } from '@charity/rules/cues/training';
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
import { UnreadableRecording } from './UnreadableRecording';

/** Apart from the header, which need not be redrawn with every fix. */
function Body({ params }: { params: unknown }) {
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
  return recording ? (
    <LiveRecording recording={recording} />
  ) : (
    <BeforeStart training={training.safeParse(params).data} />
  );
}

/** Leaving this screen does not stop the recording; Home leads back to it. */
export function RecordScreen({ navigation, route }: ScreenProps<'Record'>) {
  const { t } = useTranslation();
  const type = useRecordingStore(({ recording }) => recording?.header.type);
  const finished = useRecordingStore(({ recording }) => Boolean(recording?.finished));
  const focused = useIsFocused();

  useEffect(() => {
    if (finished && focused) navigation.replace('Finish');
  }, [finished, focused, navigation]);

  return (
    <Screen bare title={type ? t(`common.types.${type}`) : t('recording.title')}>
      {!finished && <Body params={route.params} />}
    </Screen>
  );
}
