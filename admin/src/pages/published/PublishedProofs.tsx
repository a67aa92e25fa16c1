import { getFundMonth, type FundMonth } from '@charity/rules/contract/fund';
import { takeDownProof } from '@charity/rules/contract/proofs';
import { HOUSE_IDS } from '@charity/rules/houses';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ProofButton } from '../../components/fund/ProofButton';
import { House } from '../../components/House';
import { ReasonButton } from '../../components/ReasonButton';
import { reread } from '../../queries/client';
import { call } from '../../services/api';
import { formatDay } from '../../utils/dates';
import { moneyIn } from '../../utils/words';

const NOTE = {
  label: 'Public note',
  hint: 'Say why, without repeating the personal data.',
  schema: takeDownProof.body.shape.note,
};

export function PublishedProofs({ fundMonth }: { fundMonth: FundMonth }) {
  const money = moneyIn(fundMonth.currency);
  const cited = fundMonth.draft.payments.flatMap((payment) =>
    payment.proofs.map((proof) => ({ ...proof, payment })),
  );
  const byHouse = HOUSE_IDS.flatMap((id) =>
    fundMonth.publishedProofs.filter(({ houseId }) => houseId === id),
  );
  return (
    <Card
      title="Proofs"
      intro="Take one down only if it exposes personal data. Then add a clean copy in a correction."
    >
      <ul className="rows">
        {byHouse.map((proof) => {
          const { sha256, houseId, takenDown } = proof;
          const uses = cited.filter((other) => other.sha256 === sha256);
          const name = uses[0]?.fileName ?? 'Proof of an earlier revision';
          return (
            <li key={`${houseId}/${sha256}`} className="row">
              <div className="grow">
                <House houseId={houseId} />
                {uses.map(({ payment: { id, amount, partner, paidOn, reference } }) => (
                  <p key={id} className="second small">
                    {money(amount)} to <bdi>{partner}</bdi> · {formatDay(paidOn)} · <bdi>{reference}</bdi>
                  </p>
                ))}
              </div>
              {takenDown ? (
                <>
                  <bdi className="second small">{takenDown.note}</bdi>
                  <Badge>Taken down on {formatDay(takenDown.takenDownAt)}</Badge>
                </>
              ) : (
                <>
                  <ProofButton proof={proof} name={name} />
                  <ReasonButton
                    formKey={`take-down/${sha256}`}
                    label="Take down"
                    question={`Take down ${name}?`}
                    confirmLabel="Erase for good"
                    isDestructive
                    field={NOTE}
                    action={(note) =>
                      call(takeDownProof, { params: { sha256 }, body: { note } }).then(() =>
                        reread(getFundMonth),
                      )
                    }
                  >
                    <p>
                      The file is erased from the server and cannot be brought back. Its hash and your note
                      stay public.
                    </p>
                  </ReasonButton>
                </>
              )}
            </li>
          );
        })}
      </ul>
    </Card>
  );
}
