import type { Segments } from '@charity/rules/route';
import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '../../theme/ThemeProvider';
import { fitRoute } from './projection';

interface Props {
  segments: Segments;
  width: number;
  height: number;
  strokeWidth?: number;
  color?: string;
  /** Dots at the start and the end. */
  marked?: boolean;
}

export const RouteOutline = memo(function RouteOutline({
  segments,
  width,
  height,
  strokeWidth = 5,
  color,
  marked,
}: Props) {
  const palette = usePalette();
  const lines = fitRoute(segments, width, height, strokeWidth * 4);
  const path = lines
    .map((line) => `M${line.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`)
    .join('');
  const dot = (point: [number, number] | undefined, fill: string) =>
    marked &&
    point && (
      <Circle
        cx={point[0]}
        cy={point[1]}
        r={strokeWidth * 1.4}
        fill={fill}
        stroke={palette.onVeil}
        strokeWidth={strokeWidth / 2}
      />
    );
  return (
    <Svg width={width} height={height}>
      <Path
        testID="route-line"
        d={path}
        fill="none"
        stroke={color ?? palette.accent}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {dot(lines[0]?.[0], palette.good)}
      {dot(lines.at(-1)?.at(-1), palette.brand)}
    </Svg>
  );
});
