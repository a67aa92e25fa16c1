import { ApiError, type ErrorReply } from '@charity/rules/contract/errors';
import { proofFault } from '@charity/rules/proofs/faults';
import type { Redaction } from '@charity/rules/proofs/redaction';
import { once } from 'node:events';

/** The file itself comes on standard input, since a message would be copied three times. */
export interface JobRequest {
  sizeBytes: number;
  redaction: Redaction | null;
}

export type JobResult = { pdf: Uint8Array } | { refusal: ErrorReply };

async function readInput(sizeBytes: number): Promise<Uint8Array> {
  const pdf = new Uint8Array(sizeBytes);
  let filledBytes = 0;
  for await (const chunk of process.stdin as AsyncIterable<Buffer>) {
    pdf.set(chunk, filledBytes);
    filledBytes += chunk.length;
  }
  return pdf;
}

/** The other end of `runPdfJob`. */
export async function answerParent(
  work: (pdf: Uint8Array, redaction: Redaction | null) => Promise<Uint8Array>,
) {
  process.once('disconnect', () => process.exit());
  const [{ sizeBytes, redaction }] = (await once(process, 'message')) as [JobRequest];
  const result: JobResult = await work(await readInput(sizeBytes), redaction).then(
    (pdf) => ({ pdf }),
    (error: unknown) => ({ refusal: (error instanceof ApiError ? error : proofFault('damaged')).reply }),
  );
  process.send?.(result);
}
