import type { Segments } from '@charity/rules/route';
import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '../../theme/ThemeProvider';
import { fitRoute } from './projection';

interface Props {
  segments: Segments;
  behind?: Segments;
  width: number;
  height: number;
  strokeWidth?: number;
  color?: string;
  /** Dots at the start and the end. */
  marked?: boolean;
}

const pathOf = (lines: [number, number][][]) =>
  lines.map((line) => `M${line.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`).join('');

export const RouteOutline = memo(function RouteOutline({
  segments,
  behind = [],
  width,
  height,
  strokeWidth = 5,
  color,
  marked,
}: Props) {
  const palette = usePalette();
  const fitted = fitRoute([...behind, ...segments], width, height, strokeWidth * 4);
  const lines = fitted.slice(behind.length);
  const pen = { fill: 'none', strokeWidth, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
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
      {behind.length > 0 && (
        <Path d={pathOf(fitted.slice(0, behind.length))} stroke={palette.fieldEdge} opacity={0.5} {...pen} />
      )}
      <Path testID="route-line" d={pathOf(lines)} stroke={color ?? palette.accent} {...pen} />
      {dot(lines[0]?.[0], palette.good)}
      {dot(lines.at(-1)?.at(-1), palette.brand)}
    </Svg>
  );
});
