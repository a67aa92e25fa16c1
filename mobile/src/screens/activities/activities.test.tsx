import { saveActivity } from '@charity/rules/contract/activities';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { intercept, onServer, refuse, runAt } from '../../services/sync/testing/phone';
import { queueUpload } from '../../services/sync/uploadQueue';
import { launchApp, tap } from '../../testing/app';
import { signIn } from '../../testing/backend';

async function openStory() {
  const member = await signIn({ houseId: 'nature' });
  const { activity } = await member.call(saveActivity, { body: runAt(1, { type: 'hike' }) });
  jest
    .mocked(captureRef)
    .mockResolvedValue(Platform.OS === 'ios' ? '/tmp/story.png' : 'file:///tmp/story.png');
  launchApp(`activities/${activity.id}/story`);
  await screen.findByText('Hiked for the Nature House');
}

afterEach(() => jest.clearAllMocks());

test('a story is captured at 1080 × 1920 pixels and handed to the share sheet', async () => {
  await openStory();
  await tap('Share');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith('file:///tmp/story.png', {
      mimeType: 'image/png',
      UTI: 'public.png',
    }),
  );
  const { width, height, result } = jest.mocked(captureRef).mock.lastCall[1];
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  expect([width * scale, height * scale, result]).toEqual([1080, 1920, 'tmpfile']);
});

test('saving a story asks only to add photos, and explains a refusal', async () => {
  await openStory();
  jest.mocked(requestPermissionsAsync).mockResolvedValueOnce({ granted: false });
  await tap('Save to photos');
  await screen.findByText(/allow adding photos/);
  expect(Asset.create).not.toHaveBeenCalled();

  await tap('Save to photos');
  await screen.findByText('Saved to your photos');
  expect(requestPermissionsAsync).toHaveBeenLastCalledWith(true, []);
  expect(Asset.create).toHaveBeenCalledWith('file:///tmp/story.png');
});

test('a refused run stays in History with its reason, and syncs when tried again', async () => {
  const member = await signIn();
  await queueUpload(member.id, runAt(1));
  intercept(({ method }, pass) => (method === 'POST' ? refuse(409, 'too_many_activities') : pass()));
  launchApp('history');
  await screen.findByText('Not synced');
  await tap('See why');
  await screen.findByText('Your account holds too many activities around this date.');

  intercept((_, pass) => pass());
  await tap('Try again');
  await screen.findByText('Points earned');
  expect(await onServer(member)).toMatchObject([{ points: 32 }]);
});

test('an edit is checked beside its field, and a new type is scored again', async () => {
  const member = await signIn();
  const { activity } = await member.call(saveActivity, { body: runAt(1) });
  launchApp(`activities/${activity.id}`);
  await tap('Edit activity');
  await userEvent.paste(screen.getByLabelText('Title'), 'é'.repeat(61));
  expect(screen.getByText('Use at most 60 characters. This has 61.')).toBeOnTheScreen();

  await userEvent.paste(screen.getByLabelText('Title'), ' Along the canal ');
  await tap('Walk', 'radio');
  await tap('Save');
  await waitFor(async () =>
    expect(await onServer(member)).toMatchObject([{ title: 'Along the canal', points: 16 }]),
  );
  await waitFor(() => expect(screen.queryByText('Pending sync')).toBeNull());
  expect(screen.getByTestId('points-total')).toHaveTextContent('16 pts');
});
