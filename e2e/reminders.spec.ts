import { expectAccessible } from './support/access';
import { BIRMINGHAM, chooseCity, notified, row, setTime, watchNotifications } from './support/reminders';
import { button, expect, shown, test } from './support/test';

const REASON = '13:30, moved from 13:00 for Dhuhr (13:10)';
const MINUTE_MS = 60_000;

test.use({ timezoneId: 'Europe/London' });

async function remindOnSaturdays(page) {
  await chooseCity(page, 'birmingham', BIRMINGHAM);
  await row(page, /Calculation method/).click();
  await page.getByRole('radio', { name: /Muslim World League/ }).click();
  await setTime(page, '1 pm');
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await expect(page.getByTestId('coming-reminder')).toContainText(REASON);
}

test.beforeEach(({ travelTo }) => travelTo('2027-04-10T12:45+01:00'));

test('check 6: a reminder at 13:00, with Dhuhr at 13:10 and a buffer of 20, fires at 13:30', async ({
  page,
  openAs,
}) => {
  await watchNotifications(page);
  await openAs(undefined, 'reminders');
  await expect(shown(page, 'Prayer-aware off')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Avoid prayer times' })).toBeChecked();
  await expect(page.getByLabel('Buffer, in minutes')).toHaveValue('20');
  await remindOnSaturdays(page);
  await expect(page.getByTestId('time-dhuhr')).toHaveText('Dhuhr13:10');
  await expect(page.getByText('only while this page is open')).toBeVisible();

  await page.goto('/app');
  await expect(page.getByTestId('next-reminder')).toContainText(REASON);
  await page.clock.pauseAt('2027-04-10T12:59+01:00');
  await page.clock.runFor(31 * MINUTE_MS - 1000);
  expect(await notified(page)).toEqual([]);
  await page.clock.runFor(2 * MINUTE_MS);
  expect(await notified(page)).toEqual([`13:30 Your run is planned for ${REASON}.`]);

  await page.clock.resume();
  await page.evaluate(() => window.notified[0].onclick());
  await expect(page).toHaveURL(/\/app\/record$/);
});

test('a computer that slept through a reminder does not replay it during the next prayer', async ({
  page,
  openAs,
}) => {
  await watchNotifications(page);
  await openAs(undefined, 'reminders');
  await remindOnSaturdays(page);
  await page.clock.pauseAt('2027-04-10T16:53+01:00');
  await page.clock.runFor(MINUTE_MS);
  await expect(page.getByTestId('coming-reminder')).toContainText('17');
  expect(await notified(page)).toEqual([]);
});

test('the location gives prayer times, and Record says when one is near', async ({
  page,
  context,
  openAs,
  travelTo,
}) => {
  await openAs(undefined, 'reminders');
  await context.grantPermissions([]);
  await button(page, 'Use my location').click();
  await expect(page.getByText('Location permission was denied')).toBeVisible();
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 52.4814, longitude: -1.8998 });
  await button(page, 'Use my location').click();
  await expect(page.getByTestId('time-maghrib')).toHaveText('Maghrib20:00');

  await travelTo('2027-04-10T19:35+01:00');
  await page.goto('/app/record');
  await expect(shown(page, 'Maghrib in 25 min')).toBeVisible();
});

test('Record names a near prayer from its own fix, for someone who never opened Reminders', async ({
  page,
  context,
  openAs,
  travelTo,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 52.4814, longitude: -1.8998 });
  await travelTo('2027-04-10T20:03+01:00');
  await openAs(undefined, 'record');
  await expect(shown(page, 'Maghrib began at 20:00')).toBeVisible();
});

test('the city list loads only with the picker, and every part of the screen is accessible at 320', async ({
  page,
  openAs,
}) => {
  const chunks = [];
  page.on('request', (request) => /cities.*\.js/.test(request.url()) && chunks.push(request.url()));
  await page.setViewportSize({ width: 320, height: 640 });
  await watchNotifications(page, 'denied');
  await openAs(undefined, 'reminders');
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await expect(page.getByText('Permission was denied, so no reminder can reach you')).toBeVisible();
  await expectAccessible(page, 'no place');
  await setTime(page, '25:00');
  await expect(page.getByText('Enter a time such as')).toBeVisible();
  await expectAccessible(page, 'time dialog');
  await button(page, 'Cancel').click();
  expect(chunks).toEqual([]);

  await button(page, 'Choose a city').click();
  await expect(page.getByText('GeoNames')).toBeVisible();
  await page.getByRole('textbox', { name: 'City' }).fill('st denis');
  await expect(button(page, 'Saint-Denis, Reunion, Réunion')).toBeVisible();
  await expectAccessible(page, 'city picker');
  expect(chunks).toHaveLength(1);
  await button(page, 'Saint-Denis, Seine-Saint-Denis, Île-de-France, France').click();

  await expect(row(page, /Calculation method/)).toContainText('France (12°)');
  await page.getByRole('button', { name: /More options/ }).click();
  await page.getByRole('switch', { name: 'Friday Jumu’ah' }).click();
  await setTime(page, '13h15');
  await expect(page.getByTestId('coming-reminder')).toContainText(
    '14:20, moved from 13:15 for Jumu’ah (13:00)',
  );
  await expectAccessible(page, 'every option');
  await page.getByRole('button', { name: /Calculation method/ }).click();
  await expect(page.getByRole('radiogroup', { name: 'Widespread' }).getByRole('radio')).toHaveCount(5);
  await expectAccessible(page, 'methods');
});
