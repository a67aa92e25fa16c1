import { z } from 'zod';
import { proofFault } from './faults';
import { MAX_SOURCE_PAGES } from './redaction';

/** What is asked of a pdf.js document. */
interface Pdf {
  numPages: number;
  getMetadata(): Promise<{ info: unknown }>;
  getPage(number: number): Promise<{ getAnnotations(): Promise<{ subtype?: string }[]> }>;
}

const withXfa = z.object({ IsXFAPresent: z.literal(true) });

/** Such a form lays itself out in Adobe's reader. Its one real page has no fields, and only says "Please wait…". */
async function isDynamicForm(pdf: Pdf): Promise<boolean> {
  if (pdf.numPages > 1 || !withXfa.safeParse((await pdf.getMetadata()).info).success) return false;
  const annotations = await (await pdf.getPage(1)).getAnnotations();
  return !annotations.some(({ subtype }) => subtype === 'Widget');
}

/** The document that pdf.js is opening, or the reason why it cannot be a proof. */
export async function acceptedPdf<Document extends Pdf>(opening: Promise<Document>): Promise<Document> {
  const pdf = await opening.catch((error: Error) => {
    throw proofFault(error.name === 'PasswordException' ? 'locked' : 'damaged', error);
  });
  if (pdf.numPages > MAX_SOURCE_PAGES) throw proofFault('too_long');
  if (await isDynamicForm(pdf)) throw proofFault('xfa');
  return pdf;
}
