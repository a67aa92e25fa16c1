import { closeMonth, type FundMonth } from '@charity/rules/contract/fund';
import { balancesOf } from '@charity/rules/fund/balances';
import type { Terms } from '@charity/rules/fund/draft';
import type { Figures } from '@charity/rules/fund/statement';
import { HOUSE_IDS, HOUSE_NAMES } from '@charity/rules/houses';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { Card } from '../../components/Card';
import { ConfirmButton } from '../../components/ConfirmButton';
import { Sum } from '../../components/fund/Sum';
import { Notice } from '../../components/Notice';
import { OldAndNew } from '../../components/OldAndNew';
import { changeMonth } from '../../queries/fundMonth';
import { formatMonth } from '../../utils/dates';
import { moneyIn } from '../../utils/words';
import { pathTo } from './steps';
import { changedLines, closingLines, type Lines } from './termLines';

interface Props {
  fundMonth: FundMonth;
  figures: Figures;
  terms: Terms;
}

export function Closing({ fundMonth, figures, terms }: Props) {
  const navigate = useNavigate();
  const money = moneyIn(figures.currency);
  const { houses, total } = balancesOf(figures);
  const lines = closingLines(terms, figures);
  // What the last attempt showed. If the server refused to close on it, the month has been read again since.
  const [confirmed, setConfirmed] = useState<Lines>();
  const changes = changedLines(confirmed ?? lines, lines);

  async function close() {
    setConfirmed(lines);
    await changeMonth(fundMonth, closeMonth, { seen: terms });
    await navigate(pathTo(fundMonth, 'payments'));
  }

  return (
    <Card
      title="Close the month"
      intro="These figures are live: a late upload can still move them. Closing freezes them, so pay the partners only after it."
    >
      {fundMonth.blockers.map(({ code, message }) => (
        <Notice key={code} tone="caution">
          {message}
        </Notice>
      ))}
      <div className="actions">
        <ConfirmButton
          look="main"
          label="Close the month"
          confirmLabel="Close and freeze"
          question={`Close ${formatMonth(fundMonth.month)}?`}
          disabled={fundMonth.blockers.length > 0}
          action={close}
        >
          <Sum
            lines={HOUSE_IDS.map((houseId) => [HOUSE_NAMES[houseId], money(houses[houseId].owed)])}
            total={['Owed', money(total.owed)]}
          />
          <p>
            These amounts will be frozen. Nothing becomes public, and you can reopen the month until it is
            published.
          </p>
          {changes.length > 0 && (
            <ul className="stack tight" aria-label="What changed">
              {changes.map((line) => (
                <OldAndNew key={line.label} {...line} />
              ))}
            </ul>
          )}
        </ConfirmButton>
      </div>
    </Card>
  );
}
