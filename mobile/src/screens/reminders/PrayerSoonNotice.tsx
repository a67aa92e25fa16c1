import { clockAt } from '@charity/rules/clock';
import type { Coordinates } from '@charity/rules/prayer/settings';
import { createTimetable, nearPrayer } from '@charity/rules/prayer/timetable';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Row } from '../../components/common/Stack';
import { useReminders } from '../../hooks/useReminders';
import { phoneZoneName, zoneFor } from '../../services/reminders/phoneZone';
import { themedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';

/** "Maghrib in 25 min", for a runner about to start from `position`. */
export function PrayerSoonNotice({ position }: { position?: Coordinates | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const reminders = useReminders();
  if (!reminders?.settings.avoidPrayer) return null;
  const { settings, now, farCity } = reminders;

  // The saved place agrees with the Reminders screen, but a city in another time zone says nothing about here.
  const saved = farCity ? null : reminders.timetable;
  const zone = zoneFor(phoneZoneName());
  const timetable = saved ?? (position && createTimetable(position, zone, settings));
  const near = timetable && nearPrayer(timetable, zone, now, settings.runLengthMin);
  if (!near) return null;

  const prayer = t(`reminders.prayers.${near.name}`);
  return (
    <Row role="status" gap="sm" style={styles.pill}>
      <Icon name="moon" size={16} tone="good" />
      <AppText variant="label" style={styles.text}>
        {near.inMin > 0
          ? t('reminders.soon.before', { prayer, minutes: near.inMin })
          : t('reminders.soon.begun', { prayer, time: clockAt(near.at, zone) })}
      </AppText>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.good,
    backgroundColor: palette.card,
  },
  text: { flexShrink: 1 },
}));
