import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import { useClockOffsetMs } from '../../queries/clockOffset';

/** Above the few minutes that people set a clock fast on purpose, and below what costs a run its points. */
const WRONG_CLOCK_MS = 10 * 60_000;

export function ClockNotice() {
  const { t, i18n } = useTranslation();
  const offsetMs = useClockOffsetMs() ?? 0;
  if (Math.abs(offsetMs) < WRONG_CLOCK_MS) return null;
  const gap = moment.duration(Math.abs(offsetMs)).locale(i18n.language).humanize();
  return (
    <Notice
      tone="caution"
      icon="time"
      title={t(offsetMs < 0 ? 'recording.clock.ahead' : 'recording.clock.behind', { gap })}
      message={t('recording.clock.message')}
    />
  );
}
