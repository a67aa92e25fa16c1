import { memberReferenceOf } from '@charity/rules/memberReference';
import { expectAccessible } from './support/access';
import { card, confirm, expectAccessibleEverywhere, fileOf, fill, link, test } from './support/backOffice';
import { button, expect, shown } from './support/test';

// The test server brings its own database and mailer, so the two addresses are never used.
test.use({
  serverEnv: {
    NODE_ENV: 'production',
    DATABASE_URL: 'postgres://unused.invalid/unused',
    SMTP_URL: 'smtp://unused.invalid',
    ADMIN_EMAILS: 'treasurer@example.org',
  },
});

const chooseFile = (page, lines, encoding = 'utf8') =>
  page
    .getByLabel('Choose a CSV file')
    .setInputFiles(fileOf('payments.csv', Buffer.from(lines.join('\r\n'), encoding)));

test('in production, a payment made through the link and imported unlocks Programs', async ({
  page,
  openAs,
  runners,
  operator: _operator,
}) => {
  const office = await page.context().newPage();
  await office.goto('/admin/settings');
  await fill(office, {
    'Essentiel price': '3,50',
    'Solidaire price': '7',
    'Solidaire payment link': 'pay.invalid/solidaire?client_reference_id={reference}',
  });
  await button(office, 'Save the prices').click();
  await expect(shown(office, 'Saved')).toBeVisible();

  await page
    .context()
    .route('https://pay.invalid/**', (route) => route.fulfill({ body: 'The operator’s payment page' }));
  await page.setViewportSize({ width: 390, height: 844 });
  await openAs(runners.water, 'programs');
  const locks = page.getByRole('img', { name: 'Locked' });
  await expect(locks).toHaveCount(10);
  await page.getByTestId('program').first().click();
  await expect(page.getByTestId('plan-essentiel')).toContainText('€3.50');
  await expect(page.getByTestId('plan-solidaire')).toContainText('€7.00');
  await expect(page.getByText(/sandbox/i)).toHaveCount(0);
  await expectAccessible(page, 'plans');
  const opening = page.context().waitForEvent('request', (request) => request.url().includes('pay.invalid'));
  await link(page, 'Pay for Solidaire').click();
  const reference = new URL((await opening).url()).searchParams.get('client_reference_id');
  await expect(shown(page, reference)).toBeVisible();

  await link(office, 'Subscribers').click();
  const lines = [
    'Payments, January',
    '',
    'Date;Product;Customer email;client_reference_id',
    `15/01/2027;Solidaire;other@example.org;${reference}`,
  ];
  await chooseFile(office, lines);
  await button(office, 'Import 1 period').dblclick();
  await expect(card(office, 'Paid periods').getByRole('listitem')).toHaveText([
    /Runner 7K.*Solidaire, 15 Jan 2027 to 14 Feb 2027/,
  ]);
  await expect(office.getByText('Imported 1 paid period.')).toBeVisible();
  await chooseFile(office, lines);
  await expect(shown(office, '1 row already recorded or repeated')).toBeVisible();

  await page.reload();
  await expect(shown(page, 'Solidaire runs until 14 Feb 2027.')).toBeVisible();
  await button(page, 'Open programs').click();
  await expect(page.getByTestId('program')).toHaveCount(10);
  await expect(locks).toHaveCount(0);
});

test('a preview names the rows that it leaves out, and asks which way dates run', async ({
  page,
  runners,
  operator: _operator,
}) => {
  await page.goto('/admin/subscribers');
  await chooseFile(page, ['Name,Amount', 'Someone,7']);
  await expect(page.getByRole('alert')).toContainText('No column is named “member”, “plan” or “first day”');

  const rows = [
    ['\ufeffMembre', 'Formule', 'Début', 'Référence'],
    [memberReferenceOf(runners.water.id), 'Solidaire', '01/12/2026', 'Reçu 1'],
    ['nobody@example.org', 'Solidaire', '2026-12-03', 'Reçu 2'],
    ['@runner_4k', 'Essentiel', '4 déc. 2026', 'Reçu 3'],
  ];
  await chooseFile(
    page,
    rows.map((row) => row.join('\t')),
    'utf16le',
  );
  const leftOut = page.getByRole('list', { name: 'Left out' }).getByRole('listitem');
  await expect(leftOut).toHaveText([/Row 2: .*ambiguous/, /Row 3: No member/]);
  await expectAccessibleEverywhere(page, 'import preview');
  await button(page, 'Day first').click();
  await button(page, 'Import 2 periods').click();
  await expect(leftOut).toHaveText([/Row 3/]);

  const periods = card(page, 'Paid periods').getByRole('listitem');
  await expect(periods).toHaveText([/Essentiel, 4 Dec 2026/, /Solidaire, 1 Dec 2026 to 31 Dec 2026Reçu 1/]);
  await expectAccessibleEverywhere(page, 'subscribers');
  await confirm(page, 'Remove', 'Remove', periods.first());
  await expect(periods).toHaveCount(1);
});
