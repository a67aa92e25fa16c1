import { Mutex } from 'async-mutex';
import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { currentAccountId, onAccountChange, restoreSession } from '../session';
import { deliverQueue } from './deliverQueue';
import { queueStore } from './queueStorage';

const TASK = 'send-uploads';
/** The least that either system allows. Both also wait for a network. */
const EVERY_MIN = 15;

const registering = new Mutex();
let isSending = false;

function isWanted(): boolean | undefined {
  const accountId = currentAccountId();
  if (accountId === null) return false;
  const changes = queueStore.getState()[accountId]?.changes;
  return changes && [...changes.values()].some(({ refusal, delivered }) => !refusal && !delivered);
}

/** The system wakes the app only while something waits to be sent. */
function followQueue(): Promise<void> {
  return registering
    .runExclusive(async () => {
      const wanted = isWanted();
      if (wanted) await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MIN });
      else if (wanted === false && !isSending) await BackgroundTask.unregisterTaskAsync(TASK);
    })
    .catch((error: unknown) => console.warn('Background sending could not be set', error));
}

queueStore.subscribe(() => void followQueue());
onAccountChange(() => void followQueue());

defineTask(TASK, async () => {
  isSending = true;
  try {
    if (currentAccountId() === null) await restoreSession();
    const accountId = currentAccountId();
    if (accountId !== null) await deliverQueue(accountId);
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch (error) {
    console.warn('The queue waits for the next try', error);
    return BackgroundTask.BackgroundTaskResult.Failed;
  } finally {
    isSending = false;
    // iOS never hears the end of a task that has unregistered itself, so there the next launch does it.
    if (Platform.OS === 'android') await followQueue();
  }
});
