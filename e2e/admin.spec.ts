import { signOut } from '@charity/rules/contract/auth';
import { MAX_PROOF_BYTES } from '@charity/rules/contract/proofFiles';
import { getTransparency } from '@charity/rules/contract/transparency';
import {
  lockedPdf,
  PAGE_COLOURS,
  PHOTO_COLOURS,
  samplePdf,
  samplePhoto,
} from '../backend/src/services/proofs/testing/proofSamples';
import {
  attach,
  card,
  confirm,
  DECEMBER,
  expectDrawn,
  field,
  fileOf,
  fill,
  link,
  recordPayment,
  signIn,
  test,
} from './support/backOffice';
import { button, expect, shown } from './support/test';

test('check 11: a month published with proof files appears on Transparency, and its proofs open', async ({
  page,
  server,
  runners,
  openAs,
}) => {
  // 10% of 1,234.56 and 5% of 400 make a pool of 143.46, split 100 : 70 : 40 : 20.
  const owed = {
    'Orphan House': '€62.37',
    'Water House': '€43.66',
    'Nature House': '€24.95',
    'Care House': '€12.48',
  };
  const pdf = fileOf('transfer.pdf', await samplePdf(3));
  const photo = fileOf('receipt.jpg', await samplePhoto());

  await page.goto('/admin');
  await signIn(page, server, ' Admin@Example.com');
  await link(page, 'Open settings').click();
  await fill(page, { 'Base rate': '10 %', 'Solidaire extra rate': '5', 'Direct amount': '€2' });
  for (const house of Object.keys(owed)) {
    await field(page.getByRole('group', { name: house }), 'Charity').fill(`Friends of the ${house}`);
  }
  await button(page, 'Save the fund’s settings').click();
  await expect(shown(page, 'Saved')).toBeVisible();

  await link(page, 'Months').click();
  await page.getByRole('link', { name: 'December 2026' }).click();
  await fill(page, { 'Total revenue': '1 234,56', 'Solidaire part': '€400' });
  await button(page, 'Save and see the split').click();
  await expect(card(page, 'The pool')).toContainText('€1,234.56 of revenue × 10%€123.456');
  await expect(card(page, 'The split')).toContainText('Each House gets €143.46 × its points ÷ 230.');
  await confirm(page, 'Close the month', 'Close and freeze');

  for (const [house, amount] of Object.entries(owed)) {
    await expect(card(page, 'Before publishing')).toContainText(`The ${house} is owed ${amount}`);
    await link(card(page, house), 'Record a payment').click();
    await recordPayment(page, amount, house === 'Orphan House' ? pdf : photo);
  }
  await link(page, 'Continue to the preview').click();
  const preview = page.frameLocator('iframe');
  await expect(shown(preview, 'The sums add up')).toBeVisible();
  await button(preview, 'Open proof 1 of the Orphan House (PDF)').click();
  await page.locator('iframe').scrollIntoViewIfNeeded();
  await expectDrawn(page, PAGE_COLOURS[0]);
  expect((await server.call(getTransparency)).months).toEqual([]);
  await confirm(page, 'Publish', 'Publish for good');
  await expect(card(page, 'Total donated')).toContainText('€143.46');

  await page.evaluate(() => localStorage.clear());
  await page.setViewportSize({ width: 390, height: 844 });
  await openAs(runners.water, 'transparency');
  for (const [house, amount] of Object.entries(owed)) {
    await expect(shown(page, `Friends of the ${house}`)).toBeVisible();
    await expect(shown(page, amount).last()).toBeVisible();
  }
  await button(page, '1 proof for the Orphan House, December 2026').click();
  const viewer = page.frameLocator('iframe');
  await expectDrawn(page, PAGE_COLOURS[0]);
  for (const number of [2, 3]) {
    await button(viewer, 'Next page').click();
    await expect(viewer.getByRole('status')).toHaveText(`${number} / 3`);
    await expectDrawn(page, PAGE_COLOURS[number - 1]);
  }
  await button(page, 'Next proof').click();
  expect(await expectDrawn(page, PHOTO_COLOURS.top)).toBeLessThan(
    await expectDrawn(page, PHOTO_COLOURS.bottom),
  );
});

