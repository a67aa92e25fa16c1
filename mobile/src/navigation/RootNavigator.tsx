import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { use, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BannerContext } from '../components/common/Screen';
import { AccountIdContext } from '../hooks/useAccountId';
import { useOperatorName } from '../hooks/useOperatorName';
import { useMeQuery } from '../queries/me';
import { AccountLoadingScreen } from '../screens/shell/AccountLoadingScreen';
import { AccountConnectionBanner, ConnectionBanner } from '../screens/shell/ConnectionBanner';
import { usePalette } from '../theme/ThemeProvider';
import { fontFamily } from '../theme/tokens';
import type { StackParams } from '../types/navigation';
import { AppStack, type Standing } from './AppStack';
import { MemberServices } from './MemberServices';
import { currentLinking, followRequestedLink } from './requestedLink';

const FONT = { fontFamily: fontFamily(600), fontWeight: 'normal' } as const;
const GUEST_BANNER = <ConnectionBanner />;
const MEMBER_BANNER = <AccountConnectionBanner />;

function useNavigationTheme(): Theme {
  const { isDark, accent, page, text, outline } = usePalette();
  return useMemo(
    () => ({
      dark: isDark,
      colors: {
        ...DefaultTheme.colors,
        primary: accent,
        background: page,
        card: page,
        text,
        border: outline,
      },
      fonts: { regular: FONT, medium: FONT, bold: FONT, heavy: FONT },
    }),
    [isDark, accent, page, text, outline],
  );
}

function Navigation({ standing }: { standing: Standing }) {
  const { t } = useTranslation();
  const container = useNavigationContainerRef<StackParams>();
  const [ready, setReady] = useState(false);
  const isMember = standing === 'member';
  const onReady = () => {
    followRequestedLink(container, isMember);
    setReady(true);
  };
  return (
    <NavigationContainer
      ref={container}
      linking={currentLinking()}
      theme={useNavigationTheme()}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={onReady}
    >
      <BannerContext value={isMember ? MEMBER_BANNER : GUEST_BANNER}>
        <AppStack standing={standing} />
      </BannerContext>
      {isMember && ready && <MemberServices />}
    </NavigationContainer>
  );
}

function SignedIn() {
  const { data: me } = useMeQuery();
  if (!me) return <AccountLoadingScreen />;
  const standing = me.houseId ? 'member' : 'newcomer';
  return <Navigation key={standing} standing={standing} />;
}

export function RootNavigator() {
  useOperatorName();
  return use(AccountIdContext) === null ? <Navigation standing="guest" /> : <SignedIn />;
}
