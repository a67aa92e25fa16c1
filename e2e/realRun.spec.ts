import { updateMe } from '@charity/rules/contract/me';
import { formatShare } from '@charity/rules/format';
import { monthOf, monthStart } from '@charity/rules/months';
import { existsSync, readFileSync } from 'node:fs';
import { moved } from '../rules/src/recording/testing/courses';
import { part, saveAndSync, saved } from './support/activities';
import { finishRecording, installGps, playFixes, startRecording } from './support/gps';
import { test } from './support/npmStart';
import { button, expect } from './support/test';

const IPHONE_RUN = new URL('../../shared/tracks/run-iphone4s-10k.json', import.meta.url);
const RIVAL_POINTS = 300;

/** A minute to reach the car, then 3 km across town with five red lights. */
function driveFrom(start) {
  const hop = [...Array(50).fill(10.5), ...Array(20).fill(0)];
  let fix = start;
  return [...Array(60).fill(0), ...Array(6).fill(hop).flat()].map(
    (speedMps) => (fix = { ...moved(fix, speedMps, 0), t: fix.t + 1000, speedMps }),
  );
}

async function signIn(page, product, email) {
  await page.goto('/');
  await page.getByLabel('Email').fill(email);
  await button(page, 'Send me a code').click();
  await page.getByLabel('Code', { exact: true }).fill(await product.codeFor(email));
  await button(page, 'Sign in').click();
  await page.getByRole('radio', { name: /Water House/ }).click();
  await button(page, 'Join the Water House').click();
}

// Real recordings are not ours to commit, and Playwright's report gives no reason for a skip.
if (!existsSync(IPHONE_RUN)) {
  console.warn('Skipped the journey on a real track: ../shared/tracks is not there.');
  test.skip();
}

test('a real 10 km run, killed once and followed by a drive, reads the same on every screen', async ({
  page,
  product,
}) => {
  test.slow();
  const { points: track, reference } = JSON.parse(readFileSync(IPHONE_RUN, 'utf8'));
  const startMs = Math.max(Date.now() - 2 * 3_600_000, +monthStart(monthOf(Date.now())));
  const rival = await product.signUp('rival@example.com');
  await rival.call(updateMe, { body: { houseId: 'nature' } });
  await saved(rival, { startedAt: new Date(startMs).toISOString(), distanceM: 100 * RIVAL_POINTS });

  await page.clock.install({ time: startMs });
  await installGps(page);
  await signIn(page, product, 'runner@example.com');
  await button(page, 'Start').click();
  await startRecording(page, track[0]);
  await playFixes(page, track.slice(0, 1500));

  const killedAt = await page.evaluate(() => Date.now());
  await page.goto('/health');
  await page.goto('/app/');
  await expect(page.getByRole('dialog')).toContainText('Your activity was interrupted');
  await page.clock.setSystemTime(killedAt + 20_000);
  await button(page, 'Resume').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await playFixes(page, [...track.slice(1520), ...driveFrom(track.at(-1))]);
  await finishRecording(page);

  const km = await part(page, 'activity-distance').innerText();
  expect(Math.abs((1000 * parseFloat(km)) / reference.distanceM - 1)).toBeLessThan(0.02);
  const points = Math.floor(Math.round(100 * parseFloat(km)) / 10);
  const share = formatShare(points / (points + RIVAL_POINTS), 'en');
  async function expectOutcome() {
    await expect(part(page, 'activity-distance')).toHaveText(km);
    await expect(part(page, 'points-total')).toContainText(`${points}`);
    await expect(part(page, 'share-change')).toContainText(share);
  }
  await expect(page.getByText(/vehicle/).filter({ visible: true })).toBeVisible();
  await expectOutcome();
  await saveAndSync(page);
  await expectOutcome();

  await page.goto('/app/');
  await expect(part(page, 'month-points')).toHaveText(`${points}`);
  await expect(part(page, 'share-water')).toHaveText(share);
  await page.goto('/app/history');
  for (const text of [km, `${points} pts`]) await expect(part(page, 'activity-row')).toContainText(text);
  await page.goto('/app/points');
  await expect(part(page, 'points-row')).toContainText(km);
  await expect(part(page, 'month-total')).toHaveText(`${points} pts`);
  await page.goto('/app/leaderboards');
  await expect(part(page, 'own-rank')).toContainText(`${points}`);
  await page.goto('/app/leaderboards?scope=houses');
  await expect(part(page, 'share-water')).toHaveText(share);
  await page.goto('/app/transparency');
  await expect(page.getByText(share).filter({ visible: true })).toBeVisible();
});
