import { saveActivity } from '@charity/rules/contract/activities';
import { uploadOf } from '@charity/rules/testing/uploads';
import sharp from 'sharp';
import { TEST_NOW } from '../../backend/src/testing/server';
import { saveSettings, treasurerOf } from '../../backend/src/testing/treasurer';
import { expectAccessible } from './access';
import { test as base, button, expect } from './test';

export const DECEMBER = '/admin/months/2026-12';
const DESKTOP = { width: 1280, height: 900 };

export const test = base.extend({
  viewport: DESKTOP,

  /** December 2026 has ended with 100, 70, 40 and 20 points. Yields the runners, by House. */
  runners: async ({ server }, provide) => {
    const runners = {};
    for (const [houseId, km] of Object.entries({ orphan: 10, water: 7, nature: 4, sick: 2 })) {
      server.setTime('2026-12-01T12:00:00Z');
      runners[houseId] = await server.signUp({
        houseId,
        username: `runner_${km}k`,
        displayName: `Runner ${km}K`,
      });
      server.setTime(TEST_NOW);
      const body = uploadOf({ startedAt: '2026-12-10T07:00:00Z', distanceM: km * 1000 });
      await runners[houseId].call(saveActivity, { body });
    }
    await provide(runners);
  },

  /** Signed in in the browser, with the fund's settings made. */
  operator: async ({ page, server, runners: _runners }, provide) => {
    const operator = await server.signUpOperator();
    await saveSettings(operator);
    const stored = { session: { token: operator.token }, unsaved: { operatorId: operator.id, forms: {} } };
    await page.goto('/health');
    await page.evaluate((stores) => {
      for (const [name, state] of Object.entries(stores)) {
        localStorage.setItem(`back-office.${name}`, JSON.stringify({ state, version: 1 }));
      }
    }, stored);
    await provide(operator);
  },

  /** The same operator's calls on December, to reach a state without the screens. */
  december: ({ operator }, provide) => provide(treasurerOf(operator, '2026-12')),
});

export const link = (scope, name) => scope.getByRole('link', { name, exact: true });
export const field = (scope, label) => scope.getByLabel(label, { exact: true });
export const card = (page, name) => page.getByRole('region', { name, exact: true });
export const fileOf = (name, buffer) => ({ name, buffer, mimeType: 'application/octet-stream' });

export async function fill(scope, entries) {
  for (const [label, value] of Object.entries(entries)) await field(scope, label).fill(value);
}

export async function signIn(page, server, email) {
  await field(page, 'Email').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(server.codes.get(email.trim().toLowerCase()));
  await button(page, 'Sign in').click();
}

/** Presses a button, then its confirmation. */
export async function confirm(page, label, confirmLabel, scope = page) {
  await button(scope, label).click();
  await button(page.getByRole('dialog'), confirmLabel).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function attach(page, ...files) {
  await page.getByLabel('Choose files').setInputFiles(files);
  for (const { name } of files) {
    await button(page.getByRole('dialog', { name }), 'Add this proof').click();
    await expect(button(page, `Remove ${name}`)).toBeVisible({ timeout: 60_000 });
  }
}

/** Fills in the payment form that is open, and saves it. */
export async function recordPayment(page, amount, ...files) {
  await fill(page, { 'Amount paid': amount, 'Date paid': '2027-01-08', Reference: 'SEPA 2027-0108' });
  await attach(page, ...files);
  await button(page, 'Save the payment').click();
  await expect(link(page, 'Continue to the preview')).toBeVisible();
}

/** The rows of the window, in pixels from its top, where a colour is on screen. */
async function rowsWith(page, colour) {
  const { data, info } = await sharp(await page.screenshot())
    .raw()
    .toBuffer({ resolveWithObject: true });
  const rows = new Map();
  for (let at = 0; at < data.length; at += info.channels) {
    if (colour.some((value, channel) => Math.abs(data[at + channel] - value) > 10)) continue;
    const row = Math.floor(at / info.channels / info.width);
    rows.set(row, (rows.get(row) ?? 0) + 1);
  }
  return [...rows].filter(([, count]) => count > 100).map(([row]) => row);
}

/** Waits for a block of the colour to be drawn on screen, and returns its top. */
export async function expectDrawn(page, colour): Promise<number> {
  await expect.poll(async () => (await rowsWith(page, colour)).length).toBeGreaterThan(100);
  return (await rowsWith(page, colour))[0];
}

/** In dark on a small phone, and in light on a desktop. */
export async function expectAccessibleEverywhere(page, label) {
  await expect(page.locator('.skeleton')).toHaveCount(0);
  for (const [viewport, colorScheme] of [
    [{ width: 320, height: 640 }, 'dark'],
    [DESKTOP, 'light'],
  ]) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page, `${label}, ${colorScheme}`);
  }
}
