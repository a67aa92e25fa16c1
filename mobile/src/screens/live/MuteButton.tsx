import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/Button';
import { showError } from '../../components/common/toast';
import { stopSpeaking } from '../../services/voice/speaker';
import { changePreferences, usePreferencesStore } from '../../stores/preferencesStore';
import { themedStyles } from '../../theme/ThemeProvider';
import { RADIUS } from '../../theme/tokens';

/** The same setting as Profile's. */
export function MuteButton() {
  const { t } = useTranslation();
  const voice = usePreferencesStore((preferences) => preferences.voice);
  const toggle = () => Promise.all([changePreferences({ voice: !voice }), voice && stopSpeaking()]);
  return (
    <IconButton
      icon={voice ? 'volume-high' : 'volume-mute'}
      tone={voice ? 'text' : 'bad'}
      label={t(voice ? 'live.mute' : 'live.unmute')}
      style={useStyles().disc}
      onPress={() => void toggle().catch(showError)}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  disc: {
    width: 52,
    height: 52,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: palette.fieldEdge,
  },
}));
