import { drawObject, PDFDocument, PDFHexString, rgb, scale, StandardFonts } from 'pdf-lib';
import sharp from 'sharp';

/** Each page of `samplePdf` has a block of one of these colours, so that a test can tell which page is drawn. */
export const PAGE_COLOURS = [
  [200, 30, 30],
  [30, 160, 60],
  [30, 60, 200],
] as const;
export const PHOTO_COLOURS = { top: [240, 200, 20], bottom: [120, 20, 160] } as const;

async function receipt(pages: number): Promise<PDFDocument> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (let index = 0; index < pages; index++) {
    const [red, green, blue] = PAGE_COLOURS[index % PAGE_COLOURS.length] ?? PAGE_COLOURS[0];
    const page = pdf.addPage([595, 842]);
    page.drawText(`Sample receipt, page ${index + 1}`, { x: 60, y: 760, size: 28, font });
    page.drawRectangle({
      x: 60,
      y: 300,
      width: 475,
      height: 420,
      color: rgb(red / 255, green / 255, blue / 255),
    });
  }
  return pdf;
}

export async function samplePdf(pages = 1): Promise<Buffer> {
  return Buffer.from(await (await receipt(pages)).save());
}

/** Declares encryption with keys that the empty password does not match, so readers ask for one. */
export async function lockedPdf(): Promise<Buffer> {
  const pdf = await receipt(1);
  const key = PDFHexString.of('ab'.repeat(32));
  const { context } = pdf;
  context.trailerInfo.ID = context.obj([key, key]);
  context.trailerInfo.Encrypt = context.register(
    context.obj({ Filter: 'Standard', V: 1, R: 2, P: -44, O: key, U: key }),
  );
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}

/** As a phone writes it: on its side, with a tag that turns it upright (600 by 800) and the place where it was taken. */
export function samplePhoto(format: 'jpeg' | 'png' | 'webp' = 'jpeg'): Promise<Buffer> {
  const colour = ([r, g, b]: readonly number[]) => ({ r, g, b });
  return sharp({ create: { width: 400, height: 600, channels: 3, background: colour(PHOTO_COLOURS.top) } })
    .extend({ right: 400, background: colour(PHOTO_COLOURS.bottom) })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 24/1' } })
    .toFormat(format)
    .toBuffer();
}

// Eight pixels square, in the first of PAGE_COLOURS. sharp cannot write this format.
const JPEG_2000 =
  'AAAADGpQICANCocKAAAAFGZ0eXBqcDIgAAAAAGpwMiAAAAAtanAyaAAAABZpaGRyAAAACAAAAAgAAwcHAAAAAAAPY29scgEA' +
  'AAAAABAAAACjanAyY/9P/1EALwAAAAAACAAAAAgAAAAAAAAAAAAAAAgAAAAIAAAAAAAAAAAAAwcBAQcBAQcBAf9SAAwAAAAB' +
  'AQMEBAAB/1wADUBASEhQSEhQSEhQ/2QAJQABQ3JlYXRlZCBieSBPcGVuSlBFRyB2ZXJzaW9uIDIuNS4w/5AACgAAAAAAIgAB' +
  '/5PH1AQJd4DfgBAC34CAgICAgICAgP/Z';

/** One page that is a single JPEG 2000 picture, as many office scanners make. */
export async function scannedPdf(): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([595, 842]);
  const picture = pdf.context.stream(Buffer.from(JPEG_2000, 'base64'), {
    Type: 'XObject',
    Subtype: 'Image',
    Width: 8,
    Height: 8,
    ColorSpace: 'DeviceRGB',
    BitsPerComponent: 8,
    Filter: 'JPXDecode',
  });
  page.pushOperators(
    scale(595, 842),
    drawObject(page.node.newXObject('Scan', pdf.context.register(picture))),
  );
  return Buffer.from(await pdf.save());
}
