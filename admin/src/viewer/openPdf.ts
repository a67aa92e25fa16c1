// The legacy build carries the polyfills that older web views need.
import {
  getDocument,
  GlobalWorkerOptions,
  version,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

export type PdfPage = PDFPageProxy;

const DATA_URL = `${import.meta.env.BASE_URL}assets/pdfjs-${version}`;

/** Pages are only ever painted on a canvas, so a document's scripts, forms and links do nothing. */
export async function openPdf(data: ArrayBuffer): Promise<PdfPage[]> {
  GlobalWorkerOptions.workerSrc = workerUrl;
  const pdf = await getDocument({
    data,
    isEvalSupported: false,
    cMapUrl: `${DATA_URL}/cmaps/`,
    iccUrl: `${DATA_URL}/iccs/`,
    standardFontDataUrl: `${DATA_URL}/standard_fonts/`,
    wasmUrl: `${DATA_URL}/wasm/`,
  }).promise;
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
}
