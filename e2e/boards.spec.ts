import { saveActivity } from '@charity/rules/contract/activities';
import { updateMe } from '@charity/rules/contract/me';
import { uploadOf } from '@charity/rules/testing/uploads';
import { expectAccessible } from './support/access';
import { button, cutNetwork, expect, shown, test } from './support/test';

test('boards page, pin the own rank, and stay readable offline', async ({
  page,
  server,
  openAs,
  travelTo,
}) => {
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
  await expect(page.getByTestId('own-rank')).toHaveText(/^–.*0 pts$/);
  await expect(shown(page, '69 pts')).toBeVisible();
  await travelTo('2027-01-15T12:30:00Z');
  await shown(page, 'Sample 5').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(shown(page, 'Sample 60')).toBeVisible({ timeout: 300 });
  }).toPass();
  await expect(page.getByText(/^Last updated/)).toHaveText(/13:0\d$/);

  await page.getByRole('radio', { name: 'My House' }).click();
  await expect(shown(page, 'Sample 3')).toBeVisible();
  await expect(shown(page, 'Sample 2')).toBeHidden();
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

test("last month's board is a tap away, with one's own row once and a private runner unnamed", async ({
  page,
  server,
  openAs,
}) => {
  const runners = [];
  for (const km of [9, 8, 7, 6, 5]) {
    runners.push(await server.signUp({ displayName: `Sample ${km}` }));
    const body = uploadOf({ startedAt: '2026-12-10T08:00:00Z', distanceM: km * 1000 });
    await runners.at(-1).call(saveActivity, { body });
  }
  await runners[1].call(updateMe, { body: { isPrivate: true } });
  await openAs(runners[3], 'leaderboards');
  await expect(shown(page, 'The board is wide open')).toBeVisible();
  await expect(button(page, 'Next month')).toBeDisabled();

  await button(page, 'Previous month').click();
  await expect(shown(page, 'December 2026')).toBeVisible();
  await expect(shown(page, 'Private runner')).toBeVisible();
  await expect(shown(page, 'Sample 8')).toBeHidden();
  await expect(shown(page, 'Sample 6')).toHaveCount(1);
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Houses' }).click();
  await expect(page.getByTestId('share-water')).toHaveText('100.00%');
});
