import { getHealth } from '@charity/rules/contract/server';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { SERVER_URL } from '../config/server';
import { isInBackground } from './foreground';

const PROBE_EVERY_MS = 5000;

/** Online means that our server answers. A failed request turns it off, and only the probe or the system turns it on. */
export const isOnline = () => onlineManager.isOnline();
export const onOnlineChange = (listener: (online: boolean) => void) => onlineManager.subscribe(listener);
export const markOffline = () => onlineManager.setOnline(false);

async function probe(): Promise<void> {
  if (isOnline() || !focusManager.isFocused()) return;
  const answered = await fetch(SERVER_URL + getHealth.path)
    .then((response) => response.json())
    .then(
      (body) => getHealth.response.safeParse(body).success,
      () => false,
    );
  if (answered) onlineManager.setOnline(true);
}

export function watchConnection(): () => void {
  // The library's own reachability check would call a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  // Android can reopen the screens in a process that last heard it was in the background.
  focusManager.setFocused(!isInBackground());
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const timer = setInterval(() => void probe(), PROBE_EVERY_MS);
  return () => {
    stopNetInfo();
    appState.remove();
    clearInterval(timer);
  };
}
