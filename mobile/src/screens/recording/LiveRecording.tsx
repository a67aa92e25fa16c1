import { timerOf } from '@charity/rules/cues/moment';
import { isUsable } from '@charity/rules/recording/fix';
import { gpsSignal, liveHint, liveSeconds, liveState } from '@charity/rules/recording/live';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/common/Dialog';
import { Notice } from '../../components/common/Notice';
import { showError } from '../../components/common/toast';
import { Countdown } from '../../components/recording/Countdown';
import { LiveControls } from '../../components/recording/LiveControls';
import { LiveFigures } from '../../components/recording/LiveFigures';
import { RecordLayout } from '../../components/recording/RecordLayout';
import { SessionPanel } from '../../components/recording/SessionPanel';
import { GpsPill, PausedPill } from '../../components/recording/StatusPills';
import { useNow } from '../../hooks/useNow';
import { buzzSuccess, tick } from '../../services/haptics';
import type { RecordingSnapshot } from '../../services/recording/recording';
import {
  discardRecording,
  finishRecording,
  pauseRecording,
  resumeRecording,
} from '../../stores/recordingStore';
import { LiveNotices } from '../live/LiveNotices';
import { LivePrayerLine } from '../live/LivePrayerLine';
import { MuteButton } from '../live/MuteButton';
import { useLivePoints } from '../live/useLivePoints';

const withFeedback = (action: () => Promise<void>, feedback: () => void) => () => {
  feedback();
  action().catch(showError);
};

export function LiveRecording({ recording }: { recording: RecordingSnapshot }) {
  const { t } = useTranslation();
  const { header, reading, latestFix } = recording;
  const { training } = header;
  const [askingToFinish, setAskingToFinish] = useState(false);
  const clockNow = useNow(500);
  const now = header.simulated ? reading.clockAt : clockNow;
  const state = liveState(reading, now);
  const points = useLivePoints(recording);
  const runner = latestFix && isUsable(latestFix) ? latestFix : reading.sketch.at(-1)?.at(-1);
  const finish = withFeedback(finishRecording, buzzSuccess);

  const secondsToStart = Math.ceil((header.startedAt - now) / 1000);
  if (secondsToStart > 0 && reading.phase === 'recording' && reading.distanceM === 0) {
    return <Countdown seconds={secondsToStart} onCancel={withFeedback(discardRecording, tick)} />;
  }

  const pills = (
    <>
      <GpsPill signal={state === 'gps_lost' ? 'lost' : gpsSignal(latestFix, now)} />
      {state === 'paused' && <PausedPill label={t('live.paused')} />}
      {state === 'auto_paused' && <PausedPill label={t('live.autoPaused')} />}
    </>
  );
  const controls = header.simulated ? (
    <Notice icon="flask" message={t('live.simulating')} />
  ) : (
    <LiveControls
      paused={state === 'paused'}
      onPause={withFeedback(pauseRecording, tick)}
      onResume={withFeedback(resumeRecording, tick)}
      onFinish={finish}
      onAskToFinish={() => setAskingToFinish(true)}
      aside={<MuteButton />}
    />
  );

  return (
    <RecordLayout segments={reading.sketch} runner={runner} pills={pills} controls={controls}>
      <LiveNotices recording={recording} state={state} hint={liveHint(reading, now)} />
      {!header.simulated && <LivePrayerLine position={runner ?? null} />}
      {training && (
        <SessionPanel
          training={training}
          timer={timerOf(training, reading, now)}
          distanceM={reading.distanceM}
        />
      )}
      <LiveFigures
        distanceM={reading.distanceM}
        seconds={liveSeconds(reading, now)}
        currentSecPerKm={state === 'moving' ? reading.paceSecPerKm : 0}
        points={points}
        stopped={state === 'paused' || state === 'auto_paused'}
        compact={training !== undefined}
      />
      {askingToFinish && (
        <ConfirmDialog
          title={t('live.askToFinish.title')}
          message={t('live.askToFinish.message')}
          confirmLabel={t('live.askToFinish.confirm')}
          cancelLabel={t('live.askToFinish.cancel')}
          onConfirm={finish}
          onClose={() => setAskingToFinish(false)}
        />
      )}
    </RecordLayout>
  );
}
