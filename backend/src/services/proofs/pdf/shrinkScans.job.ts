import { PDFArray, PDFDocument, PDFName, PDFNumber, PDFRawStream } from 'pdf-lib';
import sharp from 'sharp';
import { answerParent } from './answerParent';

/** A little more than a drawn A4 page has. */
const KEPT_PIXELS = 4_000_000;

sharp.cache(false);
sharp.concurrency(1);

function isPlainJpeg({ dict }: PDFRawStream): boolean {
  const filter = dict.lookup(PDFName.of('Filter'));
  const [first] = filter instanceof PDFArray ? filter.asArray() : [filter];
  // A mask is tied to the picture's exact size and colours.
  return first === PDFName.of('DCTDecode') && !['Mask', 'SMask'].some((key) => dict.has(PDFName.of(key)));
}

async function shrunk({ dict, contents }: PDFRawStream): Promise<PDFRawStream | null> {
  // The PDF gives the colour space and the orientation, whatever the JPEG's own tags say.
  const image = sharp(contents, { failOn: 'error', ignoreIcc: true });
  const { width, height, channels } = await image.metadata();
  const scale = Math.sqrt(KEPT_PIXELS / (width * height));
  if (scale >= 1 || channels > 3) return null;
  const { data, info } = await image
    .resize({ width: Math.ceil(width * scale) })
    .toColourspace(channels === 1 ? 'b-w' : 'srgb')
    .jpeg({ quality: 90 })
    .toBuffer({ resolveWithObject: true });
  dict.set(PDFName.of('Width'), PDFNumber.of(info.width));
  dict.set(PDFName.of('Height'), PDFNumber.of(info.height));
  return PDFRawStream.of(dict, data);
}

/** The same PDF with its large JPEGs scaled down. sharp streams them, where pdf.js takes 15 bytes for each pixel. */
async function shrinkScans(original: Uint8Array): Promise<Uint8Array> {
  const pdf = await PDFDocument.load(original, { updateMetadata: false, throwOnInvalidObject: true });
  let isChanged = false;
  for (const [reference, object] of pdf.context.enumerateIndirectObjects()) {
    const smaller = object instanceof PDFRawStream && isPlainJpeg(object) && (await shrunk(object));
    if (!smaller) continue;
    pdf.context.assign(reference, smaller);
    isChanged = true;
  }
  return isChanged ? pdf.save({ addDefaultPage: false, updateFieldAppearances: false }) : original;
}

await answerParent(shrinkScans);
