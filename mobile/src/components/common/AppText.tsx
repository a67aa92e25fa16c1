import { createContext, use } from 'react';
import { Platform, Text, type TextProps } from 'react-native';
import type { Tone } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeProvider';
import { TYPE, type TextVariant } from '../../theme/tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** For a House's colour; otherwise use `tone`. */
  color?: string;
  centered?: boolean;
}

const InsideText = createContext(false);

export function AppText({ variant = 'body', tone = 'text', color, centered, style, ...rest }: Props) {
  const palette = usePalette();
  const isLarge = (TYPE[variant].fontSize ?? 0) >= 24;
  // Android gives a line the height of its last part, so a small unit would cut off the large figure before it.
  const inheritsLine = use(InsideText) && Platform.OS === 'android';
  return (
    <InsideText value>
      <Text
        maxFontSizeMultiplier={isLarge ? 1.2 : 2}
        // The app reads left to right, so a name in Arabic keeps its place in its row.
        style={[
          TYPE[variant],
          { color: color ?? palette[tone], textAlign: centered ? 'center' : 'left' },
          inheritsLine && { lineHeight: undefined },
          style,
        ]}
        {...rest}
      />
    </InsideText>
  );
}
