import { expectAccessible } from './support/access';
import { field, fill, link, test } from './support/backOffice';
import { button, expect } from './support/test';

test("the operator's own name and privacy text open from Welcome, before any sign-in", async ({
  page,
  operator: _operator,
}) => {
  await page.goto('/admin');
  await link(page, 'Legal').click();
  const warnings = page.getByText('This starting text is model-written');
  await expect(warnings).toHaveCount(4);
  await fill(page, { Name: 'Sample Runners Club', Contact: 'hello@example.org' });
  await field(page, 'Privacy in English').fill('## What we keep\n\nOnly <b>your</b> runs.');
  await button(page, 'Save and publish').click();
  await expect(warnings).toHaveCount(3);

  await page.goto('/app/');
  const [opened] = await Promise.all([page.context().waitForEvent('page'), link(page, 'Privacy').click()]);
  await expect(opened.getByRole('heading', { name: 'What we keep' })).toBeVisible();
  await expect(opened.locator('body')).toContainText(/Sample Runners Club.*Only <b>your<\/b> runs\./s);
  await expectAccessible(opened);
});
