import type { BoardRow } from '@charity/rules/contract/leaderboards';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { tint } from '../../theme/palettes';
import { themedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Column } from '../common/Stack';
import { RunnerTouchable } from '../social/RunnerTouchable';
import { useNameOf } from '../social/useNameOf';

interface Props {
  row: BoardRow;
  isOwn: boolean;
  onChoose?: (user: BoardRow['user']) => void;
}

export const RankRow = memo(function RankRow({ row: { rank, points, user }, isOwn, onChoose }: Props) {
  const nameOf = useNameOf();
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const details = [isOwn && t('boards.you'), user.houseId && t(`common.houses.${user.houseId}.name`)];
  return (
    <RunnerTouchable
      user={user}
      onChoose={isOwn ? undefined : onChoose}
      style={[styles.row, isOwn && styles.own]}
    >
      <AppText variant="value" tone={isOwn ? 'accent' : 'faint'} centered style={styles.rank}>
        {points > 0 ? format.integer(rank) : '–'}
      </AppText>
      <Avatar user={user} size={34} />
      <Column fill>
        <AppText variant="strong" numberOfLines={1}>
          {nameOf(user)}
        </AppText>
        <AppText variant="caption" tone="faint" numberOfLines={1}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </Column>
      <AppText variant="value">{t('common.pointsValue', { points: format.integer(points) })}</AppText>
    </RunnerTouchable>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.md,
  },
  own: {
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: tint(palette.brand, 0.3),
    backgroundColor: tint(palette.brand, 0.08),
  },
  rank: { minWidth: 26 },
}));
