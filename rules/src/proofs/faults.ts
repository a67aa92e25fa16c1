import { ApiError } from '../contract/errors';
import { MAX_PROOF_MEGABYTES } from '../contract/proofFiles';
import { MAX_KEPT_PAGES, MAX_SOURCE_PAGES } from './redaction';

export const MAX_PHOTO_MEGAPIXELS = 120;

const ADVICE = {
  empty: 'This file is empty. Download or scan it again, then upload the new copy.',
  damaged: 'This file is cut off or damaged. Download or scan it again, then upload the new copy.',
  locked:
    'This PDF is locked with a password, so nobody could read it. Open it, print it to a new PDF, and upload that.',
  xfa: 'This PDF is an XFA form, which most readers show as “Please wait…”. Open it in Adobe Acrobat Reader, print it to a new PDF, and upload that.',
  too_long: `A PDF may have ${MAX_SOURCE_PAGES} pages, of which ${MAX_KEPT_PAGES} can be kept. Keep those that show the payment.`,
  no_such_page: 'This file does not have one of the pages that were chosen. Choose them again.',
  turned_webp:
    'This WebP is stored on its side, so boxes cannot be placed on it safely. Add it without boxes, then choose “Hide more”.',
  too_many_pixels: `This image is over ${MAX_PHOTO_MEGAPIXELS} megapixels. Scale it down.`,
  too_heavy:
    'This file takes too much memory to draw. Scan it at 300 dpi or less, or upload a screenshot or a photo of it.',
  too_slow:
    'This PDF takes too long to draw. Keep fewer pages, or upload a screenshot of the one that matters.',
  too_detailed: `Once redrawn, this file is larger than ${MAX_PROOF_MEGABYTES} MB. Keep fewer pages, or upload it as a JPEG.`,
};
export type ProofFault = keyof typeof ADVICE;

export const proofFault = (fault: ProofFault, cause?: unknown) =>
  new ApiError(400, { code: `proof_${fault}`, message: ADVICE[fault] }, { cause });
