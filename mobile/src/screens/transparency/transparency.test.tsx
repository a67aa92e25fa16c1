import { hashOf } from '@charity/rules/fund/statement';
import { act, screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { launchApp, tap } from '../../testing/app';
import { serveDecember } from './testing/december';

// The browser tests cover these screens against the server. This file covers what only a phone has.
const SERVER = process.env.TEST_SERVER_URL;

afterEach(() => jest.mocked(fetch).mockRestore());

test("a month is shared by its link, and its proof opens in the server's viewer", async () => {
  serveDecember();
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  launchApp('transparency/2026-12');
  expect(await screen.findByText('The sums add up')).toBeOnTheScreen();
  await tap('Share a link to this month');
  expect(share).toHaveBeenCalledWith({ message: `${SERVER}/app/transparency/2026-12` });

  await tap('Open proof 1 of the Water House (PDF)');
  const { source, onShouldStartLoadWithRequest, onRenderProcessGone } = (
    await screen.findByTestId('proof-frame')
  ).props;
  expect(source.uri).toContain(
    `${SERVER}/admin/viewer.html?file=%2Ftransparency%2Fproofs%2F${hashOf('water')}`,
  );
  expect(onShouldStartLoadWithRequest({ url: source.uri })).toBe(true);
  const download = `${SERVER}/transparency/proofs/${hashOf('water')}?download=1`;
  expect(onShouldStartLoadWithRequest({ url: download })).toBe(false);
  expect(openUrl.mock.calls).toEqual([[download]]);

  act(() => onRenderProcessGone({ nativeEvent: { didCrash: false } }));
  await tap('Try again');
  expect(screen.getByTestId('proof-frame')).toBeOnTheScreen();
});
