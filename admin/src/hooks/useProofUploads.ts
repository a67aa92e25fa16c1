import type { DraftPayment } from '@charity/rules/fund/draft';
import { useRef, useState } from 'react';
import { sendProof } from '../services/api';

export type Attached = DraftPayment['proofs'][number];

interface Upload {
  file: File;
  fraction: number;
  refusal?: string;
}

/** Sends files one after another, so that they keep their order. A refused one stays listed, with its reason. */
export function useProofUploads(onUploaded: (proof: Attached) => void) {
  const [list, setList] = useState<Upload[]>([]);
  const queue = useRef(Promise.resolve());

  const update = (file: File, change: Partial<Upload>) =>
    setList((uploads) => uploads.map((upload) => (upload.file === file ? { ...upload, ...change } : upload)));
  const dismiss = (file: File) => setList((uploads) => uploads.filter((upload) => upload.file !== file));

  async function send(file: File) {
    try {
      const proof = await sendProof(file, (fraction) => update(file, { fraction }));
      onUploaded({ ...proof, fileName: file.name });
      dismiss(file);
    } catch (error) {
      update(file, { refusal: (error as Error).message });
    }
  }

  function add(files: File[]) {
    setList((uploads) => [
      ...uploads.filter(({ refusal }) => !refusal),
      ...files.map((file) => ({ file, fraction: 0 })),
    ]);
    for (const file of files) queue.current = queue.current.then(() => send(file));
  }

  return { list, add, dismiss, isBusy: list.some(({ refusal }) => !refusal) };
}
