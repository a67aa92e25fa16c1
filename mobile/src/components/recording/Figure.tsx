import { useWindowDimensions } from 'react-native';
import type { Tone } from '../../theme/palettes';
import { TYPE } from '../../theme/tokens';
import { AppText } from '../common/AppText';

/** The phone that the type sizes are drawn for, and what fits across it in each. */
const FULL_WIDTH = 390;
const FULL_HEIGHT = 780;
const FITTING_DIGITS = { live: 4.5, timer: 6, liveStat: 6 };

interface Props {
  variant: keyof typeof FITTING_DIGITS;
  tone?: Tone;
  testID?: string;
  children: string;
}

/** A number to read at arm's length. It shrinks to stay on one line, as on a small phone or past 100 km. */
export function Figure({ variant, children, ...rest }: Props) {
  const { width, height } = useWindowDimensions();
  const digits = children.length - children.replace(/\d/g, '').length / 2;
  const scale =
    Math.min(1, width / FULL_WIDTH, Math.max(0.7, height / FULL_HEIGHT)) *
    Math.min(1, FITTING_DIGITS[variant] / digits);
  const { fontSize = 0, lineHeight = 0, letterSpacing = 0 } = TYPE[variant];
  // Looser than in a heading, since digits that touch blur together on the move.
  const size = {
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    letterSpacing: (letterSpacing * scale) / 2,
  };
  return (
    <AppText variant={variant} allowFontScaling={false} style={size} {...rest}>
      {children}
    </AppText>
  );
}
