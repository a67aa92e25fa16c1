import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { themedStyles } from '../../theme/ThemeProvider';
import { GUTTER, RADIUS, TARGET } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

export function WeekdayPicker({
  chosen,
  onToggle,
}: {
  chosen: number[];
  onToggle: (weekday: number) => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const names = moment.localeData(useFormat().language).weekdays();
  // Seven thumb-sized targets are wider than the smallest phones' page, so there they borrow from the gutter.
  const spare = useWindowDimensions().width - 2 * GUTTER - MONDAY_FIRST.length * TARGET;
  return (
    <Row
      role="group"
      aria-label={t('reminders.when.days')}
      style={{ marginHorizontal: Math.min(0, spare / 2) }}
    >
      {MONDAY_FIRST.map((weekday) => {
        const [name = '', on] = [names[weekday], chosen.includes(weekday)];
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={name}
            aria-checked={on}
            onPress={() => onToggle(weekday)}
            style={styles.target}
          >
            <View style={[styles.disc, on && styles.on]}>
              <AppText
                variant="label"
                tone={on ? 'onBrand' : 'muted'}
                maxFontSizeMultiplier={1.2}
                style={styles.name}
              >
                {name.slice(0, 2)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  on: { borderColor: palette.brand, backgroundColor: palette.brand },
  name: { textTransform: 'capitalize' },
}));
