import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppFrame } from './src/components/common/AppFrame';
import { useLaunch } from './src/hooks/useLaunch';
import { expectLaunchLink, forgetLink } from './src/navigation/requestedLink';
import { RootNavigator } from './src/navigation/RootNavigator';
import { AccountCacheProvider } from './src/queries/AccountCacheProvider';
import { SessionGate } from './src/screens/account/SessionGate';
import { CrashGuard } from './src/screens/shell/CrashGuard';
import { usePreferencesStore } from './src/stores/preferencesStore';
import { useSessionStore } from './src/stores/sessionStore';
import { FONT_FILES } from './src/theme/fonts';
import { ThemeProvider } from './src/theme/ThemeProvider';

void SplashScreen.preventAutoHideAsync();

export function App() {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const launched = useLaunch();
  const theme = usePreferencesStore((state) => state.theme);
  const accountId = useSessionStore((state) => state.accountId);
  // Without its fonts the app still works, in the system's.
  const ready = launched && (fontsLoaded || fontError !== null);

  useEffect(() => expectLaunchLink(), []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider choice={theme}>
          <AppFrame>
            <AccountCacheProvider key={accountId} accountId={accountId}>
              <CrashGuard onRetry={forgetLink}>
                <SessionGate>
                  <RootNavigator />
                </SessionGate>
              </CrashGuard>
            </AccountCacheProvider>
          </AppFrame>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
