import { PRAYERS, type Prayer } from '@charity/rules/prayer/convention';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';

/** One of the five prayers. Chips wrap, where five segments would break their names. */
export function PrayerChips({ value, onChange }: { value: Prayer; onChange: (prayer: Prayer) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row wrap gap="xs" role="radiogroup" aria-label={t('reminders.weekTimes.prayer')}>
      {PRAYERS.map((prayer) => (
        <Touchable
          key={prayer}
          role="radio"
          aria-checked={prayer === value}
          onPress={() => onChange(prayer)}
          style={[styles.chip, prayer === value && styles.chosen]}
        >
          <AppText variant="label" tone={prayer === value ? 'onBrand' : 'muted'} centered>
            {t(`reminders.prayers.${prayer}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm + 2,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.inset,
  },
  chosen: { backgroundColor: palette.brand },
}));
