import * as calls from '@charity/rules/contract/fund';
import { getChain } from '@charity/rules/contract/transparency';
import {
  card,
  confirm,
  DECEMBER,
  expectAccessibleEverywhere,
  field,
  fill,
  link,
  test,
} from './support/backOffice';
import { button, expect, shown } from './support/test';

async function loseAnswerToPayment(page, december) {
  await december.close();
  await page.goto(`${DECEMBER}/payments/water`);
  await fill(page, { 'Amount paid': '10', 'Date paid': '2027-01-08', Reference: 'R' });
  await page.route('**/payments/*', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Save the payment').click();
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
}

test('a payment whose answer was lost is recorded once', async ({ page, december }) => {
  await loseAnswerToPayment(page, december);
  await page.reload();
  await button(page, 'Save the payment').click();
  await expect(card(page, 'Before publishing')).toContainText('needs a proof');
  expect((await december.read()).draft.payments).toHaveLength(1);
});

test('the next payment does not replace one whose answer was lost', async ({ page, december }) => {
  await loseAnswerToPayment(page, december);
  await fill(page, { 'Amount paid': '20', Reference: 'S' });
  await button(page, 'Save the payment').click();
  await expect(page.getByText('reference R, is already recorded')).toBeVisible();
  await expectAccessibleEverywhere(page, 'already recorded');
  await button(page, 'Save the payment').click();
  await expect(card(page, 'Water House')).toContainText('€30.00 is paid');
});

test('entries whose answer was lost stop counting as unsaved once their payment is seen', async ({
  page,
  december,
}) => {
  await loseAnswerToPayment(page, december);
  await page.goto(`${DECEMBER}/payments`);
  await expect(card(page, 'Water House')).toContainText('€10.00 is paid');
  await expect(card(page, 'Before publishing')).not.toContainText('typed but not saved');
  await link(page, 'Record another payment').click();
  await expect(field(page, 'Amount paid')).toHaveValue('');
});

test('a payment left typed in release 1.0 opens whole, and takes a note but no account number', async ({
  page,
  december,
  operator,
}) => {
  await december.close();
  const base = {
    id: '',
    houseId: 'water',
    partner: 'Sample water charity',
    amount: '',
    paidOn: '',
    reference: '',
    proofs: [],
  };
  const typed = {
    ...base,
    amount: '380,33',
    paidOn: '2027-01-08',
    reference: 'FR76 3000 6000 0112 3456 7890 189',
  };
  const kept = { label: 'Payment for the Water House', path: '/months/2026-12/payments/water', base, typed };
  const stored = { state: { operatorId: operator.id, forms: { '2026-12/water': kept } }, version: 1 };
  await page.evaluate((json) => localStorage.setItem('back-office.unsaved', json), JSON.stringify(stored));
  await page.goto(`${DECEMBER}/payments/water`);
  await button(page, 'Save the payment').click();
  await expect(field(page, 'Reference')).toHaveAccessibleDescription(/account or card number/);
  await fill(page, { Reference: 'SEPA 0108', 'Public note (optional)': 'The bank kept €1.' });
  await button(page, 'Save the payment').click();
  await expect(card(page, 'Water House')).toContainText(/€380\.33.*Note: The bank kept €1\./);
});

test('a double click publishes once, and never confirms its own question', async ({
  page,
  server,
  december,
}) => {
  await december.close();
  await december.payInFull();
  await page.goto(DECEMBER);
  await button(page, 'Publish').dblclick();
  await expect(page.getByRole('dialog')).toBeVisible();
  expect((await server.call(getChain)).statements).toEqual([]);

  await button(page, 'Publish for good').dblclick();
  await expect(card(page, 'Revisions')).toContainText('First published');
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect((await server.call(getChain)).statements).toHaveLength(1);
});

test("a stale tab is refused, then keeps what was typed beside the other tab's change", async ({
  page,
  december,
}) => {
  await december.step(calls.saveRevenue, { revenueAmount: '1000', solidaireRevenueAmount: '100' });
  const otherTab = await page.context().newPage();
  for (const tab of [page, otherTab]) await tab.goto(`${DECEMBER}/revenue`);
  await field(otherTab, 'Solidaire part').waitFor();
  await field(page, 'Total revenue').fill('2000');
  await field(otherTab, 'Solidaire part').fill('300');
  await button(otherTab, 'Save and see the split').click();
  await expect(card(otherTab, 'The pool')).toBeVisible();

  await button(page, 'Save and see the split').click();
  await expect(page.getByRole('alert')).toContainText('out of date');
  expect((await december.read()).draft.revenue.revenueAmount).toBe('1000.00');
  await button(page, 'Load the latest').click();
  await expect(field(page, 'Solidaire part')).toHaveValue('300.00');
  await expect(field(page, 'Total revenue')).toHaveValue('2000');
  await button(page, 'Save and see the split').click();
  await expect(card(page, 'The pool')).toContainText('€2,000.00 of revenue');
});

test('a stale tab cannot publish a draft that it has not shown', async ({ page, server, december }) => {
  await december.close();
  await december.payInFull();
  await page.goto(DECEMBER);
  await button(page, 'Publish').click();
  await december.step(calls.saveNotes, { showRevenue: true });

  await button(page, 'Publish for good').click();
  await button(page, 'Load the latest').click();
  await expect(page.getByRole('checkbox')).toBeChecked();
  await expect(shown(page.frameLocator('iframe'), 'From all revenue')).toBeVisible();
  expect((await server.call(getChain)).statements).toEqual([]);
});

test('entries that are typed but not saved block publishing until they are saved or discarded', async ({
  page,
  december,
}) => {
  await december.close();
  await december.payInFull();
  await page.goto(`${DECEMBER}/payments`);
  await link(card(page, 'Water House'), 'Edit').click();
  await field(page, 'Reference').fill('A better reference');
  await link(page, 'Publish').click();
  await expect(button(page, 'Publish')).toBeDisabled();
  await button(page, 'Discard: Payment for the Water House').click();
  await expect(button(page, 'Publish')).toBeEnabled();
});

test('a reopened month keeps its payments and follows its new revenue', async ({ page, december }) => {
  await december.close();
  await december.payInFull();
  await page.goto(`${DECEMBER}/revenue`);
  await confirm(page, 'Reopen the month', 'Reopen');
  await field(page, 'Total revenue').fill('9000');
  await button(page, 'Save and see the split').click();
  await confirm(page, 'Close the month', 'Close and freeze');
  await expect(card(page, 'Before publishing')).toContainText('is owed €390.16 but was paid €381.33');
});
