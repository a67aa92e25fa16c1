import { ActivityIndicator } from 'react-native';
import { tint, type Tone } from '../../theme/palettes';
import { themedStyles, usePalette } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_TONES = {
  primary: 'onBrand',
  secondary: 'text',
  outline: 'text',
  text: 'accent',
  danger: 'bad',
} as const;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  look?: keyof typeof LABEL_TONES;
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  label,
  look = 'primary',
  size = 'medium',
  icon,
  busy,
  disabled,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const tone = LABEL_TONES[look];
  const glows = look === 'primary' && size === 'large' && !disabled;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.pill, styles[look], styles[size], glows && styles.glow, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={size === 'small' ? 16 : 20} />
      )}
      <AppText variant={size === 'small' ? 'label' : 'heading'} tone={tone} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function IconButton({
  icon,
  label,
  tone,
  style,
  ...rest
}: TouchableProps & { icon: IconName; label: string; tone?: Tone }) {
  return (
    <Touchable
      aria-label={label}
      style={[{ alignItems: 'center', justifyContent: 'center' }, style]}
      {...rest}
    >
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.brand },
  secondary: { backgroundColor: palette.insetStrong },
  outline: { borderWidth: 1.5, borderColor: palette.fieldEdge },
  text: {},
  danger: { backgroundColor: tint(palette.bad) },
  small: { paddingHorizontal: SPACE.lg },
  medium: { minHeight: 48, paddingHorizontal: SPACE.xl, paddingVertical: SPACE.xs },
  large: { minHeight: 56, paddingHorizontal: SPACE.xxl, paddingVertical: SPACE.xs },
  glow: { boxShadow: `0 4px 16px ${tint(palette.brand, 0.35)}` },
}));
