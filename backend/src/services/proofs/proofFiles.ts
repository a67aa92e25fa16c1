import {
  MAX_PROOF_BYTES,
  PROOF_MEDIA_TYPES,
  proofTooLarge,
  type ProofMediaType,
} from '@charity/rules/contract/proofFiles';
import { proofFault } from '@charity/rules/proofs/faults';
import type { Redaction } from '@charity/rules/proofs/redaction';
import { fileTypeFromBuffer } from 'file-type';
import { refusal } from '../../core/refusals';
import { PDF_MARKER_BYTES, redrawPdf } from './pdf/redrawPdf';
import { redrawPhoto } from './redrawPhoto';

const KINDS = {
  'application/pdf': { label: 'PDF', extensions: ['pdf'] },
  'image/png': { label: 'PNG', extensions: ['png'] },
  'image/jpeg': { label: 'JPEG', extensions: ['jpg', 'jpeg', 'jpe', 'jfif'] },
  'image/webp': { label: 'WebP', extensions: ['webp'] },
} as const satisfies Record<ProofMediaType, { label: string; extensions: string[] }>;

export interface Upload {
  bytes: Buffer;
  name: string;
  claimedType?: string;
  /** Left out, every page is kept whole. */
  redaction?: Redaction;
}

export interface ProofFile {
  bytes: Buffer;
  mediaType: ProofMediaType;
}

const isProofType = (type: string | undefined): type is ProofMediaType =>
  PROOF_MEDIA_TYPES.some((known) => known === type);

async function trueMediaType(bytes: Buffer): Promise<ProofMediaType> {
  // Some banks' generators print blank lines before the header.
  if (/^\s*%PDF-/.test(bytes.toString('utf8', 0, PDF_MARKER_BYTES))) return 'application/pdf';
  const found = await fileTypeFromBuffer(bytes);
  if (isProofType(found?.mime)) return found.mime;
  const what = found ? `a ${found.ext.toUpperCase()} file` : 'something else, whatever its name says';
  throw refusal(
    400,
    'proof_unsupported',
    `A proof must be a PDF, PNG, JPEG or WebP, and this is ${what}. Export it as a PDF or a JPEG, then upload that.`,
  );
}

/** A label that contradicts the content often means that the wrong file was picked. */
function checkLabel({ name, claimedType }: Upload, mediaType: ProofMediaType): void {
  const { label, extensions } = KINDS[mediaType];
  const extension = /\.([a-z]{2,4})$/i.exec(name.trim())?.[1];
  const wrongExtension = extension && !extensions.some((known) => known === extension.toLowerCase());
  if (wrongExtension || (isProofType(claimedType) && claimedType !== mediaType)) {
    throw refusal(
      400,
      'proof_mislabelled',
      `This file is really a ${label}, but it is labelled as another kind. If it is the right file, rename it to end in .${extensions[0]} and upload it again.`,
    );
  }
}

/** Judges an upload by its content, and returns what may be published or throws the reason why not. */
export async function cleanProofFile(upload: Upload): Promise<ProofFile> {
  const { bytes: original, redaction = null } = upload;
  if (original.length > MAX_PROOF_BYTES) throw proofTooLarge();
  if (original.length === 0) throw proofFault('empty');
  const mediaType = await trueMediaType(original);
  checkLabel(upload, mediaType);
  const bytes = await (mediaType === 'application/pdf'
    ? redrawPdf(original, redaction)
    : redrawPhoto(original, mediaType, redaction));
  if (bytes.length > MAX_PROOF_BYTES) throw proofFault('too_detailed');
  return { bytes, mediaType };
}
