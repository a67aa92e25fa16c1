import { getFundMonth, previewMonth, type FundMonth } from '@charity/rules/contract/fund';
import { takeDownProof } from '@charity/rules/contract/proofs';
import { useEffect } from 'react';
import { Button } from '../Button';
import { ReasonButton, ReasonDialog } from '../ReasonButton';
import { reread } from '../../queries/client';
import { call } from '../../services/api';
import { offerTakeDown, useRemovedProofsStore } from '../../stores/removedProofsStore';

const WARNING =
  'Taking it down erases the file for good, for every payment that cites it. Its hash and your note stay public.';

const formFor = (sha256: string) => ({
  formKey: `take-down/${sha256}`,
  confirmLabel: 'Erase for good',
  isDestructive: true,
  field: {
    label: 'Public note',
    hint: 'Say why, without repeating the personal data.',
    schema: takeDownProof.body.shape.note,
  },
  action: async (note: string) => {
    await call(takeDownProof, { params: { sha256 }, body: { note } });
    await Promise.all([reread(getFundMonth), reread(previewMonth)]);
  },
});

export function TakeDownButton({ sha256, name }: { sha256: string; name: string }) {
  return (
    <ReasonButton {...formFor(sha256)} label="Take down" question={`Take down ${name}?`}>
      <p>{WARNING}</p>
    </ReasonButton>
  );
}

/** Asks about each public proof that was just removed from the draft. */
export function TakeDownQuestion({ publishedProofs }: Pick<FundMonth, 'publishedProofs'>) {
  const { removed } = useRemovedProofsStore();
  useEffect(() => () => offerTakeDown([]), []);
  const proof = removed.find(({ sha256 }) =>
    publishedProofs.some((old) => old.sha256 === sha256 && !old.takenDown),
  );
  if (!proof) return null;
  const next = () => offerTakeDown(removed.filter((other) => other !== proof));
  return (
    <ReasonDialog
      key={proof.sha256}
      {...formFor(proof.sha256)}
      question={`Also take down ${proof.fileName}?`}
      onClose={next}
    >
      <p>
        Anyone can still open it from the earlier revision. That is as it should be, unless it shows personal
        data.
      </p>
      <div className="actions">
        <Button onClick={next}>Keep it public</Button>
      </div>
      <p>{WARNING}</p>
    </ReasonDialog>
  );
}
