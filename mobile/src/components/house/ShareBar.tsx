import type { HouseId } from '@charity/rules/houses';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { usePalette } from '../../theme/ThemeProvider';

/** Always beside its figure, so screen readers skip it. */
export function ShareBar({ houseId, share }: { houseId: HouseId; share: number }) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Bar
        progress={share}
        width={null}
        height={10}
        borderRadius={5}
        borderWidth={0}
        color={palette.houses[houseId]}
        unfilledColor={palette.insetStrong}
      />
    </View>
  );
}
