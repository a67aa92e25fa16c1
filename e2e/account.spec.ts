import { expectAccessible } from './support/access';
import { expect, test } from './support/test';

test('tabs', async ({ page, openAs }) => {
  await openAs();
  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(page).toHaveURL(/\/app\/feed$/);
  await expectAccessible(page);
});
