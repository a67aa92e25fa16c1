import { MAX_PROOF_MEGABYTES, PROOF_MEDIA_TYPES } from '@charity/rules/contract/proofFiles';
import { close, cloudUploadOutline, trashOutline } from 'ionicons/icons';
import { Button } from '../../components/Button';
import { ProofButton } from '../../components/fund/ProofButton';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import type { Attached, useProofUploads } from '../../hooks/useProofUploads';

interface Props {
  proofs: Attached[];
  error?: string;
  uploads: ReturnType<typeof useProofUploads>;
  onChange: (proofs: Attached[]) => void;
}

export function ProofsField({ proofs, error, uploads, onChange }: Props) {
  return (
    <fieldset className="stack close">
      <legend>Proofs</legend>
      <Notice tone="caution">
        Anyone will be able to open these files. Hide bank details and beneficiaries’ names first. In a PDF, a
        black box drawn over text leaves the text there: use a redaction tool, or upload a screenshot.
      </Notice>
      <label className="drop-zone">
        <Icon icon={cloudUploadOutline} />
        <strong>Choose files, or drop them here</strong>
        <span className="second small">
          PDF, PNG, JPEG or WebP, up to {MAX_PROOF_MEGABYTES} MB each. Photos lose their location data.
        </span>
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
            icon={trashOutline}
            aria-label={`Remove ${proof.fileName}`}
            onClick={() => onChange(proofs.filter((other) => other !== proof))}
          />
        </div>
      ))}
      {uploads.list.map(({ file, fraction, refusal }, index) =>
        refusal ? (
          <Notice
            key={index}
            tone="bad"
            action={
              <Button
                look="quiet"
                icon={close}
                aria-label={`Dismiss ${file.name}`}
                onClick={() => uploads.dismiss(file)}
              />
            }
          >
            <strong>
              <bdi>{file.name}</bdi> was not added.
            </strong>{' '}
            {refusal}
          </Notice>
        ) : (
          <label key={index} className="small">
            <bdi>{file.name}</bdi>: {fraction < 1 ? `uploading, ${Math.floor(fraction * 100)}%` : 'checking…'}
            <progress value={fraction} />
          </label>
        ),
      )}
      {error && (
        <p className="error small" role="alert">
          {error}
        </p>
      )}
    </fieldset>
  );
}
