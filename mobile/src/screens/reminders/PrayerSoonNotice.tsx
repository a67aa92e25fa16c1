import { clockAt } from '@charity/rules/clock';
import type { NearPrayer } from '@charity/rules/prayer/prayersAround';
import type { Coordinates } from '@charity/rules/prayer/settings';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Column, Row } from '../../components/common/Stack';
import { useReminders } from '../../hooks/useReminders';
import { phoneZone } from '../../services/reminders/phoneZone';
import { prayersWhereRunnerIs } from '../../services/reminders/prayerStatus';
import { themedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';

/** A prayer further off than this, and than the usual run, is no reason to wait. */
const SOON_MIN = 60;

/** "Maghrib in 25 min", for a runner about to start from `position`. */
export function PrayerSoonNotice({ position = null }: { position?: Coordinates | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const reminders = useReminders();
  if (!reminders?.settings.avoidPrayer) return null;
  const status = prayersWhereRunnerIs(reminders.settings, position, reminders.now);
  if (!status) return null;

  const { underWay, next, placeName } = status;
  const isSoon = next.inMin <= Math.max(SOON_MIN, reminders.settings.runLengthMin);
  if (!underWay && !isSoon) return null;

  const blanks = ({ name, at, inMin }: NearPrayer) => ({
    prayer: t(`reminders.prayers.${name}`),
    time: clockAt(at, phoneZone()),
    minutes: inMin,
  });
  return (
    <Row role="status" testID="prayer-soon" gap="md" style={styles.pill}>
      <Icon name="moon" size={16} tone="good" />
      <Column style={styles.text}>
        {underWay && (
          <AppText variant="label">
            {t(
              underWay.name === 'tarawih' ? 'reminders.soon.underWay' : 'reminders.soon.begun',
              blanks(underWay),
            )}
          </AppText>
        )}
        {isSoon && <AppText variant="label">{t('reminders.soon.before', blanks(next))}</AppText>}
        <AppText variant="caption" tone="muted">
          {placeName}
        </AppText>
      </Column>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: palette.good,
    backgroundColor: palette.card,
  },
  text: { flexShrink: 1 },
}));
