import { formatRate, type Currency } from '@charity/rules/fund/money';
import { workOutPool, type PoolInput } from '@charity/rules/fund/pool';
import { moneyIn } from '../../utils/words';
import { Sum } from './Sum';

export function PoolSum({ input, currency }: { input: PoolInput; currency: Currency }) {
  const money = moneyIn(currency);
  const { basePart, extraPart, poolAmount } = workOutPool(input, currency);
  return (
    <Sum
      lines={[
        [
          `${money(input.revenueAmount)} of revenue × ${formatRate(input.baseSharePct, 'en')}`,
          money(basePart),
        ],
        [
          `${money(input.solidaireRevenueAmount)} from Solidaire × ${formatRate(input.solidaireExtraPct, 'en')} extra`,
          `+ ${money(extraPart)}`,
        ],
      ]}
      total={['Pool, rounded once', money(poolAmount)]}
    />
  );
}
