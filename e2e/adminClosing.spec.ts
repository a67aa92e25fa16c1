import { saveActivity } from '@charity/rules/contract/activities';
import { saveRevenue } from '@charity/rules/contract/fund';
import { uploadOf } from '@charity/rules/testing/uploads';
import { recordSolidaire } from '../backend/src/testing/plans';
import { TEST_REVENUE } from '../backend/src/testing/treasurer';
import { card, DECEMBER, expectAccessibleEverywhere, field, fill, link, test } from './support/backOffice';
import { button, expect, shown } from './support/test';

test('before closing, the treasurer sees the subscribers, voids a ride, and is shown a late change', async ({
  page,
  december,
  operator,
  runners,
}) => {
  await recordSolidaire(operator, runners.water, '2026-12-15', '2027-01-15');
  const ride = uploadOf({ startedAt: '2026-12-20T07:00:00Z', distanceM: 9000, movingSeconds: 1800 });
  await runners.sick.call(saveActivity, { body: ride });
  await december.step(saveRevenue, TEST_REVENUE);
  await page.goto(DECEMBER);
  await expect(card(page, 'Solidaire subscribers')).toContainText('Runner 7K @runner_7kWater House');
  const scorers = card(page, 'Scorers worth a look');
  await expect(scorers).toContainText(/Runner 2K.*Ride-like speed/);
  await expectAccessibleEverywhere(page, 'review');
  await button(scorers, 'Void').click();
  await field(page, 'Reason').fill('It was a ride.');
  await button(page, 'Void the points').click();
  await expect(scorers).toContainText('Nobody has');
  await expect(card(page, 'The split')).toContainText('÷ 230');

  await runners.nature.call(saveActivity, { body: uploadOf({ startedAt: '2026-12-30T07:00:00Z' }) });
  await button(page, 'Close the month').click();
  await button(page, 'Close and freeze').dblclick();
  await expect(page.getByRole('dialog')).toContainText('Nature House, points: 40 → 72');
  await expectAccessibleEverywhere(page, 'changed figures');
  expect((await december.read()).state).toBe('open');
  await button(page, 'Close and freeze').click();
  await expect(card(page, 'Nature House')).toContainText('€344.32 is owed');
});

test('a month that has missed the pledge is shown as late', async ({ page, operator: _operator }) => {
  await page.goto('/admin/settings');
  await fill(page, { 'Publish each month within (optional)': '10' });
  await fill(page.getByRole('group', { name: 'Water House' }), {
    'Registration number (optional)': 'RNA W000000001',
  });
  await button(page, 'Save the fund’s settings').click();
  await expect(shown(page, 'Saved')).toBeVisible();
  await link(page, 'Months').click();
  await expect(page.getByRole('link', { name: 'December 2026' })).toContainText(
    'Late: was due by 10 Jan 2027',
  );
});
