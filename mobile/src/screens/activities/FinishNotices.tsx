import { formatElapsed, formatTimePerKm } from '@charity/rules/format';
import { HIKE_GAIN_M, WALK_PACE_SEC_PER_KM, type FinishedRecording } from '@charity/rules/recording/finish';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { useFormat } from '../../i18n/useFormat';
import { editRecording } from '../../stores/recordingStore';
import { SPACE } from '../../theme/tokens';

const THRESHOLDS = { pace: formatTimePerKm(WALK_PACE_SEC_PER_KM), climb: HIKE_GAIN_M };

/** What the recorder left out, and the type that it would have chosen. */
export function FinishNotices({
  finished: { upload, leftOut, suggestedType },
}: {
  finished: FinishedRecording;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      {leftOut.map(({ reason, distanceM, seconds }) => (
        <Notice
          key={reason}
          icon={reason === 'vehicle' ? 'car-outline' : 'speedometer-outline'}
          title={t('activities.finish.leftOut.title', { distance: format.distance(distanceM) })}
          message={t(`activities.finish.leftOut.${reason}`, { time: formatElapsed(seconds) })}
        />
      ))}
      {suggestedType !== upload.type && (
        <Notice icon="bulb-outline" message={t(`activities.finish.suggest.${suggestedType}`, THRESHOLDS)}>
          <Button
            label={t(`activities.finish.accept.${suggestedType}`)}
            look="outline"
            size="small"
            style={{ marginTop: SPACE.xs }}
            onPress={() => editRecording({ type: suggestedType })}
          />
        </Notice>
      )}
    </>
  );
}
