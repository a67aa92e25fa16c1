import { deleteActivity, listActivities } from '@charity/rules/contract/activities';
import { expectAccessible } from './support/access';
import { edit, part, saved } from './support/activities';
import { button, cutNetwork, expect, shown, test } from './support/test';

test('distances are cut, never rounded up, and 499 m is told why it earns nothing', async ({
  page,
  server,
  openAs,
}) => {
  const member = await server.signUp();
  await saved(member, { startedAt: '2027-01-10T08:00:00Z', distanceM: 499 });
  await saved(member, { startedAt: '2027-01-11T08:00:00Z', distanceM: 500 });
  await saved(member, { startedAt: '2027-01-12T08:00:00Z', distanceM: 2300 });
  const rows = [/33 pts.*2\.30 km/, /5 pts.*0\.50 km/, /0 pts.*0\.49 km/];

  await openAs(member, 'points');
  await expect(part(page, 'points-row')).toContainText(rows);
  await expect(part(page, 'points-streak')).toHaveText(['10', '0', '0']);
  await page.goto('/app/history');
  await expect(part(page, 'activity-row')).toContainText(rows);
  await expect(shown(page, '23 distance pts + 10 bonus')).toBeVisible();
  await part(page, 'activity-row').last().click();
  await expect(part(page, 'activity-distance')).toHaveText('0.49 km');
  await expect(page.getByText('Points start at 0.50 km.')).toBeVisible();
  await expect(part(page, 'share-change')).toHaveText('100.00% → 100.00%');
});

test.describe('on a phone that has since flown to Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('00:30 on 1 January in Paris shows that date and counts toward December', async ({
    page,
    server,
    openAs,
  }) => {
    const member = await server.signUp();
    await saved(member, { startedAt: '2026-12-31T09:00:00Z', timeZone: 'Europe/Paris' });
    await saved(member, { startedAt: '2026-12-31T23:30:00Z', timeZone: 'Europe/Paris' });

    await openAs(member, 'history');
    await expect(shown(page, 'Friday 1 January')).toBeVisible();
    await expect(shown(page, 'Thursday 31 December 2026')).toBeVisible();
    await expect(part(page, 'activity-row').first()).toContainText(/00:30.*Counts toward December/);

    await page.goto('/app/points');
    await expect(shown(page, 'No points in January 2027')).toBeVisible();
    await expect(button(page, 'Next month')).toBeDisabled();
    await button(page, 'Previous month').click();
    await expect(part(page, 'month-total')).toHaveText('74 pts');
    await expect(part(page, 'points-streak')).toHaveText(['10', '0']);
  });
});

test('edits and deletions made offline show at once, in another tab too, and sync later', async ({
  page,
  server,
  openAs,
}) => {
  const member = await server.signUp();
  await saved(member, { startedAt: '2027-01-10T08:00:00Z', title: 'To delete' });
  await saved(member, { startedAt: '2027-01-12T08:00:00Z', title: 'To edit' });
  await openAs(member, 'history');
  const other = await page.context().newPage();
  await other.goto('/app/points');
  await expect(part(other, 'month-total')).toHaveText('64 pts');
  await expect(part(page, 'activity-row')).toHaveCount(2);

  const reconnect = await cutNetwork(page);
  await shown(page, 'To edit').click();
  await edit(page, { type: 'Hike' });
  await expect(part(page, 'points-total')).toHaveText('16 pts');
  await button(page, 'Back').click();
  await shown(page, 'To delete').click();
  await button(page, 'Delete activity').click();
  await expectAccessible(page);
  await button(page, 'Delete').click();
  await expect(part(page, 'activity-row')).toHaveText([/To edit.*16 pts.*Hike.*Pending sync/]);
  await expect(part(other, 'points-row')).toHaveText([/To edit.*16 pts/]);

  await reconnect();
  await expect(shown(page, 'Pending sync')).toHaveCount(0);
  await expect(part(other, 'month-total')).toHaveText('16 pts');
  expect((await member.call(listActivities, { query: {} })).activities).toMatchObject([
    { type: 'hike', points: 16 },
  ]);
});

test('an activity deleted on another phone goes from this one, despite an edit', async ({
  page,
  server,
  openAs,
}) => {
  const member = await server.signUp();
  const { id } = await saved(member, { startedAt: '2027-01-10T08:00:00Z' });
  await openAs(member, 'history');
  await part(page, 'activity-row').click();
  await expect(shown(page, 'Splits')).toBeVisible();
  await member.call(deleteActivity, { params: { id } });
  await edit(page, { title: 'Too late' });
  await expect(shown(page, "This activity isn't here")).toBeVisible();
  await button(page, 'Close').click();
  await expect(shown(page, 'No activities yet — start your first run')).toBeVisible();
});

test('History loads its older pages as it is scrolled', async ({ page, server, openAs }) => {
  const member = await server.signUp();
  for (let day = 1; day <= 45; day++) {
    await saved(member, { startedAt: new Date(Date.UTC(2026, 10, day)).toISOString(), title: `Day ${day}` });
  }
  await openAs(member, 'history');
  await shown(page, 'Day 45').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(shown(page, 'Day 1')).toBeVisible({ timeout: 300 });
  }).toPass();
});
