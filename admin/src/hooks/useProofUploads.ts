import { ApiError } from '@charity/rules/contract/errors';
import type { DraftPayment } from '@charity/rules/fund/draft';
import { useEffect, useEffectEvent, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { redactionOf, type Edits } from '../redaction/edits';
import { sendProof } from '../services/api';
import { offerTakeDown } from '../stores/removedProofsStore';

export type Attached = DraftPayment['proofs'][number];

export interface Upload {
  id: string;
  file: File;
  stage: 'editing' | 'set_aside' | 'sending' | 'refused';
  edits?: Edits;
  /** The attached proof that this one is an edit of. */
  replaces?: Attached;
  fractionSent: number;
  refusal?: string;
  stop: AbortController;
}

const UNSEEN = 'This browser cannot show it, so you could not check it. Upload a screenshot of it instead.';

/** Each file in turn is edited, then sent. A refused one stays listed, with its reason and its edits. */
export function useProofUploads(onUploaded: (proof: Attached, replaces?: Attached) => void) {
  const [list, setList] = useState<Upload[]>([]);
  const [toCheck, setToCheck] = useState<Attached | null>(null);
  const stopAll = useEffectEvent(() => list.forEach(({ stop }) => stop.abort()));
  useEffect(() => () => stopAll(), []);

  const update = ({ id }: Upload, change: Partial<Upload>) =>
    setList((uploads) => uploads.map((upload) => (upload.id === id ? { ...upload, ...change } : upload)));
  const refuse = (upload: Upload) => (error: Error) =>
    update(upload, { stage: 'refused', refusal: error.message });

  function dismiss({ id, stop }: Upload) {
    stop.abort();
    setList((uploads) => uploads.filter((upload) => upload.id !== id));
  }

  function add(files: File[], replaces?: Attached) {
    const added = files.map((file): Upload => ({
      id: uuid(),
      file,
      replaces,
      stage: 'editing',
      fractionSent: 0,
      stop: new AbortController(),
    }));
    setList((uploads) => [...uploads.filter(({ stage, edits }) => stage !== 'refused' || edits), ...added]);
  }

  function transfer(upload: Upload, edits?: Edits) {
    update(upload, { stage: 'sending', edits, fractionSent: 0 });
    return sendProof(upload.file, edits && redactionOf(edits), {
      signal: upload.stop.signal,
      onProgress: (fractionSent) => update(upload, { fractionSent }),
    });
  }

  function send(upload: Upload, edits: Edits) {
    transfer(upload, edits).then((stored) => {
      const proof = { ...stored, fileName: upload.file.name };
      onUploaded(proof, upload.replaces);
      dismiss(upload);
      if (upload.replaces && upload.replaces.sha256 !== proof.sha256) offerTakeDown([upload.replaces]);
      if (redactionOf(edits).pages.some(({ boxes }) => boxes.length > 0)) setToCheck(proof);
    }, refuse(upload));
  }

  /** The server says more exactly than the browser what is wrong with a file. Even so, none is attached unseen. */
  function explainUnreadable(upload: Upload, error: unknown) {
    if (error instanceof ApiError && error.reply.code !== 'proof_damaged') return refuse(upload)(error);
    transfer(upload).then(() => update(upload, { stage: 'refused', refusal: UNSEEN }), refuse(upload));
  }

  return {
    list,
    add,
    send,
    dismiss,
    explainUnreadable,
    edit: (upload: Upload) => update(upload, { stage: 'editing' }),
    setAside: (upload: Upload, edits: Edits) => update(upload, { stage: 'set_aside', edits }),
    /** A proof whose boxes were just burnt in. */
    toCheck,
    endCheck: () => setToCheck(null),
    /** Saving or leaving now would lose a file, or the work done on it. */
    isBusy: list.some(({ stage, edits }) => stage !== 'refused' || edits),
  };
}

export type ProofUploads = ReturnType<typeof useProofUploads>;
