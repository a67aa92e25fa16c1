import { getFundMonth, takeDownProof, type FundMonth } from '@charity/rules/contract/fund';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ProofButton } from '../../components/fund/ProofButton';
import { House } from '../../components/House';
import { ReasonButton } from '../../components/ReasonButton';
import { reread } from '../../queries/client';
import { call } from '../../services/api';
import { formatDay } from '../../utils/dates';

const NOTE = {
  label: 'Public note',
  hint: 'Say why, without repeating the personal data.',
  schema: takeDownProof.body.shape.note,
};

export function PublishedProofs({ desk }: { desk: FundMonth }) {
  const cited = desk.draft.payments.flatMap(({ proofs }) => proofs);
  return (
    <Card
      title="Proofs"
      intro="Take one down only if it exposes personal data. Then add a clean copy in a correction."
    >
      <ul className="rows">
        {desk.publishedProofs.map((proof) => {
          const { sha256, houseId, takenDown } = proof;
          const name =
            cited.find((other) => other.sha256 === sha256)?.fileName ?? 'Proof of an earlier revision';
          return (
            <li key={`${houseId}/${sha256}`} className="row">
              <div className="grow">
                <House houseId={houseId} />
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
