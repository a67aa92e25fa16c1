import { lostFields } from '@charity/rules/proofs/formFields';
import { writeField } from '@charity/rules/proofs/writeField';
// The legacy build carries the polyfills that older web views need.
import {
  AnnotationMode,
  getDocument,
  GlobalWorkerOptions,
  OPS,
  version,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

const DATA_URL = `${import.meta.env.BASE_URL}assets/pdfjs-${version}`;
/** iOS draws nothing at all on a canvas much larger than this. */
const MAX_CANVAS_PIXELS = 12_000_000;

/** Pages are only ever painted on a canvas, so a document's scripts, forms and links do nothing. */
export function loadPdf(data: ArrayBuffer) {
  GlobalWorkerOptions.workerSrc = workerUrl;
  return getDocument({
    data,
    isEvalSupported: false,
    cMapUrl: `${DATA_URL}/cmaps/`,
    iccUrl: `${DATA_URL}/iccs/`,
    standardFontDataUrl: `${DATA_URL}/standard_fonts/`,
    wasmUrl: `${DATA_URL}/wasm/`,
  });
}

/** pdf.js's own getTextContent iterates a stream in a way that Safari lacks. */
async function textOf(page: PDFPageProxy): Promise<string> {
  const reader = (page.streamTextContent() as ReadableStream<{ items: { str?: string }[] }>).getReader();
  const words: string[] = [];
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    words.push(...chunk.value.items.map((item) => item.str ?? ''));
  }
  return words.join(' ');
}

async function pageOf(pdf: PDFDocumentProxy, number: number) {
  const page = await pdf.getPage(number);
  const { width, height } = page.getViewport({ scale: 1 });

  async function paint(widthPx: number, signal: AbortSignal): Promise<HTMLCanvasElement> {
    const sharpScale = (widthPx * Math.max(2, devicePixelRatio)) / width;
    const viewport = page.getViewport({
      scale: Math.min(sharpScale, Math.sqrt(MAX_CANVAS_PIXELS / (width * height))),
    });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
    });
    const fields = await lostFields(page, OPS);
    for (const { id } of fields) pdf.annotationStorage.setValue(id, { value: '' });
    signal.throwIfAborted();
    const task = page.render({ canvas, viewport, annotationMode: AnnotationMode.ENABLE_STORAGE });
    signal.addEventListener('abort', () => task.cancel());
    await task.promise;
    const pen = canvas.getContext('2d');
    if (pen) for (const field of fields) writeField(pen, field, viewport);
    return canvas;
  }

  return { number, aspectRatio: width / height, paint, text: () => textOf(page) };
}
export type PdfPage = Awaited<ReturnType<typeof pageOf>>;

export const pagesOf = (pdf: PDFDocumentProxy) =>
  Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pageOf(pdf, index + 1)));
