import { View, type FlexStyle, type ViewProps } from 'react-native';
import { SPACE } from '../../theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...rest }: Props) {
  const layout = { gap: gap && SPACE[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && { flex: 1 }, style]} {...rest} />;
}

export function Row({ align = 'center', wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...rest}
    />
  );
}
