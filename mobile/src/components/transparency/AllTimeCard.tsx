import type { PublishedMonth } from '@charity/rules/contract/transparency';
import type { totalsByCurrency } from '@charity/rules/fund/balances';
import { isZero } from '@charity/rules/fund/money';
import { HOUSE_IDS } from '@charity/rules/houses';
import { useTranslation } from 'react-i18next';
import { SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card, Divider } from '../common/Card';
import { Column, Row } from '../common/Stack';
import { HouseEmblem } from '../house/HouseEmblem';
import { HeroAmount } from './Amounts';
import { DonationChart } from './DonationChart';
import { useMoney } from './useMoney';

interface Props {
  totals: ReturnType<typeof totalsByCurrency>[number];
  months: PublishedMonth[];
  onOpen: (month: string) => void;
}

export function AllTimeCard({ totals, months, onOpen }: Props) {
  const { t } = useTranslation();
  const money = useMoney(totals.currency);
  return (
    <Card style={{ gap: SPACE.lg }}>
      <Column>
        <HeroAmount label={t('transparency.allTime')} amount={money(totals.paid)} />
        <AppText variant="small" tone="muted">
          {t('transparency.allTimeHint', { count: totals.monthCount })}
        </AppText>
        {!isZero(totals.shortfall) && (
          <AppText variant="label" tone="caution">
            {t('transparency.stillToPay', { amount: money(totals.shortfall) })}
          </AppText>
        )}
      </Column>
      <DonationChart months={months.filter(({ currency }) => currency === totals.currency)} onOpen={onOpen} />
      <Divider />
      <Row wrap style={{ rowGap: SPACE.md }}>
        {HOUSE_IDS.map((houseId) => (
          <Row key={houseId} accessible gap="sm" style={{ minWidth: '50%' }}>
            <HouseEmblem houseId={houseId} size={28} />
            <Column>
              <AppText variant="caption" tone="faint">
                {t(`common.houses.${houseId}.short`)}
              </AppText>
              <AppText variant="value">{money(totals.paidPerHouse[houseId])}</AppText>
            </Column>
          </Row>
        ))}
      </Row>
    </Card>
  );
}
