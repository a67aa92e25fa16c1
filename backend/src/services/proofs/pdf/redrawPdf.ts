import { ApiError } from '@charity/rules/contract/errors';
import { proofFault } from '@charity/rules/proofs/faults';
import type { Redaction } from '@charity/rules/proofs/redaction';
import { inPictureTurn } from '../../pictures/pictures';
import { runPdfJob } from './runPdfJob';

/** PDF readers look for the header and the end marker within this distance of each end. */
export const PDF_MARKER_BYTES = 1024;

async function withScansShrunk(pdf: Buffer): Promise<Uint8Array> {
  if (!pdf.includes('/DCTDecode')) return pdf;
  return runPdfJob('shrinkScans', pdf, null).catch((error: unknown) => {
    // This step only saves memory. pdf.js reads much that it cannot, such as a bank's encrypted statements.
    if (error instanceof ApiError && error.reply.code === 'proof_damaged') return pdf;
    throw error;
  });
}

/** Only what can be seen on the kept pages, with the boxes burnt in. */
export async function redrawPdf(original: Buffer, redaction: Redaction | null): Promise<Buffer> {
  // pdf.js rebuilds what it can of a cut-off file, so drawing alone would let one through.
  const lastByte = original.findLastIndex((byte) => byte > 0x20);
  if (!original.includes('%%EOF', Math.max(0, lastByte - PDF_MARKER_BYTES))) throw proofFault('damaged');
  const { buffer, byteOffset, length } = await inPictureTurn(async () =>
    runPdfJob('drawPages', await withScansShrunk(original), redaction),
  );
  return Buffer.from(buffer, byteOffset, length);
}
