import { signInWithApple } from '@charity/rules/contract/auth';
import { getMe } from '@charity/rules/contract/me';
import { getFeatures } from '@charity/rules/contract/server';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Apple from 'expo-apple-authentication';
import * as SecureStore from 'expo-secure-store';
import { createHash } from 'node:crypto';
import { AccessibilityInfo, Appearance, BackHandler, Platform } from 'react-native';
import { showSuccess } from '../../components/common/toast';
import { api, apiAs } from '../../services/api';
import { askApple } from '../../services/appleSignIn';
import released from '../../services/fixtures/launch-v1.json';
import { currentAccountId, endSession, restoreSession } from '../../services/session';
import { launchApp, tap } from '../../testing/app';
import { codeSentTo, cutNetwork, newEmail, signIn } from '../../testing/backend';
import { rows } from '../../testing/mocks/androidStorage';
import { keychain } from '../../testing/mocks/secureStore';

afterEach(() => jest.restoreAllMocks());

test('a new runner signs in, picks a House and sees 0 points; the token is in the keychain alone', async () => {
  const email = newEmail();
  launchApp();
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  expect(screen.queryByTestId('apple-sign-in')).toBeNull();
  await tap('Send me a code');
  fireEvent.changeText(await screen.findByLabelText('Code'), await codeSentTo(email));
  await tap('Sign in');
  await tap(/Care House/, 'radio');
  await tap('Join the Care House');

  expect(await screen.findByTestId('month-points')).toHaveTextContent('0');
  const [token] = keychain.values();
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session-token', token, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  expect([...rows.values()].join()).not.toContain(token);
});

test('a locked keychain or a lost network signs no one out', async () => {
  const { id } = await signIn();
  await restoreSession();
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed.'));
  await expect(api(getMe)).rejects.toMatchObject({ status: 0 });
  const restore = cutNetwork();
  await expect(api(getMe)).rejects.toMatchObject({ status: 0 });
  restore();
  expect(await api(getMe)).toMatchObject({ id });
});

test("one account's call never takes another's token", async () => {
  const first = await signIn();
  const second = await signIn();
  await expect(apiAs(first.id, getMe)).rejects.toMatchObject({ status: 401 });
  expect(currentAccountId()).toBe(second.id);
});

test("Apple gets the nonce's hash and the server the nonce; backing out is no error", async () => {
  Apple.signInAsync.mockResolvedValueOnce({
    identityToken: 'token',
    authorizationCode: 'code',
    fullName: { givenName: 'Sample', familyName: null },
  });
  const body = signInWithApple.body.parse(await askApple());
  expect(body).toMatchObject({ identityToken: 'token', authorizationCode: 'code', name: 'Sample' });
  expect(Apple.signInAsync.mock.lastCall[0].nonce).toBe(
    createHash('sha256').update(body.nonce).digest('hex'),
  );

  Apple.signInAsync.mockRejectedValueOnce(
    Object.assign(new Error('Cancelled'), { code: 'ERR_REQUEST_CANCELED' }),
  );
  expect(await askApple()).toBeNull();
});

test("Apple's button shows on iOS alone, where the server takes Apple's tokens", async () => {
  const features = await api(getFeatures);
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async () => Response.json({ ...features, appleSignIn: true, sampleData: true }));
  launchApp();
  await screen.findByText(/sample community/);
  await waitFor(() =>
    expect(screen.queryAllByTestId('apple-sign-in')).toHaveLength(Platform.OS === 'ios' ? 1 : 0),
  );
});

test('the link that launched the app opens once, and not again on signing out', async () => {
  await signIn();
  launchApp('transparency');
  await screen.findByRole('heading', { name: 'Transparency' });
  await act(endSession);
  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test('a link that needs an account waits for the sign-in', async () => {
  launchApp('friends');
  await screen.findByLabelText('Email');
  await act(signIn);
  expect(await screen.findByRole('heading', { name: 'Friends' })).toBeOnTheScreen();
});

test("the chosen theme is also the one of the system's own dialogs", async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await signIn();
  launchApp('profile');
  await tap('Dark', 'radio');
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  fireEvent.press(screen.getAllByRole('radio', { name: 'Device' })[0]);
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
});

test('a screen reader is told of a toast', () => {
  showSuccess('Saved');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Saved');
});

if (Platform.OS === 'android') {
  test('the back button leads from the code to the address that was typed', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    const email = newEmail();
    launchApp();
    fireEvent.changeText(await screen.findByLabelText('Email'), email);
    await tap('Send me a code');
    await screen.findByLabelText('Code');
    act(() => expect(listen.mock.lastCall[1]()).toBe(true));
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
  });
}

test('a session, preferences and cache stored by release 1.0 open offline', async () => {
  for (const [key, value] of Object.entries(released)) rows.set(key, value);
  keychain.set('session-token', 'token');
  cutNetwork();
  launchApp();
  expect(await screen.findByTestId('month-points')).toHaveTextContent('851');
  fireEvent.press(screen.getByLabelText('Classements'));
  await tap('Maisons', 'radio');
  expect(screen.getByTestId('share-water')).toHaveTextContent('33,34 %');
});
