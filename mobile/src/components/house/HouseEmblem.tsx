import type { HouseId } from '@charity/rules/houses';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../theme/ThemeProvider';
import { Badge } from '../common/Badge';
import { Icon, type IconName } from '../common/Icon';

const SYMBOLS: Record<HouseId, IconName> = { orphan: 'book', water: 'water', nature: 'leaf', sick: 'heart' };

/** A pointed doorway in a 48 × 48 box, the shape of every House and of the app's icon. */
export const DOORWAY = 'M24 1C29 6 44 10 44 25V42a5 5 0 0 1-5 5H9a5 5 0 0 1-5-5V25C4 10 19 6 24 1Z';

export function HouseEmblem({ houseId, size = 48 }: { houseId: HouseId; size?: number }) {
  const palette = usePalette();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path d={DOORWAY} fill={palette.houses[houseId]} />
      </Svg>
      <View
        style={[
          StyleSheet.absoluteFill,
          { alignItems: 'center', justifyContent: 'center', paddingTop: size * 0.16 },
        ]}
      >
        <Icon name={SYMBOLS[houseId]} size={size * 0.46} color={palette.card} />
      </View>
    </View>
  );
}

export function HouseBadge({ houseId }: { houseId: HouseId }) {
  const { t } = useTranslation();
  return (
    <Badge
      icon={SYMBOLS[houseId]}
      label={t(`common.houses.${houseId}.name`)}
      color={usePalette().houses[houseId]}
    />
  );
}
