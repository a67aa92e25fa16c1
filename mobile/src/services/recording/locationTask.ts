import { defineTask } from 'expo-task-manager';
import { isInBackground } from '../foreground';
import { cuesSettled } from '../voice/announcer';
import { questionsPosted } from './leftRunning';
import { fixOf, type DeviceLocation } from './locationFix';
import { BATCH_MS, LOCATION_TASK } from './locationSource';
import { receiveFixes } from './wakeUp';

// At the top level, because a launch in the background mounts no screen. The system may suspend the app as
// soon as the task resolves, so it waits for storage and for what the runner is told, but never for the network.
defineTask<{ locations: DeviceLocation[] }>(LOCATION_TASK, async ({ data, error }) => {
  if (error) return console.warn('The location task got no fix', error.message);
  const now = Date.now();
  const fixes = data.locations.map((location) => fixOf(location, now));
  await receiveFixes(fixes, isInBackground());
  await Promise.all([questionsPosted(), cuesSettled(BATCH_MS)]);
});
