import { fileURLToPath } from 'node:url';
import { course } from '../../rules/src/recording/testing/courses';
import { button, expect, shown } from './test';

/** Replaces the browser's location with one that tests feed. Call it before opening the app. */
export async function installGps(page) {
  await page.context().grantPermissions(['geolocation']);
  await page.addInitScript({ path: fileURLToPath(new URL('fakeGeolocation.js', import.meta.url)) });
}

/** Exactly this many metres due north, one fix a second. */
export function straightCourse(metres, metresPerSecond) {
  const seconds = Math.round(metres / metresPerSecond);
  return course([seconds, 0, metres / seconds]);
}

const pageNow = (page) => page.evaluate(() => Date.now());
const emit = (page, fixes) => page.evaluate((some) => window.emitFixes(some), fixes);

/** On Record: waits for a fix at `first`, starts, and lets the countdown run out. */
export async function startRecording(page, first, type) {
  if (type) await page.getByRole('radio', { name: type[0].toUpperCase() + type.slice(1) }).click();
  await expect(shown(page, 'Waiting for GPS')).toBeVisible();
  await expect(async () => {
    await emit(page, [{ ...first, t: await pageNow(page) }]);
    await button(page, 'Start').click({ timeout: 2000 });
  }).toPass();
  await expect(page.getByText('Get ready').or(page.getByTestId('live-distance'))).toBeVisible();
  await page.clock.fastForward(3000);
  await expect(page.getByTestId('live-distance')).toBeVisible();
}

/** Plays fixes as if they began now, and moves the page's clock on to the last of them. */
export async function playFixes(page, fixes) {
  const shift = (await pageNow(page)) - fixes[0].t;
  await emit(
    page,
    fixes.map((fix) => ({ ...fix, t: fix.t + shift })),
  );
  await page.clock.setSystemTime(fixes.at(-1).t + shift);
}

export async function finishRecording(page) {
  await button(page, 'Finish').click();
  await button(page, 'Finish activity').click();
  await expect(page).toHaveURL(/\/finish$/);
}

/**
 * From Home to Finish. The page's clock is first set back by the track's length, so that it ends at about the
 * present. The seconds spent on the buttons count as moving time, up to 10 at each end.
 */
export async function recordTrack(page, fixes, { type } = {}) {
  await page.clock.setSystemTime((await pageNow(page)) - (fixes.at(-1).t - fixes[0].t));
  await button(page, 'Start').click();
  await startRecording(page, fixes[0], type);
  await playFixes(page, fixes);
  await finishRecording(page);
}
