import { activityType, type ActivityType } from '@charity/rules/contract/activities';
import type { Training } from '@charity/rules/cues/training';
import { gpsSignal } from '@charity/rules/recording/live';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Segmented } from '../../components/common/Segmented';
import { showError } from '../../components/common/toast';
import { RecordLayout } from '../../components/recording/RecordLayout';
import { GpsPill } from '../../components/recording/StatusPills';
import { TrainingCard } from '../../components/recording/TrainingCard';
import { useLatestFix } from '../../hooks/useLatestFix';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { useNow } from '../../hooks/useNow';
import { useFeatures } from '../../queries/features';
import { simulateRecording, startRecording } from '../../stores/recordingStore';
import { PrayerSoonNotice } from '../reminders/PrayerSoonNotice';
import { AccessProblem } from './AccessProblem';
import { ClockNotice } from './ClockNotice';
import { MockedNotice } from './MockedNotice';

const NO_ROUTE = [] as const;
const HINTS = { none: 'waiting', weak: 'weak', fair: 'ready', strong: 'ready' } as const;

export function BeforeStart({ training }: { training?: Training }) {
  const { t } = useTranslation();
  const [type, setType] = useState<ActivityType>('run');
  const focused = useIsFocused();
  const { access, askAgain } = useLocationAccess(focused);
  const fix = useLatestFix(focused && access === 'granted');
  const signal = gpsSignal(fix, useNow(1000));
  const hint = HINTS[signal];
  const simulates = useFeatures()?.localMode;
  const launch = useMutation({
    mutationFn: (simulated: boolean) =>
      simulated ? simulateRecording(training) : startRecording(type, training, fix ?? undefined),
    networkMode: 'always',
    onError: showError,
  });

  const controls = (
    <>
      <Button
        size="large"
        look={hint === 'ready' ? 'primary' : 'secondary'}
        // While disabled it is also the status line, which must stay readable.
        style={hint !== 'ready' && { opacity: 0.75 }}
        icon={hint === 'ready' ? 'play' : 'locate'}
        label={t(hint === 'ready' ? 'recording.start' : 'recording.waitingForGps')}
        disabled={hint !== 'ready' || launch.isPending}
        onPress={() => launch.mutate(false)}
      />
      {simulates && (
        <Button
          look="text"
          size="small"
          icon="flask-outline"
          label={t('recording.simulate')}
          busy={launch.isPending && launch.variables}
          onPress={() => launch.mutate(true)}
        />
      )}
    </>
  );

  return (
    <RecordLayout
      segments={NO_ROUTE}
      runner={fix && signal !== 'none' ? fix : undefined}
      pills={<GpsPill signal={signal} />}
      controls={controls}
    >
      {access && access !== 'granted' ? (
        <AccessProblem access={access} onAskAgain={askAgain} />
      ) : fix?.mocked ? (
        <MockedNotice />
      ) : (
        <AppText variant="small" tone="muted" centered>
          {t(`recording.hints.${hint === 'ready' && Platform.OS === 'web' ? 'readyInBrowser' : hint}`)}
        </AppText>
      )}
      <ClockNotice />
      {training && <TrainingCard training={training} />}
      <PrayerSoonNotice position={fix} />
      <Segmented
        label={t('recording.type')}
        options={activityType.options.map((value) => ({ value, label: t(`common.types.${value}`) }))}
        value={type}
        onChange={setType}
      />
    </RecordLayout>
  );
}
