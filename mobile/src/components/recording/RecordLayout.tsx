import type { Position, Segments } from '@charity/rules/route';
import type { ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { tint } from '../../theme/palettes';
import { themedStyles } from '../../theme/ThemeProvider';
import { GUTTER, RADIUS, SPACE } from '../../theme/tokens';
import { IconDisc } from '../common/Icon';
import { Row } from '../common/Stack';
import { RouteMap } from '../map/RouteMap';

const RING_SIZES = [420, 300, 200, 120];

interface Props {
  segments: Segments;
  runner?: Position;
  pills: ReactNode;
  /** Always in reach, while the rest of the panel may scroll. */
  controls: ReactNode;
  children: ReactNode;
}

/** The map above, and a panel below. */
export function RecordLayout({ segments, runner, pills, controls, children }: Props) {
  const styles = useStyles();
  const rings = (
    <>
      {RING_SIZES.map((size) => (
        <View key={size} style={[styles.ring, { width: size, height: size }]} />
      ))}
      <IconDisc name={runner ? 'navigate' : 'locate'} size={56} tone={runner ? 'accent' : 'muted'} />
    </>
  );
  return (
    <>
      <View style={styles.stage}>
        <RouteMap
          segments={segments}
          runner={runner}
          empty={rings}
          coveredTop={SPACE.huge}
          style={styles.map}
        />
        <Row wrap gap="sm" justify="space-between" aria-live="polite" style={styles.pills}>
          {pills}
        </Row>
      </View>
      <ScrollView
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        style={styles.panel}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <View style={styles.controls}>{controls}</View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  stage: { flex: 1, minHeight: 56, marginHorizontal: GUTTER },
  map: { flex: 1, borderRadius: RADIUS.xl },
  ring: {
    position: 'absolute',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: tint(palette.faint, 0.2),
  },
  pills: { position: 'absolute', top: SPACE.md, left: SPACE.md, right: SPACE.md },
  panel: { flexGrow: 0, flexShrink: 1 },
  content: { gap: SPACE.md, paddingHorizontal: GUTTER, paddingTop: SPACE.md },
  controls: { gap: SPACE.xs, paddingHorizontal: GUTTER, paddingTop: SPACE.lg, paddingBottom: SPACE.md },
}));
