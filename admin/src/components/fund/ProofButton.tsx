import { requestFor } from '@charity/rules/contract/endpoint';
import { getDraftProof } from '@charity/rules/contract/proofs';
import { proofViewerPath } from '@charity/rules/contract/proofFiles';
import type { StatedProof } from '@charity/rules/fund/statement';
import { documentTextOutline, imageOutline } from 'ionicons/icons';
import { useState } from 'react';
import { formatSize } from '../../utils/words';
import { Button } from '../Button';
import { Dialog } from '../Dialog';

/** Names a proof, and opens it in the viewer that runners use. */
export function ProofButton({ proof, name }: { proof: StatedProof; name: string }) {
  const [isOpen, setIsOpen] = useState(false);
  const file = requestFor(getDraftProof, { params: { sha256: proof.sha256 }, query: {} }).url;
  const icon = proof.mediaType === 'application/pdf' ? documentTextOutline : imageOutline;
  return (
    <>
      <Button className="button proof" icon={icon} onClick={() => setIsOpen(true)}>
        <bdi>{name}</bdi> <span className="second small">{formatSize(proof.sizeBytes)}</span>
      </Button>
      {isOpen && (
        <Dialog title={name} isWide onClose={() => setIsOpen(false)}>
          <iframe title="Proof viewer" src={proofViewerPath({ file, language: 'en' })} />
        </Dialog>
      )}
    </>
  );
}
