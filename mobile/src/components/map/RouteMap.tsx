import type { Position, Segments } from '@charity/rules/route';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../../theme/ThemeProvider';
import { RouteOutline } from './RouteOutline';
import { HAS_STREET_MAP, StreetMap } from './StreetMap';

interface Props {
  segments: Segments;
  /** A longer route that this one is part of. It is drawn faint, and is what the view frames. */
  behind?: Segments;
  /** For a live route: the street map follows this position. */
  runner?: Position;
  /** Stands in for the outline while there is no line yet. */
  empty?: ReactNode;
  /** How much of the top is under labels; the outline keeps clear of it where there is room. */
  coveredTop?: number;
  /** Gives it its size. */
  style?: StyleProp<ViewStyle>;
}

/** A route on a street map. Until the tiles load, and wherever they cannot, it is a plain outline. */
export function RouteMap({ segments, behind, runner, empty, coveredTop = 0, style }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [size, setSize] = useState({ width: 0, height: 0 });
  // Mapbox reports an error for each tile that fails, also on a map that is fine, so only success is heeded.
  const [loaded, setLoaded] = useState(false);
  const hasLine = (behind ?? segments).length > 0;
  const top = Math.min(coveredTop, size.height / 4);
  return (
    <View style={[styles.frame, style]}>
      {HAS_STREET_MAP && (hasLine || runner) && (
        <StreetMap segments={segments} behind={behind} runner={runner} onLoad={() => setLoaded(true)} />
      )}
      {!loaded && (
        <View
          accessible
          role="img"
          aria-label={t('common.routeOutline')}
          style={[StyleSheet.absoluteFill, styles.outline]}
          onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        >
          {hasLine && size.width > 0 && (
            <View style={{ marginTop: top }}>
              <RouteOutline
                marked
                segments={segments}
                behind={behind}
                width={size.width}
                height={size.height - top}
              />
            </View>
          )}
          {!hasLine && empty}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { backgroundColor: palette.inset, overflow: 'hidden' },
  outline: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.inset },
}));
