import { saveActivity } from '@charity/rules/contract/activities';
import { cheerActivity, getFeed } from '@charity/rules/contract/feed';
import { listFriends, requestFriend } from '@charity/rules/contract/friends';
import { uploadOf } from '@charity/rules/testing/uploads';
import { befriend, runYesterday, to } from '../backend/src/testing/friends';
import { expectAccessible } from './support/access';
import { button, cutNetwork, expect, shown, test } from './support/test';

async function memberWithFriend(server, runCount = 1) {
  const member = await server.signUp();
  const friend = await server.signUp({ displayName: 'Amina', username: 'amina' });
  await befriend(member, friend);
  for (let day = 0; day < runCount; day++) {
    const startedAt = new Date(Date.parse('2027-01-15T10:00Z') - day * 86_400_000).toISOString();
    await friend.call(saveActivity, { body: uploadOf({ startedAt, distanceM: 3209 + day * 100 }) });
  }
  return member;
}

test("check 10: tapping Cheer twice on a friend's activity raises the count by 1", async ({
  page,
  server,
  openAs,
}) => {
  const member = await openAs(await memberWithFriend(server), 'feed');
  for (const text of ['Amina', '3.20', 'Run', '2 hours ago', '0 cheers'])
    await expect(shown(page, text)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Cheer Amina').dblclick();
  await button(page, 'Cheered Amina').click();
  await expect(shown(page, '1 cheer')).toBeVisible();
  await expect.poll(() => member.call(getFeed, { query: {} })).toMatchObject({ items: [{ cheerCount: 1 }] });
  await page.reload();
  await expect(shown(page, '1 cheer')).toBeVisible();
  await expectAccessible(page);
});

test('offline, the feed shows what it last had, and a cheer that fails is taken back', async ({
  page,
  server,
  openAs,
}) => {
  await openAs(await memberWithFriend(server), 'feed');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('cheerCount');
  await cutNetwork(page);
  await page.reload();
  await expect(page.getByText(/^Last updated/)).toBeVisible();

  await button(page, 'Cheer Amina').click();
  await expect(page.getByRole('alert').filter({ hasText: "Can't reach the server" })).toBeVisible();
  await expect(shown(page, '0 cheers')).toBeVisible();
  await expect(page.getByText(/^Last updated/)).toBeVisible();
});

test('the feed loads older activities as it is scrolled', async ({ page, server, openAs }) => {
  await openAs(await memberWithFriend(server, 25), 'feed');
  await page.getByTestId('feed-item').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(shown(page, '5.60')).toBeVisible({ timeout: 300 });
  }).toPass({ timeout: 20_000 });
});

test('friends are found, asked, accepted, declined and removed', async ({ page, server, openAs }) => {
  const member = await server.signUp();
  await server.signUp({ displayName: 'يوسف', username: 'yusuf_k' });
  const leila = await server.signUp({ displayName: 'Leila' });
  const omar = await server.signUp({ displayName: 'Omar' });
  for (const asker of [leila, omar]) await asker.call(requestFriend, { params: { id: member.id } });
  await leila.call(saveActivity, { body: uploadOf({ startedAt: '2027-01-15T08:00:00Z' }) });

  await openAs(member, 'feed');
  await expect(shown(page, 'Add friends to see their runs')).toBeVisible();
  await button(page, '2 friend requests').click();
  await expect(button(page, 'Accept Leila')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Accept Leila').click();
  await expect(button(page, 'Remove Leila')).toBeVisible();
  await button(page, 'Decline Omar').click();
  await expect(shown(page, 'Omar')).toBeHidden();

  const search = page.getByLabel('Search by username');
  await search.fill('nobody%');
  await expect(shown(page, 'No runner has this username')).toBeVisible();
  await search.fill(' @Yusuf');
  await button(page, 'Add يوسف').click();
  await expect(shown(page, 'Request sent')).toBeVisible();
  await search.clear();
  await expect(shown(page, 'Sent requests')).toBeVisible();
  await button(page, 'Withdraw the request to يوسف').click();
  await expect(shown(page, 'Sent requests')).toBeHidden();

  await button(page, 'Back').click();
  await expect(button(page, 'Cheer Leila')).toBeVisible();
  await button(page, 'Friends').click();
  await button(page, 'Remove Leila').click();
  await button(page, 'Remove friend').click();
  await expect(shown(page, 'Search for your first friend')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Add friends to see their runs')).toBeVisible();
});

test('a cheer shows on the tab until it is seen, and stays on the activity', async ({
  page,
  server,
  openAs,
}) => {
  const [member, friend] = [await server.signUp(), await server.signUp({ displayName: 'Amina' })];
  await befriend(member, friend);
  await friend.call(cheerActivity, to(await runYesterday(member)));
  await openAs(member);
  const tab = page.getByRole('tab', { name: 'Feed' });
  await expect(tab).toContainText('1');
  await tab.click();
  await expect(tab).not.toContainText('1');
  await page.getByRole('button', { name: /1 new cheer for your 3.20 km/ }).click();
  await expect(page.getByTestId('activity-cheers')).toContainText('Amina');
});

test('a double tap on Accept leaves the next request waiting', async ({ page, server, openAs }) => {
  const member = await server.signUp();
  for (const displayName of ['Amina', 'Bilal']) {
    const asker = await server.signUp({ displayName, username: displayName.toLowerCase() });
    await asker.call(requestFriend, to(member));
  }
  await openAs(member, 'friends');
  const { x, y, width, height } = await button(page, 'Accept Amina').boundingBox();
  // The page's clock moves only as told, so that a slow machine cannot stretch the two taps apart.
  await page.clock.pauseAt(server.clock.now().getTime() + 60_000);
  await page.mouse.click(x + width / 2, y + height / 2);
  await expect.poll(() => page.clock.runFor(10).then(() => button(page, 'Accept Amina').count())).toBe(0);
  expect(await button(page, 'Accept Bilal').boundingBox()).toMatchObject({ x, y });
  await page.mouse.click(x + width / 2, y + height / 2);

  await page.clock.resume();
  await page.reload();
  await expect(button(page, 'Accept Bilal')).toBeVisible();
  const { runners } = await member.call(listFriends);
  expect(runners.filter(({ relation }) => relation === 'friend')).toHaveLength(1);
});
