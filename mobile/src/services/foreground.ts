import { AppState } from 'react-native';

/** Nothing of the app can be seen. During a recording it keeps running all the same. */
export const isInBackground = () => AppState.currentState === 'background';

/** Hears each return to the app, until the returned function is called. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}
