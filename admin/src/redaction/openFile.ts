import { MAX_PROOF_BYTES, proofTooLarge } from '@charity/rules/contract/proofFiles';
import { acceptedPdf } from '@charity/rules/proofs/acceptedPdf';
import type { Content } from '../viewer/openProof';

const isPdf = async (file: File) =>
  /\.pdf$/i.test(file.name) || (await file.slice(0, 1024).text()).trimStart().startsWith('%PDF-');

/** A file on the treasurer's computer, ready to draw until `signal` aborts. */
export async function openFile(file: File, signal: AbortSignal): Promise<Content> {
  if (file.size > MAX_PROOF_BYTES) throw proofTooLarge();
  if (await isPdf(file)) {
    const [{ loadPdf, pagesOf }, data] = await Promise.all([import('../viewer/openPdf'), file.arrayBuffer()]);
    signal.throwIfAborted();
    const loading = loadPdf(data);
    signal.addEventListener('abort', () => void loading.destroy());
    return { pages: await pagesOf(await acceptedPdf(loading.promise)) };
  }
  signal.throwIfAborted();
  const imageUrl = URL.createObjectURL(file);
  signal.addEventListener('abort', () => URL.revokeObjectURL(imageUrl));
  await new Promise((onload, onerror) => Object.assign(new Image(), { onload, onerror, src: imageUrl }));
  return { imageUrl };
}
