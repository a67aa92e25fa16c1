import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { errorMessage } from '../../i18n/errorMessage';
import { usePalette } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

function show(type: string, text1: string): void {
  // A long message stays for as long as it takes to read.
  Toast.show({ type, text1, visibilityTime: Math.max(3000, text1.length * 70) });
  // Only a browser reads out an alert by itself.
  AccessibilityInfo.announceForAccessibility(text1);
}

export const showSuccess = (message: string) => show('success', message);
export const showError = (error: unknown) => show('error', errorMessage(error));

function Message({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  const palette = usePalette();
  if (!isVisible) return null;
  const failed = type === 'error';
  const box = {
    marginHorizontal: SPACE.lg,
    padding: SPACE.md,
    borderRadius: RADIUS.md,
    backgroundColor: failed ? palette.bad : palette.good,
  };
  return (
    <Row role="alert" gap="sm" style={box}>
      <Icon name={failed ? 'alert-circle' : 'checkmark-circle'} color={palette.page} />
      <AppText variant="strong" color={palette.page} style={{ flexShrink: 1 }}>
        {text1}
      </AppText>
    </Row>
  );
}

const draw = (params: ToastConfigParams<unknown>) => <Message {...params} />;

export function ToastHost() {
  return <Toast config={{ success: draw, error: draw }} topOffset={useSafeAreaInsets().top + SPACE.sm} />;
}
