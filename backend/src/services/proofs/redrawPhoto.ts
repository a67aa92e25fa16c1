import type { ProofMediaType } from '@charity/rules/contract/proofFiles';
import { MAX_PHOTO_MEGAPIXELS, proofFault } from '@charity/rules/proofs/faults';
import { pixelsUnder, type Box, type Redaction } from '@charity/rules/proofs/redaction';
import type { OverlayOptions } from 'sharp';
import { inPictureTurn, openPicture, PictureError } from '../pictures/pictures';

/** Larger photos are scaled down: phones run out of memory drawing them, and print is legible well below this. */
const KEPT_PIXELS = 16_000_000;

const blackPatch = ({ left, top, width, height }: Box): OverlayOptions => ({
  input: { create: { width, height, channels: 3, background: 'black' } },
  left,
  top,
});

/** Encoding afresh drops every tag, the location among them, and whatever lies under transparent pixels. */
export async function redrawPhoto(original: Buffer, mediaType: ProofMediaType, redaction: Redaction | null) {
  if (redaction?.pages.some(({ number }) => number !== 1)) throw proofFault('no_such_page');
  const { image, width, height } = await openPicture(original, MAX_PHOTO_MEGAPIXELS * 1e6).catch(
    (error: unknown) => {
      throw error instanceof PictureError ? proofFault(error.fault, error) : error;
    },
  );
  const scale = Math.min(1, Math.sqrt(KEPT_PIXELS / (width * height)));
  const size = { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
  const boxes = redaction?.pages[0]?.boxes ?? [];
  // Browsers disagree on whether to turn such a picture, so the boxes could land beside what they hide.
  if (mediaType === 'image/webp' && boxes.length > 0 && ((await image.metadata()).orientation ?? 1) > 1) {
    throw proofFault('turned_webp');
  }
  image
    .flatten({ background: 'white' })
    .resize({ ...size, fit: 'fill' })
    .composite(boxes.map((box) => blackPatch(pixelsUnder(box, size))))
    .removeAlpha();
  // Optimised coding would hold the whole picture in memory.
  if (mediaType === 'image/jpeg') image.jpeg({ quality: 90, optimiseCoding: false });
  if (mediaType === 'image/webp') image.webp({ quality: 90 });
  return inPictureTurn(() =>
    image.toBuffer().catch((cause: unknown) => Promise.reject(proofFault('damaged', cause))),
  );
}
