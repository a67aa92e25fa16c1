import { getStateFromPath, type NavigationContainerRef } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { StackParams } from '../types/navigation';
import { linking } from './linking';

// Signing in rewrites the browser's address, so the one asked for is read first. A phone keeps its own.
const opened =
  Platform.OS === 'web' ? getStateFromPath(location.pathname + location.search, linking.config) : undefined;
let requested = opened?.routes[0];

// A phone gives the link that launched the app to every new navigator, and signing in or out makes one.
let launchLinkIsSpent = false;

export function expectLaunchLink(): void {
  launchLinkIsSpent = false;
}

/** The next navigator opens on its first screen, and not on the one that the last was showing. */
export function forgetLink(): void {
  launchLinkIsSpent = true;
  requested = undefined;
  if (Platform.OS === 'web') history.replaceState(null, '', '/app');
}

export function currentLinking(): typeof linking {
  return launchLinkIsSpent ? { ...linking, getInitialURL: () => null } : linking;
}

/** A link that needed an account, such as /app/plans, opens once its visitor has signed in. */
export function followRequestedLink(container: NavigationContainerRef<StackParams>, isMember: boolean): void {
  const state = container.getRootState();
  if (!state) return;
  const isOnFirstScreen = state.routes[0]?.name === state.routeNames[0];
  if (isMember || !isOnFirstScreen) launchLinkIsSpent = true;
  if (!requested) return;
  if (state.routes.some(({ name }) => name === requested?.name)) requested = undefined;
  else if (isMember) {
    if (state.routeNames.includes(requested.name)) container.reset({ routes: [{ name: 'Tabs' }, requested] });
    requested = undefined;
  }
}
