import { PDFDocument, PDFName, PDFRawStream } from 'pdf-lib';
import sharp from 'sharp';

/** The JPEGs inside a PDF. A stored proof has one for each page. */
export async function picturesIn(bytes: Buffer): Promise<Buffer[]> {
  const pdf = await PDFDocument.load(bytes, { updateMetadata: false });
  return pdf.context
    .enumerateIndirectObjects()
    .map(([, object]) => object)
    .filter((object) => object instanceof PDFRawStream)
    .filter(({ dict }) => dict.get(PDFName.of('Filter')) === PDFName.of('DCTDecode'))
    .map(({ contents }) => Buffer.from(contents));
}

/** Red, green and blue at a place given in fractions, to the nearest ten. */
export async function colourAt(picture: Buffer, x: number, y: number): Promise<number[]> {
  const { width, height } = await sharp(picture).metadata();
  const pixel = await sharp(picture)
    .extract({ left: Math.floor(x * width), top: Math.floor(y * height), width: 1, height: 1 })
    .raw()
    .toBuffer();
  return [...pixel].map((value) => Math.min(250, Math.round(value / 10) * 10));
}
