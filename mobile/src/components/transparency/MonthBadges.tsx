import type { PublishedMonth } from '@charity/rules/contract/transparency';
import { balancesOf } from '@charity/rules/fund/balances';
import { isZero } from '@charity/rules/fund/money';
import { useTranslation } from 'react-i18next';
import { Badge } from '../common/Badge';
import { Row } from '../common/Stack';
import type { Deadline } from './Deadline';
import { useMoney } from './useMoney';

export function MonthBadges({ entry, deadline }: { entry: PublishedMonth; deadline: Deadline }) {
  const { t } = useTranslation();
  const money = useMoney(entry.currency);
  const { shortfall } = balancesOf(entry).total;
  return (
    <Row gap="xs" wrap>
      {isZero(shortfall) ? (
        <Badge tone="good" icon="checkmark" label={t('transparency.paidInFull')} />
      ) : (
        <Badge
          tone="caution"
          icon="time-outline"
          label={t('transparency.stillToPay', { amount: money(shortfall) })}
        />
      )}
      {deadline?.isLate && (
        <Badge tone="caution" icon="calendar-outline" label={t('transparency.pledge.publishedLate')} />
      )}
      {entry.kind !== 'original' && (
        <Badge
          tone="muted"
          icon="create-outline"
          label={t(`transparency.revised.${entry.revision > 2 ? 'often' : entry.kind}`)}
        />
      )}
    </Row>
  );
}
