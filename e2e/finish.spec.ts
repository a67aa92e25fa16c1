import { listActivities } from '@charity/rules/contract/activities';
import { updateMe } from '@charity/rules/contract/me';
import { setPointConfig } from '@charity/rules/contract/pointsAdmin';
import { DEFAULT_POINT_CONFIG } from '@charity/rules/scoring/config';
import { readFile } from 'node:fs/promises';
import { expectAccessible } from './support/access';
import { part, save, saveAndSync, saved } from './support/activities';
import { finishRecording, installGps, playFixes, recordTrack, straightCourse } from './support/gps';
import { button, cutNetwork, expect, shown, test } from './support/test';

const RUN = straightCourse(3204, 3);
const onServer = async (member) => (await member.call(listActivities, { query: {} })).activities;
const waitForStored = (page, text) =>
  page.waitForFunction((wanted) => Object.values(localStorage).some((row) => row.includes(wanted)), text);

test.beforeEach(({ page }) => installGps(page));

test('Finish leads with the points and the share, explains each line and names a new best', async ({
  page,
  server,
  openAs,
}) => {
  const member = await server.signUp();
  await saved(member, { startedAt: '2027-01-14T08:00:00Z', distanceM: 2000, movingSeconds: 600 });
  await saved(await server.signUp({ houseId: 'nature' }), {
    startedAt: '2027-01-14T08:00:00Z',
    distanceM: 8000,
  });
  await openAs(member);
  await recordTrack(page, straightCourse(5010, 3));

  await expect(part(page, 'reward')).toContainText('+60points for the Water House');
  await expect(part(page, 'share-change')).toHaveText('20.00% → 50.00%');
  await expect(part(page, 'share-change')).toBeInViewport();
  await expect(part(page, 'bests')).toContainText(/New best: 5\skm\sin\s2[78]:\d\d$/);
  await expect(shown(page, 'Beat 5:00/km, your 30-day average, for +5')).toBeVisible();
  await expect(shown(page, 'You also scored the day before')).toBeVisible();
  await expect(part(page, 'week-distance')).toHaveText(/^7\.0[01] km/);
  await expect(shown(page, '2 days in a row')).toBeVisible();

  const config = { ...DEFAULT_POINT_CONFIG, ptsPerKmRun: 15, paceBonusPts: 0, version: 0 };
  await (await server.signUpOperator()).call(setPointConfig, { body: config });
  await button(page, 'How points work').click();
  await expect(shown(page, '15 points for each km run')).toBeVisible();
  await expect(shown(page, 'Walks and hikes earn 7.5 a km.')).toBeVisible();
  await expect(page.getByText(/for pace$/)).toHaveCount(0);
  await expectAccessible(page);

  // The run began under the old parameters.
  await button(page, 'Back').click();
  await expect(part(page, 'points-total')).toHaveText('60 pts');
  await saveAndSync(page);
  await expect(shown(page, 'Beat 5:00/km, your 30-day average, for +5')).toBeVisible();
  await button(page, 'Back').click();
  await shown(page, 'This week').click();
  await expect(part(page, 'streak')).toHaveText('2 days');
  await expect(part(page, 'best-1')).toHaveText('5:00');
  await expectAccessible(page);

  await part(page, 'best-5').click();
  await button(page, 'Delete activity').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Run 5 km to set it')).toBeVisible();
  await expect(part(page, 'all-time-distance')).toHaveText('2.00 km');
  await expect(part(page, 'streak')).toHaveText('1 day');
});

test('a trim moves the map, distance and points, and survives a kill with the title and type', async ({
  page,
  openAs,
}) => {
  const member = await openAs();
  await recordTrack(page, RUN);
  await button(page, 'Trim the start or the end').click();
  const line = page.getByTestId('route-line').last();
  await expect(part(page, 'trimmed-km')).toHaveText('3.20');
  const wholeLine = await line.getAttribute('d');
  const slider = page.getByTestId('trim-end');
  await slider.dragTo(slider, { targetPosition: { x: 0, y: 10 } });
  await expect(part(page, 'trimmed-km')).toHaveText('0.10');
  await expect(page.getByText('Points start at 0.50 km.')).toBeVisible();

  await button(page, 'Keep all').click();
  await button(page, 'Cut more from the start').click({ clickCount: 2 });
  await button(page, 'Cut more from the end').click({ clickCount: 2 });
  await expect(part(page, 'trimmed-km')).toHaveText('3.00');
  await expect(part(page, 'trimmed-points')).toHaveText('30');
  await expect(line).not.toHaveAttribute('d', wholeLine);
  await expectAccessible(page);
  await button(page, 'Apply').click();

  await page.getByRole('radio', { name: 'Hike' }).click();
  await page.getByRole('textbox', { name: 'Title' }).pressSequentially('By the river');
  await waitForStored(page, 'By the river');
  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('By the river');
  await expect(part(page, 'activity-distance')).toHaveText('3.00 km');
  await saveAndSync(page);
  expect(await onServer(member)).toMatchObject([{ title: 'By the river', type: 'hike', points: 15 }]);
});

