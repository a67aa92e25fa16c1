import { StyleSheet } from 'react-native';
import { tint, type Tone } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface Props {
  label: string;
  icon?: IconName;
  tone?: Tone;
  color?: string;
}

/** As wide as its parent lets it be: put it in a Row. */
export function Badge({ label, icon, tone = 'accent', color }: Props) {
  const palette = usePalette();
  const ink = color ?? palette[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tint(ink) }]}>
      {icon && <Icon name={icon} size={12} color={ink} />}
      <AppText variant="caption" color={ink} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: SPACE.sm, paddingVertical: 3, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
});
