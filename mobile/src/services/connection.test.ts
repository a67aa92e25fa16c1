import { AppState } from 'react-native';
import { moveApp } from '../testing/appState';
import { isOnline, markOffline, watchConnection } from './connection';

afterEach(() => jest.useRealTimers());

it('finds the server again after Android has closed the screens and reopened them in the same process', async () => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ json: async () => ({ ok: true }) });
  const close = watchConnection();
  moveApp('background');
  close();

  // The return comes before the new screens are there to hear of it.
  AppState.currentState = 'active';
  const closeAgain = watchConnection();
  markOffline();
  await jest.advanceTimersByTimeAsync(5000);
  closeAgain();
  expect(isOnline()).toBe(true);
});
