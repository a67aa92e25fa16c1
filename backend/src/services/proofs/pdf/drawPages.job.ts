import { MAX_PROOF_BYTES } from '@charity/rules/contract/proofFiles';
import { acceptedPdf } from '@charity/rules/proofs/acceptedPdf';
import { proofFault } from '@charity/rules/proofs/faults';
import { lostFields } from '@charity/rules/proofs/formFields';
import { MAX_KEPT_PAGES, pixelsUnder, type Redaction } from '@charity/rules/proofs/redaction';
import { writeField } from '@charity/rules/proofs/writeField';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { AnnotationMode, getDocument, OPS, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { answerParent } from './answerParent';

/** 200 dpi, at which six-point print is easily read. */
const PIXELS_PER_POINT = 200 / 72;
/** Pages much larger than A4 are drawn coarser. */
const MAX_PAGE_PIXELS = 5_000_000;
const JPEG_QUALITY = 80;

const PDFJS = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
// A server may have no fonts of its own.
GlobalFonts.registerFromPath(`${PDFJS}/standard_fonts/LiberationSans-Regular.ttf`, 'Liberation Sans');

/** Decoded pictures lie outside the heap, so V8 would let a few hundred megabytes of them pile up. */
async function freeMemory(): Promise<void> {
  globalThis.gc?.();
  await setImmediate();
}

function open(data: Uint8Array): Promise<PDFDocumentProxy> {
  return getDocument({
    data,
    isEvalSupported: false,
    verbosity: 0,
    cMapUrl: `${PDFJS}/cmaps/`,
    iccUrl: `${PDFJS}/iccs/`,
    standardFontDataUrl: `${PDFJS}/standard_fonts/`,
    wasmUrl: `${PDFJS}/wasm/`,
  }).promise;
}

async function drawPage(pdf: PDFDocumentProxy, { number, boxes }: Redaction['pages'][number]) {
  if (number > pdf.numPages) throw proofFault('no_such_page');
  const page = await pdf.getPage(number);
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = Math.min(PIXELS_PER_POINT, Math.sqrt(MAX_PAGE_PIXELS / (width * height)));
  const viewport = page.getViewport({ scale });
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));

  const fields = await lostFields(page, OPS);
  for (const { id } of fields) pdf.annotationStorage.setValue(id, { value: '' });
  await page.render({ canvas, viewport, annotationMode: AnnotationMode.ENABLE_STORAGE }).promise;
  page.cleanup();
  await freeMemory();

  const pen = canvas.getContext('2d');
  for (const field of fields) writeField(pen, field, viewport);
  pen.fillStyle = 'black';
  for (const box of boxes.map((drawn) => pixelsUnder(drawn, canvas))) {
    pen.fillRect(box.left, box.top, box.width, box.height);
  }
  // pdf-lib reads a picture from the start of its underlying buffer.
  return { width, height, jpeg: new Uint8Array(await canvas.encode('jpeg', JPEG_QUALITY)) };
}

/** A new PDF that holds one picture of each kept page, and not one byte of the original. */
async function drawPages(original: Uint8Array, redaction: Redaction | null): Promise<Uint8Array> {
  const pdf = await acceptedPdf(open(original));
  const kept =
    redaction?.pages ??
    Array.from({ length: pdf.numPages }, (_, index) => ({ number: index + 1, boxes: [] }));
  if (kept.length === 0) throw proofFault('damaged');
  if (kept.length > MAX_KEPT_PAGES) throw proofFault('too_long');

  const pictures = [];
  let sizeBytes = 0;
  for (const page of kept) {
    await freeMemory();
    const picture = await drawPage(pdf, page);
    sizeBytes += picture.jpeg.length;
    if (sizeBytes > MAX_PROOF_BYTES) throw proofFault('too_detailed');
    pictures.push(picture);
  }
  await pdf.destroy();
  await freeMemory();

  const { PDFDocument } = await import('pdf-lib');
  const redrawn = await PDFDocument.create({ updateMetadata: false });
  for (const { width, height, jpeg } of pictures) {
    redrawn.addPage([width, height]).drawImage(await redrawn.embedJpg(jpeg), { width, height });
  }
  return redrawn.save();
}

await answerParent(drawPages);
