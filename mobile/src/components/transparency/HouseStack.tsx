import { isZero } from '@charity/rules/fund/money';
import { HOUSE_IDS, type HouseId } from '@charity/rules/houses';
import { View, type ViewStyle } from 'react-native';
import { usePalette } from '../../theme/ThemeProvider';

/** One bar cut into the four Houses' parts. It always stands beside their figures, so screen readers skip it. */
export function HouseStack({ amounts, style }: { amounts: Record<HouseId, string>; style: ViewStyle }) {
  const { houses } = usePalette();
  const total = HOUSE_IDS.reduce((sum, houseId) => sum + Number(amounts[houseId]), 0);
  return (
    <View aria-hidden style={[{ gap: 1, overflow: 'hidden' }, style]}>
      {HOUSE_IDS.filter((houseId) => !isZero(amounts[houseId])).map((houseId) => (
        <View
          key={houseId}
          style={{ flex: (100 * Number(amounts[houseId])) / total, backgroundColor: houses[houseId] }}
        />
      ))}
    </View>
  );
}

export function HouseBar({ amounts }: { amounts: Record<HouseId, string> }) {
  const isEmpty = HOUSE_IDS.every((houseId) => isZero(amounts[houseId]));
  const { insetStrong } = usePalette();
  const backgroundColor = isEmpty ? insetStrong : undefined;
  return (
    <HouseStack
      amounts={amounts}
      style={{ flexDirection: 'row', height: 10, borderRadius: 5, backgroundColor }}
    />
  );
}
