import { saveActivity } from '@charity/rules/contract/activities';
import { getNews } from '@charity/rules/contract/feed';
import { requestFriend } from '@charity/rules/contract/friends';
import { uploadOf } from '@charity/rules/testing/uploads';
import { act, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { randomUUID } from 'node:crypto';
import { FlatList } from 'react-native';
import { launchApp, tap } from '../../testing/app';
import { signIn, signUp } from '../../testing/backend';

function runHoursAgo(member, hours) {
  const startedAt = new Date(Date.now() - hours * 3_600_000).toISOString();
  return member.call(saveActivity, { body: uploadOf({ id: randomUUID(), startedAt }) });
}

test('an accepted request fills the feed, and only the first cheer counts and buzzes', async () => {
  const member = await signIn();
  const friend = await signUp({ displayName: 'Amina' });
  await runHoursAgo(friend, 2);
  await friend.call(requestFriend, { params: { id: member.id } });

  launchApp('feed');
  expect(await screen.findByText('Add friends to see their runs')).toBeOnTheScreen();
  await tap('1 friend request');
  await tap('Accept Amina');
  await screen.findByText('Your friends');
  await tap('Back');

  await tap('Cheer Amina');
  await tap('Cheered Amina');
  expect(await screen.findByText('1 cheer')).toBeOnTheScreen();
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('a cheer during a refresh neither cancels it nor is undone by it', async () => {
  const member = await signIn();
  const friend = await signUp({ displayName: 'Amina' });
  await friend.call(requestFriend, { params: { id: member.id } });
  await member.call(requestFriend, { params: { id: friend.id } });
  await runHoursAgo(friend, 4);
  launchApp('feed');
  await screen.findByText('0 cheers');
  await runHoursAgo(friend, 2);

  const realFetch = fetch;
  let deliver;
  const slowFeed = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const response = await realFetch(url, options);
    if (url.includes('/feed')) await new Promise((resolve) => (deliver = resolve));
    return response;
  });
  act(() => screen.UNSAFE_getByType(FlatList).props.refreshControl.props.onRefresh());
  await waitFor(() => expect(deliver).toBeDefined());
  await tap('Cheer Amina');
  await waitFor(async () => expect((await friend.call(getNews)).newCheerCount).toBe(1));
  slowFeed.mockRestore();
  deliver();

  expect(await screen.findByText('0 cheers')).toBeOnTheScreen();
  expect(screen.getByText('1 cheer')).toBeOnTheScreen();
});
