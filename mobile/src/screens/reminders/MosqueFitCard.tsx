import { PRAYERS, type Convention } from '@charity/rules/prayer/convention';
import { METHOD_TABLE, type Method } from '@charity/rules/prayer/methods';
import type { Mosque } from '@charity/rules/prayer/settings';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Card, Divider } from '../../components/common/Card';
import { IconDisc } from '../../components/common/Icon';
import { Column, Row } from '../../components/common/Stack';
import { describeConvention, prayerName } from '../../services/reminders/reminderText';

/** As much as tables add for caution. */
const CLOSE_MIN = 8;

const signed = (minutes: number) => (minutes > 0 ? `+${minutes}` : String(minutes).replace('-', '−'));
const largest = (values: number[]) => values.reduce((a, b) => (Math.abs(b) > Math.abs(a) ? b : a), 0);

interface Props {
  days: Mosque['days'];
  convention: Convention;
  /** Named, if the table turns out to follow it. */
  localMethod: Method;
}

/** Which convention the typed days follow, and how far each prayer is from it at most. */
export function MosqueFitCard({ days, convention, localMethod }: Props) {
  const { t } = useTranslation();
  const gaps = PRAYERS.map((prayer) => ({
    prayer,
    minutes: largest(days.map((day) => day.leftOverMin[prayer])),
  }));
  const worstMin = Math.abs(largest(gaps.map(({ minutes }) => minutes)));
  const isClose = worstMin <= CLOSE_MIN;
  const found = describeConvention(convention);
  const isLocal = found === describeConvention({ ...METHOD_TABLE[localMethod], asr: convention.asr });
  const verdict = worstMin === 0 ? 'exact' : isClose ? 'close' : 'loose';

  return (
    <Card testID="mosque-fit">
      <Row gap="md">
        <IconDisc name={isClose ? 'checkmark' : 'swap-horizontal'} tone={isClose ? 'good' : 'caution'} />
        <Column fill>
          <AppText role="heading" variant="heading">
            {t(`reminders.match.fit.${verdict}`, { minutes: worstMin })}
          </AppText>
          <AppText variant="small" tone="muted">
            {isLocal ? `${t(`reminders.method.names.${localMethod}`)}\n${found}` : found}
          </AppText>
        </Column>
      </Row>
      <Divider />
      <Row wrap gap="sm" justify="space-between">
        {gaps.map(({ prayer, minutes }) => (
          <Column key={prayer} align="center" accessible>
            <AppText variant="caption" tone="faint">
              {prayerName(prayer)}
            </AppText>
            <AppText variant="stat" tone={Math.abs(minutes) > CLOSE_MIN ? 'caution' : 'text'}>
              {signed(minutes)}
            </AppText>
          </Column>
        ))}
      </Row>
      <AppText variant="small" tone="faint">
        {t('reminders.match.fit.carried')}
      </AppText>
    </Card>
  );
}
