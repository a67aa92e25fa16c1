import { getStateFromPath, type NavigationContainerRef } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { StackParams } from '../types/navigation';
import { linking } from './linking';

// Signing in rewrites the browser's address, so the one asked for is read first. A phone keeps its own.
const opened =
  Platform.OS === 'web' ? getStateFromPath(location.pathname + location.search, linking.config) : undefined;
let requested = opened?.routes[0];

/** A link that needed an account, such as /app/plans, opens once its visitor has signed in. */
export function followRequestedLink(container: NavigationContainerRef<StackParams>, isMember: boolean): void {
  const state = container.getRootState();
  if (!requested || !state) return;
  if (state.routes.some(({ name }) => name === requested?.name)) requested = undefined;
  else if (isMember) {
    if (state.routeNames.includes(requested.name)) container.reset({ routes: [{ name: 'Tabs' }, requested] });
    requested = undefined;
  }
}
