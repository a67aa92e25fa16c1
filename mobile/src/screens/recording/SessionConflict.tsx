import type { Training } from '@charity/rules/cues/training';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { showError } from '../../components/common/toast';
import { useFormat } from '../../i18n/useFormat';
import { canResume } from '../../services/recording/recording';
import { editRecording, finishRecording, useRecordingStore } from '../../stores/recordingStore';

/** A training session was asked for while another activity is unsaved. */
export function SessionConflict({ training }: { training: Training }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { recording } = useRecordingStore();
  if (!recording) return null;
  // Finish opens on top, so that the session is still here afterwards.
  const finishFirst = () => void finishRecording().then(() => navigation.navigate('Finish'), showError);
  return (
    <EmptyState
      icon="pause-circle-outline"
      title={t('recording.conflict.title')}
      message={t('recording.conflict.message', {
        distance: format.distance(recording.reading.distanceM),
        when: format.dateTime(recording.header.startedAt),
      })}
    >
      <Button label={t('recording.conflict.finishFirst')} onPress={finishFirst} />
      {canResume(recording) && (
        <Button
          label={t('recording.conflict.join')}
          look="secondary"
          onPress={() => editRecording({ training })}
        />
      )}
    </EmptyState>
  );
}
