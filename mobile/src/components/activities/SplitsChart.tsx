import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { tint } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeProvider';
import type { Split } from './splits';

const HEIGHT = 120;
const WIDEST_SLOT = 56;
const SHORTEST_BAR = 0.3;
/** So that a few seconds between kilometres do not look like a collapse. */
const LEAST_SPREAD_SECONDS = 90;

function bar(x: number, width: number, height: number): string {
  const r = Math.min(6, width / 2);
  const top = `q0 ${-r} ${r} ${-r}h${width - 2 * r}q${r} 0 ${r} ${r}`;
  return `M${x} ${HEIGHT}v${r - height}${top}V${HEIGHT}Z`;
}

/** One bar for each split, taller when faster. The table under it gives screen readers the figures. */
export function SplitsChart({ splits }: { splits: Split[] }) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const paces = splits.filter(({ distanceM }) => distanceM >= 1000).map(({ secPerKm }) => secPerKm);
  const fastest = Math.min(...paces);
  const spread = Math.max(Math.max(...paces) - fastest, LEAST_SPREAD_SECONDS);
  const slot = Math.min(width / splits.length, WIDEST_SLOT);
  const left = (width - slot * splits.length) / 2;
  const gap = Math.min(8, slot / 4);
  const bars = (isFastest: boolean) =>
    splits
      .map((split, index) => {
        if (split.isFastest !== isFastest) return '';
        const slowness = Math.min(1, Math.max(0, (split.secPerKm - fastest) / spread));
        return bar(left + index * slot + gap / 2, slot - gap, HEIGHT * (1 - slowness * (1 - SHORTEST_BAR)));
      })
      .join('');
  return (
    <View
      aria-hidden
      style={{ height: HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Path d={bars(false)} fill={tint(palette.brand, 0.4)} />
          <Path d={bars(true)} fill={palette.accent} />
        </Svg>
      )}
    </View>
  );
}
