import { metresBetween, type Position } from '@charity/rules/route';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Row } from '../../components/common/Stack';
import { spanOf } from '../../components/programs/useSessionWords';
import { usePrayerStatus } from '../../hooks/usePrayerStatus';
import { useFormat } from '../../i18n/useFormat';

/** Prayer times differ by seconds over this distance, and cost too much to work out with every fix. */
const SAME_TIMES_M = 1000;

function PrayerLine({ position }: { position: Position | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  const status = usePrayerStatus(position);
  if (!status) return null;
  const { name, at, inMin } = status.underWay ?? status.next;
  const words = { prayer: t(`reminders.prayers.${name}`), time: format.time(at), left: spanOf(inMin * 60) };
  // Tarawih's window opens with Isha's, so it has no time of its own to show.
  const begun = name === 'tarawih' ? 'reminders.soon.underWay' : 'reminders.soon.begun';
  const isNear = inMin <= status.bufferMin;
  return (
    <Row testID="live-prayer" gap="sm" justify="center">
      <Icon name={isNear ? 'moon' : 'moon-outline'} size={20} tone="good" />
      <AppText variant="heading" tone={isNear ? 'good' : 'text'} style={{ flexShrink: 1 }}>
        {t(status.underWay ? begun : 'live.prayerNext', words)}
      </AppText>
    </Row>
  );
}

/** Nothing for a runner who has not set up prayer times. */
export const LivePrayerLine = memo(PrayerLine, ({ position: was }, { position: is }) =>
  was && is ? metresBetween(was, is) < SAME_TIMES_M : was === is,
);
