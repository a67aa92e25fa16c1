import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Stack';
import { meQuery } from '../../queries/me';
import { onSessionRenewed } from '../../services/session';
import { keepRevoking } from '../../services/sessionRevocation';
import { useRecordingStore } from '../../stores/recordingStore';
import { useTokenRefusal } from '../../stores/sessionStore';
import { SPACE } from '../../theme/tokens';
import { SignOutDialog } from './AccountActions';
import { SignInSteps } from './SignInSteps';

function SignInAgain() {
  const { t } = useTranslation();
  const me = useQueryClient().getQueryData(meQuery.queryKey);
  const [isLeaving, setLeaving] = useState(false);

  // The keyboard and Android's back button would otherwise still act on the screen underneath.
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

  return (
    <View style={StyleSheet.absoluteFill}>
      <SignInSteps
        knownEmail={me?.email}
        above={
          <Column gap="lg" style={{ paddingTop: SPACE.huge }}>
            <AppText role="heading" variant="headline">
              {t('account.again.title')}
            </AppText>
            <AppText tone="muted">{t('account.again.message')}</AppText>
          </Column>
        }
        below={
          <Button
            label={t('account.signOut.action')}
            look="text"
            size="small"
            onPress={() => setLeaving(true)}
          />
        }
      />
      {isLeaving && <SignOutDialog onClose={() => setLeaving(false)} />}
    </View>
  );
}

/** When the token lapses, the screens stay mounted under a sign-in, which waits for a run under way to end. */
export function SessionGate({ children }: { children: ReactNode }) {
  const client = useQueryClient();
  const isRunning = useRecordingStore(({ recording }) =>
    ['recording', 'paused'].includes(recording?.reading.phase ?? ''),
  );
  const isAsking = useTokenRefusal() === 'lapsed' && !isRunning;
  useEffect(() => keepRevoking(), []);
  useEffect(() => onSessionRenewed(() => void client.invalidateQueries()), [client]);
  return (
    <>
      <View
        aria-hidden={isAsking}
        collapsable={false}
        // Only a browser's Tab key can reach what is covered. On a phone, hiding it would drop the native stack.
        style={{ flex: 1, display: isAsking && Platform.OS === 'web' ? 'none' : 'flex' }}
      >
        {children}
      </View>
      {isAsking && <SignInAgain />}
    </>
  );
}
