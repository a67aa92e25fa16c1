import { listActivities } from '@charity/rules/contract/activities';
import { reportEntitlement } from '@charity/rules/contract/plans';
import { course } from '../rules/src/recording/testing/courses';
import { expectAccessible } from './support/access';
import { part, saveAndSync } from './support/activities';
import { finishRecording, installGps, playFixes, startRecording, straightCourse } from './support/gps';
import { button, expect, shown, test } from './support/test';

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

test('a clock that disagrees with the server is pointed out before the run', async ({ page, openAs }) => {
  await installGps(page);
  const member = await openAs(undefined, 'record');
  await expect(button(page, 'Try a simulated run')).toBeVisible();
  await expect(page.getByText(/Your clock/)).toBeHidden();
  await page.clock.setSystemTime('2027-01-15T15:00:00Z');
  await openAs(member, 'record');
  await expect(shown(page, 'Your clock seems 3 hours fast')).toBeVisible();
  await expectAccessible(page);
});

test('a session asks about a paused activity, waits for it, and can be simulated under a plan just bought', async ({
  page,
  openAs,
}) => {
  const fixes = straightCourse(600, 3);
  await installGps(page);
  await page.clock.setSystemTime('2027-01-15T11:55:00Z');
  const member = await openAs(undefined, 'record');
  await startRecording(page, fixes[0]);
  await playFixes(page, fixes);
  await button(page, 'Pause').click();
  await expect(shown(page, 'Paused')).toBeVisible();

  await member.call(reportEntitlement, { body: { plan: 'solidaire', expiresAt: '2027-02-15T12:00:00Z' } });
  await page.goto('/app/record?sessionId=beginner-1-1&sessionLabel=Day%201&targetDistanceM=3000');
  await button(page, 'Later').click();
  await expect(shown(page, "Another activity isn't saved yet")).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Finish it first').click();
  await saveAndSync(page);
  await button(page, 'Back').click();

  await button(page, 'Try a simulated run').click();
  await expect(page).toHaveURL(/\/finish$/, { timeout: 60_000 });
  const [session, earlier] = await save(page, member);
  expect([session.sessionId, earlier.sessionId]).toEqual(['beginner-1-1', null]);
  expect(session.distanceM).toBeGreaterThanOrEqual(3000);
  expect(session.pointLines.find(({ kind }) => kind === 'plan').points).toBeGreaterThan(0);
});