test('Resume goes back into the run after a slip of the thumb', async ({ page, openAs }) => {
  const member = await openAs();
  await recordTrack(page, RUN.slice(0, 800));
  await button(page, 'Resume').click();
  await expect(page.getByTestId('live-distance')).toBeVisible();
  await playFixes(page, RUN.slice(799));
  await finishRecording(page);
  await expect(part(page, 'activity-distance')).toHaveText(/^3\.(19|20) km/);
  await saveAndSync(page);
  expect(await onServer(member)).toHaveLength(1);
});

test('a House changed after Start is not the one that Finish and the story name', async ({
  page,
  server,
  openAs,
}) => {
  const member = await openAs(await server.signUp({ houseId: 'water' }));
  await recordTrack(page, RUN);
  await member.call(updateMe, { body: { houseId: 'nature' } });
  await page.goto('/app/profile');
  await expect(page.getByText('Nature House').first()).toBeVisible();
  await page.goto('/app/finish');
  await expect(part(page, 'reward')).toContainText('for the Water House');
  await button(page, 'Share story').click();
  await expect(part(page, 'story-preview')).toContainText('Ran for the Water House');
});

test("a run from last month shows that month's share", async ({ page, server, openAs, travelTo }) => {
  await saved(await server.signUp({ houseId: 'nature' }), {
    startedAt: '2027-01-10T08:00:00Z',
    distanceM: 9600,
  });
  await openAs();
  await recordTrack(page, RUN);
  await travelTo('2027-02-01T08:00:00Z');
  await page.reload();
  await expect(part(page, 'reward')).toContainText('House share, January 2027');
  await expect(shown(page, 'An estimate, until this activity syncs.')).toBeVisible();
  await expect(part(page, 'share-change')).toHaveText('0.00% → 25.00%');
});

test('offline with a pending run, every figure on Home counts it', async ({ page, server, openAs }) => {
  const member = await server.signUp();
  await saved(member, { startedAt: '2027-01-12T08:00:00Z', distanceM: 1800, movingSeconds: 500 });
  await saved(await server.signUp({ houseId: 'nature' }), {
    startedAt: '2027-01-10T08:00:00Z',
    distanceM: 5000,
  });
  await openAs(member);
  await expect(part(page, 'week-distance')).toHaveText('1.80 km');
  await expect(part(page, 'share-water')).toBeVisible();
  const reconnect = await cutNetwork(page);
  await recordTrack(page, RUN);
  await expect(part(page, 'share-change')).toContainText('→ 50.00%');
  await save(page);
  await button(page, 'Back').click();

  async function expectFigures() {
    await expect(part(page, 'month-points')).toHaveText('50');
    await expect(shown(page, '2 activities')).toBeVisible();
    await expect(part(page, 'share-water')).toHaveText('50.00%');
    await expect(part(page, 'week-distance')).toHaveText('5.00 km');
  }
  await expectFigures();
  await expect(shown(page, "Includes what hasn't synced yet.")).toBeVisible();
  await reconnect();
  await expect(shown(page, 'Pending sync')).toHaveCount(0);
  await expectFigures();
});

test('Detail shows a long title whole, and exports the route as GPX', async ({ page, server, openAs }) => {
  const member = await server.signUp();
  const title = 'Twice around the reservoir before Fajr, and home by the mill';
  const { id } = await saved(member, { startedAt: '2027-01-10T08:00:00Z', title });
  await openAs(member, `activities/${id}`);
  const isWhole = (text) => text.scrollWidth <= text.clientWidth && text.scrollHeight <= text.clientHeight;
  expect(await page.getByRole('heading', { name: title }).evaluate(isWhole)).toBe(true);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export route (GPX)').click(),
  ]);
  const read = (text) => {
    const gpx = new DOMParser().parseFromString(text, 'application/xml');
    return [gpx.querySelector('trk > name').textContent, gpx.querySelectorAll('trkpt').length];
  };
  expect(await page.evaluate(read, await readFile(await download.path(), 'utf8'))).toEqual([title, 3]);
});
