import type { Breach } from '@charity/rules/transparency/witness';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Notice } from '../common/Notice';

export function BreachNotice({ breach, children }: { breach: Breach; children: ReactNode }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, lost, lastSeenAt, noticedAt } = breach;
  return (
    <Notice
      tone="bad"
      title={t(`transparency.witness.${kind}.title`)}
      message={t(`transparency.witness.${kind}.message`, {
        number: lost.sequence,
        month: format.month(lost.month),
        seen: format.date(lastSeenAt),
        noticed: format.date(noticedAt),
      })}
    >
      {children}
    </Notice>
  );
}
