import type { Progress } from '@charity/rules/contract/progress';
import { View } from 'react-native';
import { tint } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeProvider';
import { Row } from '../common/Stack';

const EMPTY_BAR_HEIGHT = 4;

/** One bar a week, this week last. Whatever holds it gives the figures. */
export function WeeksChart({ weeks, height }: { weeks: Progress['weeks']; height: number }) {
  const palette = usePalette();
  const longestM = Math.max(1, ...weeks.map(({ distanceM }) => distanceM));
  return (
    <Row aria-hidden gap={height > 60 ? 'sm' : 'xs'} align="flex-end" style={{ height }}>
      {weeks.map(({ monday, distanceM }, index) => {
        const color = index === weeks.length - 1 ? palette.accent : tint(palette.brand, 0.55);
        const bar = {
          flex: 1,
          height: Math.max(EMPTY_BAR_HEIGHT, (height * distanceM) / longestM),
          borderRadius: height / 16,
          backgroundColor: distanceM > 0 ? color : palette.insetStrong,
        };
        return <View key={monday} style={bar} />;
      })}
    </Row>
  );
}
