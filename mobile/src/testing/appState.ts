import { AppState } from 'react-native';

/** Sends the app to the 'background' or makes it 'active', as the system would. */
export function moveApp(state) {
  AppState.currentState = state;
  for (const [event, listener] of [...jest.mocked(AppState.addEventListener).mock.calls])
    if (event === 'change') listener(state);
}