test('amounts are read as people type them, and an unclear one says why', async ({ page, december }) => {
  await page.goto(DECEMBER);
  const revenue = field(page, 'Total revenue');
  for (const typed of ['1234.56', '1 234,56', '1,234.56', '€1234,56']) {
    await revenue.fill(typed);
    await expect(revenue).toHaveAccessibleDescription(/Read as €1,234\.56/);
  }
  await fill(page, { 'Total revenue': '1,234', 'Solidaire part': '2000' });
  await button(page, 'Save and see the split').click();
  await expect(revenue).toHaveAccessibleDescription(/ambiguous: the comma could mark thousands or decimals/);
  await expect(revenue).toBeFocused();

  await revenue.fill('€1234');
  await revenue.press('Enter');
  await expect(field(page, 'Solidaire part')).toHaveAccessibleDescription(/cannot be more than the whole/);
  expect((await december.read()).draft.revenue).toBeNull();
});

test('a payment being typed survives refused files, a reload and a session that has ended', async ({
  page,
  server,
  december,
  operator,
}) => {
  await december.close();
  await page.goto(`${DECEMBER}/payments/water`);
  await fill(page, { 'Amount paid': '381,33', 'Date paid': '2027-01-08', Reference: 'حوالة <b>7</b>' });
  await attach(page, fileOf('good.jpg', await samplePhoto()));

  const refusals = [
    [fileOf('cut.pdf', (await samplePdf(3)).subarray(0, 700)), 'cut off or damaged'],
    [fileOf('photo.pdf', await samplePhoto('png')), 'really a PNG'],
    [fileOf('locked.pdf', await lockedPdf()), 'locked with a password'],
    [fileOf('page.pdf', Buffer.from('<html></html>')), 'must be a PDF, PNG, JPEG or WebP'],
    [fileOf('huge.pdf', Buffer.alloc(MAX_PROOF_BYTES + 1)), 'larger than 20 MB'],
  ];
  await page.getByLabel('Choose files').setInputFiles(refusals.map(([file]) => file));
  for (const [{ name }, reason] of refusals) {
    await expect(page.getByRole('alert').filter({ hasText: name })).toContainText(reason);
  }

  await page.reload();
  await expect(field(page, 'Amount paid')).toHaveValue('381,33');
  await operator.call(signOut);
  server.setTime('2027-01-15T13:00:00Z');
  await button(page, 'Save the payment').click();
  await signIn(page, server, 'admin@example.com');
  await button(page, 'Save the payment').click();

  await expect(card(page, 'Water House')).toContainText(
    '€381.33 to Sample water charity8 Jan 2027 · حوالة <b>7</b>',
  );
  await expect(card(page, 'Before publishing')).not.toContainText('typed but not saved');
  await page.getByRole('button', { name: 'good.jpg' }).click();
  await expectDrawn(page, PHOTO_COLOURS.top);
});

test('an upload shows its progress, and the payment waits for it', async ({ page, december }) => {
  await december.close();
  await page.goto(`${DECEMBER}/payments/water`);
  const padded = Buffer.concat([await samplePhoto(), Buffer.alloc(2_000_000)]);
  await fill(page, { 'Amount paid': '10', 'Date paid': '2027-01-08', Reference: 'R' });
  const network = await page.context().newCDPSession(page);
  await network.send('Network.enable');
  await network.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 500_000,
  });

  await page.getByLabel('Choose files').setInputFiles(fileOf('slow.jpg', padded));
  await button(page, 'Add this proof').click();
  await expect(page.getByText(/uploading, [1-9]\d?%/)).toBeVisible();
  await expect(button(page, 'Save the payment')).toBeDisabled();
  await button(page, 'Save the payment').click();
  await expect(page.getByRole('button', { name: /^slow\.jpg/ })).toBeVisible();
});
