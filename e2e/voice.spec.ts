import { enrollInProgram } from '@charity/rules/contract/programs';
import { subscribe } from '../backend/src/testing/plans';
import { expectAccessible } from './support/access';
import { part } from './support/activities';
import { installRunner } from './support/runner';
import { button, expect, shown, test } from './support/test';

const PARIS = {
  source: 'city',
  name: 'Paris',
  countryCode: 'FR',
  lat: 48.853,
  lon: 2.349,
  timeZone: 'Europe/Paris',
};
const kilometre = (km, points) =>
  expect.stringMatching(`^Kilometre ${km} in [^.]+\\. ${points} points so far\\.$`);

test('a 5 km run speaks each kilometre once, and nothing of prayer', async ({ page, openAs }) => {
  const runner = await installRunner(page, 4);
  await openAs(undefined, 'record');
  await runner.start();
  await runner.runFor(1255);
  await expect(part(page, 'live-points')).toHaveText(/^5\d$/);
  await expect
    .poll(() => runner.heard)
    .toEqual([
      kilometre(1, 10),
      ...[2, 3, 4, 5].map((km) => `Kilometre ${km} in 4 minutes 10 seconds. ${km}0 points so far.`),
    ]);
  await expect(part(page, 'live-prayer')).toHaveCount(0);
  await expectAccessible(page);
});

test('an interval session is timed through a pause, a standing recovery and a kill', async ({
  page,
  server,
  openAs,
}) => {
  const member = await server.signUp();
  await subscribe(server, member);
  await member.call(enrollInProgram, { params: { id: 'first-steps' } });
  const runner = await installRunner(page, 2.2);
  const session = part(page, 'live-session');
  await openAs(member, 'programs/first-steps');
  await page.getByRole('button', { name: /^Week 8/ }).click();
  await button(page, 'Start: Week 8, day 1').click();
  await runner.start();
  await expect(session).toContainText(/^Warm-up.*Next: effort/);

  await runner.runFor(360);
  await button(page, 'Pause').click();
  await expect(shown(page, 'Paused')).toBeVisible();
  const whilePaused = await session.innerText();
  await page.clock.fastForward(400_000);
  expect(await session.innerText()).toBe(whilePaused);
  await expect(session).toContainText(/^Effort 1 of 2/);
  await expectAccessible(page);
  await button(page, 'Resume').click();

  await runner.runFor(300);
  await runner.setSpeed(0);
  await runner.runFor(130);
  await expect(shown(page, 'Auto-paused')).toBeVisible();
  await expect(session).toContainText(/^Effort 2 of 2/);
  await runner.setSpeed(2.2);
  await runner.runFor(30);

  await page.goto('/health');
  await page.clock.fastForward(300_000);
  await page.goto('/app/');
  await page.getByRole('dialog').getByRole('button', { name: 'Resume' }).click();
  await expect(session).toContainText(/^Effort 2 of 2/);
  await runner.runFor(760);
  await expect(session).toHaveText(/Target reached: 26\smin/);

  const countdown = 'Three, two, one.';
  await expect
    .poll(() => runner.heard)
    .toEqual([
      'Warm up for 5 minutes.',
      countdown,
      'Effort 1 of 2, for 6 minutes.',
      kilometre(1, 12),
      countdown,
      'Recovery 1 of 2, for 2 minutes.',
      countdown,
      'Effort 2 of 2, for 6 minutes. Halfway.',
      kilometre(2, 24),
      countdown,
      'Recovery 2 of 2, for 2 minutes.',
      countdown,
      'Cool down for 5 minutes.',
      kilometre(3, 36),
      countdown,
      'Target reached. Well done.',
    ]);
  expect(runner.buzzes).toEqual([1, 2, 1, 2, 1, 1, 3]);
});

test('the next prayer is shown, and said once at the buffer; mute holds until Profile lifts it', async ({
  page,
  server,
  openAs,
  travelTo,
}) => {
  const member = await server.signUp();
  const runner = await installRunner(page, 4);
  const settings = { avoidPrayer: true, method: 'MWL', bufferMin: 20, place: PARIS };
  await page.addInitScript(
    ([key, json]) => localStorage.setItem(key, json),
    [`account/${member.id}/reminders/v1`, JSON.stringify({ settings })],
  );
  await travelTo('2027-01-16T16:58:30+01:00');
  await openAs(member, 'record');
  await runner.start();
  await expect(part(page, 'live-prayer')).toContainText(/Maghrib in 2\d\smin · 17:2\d/);
  await runner.runFor(400);
  await expect.poll(() => runner.heard.toSorted()).toEqual([kilometre(1, 10), 'Maghrib in 20 minutes.']);

  await button(page, 'Mute the voice').click();
  await expect(button(page, 'Turn the voice on')).toBeVisible();
  await runner.runFor(150);
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  const setting = page.getByRole('switch', { name: 'Voice while running' });
  await expect(setting).not.toBeChecked();
  await setting.click();
  await runner.runFor(210);
  await expect.poll(() => runner.heard.slice(2)).toEqual([kilometre(3, 30)]);
});
