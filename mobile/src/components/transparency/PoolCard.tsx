import { formatRate } from '@charity/rules/fund/money';
import { workOutPool } from '@charity/rules/fund/pool';
import type { Figures } from '@charity/rules/fund/statement';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { AppText } from '../common/AppText';
import { Card, Divider } from '../common/Card';
import { AmountLine } from './Amounts';
import { useMoney } from './useMoney';

export function PoolCard({ figures: { currency, revenue, poolAmount } }: { figures: Figures }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const money = useMoney(currency);
  const parts = revenue && workOutPool(revenue, currency);
  const product = (amount: string, rate: string) => `${money(amount)} × ${formatRate(rate, language)}`;
  return (
    <Card title={t('transparency.pool.title')} icon="wallet-outline">
      {revenue && parts ? (
        <>
          <AmountLine
            label={t('transparency.pool.base')}
            hint={product(revenue.revenueAmount, revenue.baseSharePct)}
            amount={money(parts.basePart)}
          />
          <AmountLine
            label={t('transparency.pool.extra')}
            hint={product(revenue.solidaireRevenueAmount, revenue.solidaireExtraPct)}
            amount={money(parts.extraPart)}
          />
        </>
      ) : (
        <AppText variant="small" tone="muted">
          {t('transparency.pool.hidden')}
        </AppText>
      )}
      <Divider />
      <AmountLine isTotal label={t('transparency.fields.poolAmount')} amount={money(poolAmount)} />
    </Card>
  );
}
