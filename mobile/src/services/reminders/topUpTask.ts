import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { setLanguage } from '../../i18n/i18n';
import { readPreferences } from '../preferences';
import { topUp } from './reschedule';

const TASK = 'top-up-reminders';
/** Sixty reminders last for months. The task runs this often to notice a flight before the next one is due. */
const EVERY_MIN = 120;

// A background launch mounts no views, so the task is defined as this module loads.
TaskManager.defineTask(TASK, async () => {
  await setLanguage((await readPreferences()).language);
  await topUp('lastKnown');
  return BackgroundTask.BackgroundTaskResult.Success;
});

export function setBackgroundTopUp(on: boolean): Promise<void> {
  return on
    ? BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MIN })
    : BackgroundTask.unregisterTaskAsync(TASK);
}
