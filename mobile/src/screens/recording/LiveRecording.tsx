import { isUsable } from '@charity/rules/recording/fix';
import { gpsSignal, liveSeconds, liveState } from '@charity/rules/recording/live';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/common/Dialog';
import { Notice } from '../../components/common/Notice';
import { showError } from '../../components/common/toast';
import { Countdown } from '../../components/recording/Countdown';
import { LiveControls } from '../../components/recording/LiveControls';
import { LiveFigures } from '../../components/recording/LiveFigures';
import { RecordLayout } from '../../components/recording/RecordLayout';
import { GpsPill, PausedPill } from '../../components/recording/StatusPills';
import { TrainingCard } from '../../components/recording/TrainingCard';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { useNow } from '../../hooks/useNow';
import { buzzSuccess, tick } from '../../services/haptics';
import type { RecordingSnapshot } from '../../services/recording/recording';
import {
  discardRecording,
  finishRecording,
  pauseRecording,
  resumeRecording,
} from '../../stores/recordingStore';
import { AccessProblem } from './AccessProblem';

const withFeedback = (action: () => Promise<void>, feedback: () => void) => () => {
  feedback();
  action().catch(showError);
};

/** A switched-off setting looks like a lost signal, so it is ruled out first. */
function SignalProblem({ lost }: { lost: boolean }) {
  const { t } = useTranslation();
  const { access, askAgain } = useLocationAccess(true);
  if (access && access !== 'granted') return <AccessProblem access={access} onAskAgain={askAgain} />;
  return lost && <Notice tone="caution" icon="locate" message={t('recording.gpsLostHint')} />;
}

export function LiveRecording({ recording }: { recording: RecordingSnapshot }) {
  const { t } = useTranslation();
  const { header, reading, latestFix, writeFailed } = recording;
  const [askingToFinish, setAskingToFinish] = useState(false);
  const clockNow = useNow(500);
  const now = header.simulated ? reading.clockAt : clockNow;
  const state = liveState(reading, now);
  const seconds = liveSeconds(reading, now);
  const finish = withFeedback(finishRecording, buzzSuccess);

  const secondsToStart = Math.ceil((header.startedAt - now) / 1000);
  if (secondsToStart > 0 && reading.phase === 'recording' && reading.distanceM === 0) {
    return <Countdown seconds={secondsToStart} onCancel={withFeedback(discardRecording, tick)} />;
  }

  const pills = (
    <>
      <GpsPill signal={state === 'gps_lost' ? 'lost' : gpsSignal(latestFix, now)} />
      {state === 'paused' && <PausedPill label={t('recording.paused')} />}
      {state === 'auto_paused' && <PausedPill label={t('recording.autoPaused')} />}
    </>
  );
  const controls = header.simulated ? (
    <Notice icon="flask" message={t('recording.simulating')} />
  ) : (
    <LiveControls
      paused={state === 'paused'}
      onPause={withFeedback(pauseRecording, tick)}
      onResume={withFeedback(resumeRecording, tick)}
      onFinish={finish}
      onAskToFinish={() => setAskingToFinish(true)}
    />
  );

  return (
    <RecordLayout
      segments={reading.sketch}
      runner={latestFix && isUsable(latestFix) ? latestFix : reading.sketch.at(-1)?.at(-1)}
      pills={pills}
      controls={controls}
    >
      {writeFailed && (
        <Notice
          tone="bad"
          title={t('recording.writeFailed.title')}
          message={t('recording.writeFailed.message')}
        />
      )}
      <LiveFigures
        distanceM={reading.distanceM}
        seconds={seconds}
        currentSecPerKm={state === 'moving' ? reading.paceSecPerKm : 0}
      />
      {(state === 'gps_lost' || recording.recovered) && <SignalProblem lost={state === 'gps_lost'} />}
      {header.training && (
        <TrainingCard training={header.training} distanceM={reading.distanceM} seconds={seconds} />
      )}
      {askingToFinish && (
        <ConfirmDialog
          title={t('recording.askToFinish.title')}
          message={t('recording.askToFinish.message')}
          confirmLabel={t('recording.askToFinish.confirm')}
          cancelLabel={t('recording.askToFinish.cancel')}
          onConfirm={finish}
          onClose={() => setAskingToFinish(false)}
        />
      )}
    </RecordLayout>
  );
}
