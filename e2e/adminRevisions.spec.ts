import * as calls from '@charity/rules/contract/fund';
import { getMonthPage } from '@charity/rules/contract/transparency';
import { samplePhoto } from '../backend/src/services/proofs/testing/proofSamples';
import { saveSettings, TEST_SETTINGS } from '../backend/src/testing/treasurer';
import {
  card,
  confirm,
  DECEMBER,
  expectAccessibleEverywhere,
  field,
  fileOf,
  link,
  recordPayment,
  test,
} from './support/backOffice';
import { button, expect, shown } from './support/test';

const publicPage = (server) => server.call(getMonthPage, { params: { month: '2026-12' } });

test('a shortfall needs a public reason, and a late payment settles it', async ({
  page,
  server,
  december,
}) => {
  await december.close();
  await december.payInFull(['orphan', 'nature', 'sick']);
  await page.goto(DECEMBER);
  await button(page, 'Explain why it is unpaid').click();
  await field(page, 'Public reason for the difference').fill('The partner is changing banks.');
  await button(page, 'Save the reason').click();
  await expect(shown(page, 'Nothing blocks publishing.')).toBeVisible();
  await link(page, 'Continue to the preview').click();
  await confirm(page, 'Publish', 'Publish for good');
  await expect(page.getByRole('row', { name: 'Water House' })).toContainText('€381.33 to pay');

  await confirm(page, 'Record a late payment', 'Start');
  await expect(link(page, 'Edit')).toHaveCount(0);
  await link(page, 'Record a payment').click();
  await recordPayment(page, '381.33', fileOf('late.webp', await samplePhoto('webp')));
  await link(page, 'Continue to the preview').click();
  await expect(card(page, 'What changes')).toContainText('Water House, payment: none → €381.33');
  await confirm(page, 'Publish', 'Publish for good');

  await expect(page.getByRole('row', { name: 'Total' })).toContainText('Paid in full');
  expect((await publicPage(server)).latest).toMatchObject({ revision: 2, kind: 'late_payment' });
});

test('a correction is a new revision with its reason, and a discarded one leaves no trace', async ({
  page,
  server,
  december,
}) => {
  await december.publishInFull();
  const original = await publicPage(server);
  await page.goto(DECEMBER);
  await confirm(page, 'Correct this month', 'Start');
  await button(card(page, 'Care House'), 'Remove').click();
  await button(page.getByRole('dialog'), 'Remove').click();
  await button(page, 'Keep it public').click();
  await confirm(page, 'Discard draft', 'Discard draft');
  expect(await publicPage(server)).toEqual(original);

  await confirm(page, 'Correct this month', 'Start');
  await link(card(page, 'Care House'), 'Edit').click();
  await field(page, 'Date paid').fill('2027-01-04');
  await button(page, 'Save the payment').click();
  await link(page, 'Give a public reason for this correction.').click();
  await expect(button(page, 'Publish')).toBeDisabled();
  await field(page, 'Public reason for the correction').fill('The date was mistyped.');
  await button(page, 'Save the reason').click();
  await confirm(page, 'Publish', 'Publish for good');

  await expect(card(page, 'Revisions')).toContainText('Care House, date paid: 2027-01-01 → 2027-01-04');
  expect((await publicPage(server)).revisions).toMatchObject([
    { revision: 2, reason: 'The date was mistyped.' },
    { revision: 1, hash: original.latest.hash },
  ]);
});

test("a partner's name is corrected without today's rates, and a changed difference needs a new reason", async ({
  page,
  december,
  operator,
}) => {
  await december.close();
  await december.payInFull(['orphan', 'nature', 'sick']);
  await december.pay('water', '380.33');
  await december.step(calls.saveNotes, { differenceReasons: { water: 'A €1 bank fee' } });
  await december.step(calls.publishMonth);
  const partners = { ...TEST_SETTINGS.partners, water: { name: 'Sample wells', website: '' } };
  await saveSettings(operator, { baseSharePct: '20', partners });

  await page.goto(DECEMBER);
  await button(page, 'Correct this month').click();
  await expect(page.getByRole('checkbox', { name: 'Base rate: 12.37% → 20%' })).not.toBeChecked();
  await page.getByRole('checkbox', { name: 'partner for the Water House' }).check();
  await expectAccessibleEverywhere(page, 'correction choices');
  await button(page, 'Start').click();
  await expect(card(page, 'What changes').getByRole('listitem')).toHaveText([
    /partner: .* → Sample wells/,
    /paid to: .* → Sample wells/,
  ]);

  await link(page, 'Revenue (done)').click();
  await field(page, 'Total revenue').fill('9000');
  await button(page, 'Save and see the split').click();
  await link(page, 'Continue to payments').click();
  await expect(card(page, 'Water House')).toContainText(
    'needs a new reason. The earlier one was: “A €1 bank fee”',
  );
  await expect(card(page, 'Before publishing')).toContainText('is owed €390.16 but was paid €380.33');
  await expectAccessibleEverywhere(page, 'outdated reason');
});

test('a proof is taken down with a public note', async ({ page, server, december }) => {
  await december.close();
  await december.payInFull();
  await december.step(calls.publishMonth);
  const [{ url }] = (await publicPage(server)).latest.payments.find(
    ({ houseId }) => houseId === 'water',
  ).proofs;
  await page.goto(DECEMBER);
  const row = card(page, 'Proofs').getByRole('listitem').filter({ hasText: 'Water House' });
  await expect(row).toContainText(/€[\d.]+ to Sample water charity · 1 Jan 2027/);
  await button(row, 'Take down').click();
  await button(page, 'Erase for good').click();
  await expect(field(page, 'Public note')).toHaveAccessibleDescription(/cannot be empty/);
  await field(page, 'Public note').fill('It showed an account number.');
  await button(page, 'Erase for good').click();

  await expect(shown(page, 'Taken down on 15 Jan 2027')).toBeVisible();
  await page.goto(`/admin/viewer.html?file=${url}`);
  await expect(page.getByRole('alert')).toContainText('This proof was taken down');
});
