import { ApiError } from '@charity/rules/contract/errors';
import {
  MAX_PROOF_BYTES,
  PROOF_MEDIA_TYPES,
  proofTooLarge,
  type ProofMediaType,
} from '@charity/rules/contract/proofFiles';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { inspectPdf } from './pdfInspection';

const KINDS = {
  'application/pdf': { label: 'PDF', extensions: ['pdf'] },
  'image/png': { label: 'PNG', extensions: ['png'] },
  'image/jpeg': { label: 'JPEG', extensions: ['jpg', 'jpeg', 'jpe', 'jfif'] },
  'image/webp': { label: 'WebP', extensions: ['webp'] },
} as const satisfies Record<ProofMediaType, { label: string; extensions: string[] }>;

const MAX_PAGES = 200;
const MAX_MEGAPIXELS = 120;
/** Larger photos are scaled down: phones run out of memory drawing them, and print is legible well below this. */
const KEPT_PIXELS = 16_000_000;
const MAX_NAME_LENGTH = 100;
/** PDF readers look for the header and the end marker within this distance of each end. */
const PDF_MARKER_BYTES = 1024;

interface Upload {
  bytes: Buffer;
  name: string;
  claimedType?: string;
}

export interface ProofFile {
  bytes: Buffer;
  mediaType: ProofMediaType;
  name: string;
}

const refusal = (code: string, message: string, cause?: unknown) =>
  new ApiError(400, { code, message }, { cause });

const damaged = (mediaType: ProofMediaType, cause?: unknown) =>
  refusal(
    'proof_damaged',
    `This ${KINDS[mediaType].label} is cut off or damaged. Download or scan it again, then upload the new copy.`,
    cause,
  );

const isProofType = (type: string | undefined): type is ProofMediaType =>
  PROOF_MEDIA_TYPES.some((known) => known === type);

async function trueMediaType(bytes: Buffer): Promise<ProofMediaType> {
  // Some banks' generators print blank lines before the header.
  if (/^\s*%PDF-/.test(bytes.toString('utf8', 0, PDF_MARKER_BYTES))) return 'application/pdf';
  const found = await fileTypeFromBuffer(bytes);
  if (isProofType(found?.mime)) return found.mime;
  const what = found ? `a ${found.ext.toUpperCase()} file` : 'something else, whatever its name says';
  throw refusal(
    'proof_unsupported',
    `A proof must be a PDF, PNG, JPEG or WebP, and this is ${what}. Export it as a PDF or a JPEG, then upload that.`,
  );
}

/** Refuses a label that contradicts the content, and returns a name that is safe to show and to download. */
function checkedName({ name, claimedType }: Upload, mediaType: ProofMediaType): string {
  const { label, extensions } = KINDS[mediaType];
  const plain = name
    .replace(/^.*[/\\]/s, '')
    .replace(/[\p{Cc}\p{Cs}\p{Bidi_Control}]/gu, '')
    .trim();
  const [, stem = plain, extension] = /^(.*)\.([a-z]{2,4})$/is.exec(plain) ?? [];
  const wrongExtension = extension && !extensions.some((known) => known === extension.toLowerCase());
  if (wrongExtension || (isProofType(claimedType) && claimedType !== mediaType)) {
    throw refusal(
      'proof_mislabelled',
      `This file is really a ${label}, but it is labelled as another kind. If it is the right file, rename it to end in .${extensions[0]} and upload it again.`,
    );
  }
  return `${[...stem.normalize()].slice(0, MAX_NAME_LENGTH).join('') || 'proof'}.${extensions[0]}`;
}

/** A PDF is kept byte for byte, so that its own signature, if it has one, stays valid. */
async function checkedPdf(bytes: Buffer): Promise<Buffer> {
  // pdf.js rebuilds what it can of a cut-off file, so parsing alone would let one through.
  const lastByte = bytes.findLastIndex((byte) => byte > 0x20);
  if (!bytes.includes('%%EOF', Math.max(0, lastByte - PDF_MARKER_BYTES))) throw damaged('application/pdf');
  const verdict = await inspectPdf(bytes, MAX_PAGES);
  if (verdict === 'damaged') throw damaged('application/pdf');
  if (verdict === 'locked') {
    throw refusal(
      'proof_locked',
      'This PDF is locked with a password, so nobody could read it. Open it, print it to a new PDF, and upload that.',
    );
  }
  if (verdict === 'too_long') {
    throw refusal(
      'proof_too_long',
      `This PDF has over ${MAX_PAGES} pages. Keep those that show the payment.`,
    );
  }
  return bytes;
}

/** Encoding afresh drops every tag, the location among them, so the turn is applied to the pixels first. */
async function cleanedImage(bytes: Buffer, mediaType: ProofMediaType): Promise<Buffer> {
  const refuseAsDamaged = (cause: unknown) => Promise.reject(damaged(mediaType, cause));
  // Many phones write JPEGs that raise harmless warnings, which sharp refuses by default.
  const image = sharp(bytes, { failOn: 'error', autoOrient: true, limitInputPixels: false });
  const { width, height } = (await image.metadata().catch(refuseAsDamaged)).autoOrient;
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw refusal('proof_too_many_pixels', `This image is over ${MAX_MEGAPIXELS} megapixels. Scale it down.`);
  }
  const scale = Math.sqrt(KEPT_PIXELS / (width * height));
  if (scale < 1) image.resize({ width: Math.ceil(width * scale) });
  if (mediaType === 'image/jpeg') image.jpeg({ quality: 90 });
  if (mediaType === 'image/webp') image.webp({ quality: 90 });
  return image.toBuffer().catch(refuseAsDamaged);
}

/** Judges an upload by its content, and returns what may be published or throws the reason why not. */
export async function cleanProofFile(upload: Upload): Promise<ProofFile> {
  if (upload.bytes.length > MAX_PROOF_BYTES) throw proofTooLarge();
  if (upload.bytes.length === 0) {
    throw refusal('proof_empty', 'This file is empty. Download or scan it again, then upload the new copy.');
  }
  const mediaType = await trueMediaType(upload.bytes);
  const name = checkedName(upload, mediaType);
  const bytes = await (mediaType === 'application/pdf'
    ? checkedPdf(upload.bytes)
    : cleanedImage(upload.bytes, mediaType));
  if (bytes.length > MAX_PROOF_BYTES) throw proofTooLarge();
  return { bytes, mediaType, name };
}
