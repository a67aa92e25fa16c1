import type { BoardRow } from '@charity/rules/contract/leaderboards';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { tint } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Column, Row } from '../common/Stack';

// By rank and not by position, so that runners who tie stand equally high.
const STEPS = [
  { medal: 'gold', height: 88, avatar: 56 },
  { medal: 'silver', height: 72, avatar: 48 },
  { medal: 'bronze', height: 60, avatar: 48 },
] as const;

function Place({ row }: { row: BoardRow | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  if (!row) return <Column fill />;
  const step = STEPS[row.rank - 1] ?? STEPS[2];
  const medal = palette[step.medal];
  return (
    <Column accessible fill align="center" gap="xs">
      <View style={[styles.ring, { borderColor: medal }]}>
        <Avatar user={row.user} size={step.avatar} />
      </View>
      <AppText variant="label" centered numberOfLines={1} style={styles.name}>
        {row.user.displayName}
      </AppText>
      <AppText variant="value">{t('common.pointsValue', { points: format.integer(row.points) })}</AppText>
      <View style={[styles.pillar, { height: step.height, backgroundColor: tint(medal, 0.2) }]}>
        <View style={[styles.medal, { backgroundColor: medal }]}>
          <AppText variant="stat" tone="onBrand" allowFontScaling={false}>
            {row.rank}
          </AppText>
        </View>
      </View>
    </Column>
  );
}

export function Podium({ rows: [first, second, third] }: { rows: BoardRow[] }) {
  return (
    <Row align="flex-end" gap="sm">
      <Place row={second} />
      <Place row={first} />
      <Place row={third} />
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 2, borderWidth: 2, borderRadius: RADIUS.pill },
  name: { alignSelf: 'stretch' },
  pillar: {
    width: '86%',
    alignItems: 'center',
    paddingTop: SPACE.md,
    borderTopLeftRadius: RADIUS.sm,
    borderTopRightRadius: RADIUS.sm,
  },
  medal: { width: 34, height: 34, borderRadius: 17, alignItems: 'center', justifyContent: 'center' },
});
