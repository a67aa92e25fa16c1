import { screen } from '@testing-library/react-native';
import { launchApp } from '../testing/app';
import { signIn } from '../testing/backend';

test('a member lands on the four tabs', async () => {
  await signIn();
  launchApp();
  for (const name of ['Home', 'Leaderboards', 'Feed', 'Profile']) {
    expect(await screen.findByLabelText(name)).toBeOnTheScreen();
  }
});
