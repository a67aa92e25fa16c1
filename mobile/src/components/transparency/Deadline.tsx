import type { deadlineOf } from '@charity/rules/fund/pledge';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { AppText } from '../common/AppText';

export type Deadline = ReturnType<typeof deadlineOf>;

/** For a month that is not published yet. */
export function DueLine({ deadline, centered }: { deadline: Deadline; centered?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!deadline) return null;
  return (
    <AppText variant="label" tone={deadline.isLate ? 'caution' : 'muted'} centered={centered}>
      {t(deadline.isLate ? 'transparency.pledge.late' : 'transparency.pledge.due', {
        date: format.date(deadline.dueOn),
      })}
    </AppText>
  );
}
