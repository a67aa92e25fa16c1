import { listActivities } from '@charity/rules/contract/activities';
import { getLeaderboard } from '@charity/rules/contract/leaderboards';
import { expectAccessible } from './support/access';
import { edit, part, save, saveAndSync, saved } from './support/activities';
import { installGps, recordTrack, straightCourse } from './support/gps';
import { button, cutNetwork, expect, shown, test } from './support/test';

const RUN = straightCourse(3204, 3);
const onServer = async (member) => (await member.call(listActivities, { query: {} })).activities;

test.beforeEach(({ page }) => installGps(page));

test('check 2: a 3.20 km run shows 3.20 km and 32 distance points on every screen', async ({
  page,
  openAs,
}) => {
  await openAs();
  await recordTrack(page, RUN);
  await expect(part(page, 'activity-distance')).toHaveText('3.20 km');
  await expect(part(page, 'points-distance')).toHaveText('32');
  await expectAccessible(page);

  await saveAndSync(page);
  await expect(part(page, 'activity-distance')).toHaveText('3.20 km');
  await expect(part(page, 'points-distance')).toHaveText('32');
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, 'History').click();
  await expect(part(page, 'activity-row')).toContainText(/32 pts.*3\.20 km/);
  await expectAccessible(page);

  await page.goto('/app/points');
  await expect(part(page, 'points-row')).toContainText('3.20 km');
  await expect(part(page, 'points-distance')).toHaveText('32');
  await expect(part(page, 'month-total')).toHaveText('32 pts');
  await expectAccessible(page);
});

test('check 3: a 2 km activity saved as a walk has the Walk badge and 10 points', async ({
  page,
  openAs,
}) => {
  await openAs();
  await recordTrack(page, straightCourse(2004, 1.5));
  // The walk is suggested, never applied.
  await expect(page.getByRole('radio', { name: 'Run' })).toBeChecked();
  await expect(part(page, 'points-total')).toHaveText('20 pts');
  await button(page, 'Make it a walk').click();
  await expect(part(page, 'points-total')).toHaveText('10 pts');
  await saveAndSync(page);

  await page.goto('/app/history');
  await expect(part(page, 'activity-row').getByText('Walk', { exact: true })).toBeVisible();
  await expect(part(page, 'activity-row')).toContainText(/10 pts.*2\.00 km/);
});

test('check 4: the shares on Finish match a recomputation from the monthly totals', async ({
  page,
  server,
  openAs,
}) => {
  const member = await openAs();
  await expect(button(page, 'History')).toBeVisible();
  // These arrive after the app has opened, so Finish has to read the totals afresh.
  for (const [houseId, distanceM] of Object.entries({
    orphan: 30_000,
    water: 26_100,
    nature: 25_000,
    sick: 18_900,
  })) {
    await saved(await server.signUp({ houseId }), { startedAt: '2027-01-10T08:00:00Z', distanceM });
  }
  await recordTrack(page, RUN);
  await expect(part(page, 'share-change')).toHaveText('26.10% → 28.39%');
  await saveAndSync(page);

  const { houses } = await member.call(getLeaderboard, { query: { scope: 'houses' } });
  const water = houses.find(({ houseId }) => houseId === 'water').points;
  const all = houses.reduce((sum, { points }) => sum + points, 0);
  const recomputed = [(water - 32) / (all - 32), water / all].map((share) => `${(share * 100).toFixed(2)}%`);
  expect(recomputed).toEqual(['26.10%', '28.39%']);
  await expect(part(page, 'share-change')).toHaveText(recomputed.join(' → '));
});

test('check 9: a run saved offline is Pending sync, survives a restart and an edit, then syncs', async ({
  page,
  openAs,
}) => {
  const member = await openAs();
  await expect(shown(page, 'No activities yet — start your first run')).toBeVisible();
  await page.waitForFunction(() => Object.values(localStorage).some((row) => row.includes('housePoints')));
  const reconnect = await cutNetwork(page);
  await recordTrack(page, RUN);
  await expect(page.getByText(/^An estimate from the totals of 15 Jan 2027, \d\d:\d\d/)).toBeVisible();
  await save(page);
  await expect(shown(page, 'Pending sync')).toBeVisible();

  await page.goto('/app/history');
  await expect(part(page, 'activity-row')).toContainText(/32 pts.*3\.20 km.*Pending sync/);
  await part(page, 'activity-row').click();
  await edit(page, { title: 'No signal' });
  await button(page, 'Back').click();
  expect(await onServer(member)).toEqual([]);

  // From here on the row must be in every frame, once.
  await page.evaluate(() => {
    const count = () => [...document.querySelectorAll('[data-testid=activity-row]')].length;
    window.rowCounts = new Set([count()]);
    new MutationObserver(() => rowCounts.add(count())).observe(document.body, {
      childList: true,
      subtree: true,
    });
  });
  await reconnect();
  await expect(shown(page, 'Pending sync')).toHaveCount(0);
  expect(await onServer(member)).toMatchObject([{ title: 'No signal', points: 32 }]);
  expect(await page.evaluate(() => rowCounts.size)).toBe(1);

  await page.waitForFunction(() =>
    Object.values(localStorage).some((row) => row.includes('"status":"saved"')),
  );
  await cutNetwork(page);
  await page.reload();
  await part(page, 'activity-row').click();
  await expect(shown(page, 'Splits')).toBeVisible();
});

test('going back and restarting keep the run; only a confirmed Discard removes it', async ({
  page,
  openAs,
}) => {
  const member = await openAs();
  await recordTrack(page, RUN);
  await button(page, 'Back').click();
  await expect(button(page, 'History')).toBeVisible();
  await page.goto('/app/finish');
  await expect(part(page, 'activity-distance')).toHaveText('3.20 km');

  await button(page, 'Discard').click();
  await expectAccessible(page);
  await button(page, 'Keep it').click();
  await page.reload();
  await button(page, 'Discard').click();
  await button(page, 'Discard activity').click();
  await expect(shown(page, 'No activities yet — start your first run')).toBeVisible();
  await page.goto('/app/finish');
  await expect(shown(page, 'No activity is waiting to be saved')).toBeVisible();
  expect(await onServer(member)).toEqual([]);
});

test('a title that is too long is explained beside its field, and nothing is lost', async ({
  page,
  openAs,
}) => {
  const member = await openAs();
  await recordTrack(page, RUN);
  const title = page.getByRole('textbox', { name: 'Title' });
  await title.fill('x'.repeat(61));
  await button(page, 'Save').click();
  await expect(shown(page, 'Use at most 60 characters. This has 61.').last()).toBeInViewport();
  await expect(title).toHaveValue('x'.repeat(61));

  await title.fill('  جري الصباح 🌅 ');
  await saveAndSync(page);
  expect(await onServer(member)).toMatchObject([{ title: 'جري الصباح 🌅' }]);
});

test('a save that the device cannot store says so, and is sent from memory', async ({ page, openAs }) => {
  const member = await openAs();
  await recordTrack(page, RUN);
  const reconnect = await cutNetwork(page);
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key.includes('/queue/')) throw new Error('The disk is full.');
      setItem.call(this, key, value);
    };
  });
  await save(page);
  const warning = shown(page, /Its storage is full, so this activity would be lost/);
  await expect(warning).toBeVisible();
  await reconnect();
  await expect(warning).toBeHidden();
  expect(await onServer(member)).toMatchObject([{ points: 32 }]);
});
