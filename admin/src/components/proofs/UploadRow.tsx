import { close } from 'ionicons/icons';
import { Button } from '../Button';
import { Notice } from '../Notice';
import type { ProofUploads, Upload } from '../../hooks/useProofUploads';
import { countOf } from '../../utils/words';

function progressOf({ stage, fractionSent, edits }: Upload): { words: string; fraction?: number } {
  if (stage === 'editing') return { words: 'about to open…' };
  if (fractionSent < 1)
    return { words: `uploading, ${Math.floor(fractionSent * 100)}%`, fraction: fractionSent };
  return { words: edits ? `redrawing ${countOf(edits.kept.length, 'page')}…` : 'checking…' };
}

export function UploadRow({ upload, uploads }: { upload: Upload; uploads: ProofUploads }) {
  const { file, stage, edits, refusal } = upload;
  const dismiss = (
    <Button
      look="quiet"
      icon={close}
      aria-label={`Dismiss ${file.name}`}
      onClick={() => uploads.dismiss(upload)}
    />
  );

  if (stage === 'editing' || stage === 'sending') {
    const { words, fraction } = progressOf(upload);
    return (
      <div className="line">
        <label className="grow small">
          <bdi>{file.name}</bdi>: {words}
          <progress value={fraction} />
        </label>
        {dismiss}
      </div>
    );
  }
  const isRefused = stage === 'refused';
  const actions = (
    <>
      {edits && <Button onClick={() => uploads.edit(upload)}>{isRefused ? 'Try again' : 'Continue'}</Button>}
      {dismiss}
    </>
  );
  return (
    <Notice tone={isRefused ? 'bad' : 'caution'} action={actions}>
      <strong>
        <bdi>{file.name}</bdi> {isRefused ? 'was not added.' : 'is not added yet.'}
      </strong>{' '}
      {isRefused && refusal}
    </Notice>
  );
}
