import { listActivities } from '@charity/rules/contract/activities';
import { signOut } from '@charity/rules/contract/auth';
import { deleteMe, getMe } from '@charity/rules/contract/me';
import { uploadOf } from '@charity/rules/testing/uploads';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { api } from '../../services/api';
import { queueUpload } from '../../services/sync/uploadQueue';
import { finishRecording, startRecording, useRecordingStore } from '../../stores/recordingStore';
import { launchApp, tap } from '../../testing/app';
import { codeSentTo, signIn } from '../../testing/backend';
import { rows } from '../../testing/mocks/androidStorage';
import { keychain } from '../../testing/mocks/secureStore';

afterEach(() => jest.restoreAllMocks());

const newRun = () =>
  uploadOf({ id: randomUUID(), startedAt: new Date(Date.now() - 7_200_000).toISOString() });
const beRefused = () => act(() => expect(api(getMe)).rejects.toMatchObject({ status: 401 }));

test('a lapsed token asks for a sign-in, after which the form is as it was and the queued run is sent', async () => {
  const member = await signIn();
  launchApp('profile/edit');
  fireEvent.changeText(await screen.findByLabelText('Display name'), 'Half typed');
  await member.call(signOut);
  const run = newRun();
  await act(() => queueUpload(member.id, run));

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue(member.email);
  expect(screen.queryByLabelText('Display name')).toBeNull();
  await tap('Send me a code');
  fireEvent.changeText(await screen.findByLabelText('Code'), await codeSentTo(member.email));
  await tap('Sign in');

  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Half typed');
  await waitFor(async () =>
    expect((await api(listActivities, { query: {} })).activities).toMatchObject([{ id: run.id }]),
  );
});

test('a token that lapses during a run lets the run finish first', async () => {
  const member = await signIn();
  launchApp('profile');
  await screen.findByText('Edit profile');
  await act(() => startRecording('run'));
  await member.call(signOut);
  await beRefused();
  expect(screen.queryByText('Sign in again')).toBeNull();
  expect(useRecordingStore.getState().recording.reading.phase).toBe('recording');

  await act(finishRecording);
  expect(await screen.findByText('Sign in again')).toBeOnTheScreen();
});

test('signing out warns of a recording, does not wait for a dead network, and revokes the token later', async () => {
  const member = await signIn();
  launchApp('profile');
  await screen.findByText('Edit profile');
  await act(() => startRecording('run'));
  const deadNetwork = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(
      () =>
        new Promise((_, fail) =>
          onlineManager.subscribe(() => fail(new TypeError('Network request failed'))),
        ),
    );
  await tap(/^Sign out/);
  expect(screen.getByText(/An activity is not saved yet/)).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Sign out'));
  await screen.findByLabelText('Email');
  expect(await member.call(getMe)).toMatchObject({ id: member.id });

  jest.spyOn(console, 'warn').mockImplementation();
  await act(async () => onlineManager.setOnline(false));
  deadNetwork.mockRestore();
  act(() => onlineManager.setOnline(true));
  await waitFor(() => expect(keychain.size).toBe(0));
  await expect(member.call(getMe)).rejects.toMatchObject({ status: 401 });
});

test('a phone clears itself when the server says that its account was deleted elsewhere', async () => {
  const member = await signIn();
  await queueUpload(member.id, newRun());
  await member.call(deleteMe);
  launchApp();
  expect(await screen.findByText(/This account was deleted/)).toBeOnTheScreen();
  expect(JSON.stringify([...rows])).not.toContain(member.id);
  expect(keychain.size).toBe(0);
});
