import { requestFor } from '@charity/rules/contract/endpoint';
import { proofViewerPath } from '@charity/rules/contract/proofFiles';
import { getDraftProof } from '@charity/rules/contract/proofs';
import type { StatedProof } from '@charity/rules/fund/statement';
import { documentTextOutline, imageOutline } from 'ionicons/icons';
import { useState, type ReactNode } from 'react';
import { formatSize } from '../../utils/words';
import { Button } from '../Button';
import { Dialog } from '../Dialog';

interface Props {
  proof: StatedProof;
  name: string;
}

/** The stored file, in the viewer that runners use. */
export function ProofDialog({
  proof,
  name,
  onClose,
  children,
}: Props & { onClose: () => void; children?: ReactNode }) {
  const file = requestFor(getDraftProof, { params: { sha256: proof.sha256 }, query: {} }).url;
  return (
    <Dialog title={name} isWide onClose={onClose}>
      <iframe title="Proof viewer" src={proofViewerPath({ file, language: 'en' })} />
      {children}
    </Dialog>
  );
}

export function ProofButton({ proof, name }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const icon = proof.mediaType === 'application/pdf' ? documentTextOutline : imageOutline;
  return (
    <>
      <Button className="button proof" icon={icon} onClick={() => setIsOpen(true)}>
        <bdi>{name}</bdi> <span className="second small">{formatSize(proof.sizeBytes)}</span>
      </Button>
      {isOpen && <ProofDialog proof={proof} name={name} onClose={() => setIsOpen(false)} />}
    </>
  );
}
