import type { LiveHint, LiveState } from '@charity/rules/recording/live';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import type { RecordingSnapshot } from '../../services/recording/recording';
import { editRecording } from '../../stores/recordingStore';
import { AccessProblem } from '../recording/AccessProblem';
import { MockedNotice } from '../recording/MockedNotice';

const ICONS = {
  too_fast_for_type: 'speedometer',
  in_vehicle: 'car',
  long_still: 'time',
  interrupted: 'refresh',
} as const;

function Hint({ hint }: { hint: keyof typeof ICONS }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="caution"
      icon={ICONS[hint]}
      title={t(`live.hints.${hint}.title`)}
      message={t(`live.hints.${hint}.message`)}
    >
      {hint === 'too_fast_for_type' && (
        <Button
          size="small"
          look="outline"
          label={t('live.hints.too_fast_for_type.action')}
          onPress={() => editRecording({ type: 'run' })}
        />
      )}
    </Notice>
  );
}

/** A switched-off setting looks like a lost signal, so it is ruled out first. */
function SignalProblem({ lost }: { lost: boolean }) {
  const { t } = useTranslation();
  const { access, askAgain } = useLocationAccess(true);
  if (access && access !== 'granted') return <AccessProblem access={access} onAskAgain={askAgain} />;
  return lost && <Notice tone="caution" icon="locate" message={t('live.gpsLostHint')} />;
}

interface Props {
  recording: RecordingSnapshot;
  state: LiveState;
  hint: LiveHint | null;
}

/** Why the distance is not growing or not safe, and what to do about it. */
export function LiveNotices({
  recording: { reading, latestFix, recovered, writeFailed },
  state,
  hint,
}: Props) {
  const { t } = useTranslation();
  const lost = state === 'gps_lost';
  return (
    <>
      {writeFailed && (
        <Notice
          tone="bad"
          title={t('recording.writeFailed.title')}
          message={t('recording.writeFailed.message')}
        />
      )}
      {reading.phase === 'interrupted' && <Hint hint="interrupted" />}
      {hint && <Hint hint={hint} />}
      {latestFix?.mocked ? <MockedNotice /> : (lost || recovered) && <SignalProblem lost={lost && !hint} />}
    </>
  );
}
