import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { formPdf, invoicePdf, SECRET, turnedPdf, xfaPdf } from '../testing/hiddenData';
import { PAGE_COLOURS, samplePdf, scannedPdf } from '../testing/proofSamples';
import { colourAt, picturesIn } from '../testing/storedPages';
import { redrawPdf } from './redrawPdf';
import { runPdfJob } from './runPdfJob';

vi.setConfig({ testTimeout: 120_000 });

const [BLACK, WHITE] = [
  [0, 0, 0],
  [250, 250, 250],
];
const pagesOf = async (pdf: Buffer, redaction = null) => picturesIn(await redrawPdf(pdf, redaction));
const refusal = (fault: string) => ({ status: 400, reply: { code: `proof_${fault}` } });

test('no kind of hidden data changes one byte of the stored file', async () => {
  const planted = await invoicePdf({ withSecrets: true });
  expect(planted.includes(SECRET) && planted.includes('Exif')).toBe(true);

  const stored = await redrawPdf(planted, null);

  expect(stored.equals(await redrawPdf(await invoicePdf({ withSecrets: false }), null))).toBe(true);
  expect(stored.includes('Exif')).toBe(false);
  const [page, ...others] = await picturesIn(stored);
  expect(others).toEqual([]);
  expect(await sharp(page).metadata()).toMatchObject({ width: 1653, height: 2223 });
  expect([await colourAt(page, 0.3, 0.165), await colourAt(page, 0.9, 0.9)]).toEqual([BLACK, WHITE]);
});

test('only the chosen pages are kept, each with its own boxes burnt in', async () => {
  const boxes = [{ left: 0.4, top: 0.3, width: 0.2, height: 0.1 }];
  const pages = await pagesOf(await samplePdf(20), {
    pages: [
      { number: 2, boxes },
      { number: 18, boxes: [] },
    ],
  });
  expect(pages).toHaveLength(2);
  expect(await colourAt(pages[0], 0.5, 0.35)).toEqual(BLACK);
  expect(await colourAt(pages[0], 0.5, 0.45)).toEqual(PAGE_COLOURS[1]);
  expect(await colourAt(pages[1], 0.5, 0.35)).toEqual(PAGE_COLOURS[2]);
});

test('a box lands where it was drawn on a turned and cropped page', async () => {
  const boxes = [{ left: 0.5, top: 0, width: 0.5, height: 0.25 }];
  const stored = await redrawPdf(await turnedPdf(), { pages: [{ number: 1, boxes }] });
  expect((await PDFDocument.load(stored)).getPage(0).getSize()).toEqual({ width: 400, height: 300 });
  const [page] = await picturesIn(stored);
  expect([await colourAt(page, 0.75, 0.1), await colourAt(page, 0.75, 0.4)]).toEqual([BLACK, [250, 0, 0]]);
});

describe('a filled form field', () => {
  async function inkOf(pdf: Buffer) {
    const pixels = await sharp((await pagesOf(pdf))[0])
      .greyscale()
      .raw()
      .toBuffer();
    return pixels.filter((value) => value < 128).length;
  }

  test.each([
    ['as LibreOffice saves it', {}, undefined],
    ['in a box lower than its font', { Ff: 4096, Rect: [100, 400, 400, 408] }, undefined],
    ['with an empty picture that readers are not asked to redo', {}, {}],
    ['with no picture', { AP: undefined }, {}],
  ])('is drawn %s', async (_how, field, form) => {
    expect(await inkOf(await formPdf('Received 1 234,56 EUR', field, form))).toBeGreaterThan(700);
  });

  test('that masks its value stays masked', async () => {
    const masked = async (value: string) => redrawPdf(await formPdf(value, { shows: '**** 0189' }, {}), null);
    expect((await masked(`Hélène ${SECRET}`)).equals(await masked('other'))).toBe(true);
  });
});

test('an XFA form is refused with advice', async () => {
  await expect(redrawPdf(await xfaPdf(), null)).rejects.toThrow(/XFA form.*print it to a new PDF/);
});

test("an office scanner's JPEG 2000 page is drawn", async () => {
  expect(await colourAt((await pagesOf(await scannedPdf()))[0], 0.5, 0.5)).toEqual(PAGE_COLOURS[0]);
});

test('a 48-megapixel photo in a PDF is drawn within the memory limit', async () => {
  const [r, g, b] = PAGE_COLOURS[2];
  const photo = sharp({ create: { width: 6000, height: 8000, channels: 3, background: { r, g, b } } });
  const pdf = await PDFDocument.create();
  const picture = await pdf.embedJpg(await photo.jpeg({ optimiseCoding: false }).toBuffer());
  pdf.addPage([595, 842]).drawImage(picture, { width: 595, height: 842 });
  const [page] = await pagesOf(Buffer.from(await pdf.save()));
  expect(await colourAt(page, 0.5, 0.5)).toEqual(PAGE_COLOURS[2]);
});

test.each([
  ['too_slow', { timeMs: 0, memoryBytes: Infinity }],
  ['too_heavy', { timeMs: Infinity, memoryBytes: 30 * 2 ** 20 }],
])('a job past its limit is ended as %s', async (fault, limits) => {
  await expect(runPdfJob('drawPages', await samplePdf(50), null, limits)).rejects.toMatchObject(
    refusal(fault),
  );
});

test('a page that the file lacks is refused, and so is keeping too many', async () => {
  const pages = [{ number: 2, boxes: [] }];
  await expect(redrawPdf(await samplePdf(), { pages })).rejects.toMatchObject(refusal('no_such_page'));
  await expect(redrawPdf(await samplePdf(51), null)).rejects.toMatchObject(refusal('too_long'));
});
