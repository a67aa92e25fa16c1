import type { ComponentProps } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { TYPE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { DOORWAY } from '../house/HouseEmblem';

/** A story is designed at 360 × 640. Story viewers cover its top and bottom with their own controls. */
export const DESIGN_WIDTH = 360;

type TextProps = ComponentProps<typeof AppText> & { scale: number };

/** Part of a picture, so it follows the card's size and not the reader's text size. */
export function CardText({ scale, variant = 'body', ...rest }: TextProps) {
  const { fontSize = 0, lineHeight = 0 } = TYPE[variant];
  const size = {
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    // A browser's capture places spaced or tabular figures wrongly.
    letterSpacing: 0,
    fontVariant: ['proportional-nums' as const],
  };
  return <AppText centered allowFontScaling={false} variant={variant} style={size} {...rest} />;
}

export function Arch({ size, color }: { size: number; color: string }) {
  // Two cards are on the page at once, and each needs a gradient of its own.
  const id = `glow${color.slice(1)}${Math.round(size * 100)}`;
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.34} />
          <Stop offset="1" stopColor={color} stopOpacity={0.04} />
        </LinearGradient>
      </Defs>
      <Path d={DOORWAY} fill={`url(#${id})`} stroke={color} strokeOpacity={0.6} strokeWidth={0.2} />
    </Svg>
  );
}
