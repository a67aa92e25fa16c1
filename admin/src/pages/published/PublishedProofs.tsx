import type { FundMonth } from '@charity/rules/contract/fund';
import { HOUSE_IDS } from '@charity/rules/houses';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ProofButton } from '../../components/fund/ProofButton';
import { House } from '../../components/House';
import { formatDay } from '../../utils/dates';
import { moneyIn } from '../../utils/words';
import { TakeDownButton, TakeDownQuestion } from '../../components/proofs/TakeDown';

function ProofRow({
  fundMonth,
  proof,
}: {
  fundMonth: FundMonth;
  proof: FundMonth['publishedProofs'][number];
}) {
  const { sha256, houseId, takenDown } = proof;
  const isThis = (other: { sha256: string }) => other.sha256 === sha256;
  const inDraft = fundMonth.draft.payments.flatMap(({ proofs }) => proofs).find(isThis);
  const name = inDraft?.fileName ?? 'Earlier proof';
  const payments = fundMonth.published?.latest.payments.filter(
    (payment) => payment.houseId === houseId && payment.proofs.some(isThis),
  );
  return (
    <li className="row">
      <div className="grow">
        <House houseId={houseId} />
        {payments?.map(({ id, amount, partner, paidOn, reference }) => (
          <p key={id} className="second small">
            {moneyIn(fundMonth.currency)(amount)} to <bdi>{partner}</bdi> · {formatDay(paidOn)} ·{' '}
            <bdi>{reference}</bdi>
          </p>
        ))}
      </div>
      {takenDown ? (
        <>
          <bdi className="second small">{takenDown.note}</bdi>
          <Badge>Taken down on {formatDay(takenDown.takenDownAt)}</Badge>
        </>
      ) : (
        <div className="line">
          {!inDraft && <Badge tone="caution">Removed, but still public</Badge>}
          <ProofButton proof={proof} name={name} />
          <TakeDownButton sha256={sha256} name={name} />
        </div>
      )}
    </li>
  );
}

export function PublishedProofs({ fundMonth }: { fundMonth: FundMonth }) {
  const { publishedProofs } = fundMonth;
  const byHouse = HOUSE_IDS.flatMap((id) => publishedProofs.filter(({ houseId }) => houseId === id));
  return (
    <Card
      title={fundMonth.state === 'revising' ? 'Proofs that are public now' : 'Proofs'}
      intro="Take one down only if it exposes personal data. That takes effect at once. Then add a clean copy in a correction."
    >
      <ul className="rows">
        {byHouse.map((proof) => (
          <ProofRow key={`${proof.houseId}/${proof.sha256}`} fundMonth={fundMonth} proof={proof} />
        ))}
      </ul>
      <TakeDownQuestion publishedProofs={publishedProofs} />
    </Card>
  );
}
