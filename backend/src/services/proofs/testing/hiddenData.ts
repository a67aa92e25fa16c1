import {
  degrees,
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFOperator,
  PDFString,
  rgb,
  type PDFPage,
} from 'pdf-lib';
import { samplePhoto } from './proofSamples';

/** Every hidden item says this, so that one search finds any of them. */
export const SECRET = 'FR7630006000011234567890189';

const save = async (pdf: PDFDocument) =>
  Buffer.from(await pdf.save({ useObjectStreams: false, updateFieldAppearances: false }));

function annotate(page: PDFPage, entries: object) {
  const { context } = page.doc;
  const reference = context.register(context.obj({ Type: 'Annot', F: 4, ...entries }));
  page.node.addAnnot(reference);
  return reference;
}

/** Text fields as LibreOffice saves them: a value, and an empty picture of it that readers are asked to redo. */
function addFields(page: PDFPage, fields: object[], form: object = { NeedAppearances: true }) {
  const { context, catalog } = page.doc;
  const DR = { Font: { F1: { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' } } };
  const Fields = fields.map(({ shows = '', ...entries }, index) => {
    const drawn = shows && `BT /F1 11 Tf 2 4 Td (${shows}) Tj ET`;
    const picture = { Subtype: 'Form', BBox: [0, 0, 300, 20], Resources: DR };
    return annotate(page, {
      Subtype: 'Widget',
      FT: 'Tx',
      T: PDFString.of(`field ${index}`),
      DA: PDFString.of('0 g /F1 11 Tf'),
      AP: { N: context.register(context.stream(`/Tx BMC ${drawn} EMC`, picture)) },
      Rect: [100, 400, 400, 420],
      ...entries,
    });
  });
  catalog.set(PDFName.of('AcroForm'), context.obj({ Fields, DR, ...form }));
}

export async function formPdf(value: string, field: object = {}, form?: object): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  addFields(pdf.addPage([595, 842]), [{ V: PDFHexString.fromText(value), ...field }], form);
  return save(pdf);
}

export async function xfaPdf(): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage();
  page.drawText('Please wait...', { x: 60, y: 760 });
  addFields(page, [], { XFA: pdf.context.register(pdf.context.stream('<xdp:xdp><template/></xdp:xdp>')) });
  return save(pdf);
}

async function plantSecrets(pdf: PDFDocument, page: PDFPage) {
  const { context, catalog } = pdf;
  pdf.setAuthor(SECRET);
  pdf.setTitle(SECRET);
  pdf.addJavaScript('script', `var account = '${SECRET}';`);
  await pdf.attach(Buffer.from(`<IBAN>${SECRET}</IBAN>`), 'factur-x.xml');
  catalog.set(PDFName.of('Metadata'), context.register(context.stream(`<dc:creator>${SECRET}</dc:creator>`)));
  // What an editor leaves behind of an earlier version.
  context.register(PDFString.of(SECRET));

  page.drawText(SECRET, { x: 65, y: 705, size: 10 });
  page.drawText(SECRET, { x: 60, y: 650, size: 10, color: rgb(1, 1, 1) });
  page.drawText(SECRET, { x: 60, y: 630, size: 10, opacity: 0 });
  page.drawText(SECRET, { x: 60, y: 10, size: 10 });

  const layer = context.register(context.obj({ Type: 'OCG', Name: PDFString.of('Layer') }));
  catalog.set(PDFName.of('OCProperties'), context.obj({ OCGs: [layer], D: { OFF: [layer] } }));
  page.node.Resources().set(PDFName.of('Properties'), context.obj({ Off: layer }));
  page.pushOperators(PDFOperator.of('BDC', [PDFName.of('OC'), PDFName.of('Off')]));
  page.drawText(SECRET, { x: 60, y: 610, size: 10 });
  page.pushOperators(PDFOperator.of('EMC'));

  const V = PDFString.of(SECRET);
  const link = { Border: [0, 0, 0], A: { S: 'URI', URI: PDFString.of(`https://example.org/${SECRET}`) } };
  annotate(page, { Subtype: 'Text', Rect: [500, 500, 520, 520], Contents: V });
  annotate(page, { Subtype: 'Link', Rect: [500, 540, 520, 560], ...link });
  const [HIDDEN, NOT_ON_SCREEN, PASSWORD] = [{ F: 2 }, { F: 36 }, { Ff: 8192 }];
  addFields(
    page,
    [HIDDEN, NOT_ON_SCREEN, PASSWORD].map((flags) => ({ V, ...flags })),
  );
}

/** Two invoices that look the same: a title, a black box and a photo, on a page whose foot is cropped off. */
export async function invoicePdf({ withSecrets }: { withSecrets: boolean }): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([595, 842]);
  page.setCropBox(0, 42, 595, 800);
  if (withSecrets) await plantSecrets(pdf, page);
  page.drawText('Invoice', { x: 60, y: 760 });
  page.drawRectangle({ x: 60, y: 695, width: 300, height: 30, color: rgb(0, 0, 0) });
  page.drawImage(await pdf.embedJpg(new Uint8Array(await samplePhoto())), {
    x: 60,
    y: 100,
    width: 200,
    height: 150,
  });
  return save(pdf);
}

/** Displayed 400 wide and 300 high, with a red square that fills the top right quarter. */
export async function turnedPdf(): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([500, 600]);
  page.setCropBox(100, 100, 300, 400);
  page.setRotation(degrees(90));
  page.drawRectangle({ x: 100, y: 300, width: 150, height: 200, color: rgb(1, 0, 0) });
  return save(pdf);
}
