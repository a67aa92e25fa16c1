import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { useRecordingStore } from '../../stores/recordingStore';

const WAYS = {
  none: { label: 'recording.start', icon: 'play', screen: 'Record' },
  recording: { label: 'recording.home.recording', icon: 'radio-button-on', screen: 'Record' },
  paused: { label: 'recording.home.paused', icon: 'pause', screen: 'Record' },
  interrupted: { label: 'recording.home.paused', icon: 'pause', screen: 'Record' },
  finished: { label: 'recording.home.finished', icon: 'flag', screen: 'Finish' },
} as const;

/** Home's main action: a new activity, or the way back to one that is not saved yet. */
export function StartButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { label, icon, screen } =
    WAYS[useRecordingStore(({ recording }) => recording?.reading.phase ?? 'none')];
  return <Button label={t(label)} icon={icon} size="large" onPress={() => navigation.navigate(screen)} />;
}
