import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, usePalette } from '../../theme/ThemeProvider';
import { ToastHost } from './toast';

/** Keeps the app a phone's width on a tablet or in a desktop browser. */
export function AppFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.ground}>
      <StatusBar style={usePalette().isDark ? 'light' : 'dark'} />
      <View style={styles.column}>
        {children}
        <ToastHost />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  ground: { flex: 1, alignItems: 'center', backgroundColor: palette.page },
  column: { flex: 1, width: '100%', maxWidth: 520 },
}));
