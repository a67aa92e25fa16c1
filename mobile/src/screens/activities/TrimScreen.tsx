import { formatElapsed } from '@charity/rules/format';
import { finishedRecording } from '@charity/rules/recording/finish';
import { NO_TRIM, trimmed, type Trim } from '@charity/rules/recording/trim';
import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TrimSlider } from '../../components/activities/TrimSlider';
import { Button } from '../../components/common/Button';
import { Card, Divider } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { Column, Row } from '../../components/common/Stack';
import { StatRow } from '../../components/common/StatRow';
import { RouteMap } from '../../components/map/RouteMap';
import { useEstimatedView } from '../../hooks/useActivities';
import type { FinishDraft } from '../../hooks/useFinishDraft';
import { useFormat } from '../../i18n/useFormat';
import { editRecording } from '../../stores/recordingStore';
import { SPACE } from '../../theme/tokens';
import type { ScreenProps } from '../../types/navigation';
import { FinishGate } from './FinishGate';

const LEAST_KEPT_M = 100;

/** For the foot of Finish's summary. */
export function TrimLink({ wholeM, keptM }: { wholeM: number; keptM: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isTrimmed = keptM < wholeM;
  if (wholeM <= LEAST_KEPT_M && !isTrimmed) return null;
  return (
    <>
      <Divider />
      <Button
        label={
          isTrimmed
            ? t('activities.trim.change', { distance: format.distance(wholeM) })
            : t('activities.trim.open')
        }
        icon="cut-outline"
        look="text"
        size="small"
        onPress={() => navigation.navigate('Trim')}
      />
    </>
  );
}

type PreviewProps = Pick<FinishDraft, 'finished' | 'untrimmed'> & { trim: Trim };

const Preview = memo(function Preview({ finished, untrimmed, trim }: PreviewProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const view = useEstimatedView(
    useMemo(
      () => finishedRecording(finished.upload, trimmed(untrimmed, trim)).upload,
      [finished, untrimmed, trim],
    ),
  );
  if (!view) return null;
  const { distanceM, movingSeconds, points, zeroReason } = view.activity;
  return (
    <Card flush style={{ flexGrow: 1 }}>
      <RouteMap segments={view.segments} behind={untrimmed.route} style={{ flexGrow: 1, minHeight: 120 }} />
      <Column gap="sm" style={{ padding: SPACE.md }}>
        <StatRow
          stats={[
            { label: t('common.km'), value: format.km(distanceM), testID: 'trimmed-km' },
            { label: t('common.time'), value: formatElapsed(movingSeconds) },
            { label: t('common.points'), value: format.integer(points), testID: 'trimmed-points' },
          ]}
        />
        {zeroReason && <Notice message={t(`activities.zero.${zeroReason}`, { note: '' })} />}
      </Column>
    </Card>
  );
});

function TrimForm({ recording, finished, untrimmed, onDone }: FinishDraft & { onDone: () => void }) {
  const { t } = useTranslation();
  const [trim, setTrim] = useState(recording.header.trim ?? NO_TRIM);
  const { startM, endM } = trim;
  const wholeM = untrimmed.distanceM;
  const spareM = wholeM - LEAST_KEPT_M;

  function apply() {
    editRecording({ trim });
    onDone();
  }

  const footer = (
    <Row wrap gap="sm">
      <Button
        label={t('activities.trim.reset')}
        look="secondary"
        disabled={startM + endM === 0}
        style={{ flexGrow: 1 }}
        onPress={() => setTrim(NO_TRIM)}
      />
      <Button label={t('activities.trim.apply')} style={{ flexGrow: 3 }} onPress={apply} />
    </Row>
  );
  return (
    <Screen title={t('activities.trim.title')} footer={footer}>
      {/* A long route takes a moment to measure and draw, and the slider must not wait for it. */}
      <Preview finished={finished} untrimmed={untrimmed} trim={useDeferredValue(trim)} />
      <Card>
        <TrimSlider
          end="start"
          cutM={startM}
          mostM={spareM - endM}
          wholeM={wholeM}
          onChange={(cutM) => setTrim({ startM: cutM, endM })}
        />
        <TrimSlider
          end="end"
          cutM={endM}
          mostM={spareM - startM}
          wholeM={wholeM}
          onChange={(cutM) => setTrim({ startM, endM: cutM })}
        />
      </Card>
    </Screen>
  );
}

export function TrimScreen({ navigation }: ScreenProps<'Trim'>) {
  return (
    <FinishGate>{(draft) => <TrimForm {...draft} onDone={() => navigation.popTo('Finish')} />}</FinishGate>
  );
}
