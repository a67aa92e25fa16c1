import { requestCode, verifyCode } from '@charity/rules/contract/auth';
import { getMe, MAX_AVATAR_BYTES, updateMe } from '@charity/rules/contract/me';
import { json } from 'node:stream/consumers';
import sharp from 'sharp';
import { runYesterday } from '../backend/src/testing/friends';
import { expectAccessible } from './support/access';
import { button, cutNetwork, expect, shown, test } from './support/test';

async function askForCode(page, email) {
  await page.getByLabel('Email').fill(email);
  await button(page, 'Send me a code').click();
  await expect(page.getByLabel('Code', { exact: true })).toBeVisible();
}

async function enterCode(page, code) {
  await page.getByLabel('Code', { exact: true }).fill(code);
  await button(page, 'Sign in').click();
}

async function choosePhoto(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Change photo').click();
  await (await chooser).setFiles(file);
}

/** Twelve megapixels, in more bytes than the server takes. */
async function photoFile() {
  const jpeg = await sharp({ create: { width: 4032, height: 3024, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  return {
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.concat([jpeg, Buffer.alloc(MAX_AVATAR_BYTES)]),
  };
}

test('check 1: a new account picks a House, and Home shows 0 points', async ({ page, server }) => {
  await page.goto('/');
  await expect(page.getByLabel('Email')).toBeVisible();
  await expectAccessible(page);
  await askForCode(page, ' New.Runner@Example.com ');
  await expectAccessible(page);
  await enterCode(page, server.codes.get('new.runner@example.com').replace(/^.../, '$& '));

  await expect(page.getByRole('radio')).toHaveCount(4);
  await expect(shown(page, '0.00% this month')).toHaveCount(4);
  await page.getByRole('radio', { name: /Water House/ }).click();
  await expectAccessible(page);
  await button(page, 'Join the Water House').click();

  await expect(page.getByTestId('month-points')).toHaveText('0');
  await page.reload();
  await expect(page.getByTestId('share-water')).toHaveText('0.00%');
});

test('a wrong code keeps the screen, and a resent one signs in', async ({ page, server, travelTo }) => {
  const { email } = await server.signUp();
  await page.goto('/app/');
  await askForCode(page, email);
  await enterCode(page, server.codes.get(email) === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');

  await button(page, 'Resend code').click();
  await expect(page.getByText(/You can ask for another in/)).toBeVisible();
  await travelTo('2027-01-15T12:05:00Z');
  await button(page, 'Resend code').click();
  await expect(page.getByText(/We sent a new code/)).toBeVisible();
  await enterCode(page, server.codes.get(email));
  await expect(page.getByTestId('month-points')).toHaveText('0');
});

test('an unreachable server says so and keeps the address', async ({ page }) => {
  await page.goto('/app/');
  await cutNetwork(page);
  await page.getByLabel('Email').fill('runner@example.com');
  await button(page, 'Send me a code').click();
  await expect(shown(page, "Can't sign in now")).toBeVisible();
  await expect(page.getByLabel('Email')).toHaveValue('runner@example.com');
});

test('a link that needs an account opens after sign-in', async ({ page, server }) => {
  const { email } = await server.signUp();
  await page.goto('/app/plans');
  await askForCode(page, email);
  await enterCode(page, server.codes.get(email));
  await expect(page).toHaveURL(/\/app\/plans$/);
  await button(page, 'Back').click();
  await expect(page.getByTestId('month-points')).toBeVisible();
});

test('check 5: three days after a change, the picker shows the rule and the next allowed date', async ({
  page,
  server,
  openAs,
  travelTo,
}) => {
  const member = await openAs(undefined, 'profile');
  await page.getByRole('button', { name: /Change House/ }).click();
  await expect(page.getByText(/stay with your old House.*once every 7 days/)).toBeVisible();
  await page.getByRole('radio', { name: /Nature House/ }).click();
  await button(page, 'Join the Nature House').click();
  await expect(page.getByRole('button', { name: /Change House Nature House/ })).toBeVisible();

  await travelTo('2027-01-18T12:00:00Z');
  await page.getByRole('button', { name: /Change House/ }).click();
  await expect(page.getByText(/once every 7 days/)).toBeVisible();
  await expect(page.getByText(/You can change House again on 22 Jan 2027, 13:0\d\./)).toBeVisible();
  await page.getByRole('radio', { name: /Care House/ }).click();
  await expect(button(page, 'Join the Care House')).toBeDisabled();
  await expect(member.call(updateMe, { body: { houseId: 'sick' } })).rejects.toMatchObject({ status: 409 });

  await button(page, 'Back').click();
  await travelTo(new Date(server.clock.now().getTime() + 5 * 86_400_000));
  await page.getByRole('button', { name: /Change House/ }).click();
  await page.getByRole('radio', { name: /Care House/ }).click();
  await expect(button(page, 'Join the Care House')).toBeEnabled();
});

test('bad profile input gets a message beside its field and loses nothing', async ({
  page,
  server,
  openAs,
}) => {
  await server.signUp({ username: 'taken' });
  const member = await openAs(undefined, 'profile');
  await button(page, 'Edit profile').click();

  await page.getByLabel('Display name').fill('مريم العدّاءة');
  for (const [username, message] of [
    ['no way!', /3 to 20 letters/],
    ['Taken', /is taken/],
  ]) {
    await page.getByLabel('Username').fill(username);
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText(message);
  }
  await page.getByLabel('Username').fill(' Maryam_7 ');
  for (const [name, mimeType] of [
    ['notes.txt', 'text/plain'],
    ['fake.jpg', 'image/jpeg'],
  ]) {
    await choosePhoto(page, { name, mimeType, buffer: Buffer.from('no picture') });
    await expect(page.getByRole('alert')).toContainText("can't be read as a photo");
  }
  await choosePhoto(page, await photoFile());
  await expect(button(page, 'Remove photo')).toBeVisible();
  expect((await member.call(getMe)).avatarUrl).toBeNull();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(shown(page, '@maryam_7')).toBeVisible();
  await expect(shown(page, 'مريم العدّاءة')).toBeVisible();
});

test('a photo that fails to save says so, and a saved one can be removed', async ({ page, openAs }) => {
  const member = await openAs(undefined, 'profile');
  await button(page, 'Edit profile').click();
  await choosePhoto(page, await photoFile());
  await page.route('**/me/avatar', (route) => route.abort(), { times: 1 });
  await expect(button(page, 'Remove photo')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await button(page, 'Save').click();
  await button(page, 'Edit profile').click();
  expect((await member.call(getMe)).avatarUrl).not.toBeNull();

  await button(page, 'Remove photo').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Edit profile')).toBeVisible();
  expect((await member.call(getMe)).avatarUrl).toBeNull();
});

test("the email's long code signs in after a stranger has used up the tries", async ({ page, server }) => {
  const { email } = await server.signUp();
  await server.call(requestCode, { body: { email } });
  const payload = { email, code: server.codes.get(email) === '000000' ? '000001' : '000000' };
  for (let tries = 0; tries < 5; tries++)
    await server.inject({ method: 'POST', url: verifyCode.path, payload });

  await page.goto('/app/');
  await askForCode(page, `\u202a${email}\u202c`);
  await enterCode(page, server.codes.get(email));
  await expect(page.getByRole('alert')).toContainText('Enter the long code');
  await enterCode(page, `\u200e${server.longCodes.get(email)}`);
  await expect(page.getByTestId('month-points')).toHaveText('0');
});

test('a member goes private and downloads all of their data', async ({ page, server, openAs }) => {
  const member = await server.signUp();
  const { polyline } = await runYesterday(member);
  await openAs(member, 'profile');
  await page.getByRole('switch', { name: 'Private profile' }).click();
  await expect.poll(() => member.call(getMe)).toMatchObject({ isPrivate: true });

  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: /Download my data/ }).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('charity-run-2027-01-15.json');
  expect(await json(await download.createReadStream())).toMatchObject({
    account: { email: member.email, isPrivate: true },
    activities: [{ polyline }],
  });
});

test('language and theme change at once and survive a restart', async ({ page, openAs }) => {
  await openAs(undefined, 'profile');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect(page.getByRole('radio', { name: 'Sombre' })).toBeChecked();
  await page.goto('/app/');
  await expect(shown(page, 'Vendredi 15 janvier')).toHaveCSS('color', 'rgb(148, 148, 148)');
  await expect(shown(page, '0,00 km')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
});

test('Home starts offline from its cache', async ({ page, openAs }) => {
  const member = await openAs();
  await page.waitForFunction(
    (id) => localStorage.getItem(`account/${id}/cache`)?.match(/^(?=.*"housePoints")(?=.*\["points",null)/),
    member.id,
  );
  const restore = await cutNetwork(page);
  await page.reload();
  await expect(page.getByTestId('month-points')).toHaveText('0');
  await expect(shown(page, "You're offline")).toBeVisible();
  await restore();
  await expect(shown(page, "You're offline")).toBeHidden();
});

test('deleting the account empties the server and the device', async ({ page, openAs }) => {
  const member = await openAs(undefined, 'profile');
  await button(page, 'Delete account').click();
  await expectAccessible(page);
  await button(page, 'Delete for good').click();
  await expect(shown(page, 'Your account was deleted.')).toBeVisible();
  await expect(page.getByLabel('Email')).toBeVisible();
  await expect(member.call(getMe)).rejects.toMatchObject({ status: 401 });
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(member.id);
});
