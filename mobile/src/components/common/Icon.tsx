import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { tint, type Tone } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decoration: whatever holds it carries the label. */
export function Icon({ name, size = 20, tone = 'text', color }: Props) {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? palette[tone]} />;
}

export function IconDisc({ name, size = 36, tone = 'accent', color }: Props) {
  const palette = usePalette();
  const ink = color ?? palette[tone];
  const disc = { width: size, height: size, borderRadius: size / 2, backgroundColor: tint(ink, 0.12) };
  return (
    <View style={[disc, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name={name} size={Math.round(size * 0.52)} color={ink} />
    </View>
  );
}
