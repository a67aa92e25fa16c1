import { getMe, updateMe } from '@charity/rules/contract/me';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { launchApp, tap } from '../../testing/app';
import { signIn } from '../../testing/backend';

test('Home asks for a name, and saving it leaves alone a username changed on another device', async () => {
  const member = await signIn();
  const username = `u${member.id.slice(0, 8)}`;
  launchApp();
  await tap(/What should we call you/);
  fireEvent.changeText(await screen.findByLabelText('Display name'), 'Sample Runner');
  await member.call(updateMe, { body: { username } });
  await tap('Save');

  await screen.findByTestId('month-points');
  expect(screen.queryByText(/What should we call you/)).toBeNull();
  expect(await member.call(getMe)).toMatchObject({ displayName: 'Sample Runner', username });
});

test('the export goes to the share sheet as a file', async () => {
  const { email } = await signIn();
  launchApp('profile');
  await tap(/Download my data/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(await new File(jest.mocked(shareAsync).mock.lastCall[0]).json()).toMatchObject({
    account: { email },
  });
});
