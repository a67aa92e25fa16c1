import { balancesOf, type Balance, type Ledger } from '@charity/rules/fund/balances';
import { HOUSE_IDS } from '@charity/rules/houses';
import { moneyIn } from '../../utils/words';
import { House } from '../House';
import { Table } from '../Table';
import { BalanceBadge } from './BalanceBadge';

export function BalanceTable({ ledger }: { ledger: Ledger }) {
  const { houses, total } = balancesOf(ledger);
  const money = moneyIn(ledger.currency);
  const cells = (balance: Balance) => [
    money(balance.owed),
    money(balance.paid),
    <BalanceBadge key="balance" balance={balance} currency={ledger.currency} />,
  ];
  return (
    <Table
      caption="Owed and paid, by House"
      columns={['House', 'Owed', 'Paid', 'Balance']}
      rows={HOUSE_IDS.map((houseId) => [<House key="house" houseId={houseId} />, ...cells(houses[houseId])])}
      total={['Total', ...cells(total)]}
    />
  );
}
