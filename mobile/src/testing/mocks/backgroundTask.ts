import { tasks } from './taskManager';

export const registered = new Set();

/** The system's one worker runs every registered task. */
export const runWorker = () =>
  Promise.all([...registered].map((name) => tasks.get(name)({ data: {}, error: null })));

export const BackgroundTaskResult = { Success: 1, Failed: 2 };
export const registerTaskAsync = async (name) => void registered.add(name);
export const unregisterTaskAsync = async (name) => void registered.delete(name);
