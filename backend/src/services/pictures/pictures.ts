import sharp, { type Metadata } from 'sharp';
import { heavyWorkQueue } from '../../core/heavyWork';

// Each picture is read once, so a cache would only hold on to memory, and each further thread has its own buffers.
sharp.cache(false);
sharp.concurrency(1);

/** Fits a 24-megapixel progressive JPEG from a camera, and an A4 page scanned at 400 dpi in any format. */
const MAX_FRAME_BYTES = 80 * 2 ** 20;
/** Above a phone's panorama. Even a streamed picture holds some hundreds of whole rows. */
const MAX_ROW_BYTES = 72_000;

/** Everything that decodes a picture or draws a page takes turns here, so that their memory never adds up. */
export const inPictureTurn = heavyWorkQueue(64);

export class PictureError extends Error {
  constructor(
    readonly fault: 'damaged' | 'too_many_pixels' | 'too_heavy',
    options?: ErrorOptions,
  ) {
    super(`The picture cannot be decoded: ${fault}.`, options);
  }
}

const bytesPerPixel = ({ channels, depth }: Metadata) => channels * (depth === 'uchar' ? 1 : 2);

/** What the decoder holds at once. What phones write, plain JPEG and PNG, streams through a few rows at a time. */
function frameBytes(header: Metadata): number {
  const { format, width, height, channels, isProgressive, chromaSubsampling } = header;
  if (format === 'webp') return width * height * 8;
  if (!isProgressive) return 0;
  if (format === 'jpeg') return width * height * 2 * (chromaSubsampling === '4:2:0' ? 1.5 : channels);
  return width * height * bytesPerPixel(header);
}

/**
 * Judges a JPEG, PNG or WebP by its header alone, since a small file can claim enough pixels to exhaust memory.
 * Nothing is decoded until `image` is written out: do that `inPictureTurn`.
 */
export async function openPicture(bytes: Buffer, maxPixels: number) {
  // Many phones write JPEGs that raise harmless warnings, which sharp refuses by default.
  const image = sharp(bytes, { failOn: 'error', autoOrient: true, limitInputPixels: false });
  const header = await image.metadata().catch((cause: unknown) => {
    throw new PictureError('damaged', { cause });
  });
  if (header.width * header.height > maxPixels) throw new PictureError('too_many_pixels');
  if (frameBytes(header) > MAX_FRAME_BYTES || header.width * bytesPerPixel(header) > MAX_ROW_BYTES) {
    throw new PictureError('too_heavy');
  }
  return { image, ...header.autoOrient };
}
