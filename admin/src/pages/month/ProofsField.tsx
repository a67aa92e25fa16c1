import { MAX_PROOF_MEGABYTES, PROOF_MEDIA_TYPES } from '@charity/rules/contract/proofFiles';
import { useMutation } from '@tanstack/react-query';
import { cloudUploadOutline, trashOutline } from 'ionicons/icons';
import { Button } from '../../components/Button';
import { Failure } from '../../components/Failure';
import { ProofButton, ProofDialog } from '../../components/fund/ProofButton';
import { Icon } from '../../components/Icon';
import type { Attached, ProofUploads } from '../../hooks/useProofUploads';
import { RedactionDialog } from '../../redaction/RedactionDialog';
import { fetchProof } from '../../services/api';
import { offerTakeDown } from '../../stores/removedProofsStore';
import { UploadGuard } from '../../components/proofs/UploadGuard';
import { UploadRow } from '../../components/proofs/UploadRow';

interface Props {
  proofs: Attached[];
  error?: string;
  uploads: ProofUploads;
  onChange: (proofs: Attached[]) => void;
}

function NextDialog({ uploads }: { uploads: ProofUploads }) {
  const { toCheck, endCheck } = uploads;
  if (toCheck) {
    return (
      <ProofDialog proof={toCheck} name={toCheck.fileName} onClose={endCheck}>
        <div className="redaction-foot">
          <p className="grow small">This is the stored file, exactly as anyone will get it.</p>
          <Button look="main" onClick={endCheck}>
            Done
          </Button>
        </div>
      </ProofDialog>
    );
  }
  const upload = uploads.list.find(({ stage }) => stage === 'editing');
  // The stored file may be about to be shown, which would cut an edit short.
  if (!upload || uploads.list.some(({ stage }) => stage === 'sending')) return null;
  return (
    <RedactionDialog
      key={upload.id}
      file={upload.file}
      edits={upload.edits}
      onDone={(edits) => uploads.send(upload, edits)}
      onClose={(edits) => uploads.setAside(upload, edits)}
      onUnreadable={(error) => uploads.explainUnreadable(upload, error)}
    />
  );
}

export function ProofsField({ proofs, error, uploads, onChange }: Props) {
  const reopen = useMutation({
    mutationFn: async (proof: Attached) =>
      uploads.add([new File([await fetchProof(proof.sha256)], proof.fileName)], proof),
  });
  function remove(proof: Attached) {
    onChange(proofs.filter((other) => other !== proof));
    offerTakeDown([proof]);
  }

  return (
    <fieldset className="stack close">
      <legend>Proofs</legend>
      <p className="second small">
        Anyone will be able to open these. You choose the pages and black out what is private; only what can
        then be seen is stored.
      </p>
      <label className="drop-zone">
        <Icon icon={cloudUploadOutline} />
        <strong>Choose files, or drop them here</strong>
        <span className="second small">PDF, PNG, JPEG or WebP, up to {MAX_PROOF_MEGABYTES} MB each.</span>
        <input
          type="file"
          multiple
          accept={PROOF_MEDIA_TYPES.join()}
          onChange={({ target }) => {
            uploads.add([...(target.files ?? [])]);
            // Otherwise choosing the same file again, once it is mended, would do nothing.
            target.value = '';
          }}
        />
      </label>
      {proofs.map((proof) => (
        <div key={proof.sha256} className="line">
          <ProofButton proof={proof} name={proof.fileName} />
          <Button
            look="quiet"
            isBusy={
              reopen.isPending || uploads.list.some(({ replaces }) => replaces?.sha256 === proof.sha256)
            }
            onClick={() => reopen.mutate(proof)}
          >
            Hide more
          </Button>
          <Button
            look="quiet"
            icon={trashOutline}
            aria-label={`Remove ${proof.fileName}`}
            onClick={() => remove(proof)}
          />
        </div>
      ))}
      <Failure error={reopen.error} onCaughtUp={reopen.reset} />
      {uploads.list.map((upload) => (
        <UploadRow key={upload.id} upload={upload} uploads={uploads} />
      ))}
      {error && (
        <p className="error small" role="alert">
          {error}
        </p>
      )}
      <NextDialog uploads={uploads} />
      {uploads.isBusy && <UploadGuard />}
    </fieldset>
  );
}
