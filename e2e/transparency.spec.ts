import * as fund from '@charity/rules/contract/fund';
import { takeDownProof } from '@charity/rules/contract/proofs';
import { readFile } from 'node:fs/promises';
import { expectAccessible } from './support/access';
import { publishDecember, viewerOf } from './support/donations';
import { button, cutNetwork, expect, shown, test } from './support/test';

test("a stranger follows a month's link from the points to the receipt", async ({ page, server }) => {
  await publishDecember(server);
  await page.goto('/app/transparency/2026-12');
  await expect(page.getByTestId('hero-amount')).toHaveText('€1,252.94');
  await expect(shown(page, 'The sums add up')).toBeVisible();
  await button(page, 'Show the arithmetic').click();
  await expect(page.getByTestId('split-orphan')).toContainText(
    '€1,252.94 × 50 ÷ 150 ≈ €417.646666 €417.64 + €0.01 = €417.65',
  );
  await expect(page.getByTestId('account-water').getByTestId('paid')).toHaveText('€835.29');
  await expect(page.locator('body')).not.toContainText('8,765.43');
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await button(page, 'Download as CSV').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'Water House,pool share,100,835.29',
  );

  await button(page, 'Open proof 1 of the Water House (PDF)').click();
  await expect(viewerOf(page).getByRole('status')).toHaveText('1 / 2');
  await expectAccessible(page);
  await button(page, 'Previous proof').click();
  await expect(viewerOf(page).getByRole('img')).toBeVisible();
  await page.reload();
  await expect(shown(page, '€417.65')).toBeVisible();
});

test("a month's link is copied, and opens that month", async ({ page, context, server }) => {
  await publishDecember(server);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/app/transparency/2026-12');
  await button(page, 'Share a link to this month').click();
  await expect(shown(page, 'Link copied')).toBeVisible();
  await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(page.getByTestId('hero-amount')).toHaveText('€1,252.94');
});

test('the list has this month without money, and says which months are not published', async ({
  page,
  server,
}) => {
  server.setTime('2026-12-01T12:00:00Z');
  await server.signUp();
  server.setTime('2027-01-15T12:00:00Z');
  await page.goto('/app/transparency');
  await expect(shown(page, 'No donations published yet')).toBeVisible();
  await expect(page.getByTestId('month-2026-12')).toContainText('Nothing published for this month yet');

  await publishDecember(server);
  await page.reload();
  await expect(page.getByTestId('month-2026-12')).toContainText(/Water€835.29Sample water charity/);
  await expect(page.getByTestId('month-2027-01')).toContainText('In progress');
  await expect(page.getByTestId('month-2027-01')).not.toContainText('€');
  await expectAccessible(page);

  await page.goto('/app/transparency/2031-01');
  await expect(shown(page, 'There is no page for this month')).toBeVisible();
  await button(page, 'See all months').click();
  await expect(shown(page, 'Donated so far')).toBeVisible();
});

test('a shortfall, a late payment, a correction and a take-down all stay in view', async ({
  page,
  server,
  openAs,
}) => {
  const { operator, runner, treasurer, sha256 } = await publishDecember(server, '400');
  await openAs(runner, 'transparency/2026-12');
  await expect(shown(page, 'You earned 100 pts that month')).toBeVisible();
  await expect(page.getByTestId('account-orphan')).toContainText(
    '€17.65 still to payThe bank capped the transfer.',
  );

  await treasurer.step(fund.startRevision, { kind: 'late_payment' });
  await treasurer.payInFull();
  await treasurer.step(fund.publishMonth);
  await treasurer.step(fund.startRevision, { kind: 'correction' });
  await treasurer.step(fund.saveRevenue, { revenueAmount: '9000', solidaireRevenueAmount: '2345.67' });
  await treasurer.payInFull();
  await treasurer.step(fund.saveNotes, { reason: 'A payout was <b>missed</b>.' });
  await treasurer.step(fund.publishMonth);
  await operator.call(takeDownProof, {
    params: { sha256 },
    body: { note: 'It showed an account number.' },
  });

  await page.reload();
  await expect(shown(page, 'Paid in full')).toBeVisible();
  await expect(page.getByTestId('revision-2')).toContainText('None → €17.65');
  await expect(page.getByTestId('revision-3')).toContainText(
    'A payout was <b>missed</b>.Pool€1,252.94 → €1,281.95',
  );
  await expectAccessible(page);
  await button(page, 'Open proof 1 of the Water House (taken down)').click();
  await expect(shown(page, 'It showed an account number.')).toBeVisible();
  await page.goto('/app/transparency');
  await expect(button(page, '1 proof for the Water House, December 2026')).toBeVisible();
});

test('the app says so when what it is sent does not add up', async ({ page, server }) => {
  await publishDecember(server);
  await page.route(`${server.url}/transparency/2026-12`, async (route) => {
    const honest = await (await route.fetch()).text();
    await route.fulfill({ body: honest.replaceAll('835.29', '835.28').replaceAll('417.65', '417.66') });
  });
  await page.goto('/app/transparency/2026-12');
  await expect(shown(page, 'The sums do not add up')).toBeVisible();
});

test('pages already seen open offline after a restart', async ({ page, server }) => {
  await publishDecember(server);
  await page.goto('/app/transparency');
  await button(page, 'December 2026: €1,252.94 donated').click();
  await expect(shown(page, 'The sums add up')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('revisions');

  await cutNetwork(page);
  await page.reload();
  await expect(shown(page, 'The sums add up')).toBeVisible();
  await expect(page.getByText(/^Last updated/)).toBeVisible();
  await button(page, 'Open proof 1 of the Water House (PDF)').click();
  await expect(shown(page, "Can't reach the server")).toBeVisible();
  await page.goto('/app/transparency');
  await expect(page.getByTestId('month-2026-12')).toContainText('€1,252.94');
});
