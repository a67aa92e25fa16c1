import { getMe } from '@charity/rules/contract/me';
import { getPlanStatus } from '@charity/rules/contract/plans';
import { enrollInProgram } from '@charity/rules/contract/programs';
import { subscribe } from '../backend/src/testing/plans';
import { expectAccessible } from './support/access';
import { button, cutNetwork, expect, shown, test } from './support/test';

const FUND_WORDING = 'A portion of revenue is donated monthly; amounts depend on revenue.';
const locks = (page) => page.getByRole('img', { name: 'Locked' });
const program = (page, title) => page.getByTestId('program').filter({ hasText: title });

test('check 7: a free user sees 10 locked titles, and tapping one opens the paywall', async ({
  page,
  openAs,
}) => {
  await openAs(undefined, 'programs');
  await expect(page.getByTestId('program')).toHaveCount(10);
  await expect(locks(page)).toHaveCount(10);
  await expectAccessible(page);

  await program(page, 'Running through Ramadan').click();
  await expect(page).toHaveURL(/\/app\/plans$/);
  await expect(page.getByTestId('plan-essentiel')).toContainText('€2.99');
  await expect(page.getByTestId('plan-solidaire')).toContainText('€6.99');
  await expect(shown(page, FUND_WORDING)).toBeVisible();
  for (const name of ['Restore', 'Manage subscription']) await expect(button(page, name)).toBeVisible();
  await expectAccessible(page);
});

test('check 8: a Solidaire sandbox purchase unlocks programs without a restart', async ({ page, openAs }) => {
  const member = await openAs(undefined, 'programs');
  await program(page, 'First 5K').click();
  await button(page, 'Choose Solidaire').click();
  await expect(shown(page, 'Sandbox purchase')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Confirm purchase').click();
  await button(page, 'Open programs').click();

  await expect(page.getByTestId('program')).toHaveCount(10);
  await expect(locks(page)).toHaveCount(0);
  await program(page, 'First 5K').click();
  await expect(page.getByTestId('session-first-5k-w1d3')).toContainText('4 × 20 s effort');
  await expect(shown(page, 'Your health comes first')).toBeVisible();
  await expectAccessible(page);
  expect(await member.call(getMe)).toMatchObject({ plan: 'solidaire' });
});

test('a cancelled or failed purchase changes nothing, even after Restore', async ({ page, openAs }) => {
  const member = await openAs(undefined, 'plans');
  await button(page, 'Choose Solidaire').click();
  await button(page, 'Cancel').click();

  await button(page, 'Choose Solidaire').click();
  const reconnect = await cutNetwork(page);
  await button(page, 'Confirm purchase').click();
  await expect(page.getByRole('alert').filter({ hasText: "Can't reach the server" })).toBeVisible();
  await reconnect();

  await button(page, 'Restore').click();
  await expect(page.getByText('this account has no plan to restore')).toBeVisible();
  expect(await member.call(getMe)).toMatchObject({ plan: 'free' });
});

test('a plan bought on a phone is cancelled in a browser, runs to its expiry, and then lapses', async ({
  page,
  server,
  openAs,
  travelTo,
}) => {
  const member = await server.signUp();
  await subscribe(server, member);
  await member.call(enrollInProgram, { params: { id: 'marathon' } });
  await openAs(member, 'plans');
  await expect(shown(page, 'Solidaire renews on 14 Feb 2027.')).toBeVisible();
  await button(page, 'Manage subscription').click();
  await button(page, 'Cancel subscription').click();
  await expect(shown(page, 'Solidaire runs until 14 Feb 2027.')).toBeVisible();

  await button(page, 'Open programs').click();
  await program(page, '18 weeks').click();
  await expect(button(page, 'Start next session')).toBeVisible();
  await travelTo('2027-02-15T12:00:00Z');
  await page.clock.fastForward('01:00');
  await expect(button(page, 'Unlock with Solidaire')).toBeVisible();
  await button(page, 'Back').click();
  await expect(locks(page)).toHaveCount(10);
  await expect(program(page, '18 weeks')).toContainText('0 of 72 sessions');
});

test('a plan that was not cancelled renews when the app is next opened', async ({
  page,
  server,
  openAs,
  travelTo,
}) => {
  const member = await server.signUp();
  await subscribe(server, member, 'essentiel');
  await travelTo('2027-02-15T12:00:00Z');
  await openAs(member, 'plans');
  await expect(shown(page, 'Essentiel renews on 17 Mar 2027.')).toBeVisible();
  expect(await member.call(getPlanStatus)).toMatchObject({ plan: 'essentiel' });
});

test('where the sandbox is off, the paywall says so and sells nothing', async ({ page, server, openAs }) => {
  server.ctx.settings.sandboxPurchases = false;
  await openAs(undefined, 'plans');
  await expect(page.getByText("Plans can't be bought here")).toBeVisible();
  await expect(page.getByRole('button', { name: /^Choose/ })).toHaveCount(0);
});
