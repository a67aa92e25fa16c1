import type { Segments } from '@charity/rules/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '../../theme/ThemeProvider';
import { RouteOutline } from './RouteOutline';

/** A finished route. Give it its size through `style`. */
export function RouteMap({ segments, style }: { segments: Segments; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const [size, setSize] = useState({ width: 0, height: 0 });
  return (
    <View
      role="img"
      aria-label={t('common.routeOutline')}
      style={[{ backgroundColor: usePalette().inset, overflow: 'hidden' }, style]}
    >
      <View style={StyleSheet.absoluteFill} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
        {size.width > 0 && (
          <RouteOutline marked segments={segments} width={size.width} height={size.height} />
        )}
      </View>
    </View>
  );
}
