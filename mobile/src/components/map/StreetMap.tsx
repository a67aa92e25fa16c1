import type { Position, Segments } from '@charity/rules/route';
import {
  Camera,
  CircleLayer,
  LineLayer,
  MapView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
  StyleURL,
} from '@rnmapbox/maps';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { MAPBOX_TOKEN } from '../../config/map';
import { usePalette } from '../../theme/ThemeProvider';
import { SPACE } from '../../theme/tokens';

export const HAS_STREET_MAP = MAPBOX_TOKEN !== '';

if (HAS_STREET_MAP) {
  // In this order: on Android, the second call builds a map view, which needs the token.
  setAccessToken(MAPBOX_TOKEN)
    .then(() => setTelemetryEnabled(false))
    .catch((error: unknown) => console.warn('Mapbox did not start', error));
}

const STREET_ZOOM = 16;
const { huge } = SPACE;
const PADDING = { paddingTop: huge, paddingBottom: huge, paddingLeft: huge, paddingRight: huge };

type LonLat = [number, number];

interface Props {
  segments: Segments;
  behind?: Segments;
  /** Keeps this position in the centre; otherwise the whole route is framed. */
  runner?: Position;
  onLoad: () => void;
}

/** Longitudes run on past 180°, so that a route over the date line is not drawn around the world. */
function linesOf(segments: Segments): LonLat[][] {
  const originLon = segments[0]?.[0]?.lon ?? 0;
  return segments.map((segment) =>
    segment.map(({ lat, lon }) => [lon + 360 * Math.round((originLon - lon) / 360), lat]),
  );
}

function framing(lines: LonLat[][]) {
  const ne: LonLat = [-Infinity, -Infinity];
  const sw: LonLat = [Infinity, Infinity];
  for (const [lon, lat] of lines.flat()) {
    [ne[0], ne[1]] = [Math.max(ne[0], lon), Math.max(ne[1], lat)];
    [sw[0], sw[1]] = [Math.min(sw[0], lon), Math.min(sw[1], lat)];
  }
  return { bounds: { ne, sw }, padding: PADDING };
}

function Dot({ id, at, color }: { id: string; at: LonLat | undefined; color: string }) {
  const ring = usePalette().onVeil;
  if (!at) return null;
  return (
    <ShapeSource id={id} shape={{ type: 'Point', coordinates: at }}>
      <CircleLayer
        id={`${id}-dot`}
        style={{ circleRadius: 7, circleColor: color, circleStrokeWidth: 3, circleStrokeColor: ring }}
      />
    </ShapeSource>
  );
}

const Line = memo(function Line({ lines, faint }: { lines: LonLat[][]; faint?: boolean }) {
  const { accent, fieldEdge } = usePalette();
  const id = faint ? 'behind' : 'route';
  const ink = faint ? { lineColor: fieldEdge, lineOpacity: 0.5 } : { lineColor: accent };
  const coordinates = lines.filter((line) => line.length > 1);
  return (
    <ShapeSource id={id} shape={{ type: 'MultiLineString', coordinates }}>
      <LineLayer id={`${id}-line`} style={{ ...ink, lineWidth: 6, lineCap: 'round', lineJoin: 'round' }} />
    </ShapeSource>
  );
});

/** It cannot be panned, so it never fights a scrolling page or a wet thumb. Mapbox's logo and credits stay on. */
export function StreetMap({ segments, behind, runner, onLoad }: Props) {
  const palette = usePalette();
  const lines = useMemo(() => linesOf(segments), [segments]);
  const linesBehind = useMemo(() => behind && linesOf(behind), [behind]);
  const here: LonLat | undefined = runner && [runner.lon, runner.lat];
  const view = here ? { centerCoordinate: here, zoomLevel: STREET_ZOOM } : framing(linesBehind ?? lines);
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={palette.isDark ? StyleURL.Dark : StyleURL.Light}
      scaleBarEnabled={false}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      // A surface view ignores the rounded corners of its card.
      surfaceView={false}
      onDidFinishLoadingMap={onLoad}
    >
      <Camera
        {...view}
        defaultSettings={view}
        maxZoomLevel={STREET_ZOOM + 1}
        animationDuration={here ? 800 : 0}
      />
      {linesBehind && <Line faint lines={linesBehind} />}
      <Line lines={lines} />
      <Dot id="start" at={lines[0]?.[0]} color={palette.good} />
      <Dot id="end" at={here ?? lines.at(-1)?.at(-1)} color={palette.brand} />
    </MapView>
  );
}
