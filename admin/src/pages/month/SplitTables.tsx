import { formatInteger, formatShare } from '@charity/rules/format';
import { balancesOf } from '@charity/rules/fund/balances';
import type { Terms } from '@charity/rules/fund/draft';
import { sumAmounts } from '@charity/rules/fund/money';
import { splitPool } from '@charity/rules/fund/split';
import type { Figures } from '@charity/rules/fund/statement';
import { HOUSE_IDS, HOUSE_NAMES } from '@charity/rules/houses';
import { Card } from '../../components/Card';
import { House } from '../../components/House';
import { Table } from '../../components/Table';
import { moneyIn } from '../../utils/words';

const list = new Intl.ListFormat('en-GB');

export function SplitCard({ figures: { poolAmount, points, currency } }: { figures: Figures }) {
  const money = moneyIn(currency);
  const { houses, totalPoints, isEqual, unitAmount } = splitPool(poolAmount, points, currency);
  const allPoints = formatInteger(totalPoints, 'en');
  const roundedUp = HOUSE_IDS.filter((houseId) => houses[houseId].getsSpareUnit).map(
    (houseId) => `the ${HOUSE_NAMES[houseId]}`,
  );
  const intro = isEqual
    ? 'Nobody scored a point this month, so the pool is split equally.'
    : `Each House gets ${money(poolAmount)} × its points ÷ ${allPoints}.`;
  return (
    <Card title="The split" intro={intro}>
      <Table
        caption="The pool, split by points"
        columns={['House', 'Points', 'Share', 'Before rounding', 'Amount']}
        rows={HOUSE_IDS.map((houseId) => [
          <House key="house" houseId={houseId} />,
          formatInteger(houses[houseId].points, 'en'),
          formatShare(houses[houseId].share, 'en'),
          money(houses[houseId].exactAmount),
          <strong key="amount">{money(houses[houseId].amount)}</strong>,
        ])}
        total={['Total', allPoints, formatShare(1, 'en'), money(poolAmount), money(poolAmount)]}
      />
      {roundedUp.length > 0 && (
        <p className="second small">
          Each amount is rounded down. What that leaves goes to the largest remainders, {money(unitAmount)} at
          a time: here to {list.format(roundedUp)}. So the four add up to the pool exactly.
        </p>
      )}
    </Card>
  );
}

export function OwedCard({ figures, terms }: { figures: Figures; terms: Terms }) {
  const money = moneyIn(figures.currency);
  const { houses, total } = balancesOf(figures);
  const allDirect = sumAmounts(Object.values(figures.solidaireDirect), figures.currency);
  const allSubscribers = HOUSE_IDS.reduce((sum, houseId) => sum + terms.subscribers[houseId], 0);
  return (
    <Card
      title="What each House is owed"
      intro={`On top of the pool, each paid month of Solidaire adds ${money(terms.directAmount)}, once, in the month where it starts. It goes to the House that its subscriber was in when that month ended.`}
    >
      <Table
        caption="Owed, by House"
        columns={['House', 'From the pool', 'Subscribers', 'Direct', 'Owed']}
        rows={HOUSE_IDS.map((houseId) => [
          <House key="house" houseId={houseId} />,
          money(figures.perHouse[houseId]),
          formatInteger(terms.subscribers[houseId], 'en'),
          money(figures.solidaireDirect[houseId]),
          <strong key="owed">{money(houses[houseId].owed)}</strong>,
        ])}
        total={[
          'Total',
          money(figures.poolAmount),
          formatInteger(allSubscribers, 'en'),
          money(allDirect),
          money(total.owed),
        ]}
      />
    </Card>
  );
}
