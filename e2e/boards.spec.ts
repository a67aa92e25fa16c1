import { saveActivity } from '@charity/rules/contract/activities';
import { uploadOf } from '@charity/rules/testing/uploads';
import { cutNetwork, expect, shown, test } from './support/test';

test('boards page, pin the own rank, and stay readable offline', async ({ page, server, openAs }) => {
  for (let place = 1; place <= 60; place++) {
    const runner = await server.signUp({
      displayName: `Sample ${place}`,
      houseId: place % 2 ? 'water' : 'nature',
    });
    await runner.call(saveActivity, {
      body: uploadOf({ startedAt: '2027-01-10T08:00:00Z', distanceM: 7000 - place * 100 }),
    });
  }
  await openAs(undefined, 'leaderboards');
  await expect(page.getByTestId('own-rank')).toHaveText(/^61.*0 pts$/);
  await expect(shown(page, '69 pts')).toBeVisible();
  await shown(page, 'Sample 5').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(shown(page, 'Sample 60')).toBeVisible({ timeout: 300 });
  }).toPass();

  await page.getByRole('radio', { name: 'My House' }).click();
  await expect(page.getByTestId('own-rank')).toHaveText(/^31/);
  await page.getByRole('radio', { name: 'Houses' }).click();
  await expect(page.getByTestId('share-water')).toHaveText('50.63%');
  await expect(page.getByTestId('share-sick')).toHaveText('0.00%');

  await page.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.includes('"leaderboards","houses"')),
  );
  await cutNetwork(page);
  await page.reload();
  await page.getByRole('radio', { name: 'Community' }).click();
  await expect(shown(page, 'Sample 1')).toBeVisible();
  await expect(page.getByText(/Last updated 15 Jan 2027, 13:0\d/)).toBeVisible();
});
