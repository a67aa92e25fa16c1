import { listActivities } from '@charity/rules/contract/activities';
import { formatKm, formatShare } from '@charity/rules/format';
import { existsSync, readFileSync } from 'node:fs';
import { course } from '../rules/src/recording/testing/courses';
import { expectAccessible } from './support/access';
import { part, saveAndSync, saved } from './support/activities';
import {
  finishRecording,
  installGps,
  playFixes,
  recordTrack,
  startRecording,
  straightCourse,
} from './support/gps';
import { button, expect, shown, test } from './support/test';

const IPHONE_RUN = new URL('../../shared/tracks/run-iphone4s-10k.json', import.meta.url);

/** Saves, and gives all the member's activities as the server holds them. */
async function save(page, member) {
  await saveAndSync(page);
  return (await member.call(listActivities, { query: {} })).activities;
}

test('a refused permission is explained, and Start stays off', async ({ page, openAs }) => {
  await page.context().grantPermissions([]);
  await openAs(undefined, 'record');
  await expect(shown(page, 'Location is not allowed')).toBeVisible();
  await expect(button(page, 'Waiting for GPS')).toBeDisabled();
  await expectAccessible(page);
});

test("the browser's own location is enough to start", async ({ page, openAs, travelTo }) => {
  await travelTo(Date.now());
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 48.85, longitude: 2.35, accuracy: 80 });
  await openAs(undefined, 'record');
  await expect(shown(page, 'Weak GPS')).toBeVisible();
  await expect(button(page, 'Waiting for GPS')).toBeDisabled();
  await page.context().setGeolocation({ latitude: 48.85, longitude: 2.35, accuracy: 8 });
  await expect(button(page, 'Start')).toBeEnabled();
  await expectAccessible(page);
});

test('GPS lost, auto-pause and pause each say what they are', async ({ page, openAs }) => {
  const fixes = course([100, 0, 3], [60, 0, 3], [42, 0, 3], [15, 0, 0]);
  await installGps(page);
  await openAs(undefined, 'record');
  await startRecording(page, fixes[0]);
  await playFixes(page, fixes.slice(0, 101));
  await expect(part(page, 'live-distance')).toHaveText('0.30');

  await page.clock.fastForward(60_000);
  await expect(shown(page, 'GPS lost')).toBeVisible();
  await expectAccessible(page);
  await playFixes(page, fixes.slice(160));
  await expect(shown(page, 'Auto-paused')).toBeVisible();
  await expect(part(page, 'live-distance')).toHaveText('0.60');

  await button(page, 'Pause').click();
  await expect(shown(page, 'Paused')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Finish').click({ delay: 2500 });
  await expect(part(page, 'activity-distance')).toHaveText('0.60 km');
});

test('a run killed twice is recovered as one activity, without the dead time', async ({ page, openAs }) => {
  const fixes = straightCourse(4200, 2.5);
  await installGps(page);
  const member = await openAs(undefined, 'record');
  await startRecording(page, fixes[0]);
  await playFixes(page, fixes.slice(0, 401));

  for (const [soFar, rest] of [
    ['1.00 km', fixes.slice(600, 1001)],
    ['2.00 km', fixes.slice(1200)],
  ]) {
    await page.goto('/health');
    await page.clock.fastForward(600_000);
    await page.goto('/app/');
    const prompt = page.getByRole('dialog');
    await expect(prompt).toContainText(soFar);
    await expectAccessible(page);
    await prompt.getByRole('button', { name: 'Resume' }).click();
    await expect(button(page, 'Pause')).toBeVisible();
    await playFixes(page, rest);
  }
  await finishRecording(page);

  await page.goto('/app/');
  await button(page, 'Later').click();
  await button(page, 'Save your last activity').click();
  await expect(part(page, 'activity-distance')).toHaveText('3.20 km');
  const activities = await save(page, member);
  expect(activities).toMatchObject([{ distanceM: 3200, points: 32 }]);
  // 1,280 s of running, and up to 10 s at each of the four button presses.
  expect(activities[0].movingSeconds).toBeLessThanOrEqual(1320);
});

test('a second tab cannot touch a run under way, and takes it over when the first closes', async ({
  page,
  context,
  openAs,
}) => {
  const fixes = straightCourse(1000, 2.5);
  await installGps(page);
  await openAs(undefined, 'record');
  const second = await context.newPage();
  await second.goto('/app/record');
  await expect(button(second, 'Try a simulated run')).toBeVisible();
  await startRecording(page, fixes[0]);
  await playFixes(page, fixes);
  await expect(page.getByTestId('live-distance')).toContainText('1.00');

  await button(second, 'Try a simulated run').click();
  await expect(shown(second, 'An activity is open in another tab')).toBeVisible();
  await second.reload();
  await expect(shown(second, 'An activity is open in another tab')).toBeVisible();
  await expect(second.getByRole('dialog')).toBeHidden();

  await page.close();
  await expect(second.getByRole('dialog')).toContainText('1.00 km');
});

test('a simulated run earns points each time it is tried', async ({ page, openAs, server }) => {
  const member = await server.signUp();
  for (const count of [1, 2]) {
    await openAs(member, 'record');
    await button(page, 'Try a simulated run').click();
    await expect(page).toHaveURL(/\/finish$/, { timeout: 60_000 });
    const activities = await save(page, member);
    expect(activities.filter(({ points }) => points > 20)).toHaveLength(count);
  }
});

if (existsSync(IPHONE_RUN)) {
  test('a real iPhone recording of 10.01 km reads the same on every screen', async ({
    page,
    openAs,
    server,
  }) => {
    const rival = await server.signUp({ houseId: 'nature' });
    await saved(rival, { startedAt: '2027-01-10T08:00:00Z', distanceM: 30_000 });
    await installGps(page);
    const member = await openAs();
    await recordTrack(page, JSON.parse(readFileSync(IPHONE_RUN, 'utf8')).points);
    const km = await part(page, 'activity-distance').innerText();
    await expect(part(page, 'share-change')).toBeVisible();
    const shareOnFinish = await part(page, 'share-change').innerText();

    const [{ distanceM, points }] = await save(page, member);
    expect(Math.abs(distanceM / 10_010 - 1)).toBeLessThan(0.02);
    expect([km, points]).toEqual([`${formatKm(distanceM, 'en')} km`, Math.floor(distanceM / 100)]);
    expect(shareOnFinish).toContain(formatShare(points / (points + 300), 'en'));
    await expect(page).toHaveURL(/\/activities\//);
    await expect(part(page, 'activity-distance')).toHaveText(km);
    await page.goto('/app/history');
    await expect(part(page, 'activity-row')).toContainText(km);
    await page.goto('/app/points');
    await expect(part(page, 'points-row')).toContainText(km);
    await expect(part(page, 'month-total')).toHaveText(`${points} pts`);
  });
}
