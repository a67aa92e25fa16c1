import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import { useQueue } from '../../hooks/useQueue';
import { useRecordingStore } from '../../stores/recordingStore';

/** Says so while a finished activity, saved or not, exists only in memory. */
export function UnstoredNotice({ id }: { id: string }) {
  const { t } = useTranslation();
  const isQueued = useQueue()?.unstored.has(id);
  const isUnsaved = useRecordingStore(
    ({ recording }) => recording?.header.id === id && recording.writeFailed,
  );
  if (!isQueued && !isUnsaved) return null;
  return (
    <Notice
      tone="bad"
      title={t('recording.writeFailed.title')}
      message={t(isQueued ? 'recording.writeFailed.queued' : 'recording.writeFailed.unsaved')}
    />
  );
}
