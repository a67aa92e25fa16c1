import { hashOf } from '@charity/rules/fund/statement';
import { screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import { launchApp, tap } from '../../testing/app';
import { signIn } from '../../testing/backend';
import { serveDecember } from './testing/december';

afterEach(() => jest.mocked(fetch).mockRestore());

test("the books are checked with the phone's own hashing, and a history cut short is reported", async () => {
  const files = serveDecember();
  const app = launchApp('transparency');
  await tap('Check', 'radio');
  await tap('Check everything');
  expect(await screen.findByText('Everything adds up')).toBeOnTheScreen();
  expect(await screen.findByText('This device is a witness')).toBeOnTheScreen();

  files[`/proofs/${hashOf('water')}`] = 'another file';
  await tap('Check everything');
  expect(await screen.findByText(/is not the file that was published/)).toBeOnTheScreen();

  app.unmount();
  files['/statements'] = { statements: [], takenDown: [] };
  launchApp('transparency');
  expect(await screen.findByText('The published history was cut short')).toBeOnTheScreen();
});

test("Home's news of a month goes to the share sheet as a story", async () => {
  serveDecember();
  jest.mocked(captureRef).mockResolvedValue('file:///story.png');
  await signIn();
  launchApp();
  await tap('Share story');
  await tap('Share');
  expect(shareAsync).toHaveBeenCalledWith('file:///story.png', expect.anything());
});
