import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle as Style,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { usePalette } from '../../theme/ThemeProvider';

/** Apple requires its own button, which words and labels itself. */
export function AppleButton({ onPress }: { onPress: () => void }) {
  return (
    <AppleAuthenticationButton
      testID="apple-sign-in"
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={usePalette().isDark ? Style.WHITE : Style.BLACK}
      cornerRadius={26}
      style={{ height: 52 }}
      onPress={onPress}
    />
  );
}
