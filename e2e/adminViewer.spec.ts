import * as calls from '@charity/rules/contract/fund';
import { proofViewerPath } from '@charity/rules/contract/proofFiles';
import { readFile } from 'node:fs/promises';
import { keepProof } from '../backend/src/services/proofs/proofs';
import {
  PAGE_COLOURS,
  PHOTO_COLOURS,
  samplePdf,
  samplePhoto,
  scannedPdf,
} from '../backend/src/services/proofs/testing/proofSamples';
import { uploadFile } from '../backend/src/testing/treasurer';
import { expectAccessibleEverywhere, expectDrawn, link, test as base } from './support/backOffice';
import { button, expect } from './support/test';

const test = base.extend({
  /** Publishes a file uncleaned, as release 1.0 did, and returns its public path. */
  publish: ({ server, december }, provide) =>
    provide(async (bytes, fileName) => {
      const mediaType = fileName.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg';
      const { sha256 } = await server.db.transaction((tx) =>
        keepProof(tx, { bytes, mediaType }, server.clock.now()),
      );
      await december.close();
      await december.pay('water', '1', { proofs: [{ sha256, fileName }] });
      await december.payInFull();
      await december.step(calls.publishMonth);
      return `/transparency/proofs/${sha256}`;
    }),
});
test.use({ viewport: { width: 390, height: 844 }, hasTouch: true });

const sheetWidth = async (page) => (await page.locator('.sheet').first().boundingBox()).width;

test('a long PDF is paged, zoomed and downloaded, within the security policy', async ({ page, publish }) => {
  const complaints = [];
  page.on('console', (message) => {
    // The page that the operator's session was planted on has no icon.
    const isIcon = message.location().url.endsWith('/favicon.ico');
    if (['error', 'warning'].includes(message.type()) && !isIcon) complaints.push(message.text());
  });
  const bytes = await samplePdf(30);
  await page.goto(proofViewerPath({ file: await publish(bytes, 'long.pdf'), language: 'en' }));
  await expectDrawn(page, PAGE_COLOURS[0]);
  await expect(page.getByText('Sample receipt, page 1', { exact: true })).toBeAttached();

  await page.getByRole('region').press('End');
  await expect(page.getByRole('status')).toHaveText('30 / 30');
  await expectDrawn(page, PAGE_COLOURS[2]);
  expect(await page.locator('canvas').count()).toBeLessThan(6);

  const fitted = await sheetWidth(page);
  await button(page, 'Zoom in').click();
  expect(await sheetWidth(page)).toBeGreaterThan(fitted * 1.4);
  await expect
    .poll(() =>
      page
        .locator('canvas')
        .last()
        .evaluate((canvas) => canvas.width),
    )
    .toBeGreaterThan(fitted * 2.8);

  const [download] = await Promise.all([page.waitForEvent('download'), link(page, 'Download').click()]);
  expect(await readFile(await download.path())).toEqual(bytes);
  expect(complaints).toEqual([]);
  await expectAccessibleEverywhere(page, 'viewer');
});

test('a photo is pinched to zoom, in French and in the theme that is asked for', async ({
  page,
  publish,
}) => {
  await page.goto(
    proofViewerPath({ file: await publish(await samplePhoto(), 'a.jpg'), language: 'fr', theme: 'dark' }),
  );
  await expectDrawn(page, PHOTO_COLOURS.top);
  await expect(link(page, 'Télécharger')).toBeVisible();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(5, 5, 5)');

  const fitted = await sheetWidth(page);
  const screen = await page.context().newCDPSession(page);
  const touch = (type, reach) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: reach ? [-1, 1].map((side) => ({ x: 195 + side * reach, y: 400 })) : [],
    });
  await touch('touchStart', 50);
  await touch('touchMove', 100);
  await touch('touchEnd');
  await expect.poll(async () => (await sheetWidth(page)) / fitted).toBeCloseTo(2, 0);
  await expectAccessibleEverywhere(page, 'photo viewer');
});

test("the viewer opens nothing but this server's proofs, and a draft only for an operator", async ({
  page,
  operator,
}) => {
  const requests = [];
  page.on('request', (request) => requests.push(new URL(request.url()).pathname));
  await page.goto(proofViewerPath({ file: '/health', language: 'en' }));
  await expect(page.getByRole('alert')).toContainText('only opens the proofs that are published here');
  expect(requests).not.toContain('/health');
  await expectAccessibleEverywhere(page, 'viewer refusal');

  const { sha256 } = await uploadFile(operator, await samplePhoto(), 'draft.jpg');
  await page.goto(proofViewerPath({ file: `/admin/api/proofs/${sha256}`, language: 'en' }));
  await expectDrawn(page, PHOTO_COLOURS.top);
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('not found');
});

test('a proof that could not be fetched is tried again', async ({ page, publish }) => {
  const file = await publish(await samplePhoto(), 'a.jpg');
  await page.route(
    ({ pathname }) => pathname === file,
    (route) => route.abort(),
    { times: 1 },
  );
  await page.goto(proofViewerPath({ file, language: 'en' }));
  await button(page, 'Try again').click();
  await expectDrawn(page, PHOTO_COLOURS.top);
});

test("a scanner's PDF, which needs a WebAssembly decoder, is drawn", async ({ page, publish }) => {
  await page.goto(proofViewerPath({ file: await publish(await scannedPdf(), 'scan.pdf'), language: 'en' }));
  await expectDrawn(page, PAGE_COLOURS[0]);
});
