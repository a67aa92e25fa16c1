import { tasks } from './mocks/taskManager';

/** The phone's own side, which outlives the app's JavaScript. */
const SYSTEM = [
  '@react-native-async-storage/async-storage',
  'expo-audio',
  'expo-background-task',
  'expo-location',
  'expo-notifications',
  'expo-secure-store',
  'expo-speech',
  'expo-task-manager',
].map((name) => [name, jest.requireMock(name)]);

const FOR_SCREENS_ONLY = ['../../App', '@rnmapbox/maps', '@react-navigation/native'];

/** Ends the app's JavaScript, and starts it again in the background as the system does for a task. */
export function wakeApp() {
  jest.resetModules();
  tasks.clear();
  for (const [name, module] of SYSTEM) jest.doMock(name, () => module);
  for (const name of FOR_SCREENS_ONLY) {
    jest.doMock(name, () => {
      throw new Error(`A wake-up in the background loaded ${name}`);
    });
  }
  require('react-native').AppState.currentState = 'background';
  require('../../index');
  return { ...require('../services/recording/currentTracker'), ...require('../services/session') };
}
