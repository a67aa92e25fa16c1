import type { PublishedMonth } from '@charity/rules/contract/transparency';
import { balancesOf } from '@charity/rules/fund/balances';
import { isZero } from '@charity/rules/fund/money';
import type { HouseId } from '@charity/rules/houses';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Card, Divider } from '../common/Card';
import { Notice } from '../common/Notice';
import { Column } from '../common/Stack';
import { StatRow } from '../common/StatRow';
import { AmountLine } from './Amounts';
import { PartnerHeading } from './PartnerHeading';
import { PaymentBlock } from './PaymentBlock';
import { useMoney } from './useMoney';

/** Two longer amounts would wrap on a small phone. */
const SIDE_BY_SIDE_CHARS = 10;

interface Props {
  entry: PublishedMonth;
  houseId: HouseId;
  onOpenProof: (sha256: string) => void;
  onOpenWebsite: (url: string) => void;
}

/** What one House was owed, beside what its partner was paid. */
export function HouseAccount({ entry, houseId, onOpenProof, onOpenWebsite }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const money = useMoney(entry.currency);
  const { owed, paid, shortfall, surplus } = balancesOf(entry).houses[houseId];
  const partner = entry.partners[houseId];
  const number = partner.registrationNumber;
  const { revenue } = entry;
  const payments = entry.payments.filter((payment) => payment.houseId === houseId);
  const isShort = !isZero(shortfall);
  const stats = [
    { label: t('transparency.owed'), value: money(owed), testID: 'owed' },
    { label: t('transparency.paid'), value: money(paid), testID: 'paid' },
  ];
  return (
    <Card testID={`account-${houseId}`}>
      <PartnerHeading
        houseId={houseId}
        partner={partner}
        title={t(`common.houses.${houseId}.name`)}
        details={[partner.name, ...(number ? [t('transparency.partners.registration', { number })] : [])]}
        onOpenWebsite={onOpenWebsite}
      />
      <Column gap="xs">
        <AmountLine label={t('transparency.fields.perHouse')} amount={money(entry.perHouse[houseId])} />
        <AmountLine
          label={t('transparency.fields.solidaireDirect')}
          hint={
            revenue
              ? `${format.integer(revenue.subscribers[houseId])} × ${money(revenue.directAmount)}`
              : undefined
          }
          amount={money(entry.solidaireDirect[houseId])}
        />
      </Column>
      <Divider />
      {stats.every(({ value }) => value.length <= SIDE_BY_SIDE_CHARS) ? (
        <StatRow stats={stats} />
      ) : (
        stats.map(({ label, value }) => <AmountLine key={label} isTotal label={label} amount={value} />)
      )}
      {owed !== paid && (
        <Notice
          tone={isShort ? 'caution' : 'muted'}
          title={t(isShort ? 'transparency.stillToPay' : 'transparency.paidExtra', {
            amount: money(isShort ? shortfall : surplus),
          })}
          message={entry.differenceReasons[houseId] ?? t('transparency.noReason')}
        />
      )}
      {payments.map((payment, index) => (
        <PaymentBlock
          key={payment.id}
          payment={payment}
          currency={entry.currency}
          firstProofNumber={payments.slice(0, index).flatMap(({ proofs }) => proofs).length + 1}
          onOpenProof={onOpenProof}
        />
      ))}
    </Card>
  );
}
