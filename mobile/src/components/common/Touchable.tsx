import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TARGET } from '../../theme/tokens';
import { admitTap } from './doubleTap';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Quick taps each count, as on a stepper. Elsewhere a double tap is one tap. */
  repeatable?: boolean;
}

/** The base of everything that can be tapped: a role, a thumb's room, and a pressed look. */
export function Touchable({
  style,
  role = 'button',
  disabled,
  repeatable,
  onPress,
  ...rest
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={(event) => onPress && (repeatable || admitTap(event)) && onPress(event)}
      style={({ pressed }) => [
        { minHeight: TARGET, minWidth: TARGET, opacity: disabled ? 0.4 : pressed ? 0.7 : 1 },
        style,
      ]}
      {...rest}
    />
  );
}
