import type { Balance } from '@charity/rules/fund/balances';
import { isZero, type Currency } from '@charity/rules/fund/money';
import { moneyIn } from '../../utils/words';
import { Badge } from '../Badge';

export function BalanceBadge({ balance, currency }: { balance: Balance; currency: Currency }) {
  const money = moneyIn(currency);
  if (!isZero(balance.shortfall)) return <Badge tone="caution">{money(balance.shortfall)} to pay</Badge>;
  if (!isZero(balance.surplus)) return <Badge tone="caution">{money(balance.surplus)} over</Badge>;
  return <Badge tone="good">{isZero(balance.owed) ? 'Nothing owed' : 'Paid in full'}</Badge>;
}
