import type { City } from '@charity/rules/prayer/cities';
import { clockAt, zoneNamed } from '@charity/rules/clock';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { IconDisc } from '../common/Icon';
import { Column } from '../common/Stack';
import { Touchable } from '../common/Touchable';

/** The county, the region, the country and the time there tell namesakes apart. */
export function CityRow({ city, now, onPress }: { city: City; now: number; onPress: () => void }) {
  const { language } = useFormat();
  const otherName = city.name === city.mainName ? '' : city.mainName;
  const county = city.county === city.name ? '' : city.county;
  const area = [...new Set([otherName, county, city.region, city.country[language]])]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable aria-label={`${city.name}, ${area}`} onPress={onPress} style={styles.row}>
      <IconDisc name="location-outline" />
      <Column fill>
        <AppText variant="strong">{city.name}</AppText>
        <AppText variant="small" tone="faint">
          {area}
        </AppText>
      </Column>
      <AppText variant="label" tone="faint">
        {clockAt(now, zoneNamed(city.timeZone))}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
});
