import * as calls from '@charity/rules/contract/fund';
import { xfaPdf } from '../backend/src/services/proofs/testing/hiddenData';
import {
  PAGE_COLOURS,
  PHOTO_COLOURS,
  samplePdf,
  samplePhoto,
} from '../backend/src/services/proofs/testing/proofSamples';
import { colourAt, picturesIn } from '../backend/src/services/proofs/testing/storedPages';
import {
  card,
  DECEMBER,
  expectAccessibleEverywhere,
  expectDrawn,
  field,
  fileOf,
  fill,
  link,
  test,
} from './support/backOffice';
import { button, expect } from './support/test';

const BLACK = [0, 0, 0];
const choose = (page, name, bytes) => page.getByLabel('Choose files').setInputFiles(fileOf(name, bytes));

async function openPaymentForm(page, december) {
  await december.close();
  await page.goto(`${DECEMBER}/payments/water`);
  await fill(page, { 'Amount paid': '10', 'Date paid': '2027-01-08', Reference: 'R' });
}

/** Between two places on the page, given in fractions. */
async function drag(page, from, to) {
  const { x, y, width, height } = await page.locator('.box-layer').boundingBox();
  await page.mouse.move(x + from[0] * width, y + from[1] * height);
  await page.mouse.down();
  await page.mouse.move(x + to[0] * width, y + to[1] * height, { steps: 3 });
  await page.mouse.up();
}

/** Sends the file that is being edited, saves the payment, and returns the Water House's one proof. */
async function finish(page, december, operator) {
  await button(page, 'Add this proof').click();
  await button(page, 'Done').click({ timeout: 60_000 });
  await button(page, 'Save the payment').click();
  await expect(link(page, 'Continue to the preview')).toBeVisible();
  const { proofs } = (await december.read()).draft.payments.find(({ houseId }) => houseId === 'water');
  expect(proofs).toHaveLength(1);
  return (await operator.inject({ url: `/admin/api/proofs/${proofs[0].sha256}` })).rawPayload;
}

test('a 20-page statement becomes one redacted page, even across a lost connection', async ({
  page,
  december,
  operator,
}) => {
  await openPaymentForm(page, december);
  await choose(page, 'statement.pdf', await samplePdf(20));
  await expect(button(page, 'Add this proof')).toBeDisabled();
  await field(page, 'Keep page 14').check();
  await expectDrawn(page, PAGE_COLOURS[1]);
  const thumbnail = button(page, 'Show page 14').getByRole('img');
  expect(await thumbnail.locator('canvas').boundingBox()).toEqual(await thumbnail.boundingBox());
  await drag(page, [0.6, 0.3], [0.3, 0.2]);
  await drag(page, [0.4, 0.25], [0.4, 0.35]);
  await expect(page.getByRole('dialog').getByRole('status')).toHaveText('1 of 20 pages kept · 1 area hidden');
  await expectAccessibleEverywhere(page, 'redaction');

  await page.route('**/admin/api/proofs', (route) => route.abort(), { times: 1 });
  await button(page, 'Add this proof').click();
  await button(page, 'Try again').click();

  const pages = await picturesIn(await finish(page, december, operator));
  expect(pages).toHaveLength(1);
  expect(await colourAt(pages[0], 0.45, 0.35)).toEqual(BLACK);
  expect(await colourAt(pages[0], 0.45, 0.25)).toEqual(PAGE_COLOURS[1]);
});

for (const format of ['jpeg', 'png']) {
  test(`a ${format} taken on its side is redacted with the keyboard alone`, async ({
    page,
    december,
    operator,
  }) => {
    await openPaymentForm(page, december);
    await choose(page, `photo.${format}`, await samplePhoto(format));
    await button(page, 'Add a box').press('Enter');
    await page.keyboard.press('Delete');
    await page.keyboard.press('Enter');
    for (let step = 0; step < 100; step++) await page.keyboard.press('ArrowUp');
    for (let step = 0; step < 15; step++) await page.keyboard.press('Shift+ArrowDown');
    await expect(page.getByRole('application')).toHaveAccessibleName(/ 0% from the top, 36% wide, 10% high/);
    const { width, height } = await page.locator('.box-layer').boundingBox();
    expect(width / height).toBeCloseTo(600 / 800);

    const photo = await finish(page, december, operator);
    expect([await colourAt(photo, 0.5, 0.08), await colourAt(photo, 0.5, 0.13)]).toEqual([
      BLACK,
      PHOTO_COLOURS.top,
    ]);
  });
}

test('an XFA form is refused, and leaving with a file that is not added yet asks first', async ({
  page,
  december,
}) => {
  await openPaymentForm(page, december);
  await choose(page, 'form.pdf', await xfaPdf());
  await expect(page.getByRole('alert')).toContainText('XFA form');

  await choose(page, 'photo.jpg', await samplePhoto());
  await button(page, 'Add a box').click();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Save the payment')).toBeDisabled();
  await link(page, 'All payments').click();
  await button(page, 'Stay').click();
  await button(page, 'Continue').click();
  await expect(page.getByRole('application')).toHaveCount(1);

  await page.route('**/admin/api/proofs', () => undefined);
  await button(page, 'Add this proof').click();
  await link(page, 'All payments').click();
  await button(page, 'Leave').click();
  await expect(link(page, 'Continue to the preview')).toBeVisible();
});

test('removing a public proof or its payment in a correction asks about taking it down', async ({
  page,
  server,
  december,
}) => {
  const [first, second] = (await december.publishInFull()).draft.payments;
  const statusOf = async ({ proofs }) =>
    (await server.inject({ url: `/transparency/proofs/${proofs[0].sha256}` })).statusCode;
  await december.step(calls.startRevision, { kind: 'correction' });

  await page.goto(`${DECEMBER}/payments`);
  await button(page, 'Remove').first().click();
  await button(page.getByRole('dialog'), 'Remove').click();
  await button(page, 'Keep it public').click();
  await expect(card(page, 'Proofs that are public now')).toContainText('Removed, but still public');

  await page.goto(`${DECEMBER}/payments/${second.id}`);
  await button(page, 'Remove private-name.png').click();
  await field(page, 'Public note').fill('It showed a name.');
  await expectAccessibleEverywhere(page, 'take-down question');
  await button(page, 'Erase for good').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect([await statusOf(first), await statusOf(second)]).toEqual([200, 410]);
});

test('a proof that is already attached can have more hidden, and is replaced', async ({
  page,
  december,
  operator,
}) => {
  await openPaymentForm(page, december);
  await choose(page, 'receipt.pdf', await samplePdf());
  await button(page, 'Add this proof').click();
  await button(page, 'Hide more').click({ timeout: 60_000 });
  await expectDrawn(page, PAGE_COLOURS[0]);
  await drag(page, [0.3, 0.2], [0.6, 0.3]);
  const [stored] = await picturesIn(await finish(page, december, operator));
  expect(await colourAt(stored, 0.45, 0.25)).toEqual(BLACK);
});

test('a receipt that two Houses share is listed under each', async ({ page, december }) => {
  await december.close();
  const [{ proofs }] = (await december.pay('water', '1')).draft.payments;
  await december.pay('nature', '2', { proofs });
  await december.payInFull();
  await december.step(calls.publishMonth);
  await page.goto(DECEMBER);
  await expect(card(page, 'Proofs')).toContainText(/Water House€1\.00 to.*Nature House€2\.00 to/);
});
