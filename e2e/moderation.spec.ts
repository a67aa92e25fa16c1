import { signOut } from '@charity/rules/contract/auth';
import { requestFriend } from '@charity/rules/contract/friends';
import { befriend, runYesterday, to } from '../backend/src/testing/friends';
import { expectAccessible } from './support/access';
import { confirm, field, link, signIn, test as backOfficeTest } from './support/backOffice';
import { button, expect, shown, test } from './support/test';

async function memberAndPest(server) {
  const member = await server.signUp({ displayName: 'Sample Member' });
  const pest = await server.signUp({ displayName: 'Sample Pest', username: 'pest' });
  await befriend(member, pest);
  await runYesterday(pest, { title: 'A rude title' });
  return { member, pest };
}

test('a runner blocked from the feed leaves the feed, the board and the search, until unblocked', async ({
  page,
  server,
  openAs,
}) => {
  const { member, pest } = await memberAndPest(server);
  await openAs(member, 'feed');
  await button(page, 'Report or block Sample Pest').click();
  await expectAccessible(page);
  await button(page, 'Block').click();
  await button(page, 'Block this runner').click();
  await expect(shown(page, 'Add friends to see their runs')).toBeVisible();
  await expect(pest.call(requestFriend, to(member))).rejects.toMatchObject({ status: 404 });

  await page.getByRole('tab', { name: 'Leaderboards' }).click();
  await expect(shown(page, 'Private runner')).toBeVisible();
  await page.goto('/app/friends');
  const search = page.getByLabel('Search by username');
  await search.fill('pest');
  await expect(shown(page, 'No runner has this username')).toBeVisible();
  await search.clear();
  await button(page, 'Unblock Sample Pest').click();
  await expect(shown(page, 'Search for your first friend')).toBeVisible();
  await search.fill('pest');
  await page.getByRole('button', { name: /@pest/ }).click();
  await expect(button(page, 'Block')).toBeVisible();
});

backOfficeTest(
  'a report from a board reaches the operator, who clears and suspends, and the log says so',
  async ({ page, server, openAs, operator: _operator }) => {
    const { member, pest } = await memberAndPest(server);
    await openAs(member, 'leaderboards');
    await page.getByRole('button', { name: /Sample Pest/ }).click();
    await button(page, 'Report').click();
    await page.getByRole('radio', { name: /Name or photo/ }).click();
    await field(page, 'Details (optional)').fill('<b>Rude</b> name');
    await expectAccessible(page);
    await button(page, 'Send report').click();
    await expect(shown(page, 'Report sent. Thank you.')).toBeVisible();

    await page.goto('/admin/reports');
    await expect(page.getByRole('listitem')).toContainText(
      /Sample Pest.*Name or photo<b>Rude<\/b> name.*from Sample Member/,
    );
    await expectAccessible(page);
    await link(page, 'Open the account').click();
    for (const act of ['Clear title', 'Clear name', 'Suspend']) {
      await button(page, act).click();
      await field(page, 'Reason').fill('Insulting others');
      await button(page.getByRole('dialog'), act).click();
      await expect(page.getByRole('dialog')).toBeHidden();
    }
    await expect(button(page, 'Reinstate')).toBeVisible();
    await expect(page.getByRole('main')).not.toContainText(/Sample Pest|A rude title/);
    await link(page, 'Reports').click();
    await confirm(page, 'Close the report', 'Close the report');
    await expect(shown(page, 'There are no open reports.')).toBeVisible();
    await link(page, 'Log').click();
    await expect(page.getByRole('link', { name: /^Runner \d{7}$/ })).toHaveCount(4);

    await openAs(pest);
    await expect(page.getByRole('alert')).toContainText(/suspended.*Insulting others/s);
    await expectAccessible(page);
  },
);

test('a report being written outlives a lapsed token', async ({ page, server, openAs }) => {
  const { member } = await memberAndPest(server);
  await openAs(member, 'feed');
  await button(page, 'Report or block Sample Pest').click();
  await button(page, 'Report').click();
  await page.getByRole('radio', { name: /Cheating/ }).click();
  await field(page, 'Details (optional)').fill('On a bicycle');
  await member.call(signOut);
  await button(page, 'Send report').click();

  await expect(shown(page, 'Sign in again')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Send me a code').click();
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(server.codes.get(member.email));
  await button(page, 'Sign in').click();
  await expect(field(page, 'Details (optional)')).toHaveValue('On a bicycle');
  await button(page, 'Send report').click();
  await expect(shown(page, 'Report sent. Thank you.')).toBeVisible();
});

backOfficeTest(
  'after 24 hours an operator signs in again over the page, and carries on',
  async ({ page, server, runners, operator }) => {
    await page.goto('/admin/runners');
    await field(page, 'Name, username or email').fill('7k');
    await button(page, 'Search').click();
    await page.getByRole('link', { name: runners.water.user.displayName }).click();
    await button(page, 'Suspend').click();
    await field(page, 'Reason').fill('Typed yesterday');
    server.setTime('2027-01-16T13:00:00Z');
    await button(page.getByRole('dialog'), 'Suspend').click();

    await expect(page.getByRole('dialog', { name: 'Sign in again' })).toBeVisible();
    await signIn(page, server, operator.email);
    await expect(page.getByRole('dialog', { name: 'Sign in again' })).toBeHidden();
    await button(page.getByRole('dialog'), 'Suspend').click();
    await expect(page.getByText('Suspended: Typed yesterday')).toBeVisible();
  },
);
