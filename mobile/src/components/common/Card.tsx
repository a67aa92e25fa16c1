import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface Props {
  title?: string;
  icon?: IconName;
  /** Makes the whole card a button, so it must hold no other control. */
  onPress?: () => void;
  /** No padding, for rows that run from edge to edge. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

export function Card({ title, icon, onPress, flush, style, testID, children }: Props) {
  const styles = useStyles();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      onPress={onPress}
      testID={testID}
      style={[styles.card, flush ? styles.flush : styles.padded, style]}
    >
      {title && (
        <Row gap="sm">
          {icon && <Icon name={icon} size={16} tone="accent" />}
          <AppText variant="strong" style={styles.title}>
            {title}
          </AppText>
          {onPress && <Icon name="chevron-forward" size={16} tone="faint" />}
        </Row>
      )}
      {children}
    </Frame>
  );
}

export function Divider({ inset = 0 }: { inset?: number }) {
  return <View style={[useStyles().divider, { marginLeft: inset }]} />;
}

const useStyles = themedStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  padded: { padding: SPACE.xl, gap: SPACE.md },
  flush: { overflow: 'hidden' },
  title: { flex: 1 },
  divider: { height: 1, backgroundColor: palette.outline },
}));
