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
import { RunnerTouchable } from '../social/RunnerTouchable';
import { useNameOf } from '../social/useNameOf';

// By rank and not by position, so that runners who tie stand equally high.
const STEPS = [
  { medal: 'gold', height: 88, avatar: 56 },
  { medal: 'silver', height: 72, avatar: 48 },
  { medal: 'bronze', height: 60, avatar: 48 },
] as const;

interface Reader {
  ownId: string;
  onChoose: (user: BoardRow['user']) => void;
}

function Place({ row, ownId, onChoose }: Reader & { row: BoardRow | undefined }) {
  const nameOf = useNameOf();
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  if (!row) return <Column fill />;
  const step = STEPS[row.rank - 1] ?? STEPS[2];
  const medal = palette[step.medal];
  return (
    <RunnerTouchable
      user={row.user}
      onChoose={row.user.id === ownId ? undefined : onChoose}
      style={styles.place}
    >
      <View style={[styles.ring, { borderColor: medal }]}>
        <Avatar user={row.user} size={step.avatar} />
      </View>
      <AppText variant="label" centered numberOfLines={1} style={styles.name}>
        {nameOf(row.user)}
      </AppText>
      <AppText variant="value">{t('common.pointsValue', { points: format.integer(row.points) })}</AppText>
      <View style={[styles.pillar, { height: step.height, backgroundColor: tint(medal, 0.2) }]}>
        <View style={[styles.medal, { backgroundColor: medal }]}>
          <AppText variant="stat" tone="onBrand" allowFontScaling={false}>
            {row.rank}
          </AppText>
        </View>
      </View>
    </RunnerTouchable>
  );
}

export function Podium({ rows: [first, second, third], ...reader }: Reader & { rows: BoardRow[] }) {
  return (
    <Row align="flex-end" gap="sm">
      <Place row={second} {...reader} />
      <Place row={first} {...reader} />
      <Place row={third} {...reader} />
    </Row>
  );
}

const styles = StyleSheet.create({
  place: { flex: 1, alignItems: 'center', gap: SPACE.xs },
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
