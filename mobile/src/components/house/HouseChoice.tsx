import type { HouseId } from '@charity/rules/houses';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { tint } from '../../theme/palettes';
import { themedStyles, usePalette } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { HouseEmblem } from './HouseEmblem';

interface Props {
  houseId: HouseId;
  /** Unknown while it loads, and offline. */
  share: number | undefined;
  chosen: boolean;
  onPress: () => void;
}

export function HouseChoice({ houseId, share, chosen, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const color = usePalette().houses[houseId];
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.card, chosen && { borderColor: color, backgroundColor: tint(color, 0.07) }]}
    >
      <HouseEmblem houseId={houseId} size={52} />
      <Column fill>
        <AppText variant="heading">{t(`common.houses.${houseId}.name`)}</AppText>
        <AppText variant="small" tone="muted">
          {t(`common.houses.${houseId}.mission`)}
        </AppText>
        <AppText variant="label" color={color} style={styles.share}>
          {t('account.house.share', { share: share === undefined ? '–' : format.share(share) })}
        </AppText>
      </Column>
      <Icon
        name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        tone="faint"
        color={chosen ? color : undefined}
      />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
    borderWidth: 1.5,
    borderRadius: RADIUS.lg,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  share: { marginTop: SPACE.xs },
}));
