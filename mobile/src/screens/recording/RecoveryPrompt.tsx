import { formatElapsed } from '@charity/rules/format';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Dialog } from '../../components/common/Dialog';
import { StatRow } from '../../components/common/StatRow';
import { showError } from '../../components/common/toast';
import { useFormat } from '../../i18n/useFormat';
import { canResume } from '../../services/recording/recording';
import { finishRecording, resumeRecording, useRecordingStore } from '../../stores/recordingStore';

const STORIES = {
  recording: 'running',
  paused: 'interrupted',
  interrupted: 'interrupted',
  finished: 'unsaved',
} as const;

/** Offers, at launch, the activity that the app was closed on. Only Discard, on Finish, can remove it. */
export function RecoveryPrompt() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = use(NavigationContainerRefContext);
  const currentScreen = () => navigation?.getCurrentRoute()?.name;
  const recording = useRecordingStore((state) => (state.recording?.recovered ? state.recording : null));
  const [openedOn] = useState(currentScreen);
  const [closed, setClosed] = useState(false);
  // A browser reloaded on Finish shows the activity already.
  if (!recording || closed || (recording.finished && openedOn === 'Finish')) return null;

  const choose = (action: () => Promise<void>, screen: 'Record' | 'Finish') => () => {
    // Record leads on to Finish by itself.
    const onRecord = currentScreen() === 'Record';
    setClosed(true);
    action()
      .catch(showError)
      .finally(() => onRecord || navigation?.navigate(screen));
  };

  const { header, reading, finished } = recording;
  const { distanceM, movingSeconds } = finished?.upload ?? {
    ...reading,
    movingSeconds: reading.movingMs / 1000,
  };
  const story = STORIES[reading.phase];
  return (
    <Dialog
      title={t(`recording.recovery.${story}.title`)}
      message={t(`recording.recovery.${story}.message`, {
        when: format.dateTime(header.startedAt),
        until: format.time(reading.clockAt),
      })}
      onClose={() => setClosed(true)}
    >
      <StatRow
        stats={[
          { label: t('common.distance'), value: format.distance(distanceM) },
          { label: t('common.time'), value: formatElapsed(movingSeconds) },
        ]}
      />
      {canResume(recording) && (
        <Button
          label={t('recording.recovery.resume')}
          look={finished ? 'secondary' : 'primary'}
          onPress={choose(resumeRecording, 'Record')}
        />
      )}
      <Button
        label={t('recording.recovery.save')}
        look={finished ? 'primary' : 'secondary'}
        onPress={choose(finishRecording, 'Finish')}
      />
      <Button label={t('recording.recovery.later')} look="text" onPress={() => setClosed(true)} />
    </Dialog>
  );
}
