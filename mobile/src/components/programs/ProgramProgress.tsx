import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../theme/ThemeProvider';
import { RADIUS } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Column } from '../common/Stack';

export function ProgramProgress({ completed, total }: { completed: number; total: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xs">
      <View aria-hidden style={styles.track}>
        <View style={[styles.done, { flex: completed }]} />
        <View style={{ flex: total - completed }} />
      </View>
      <AppText variant="label" tone="muted">
        {t('programs.progress', { completed, count: total })}
      </AppText>
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { flexDirection: 'row', height: 8, borderRadius: RADIUS.pill, backgroundColor: palette.insetStrong },
  done: { borderRadius: RADIUS.pill, backgroundColor: palette.accent },
}));
