import { saveActivity } from '@charity/rules/contract/activities';
import { requestFriend } from '@charity/rules/contract/friends';
import { uploadOf } from '@charity/rules/testing/uploads';
import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { randomUUID } from 'node:crypto';
import { launchApp, tap } from '../../testing/app';
import { signIn, signUp } from '../../testing/backend';

test('an accepted request fills the feed, and only the first cheer counts and buzzes', async () => {
  const member = await signIn();
  const friend = await signUp({ displayName: 'Amina' });
  const startedAt = new Date(Date.now() - 7_200_000).toISOString();
  await friend.call(saveActivity, { body: uploadOf({ id: randomUUID(), startedAt }) });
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
