import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { freeStorage, rows } from './mocks/androidStorage';
import { keychain } from './mocks/secureStore';

jest.mock('../config/server', () => ({ SERVER_URL: process.env.TEST_SERVER_URL }));
jest.mock('@react-native-async-storage/async-storage', () => require('./mocks/androidStorage'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-media-library', () => require('./mocks/mediaLibrary'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-secure-store', () => require('./mocks/secureStore'));
jest.mock('react-native-webview', () => require('./mocks/webView'));
jest.mock('expo-location', () => require('./mocks/location'));
jest.mock('expo-task-manager', () => require('./mocks/taskManager'));
jest.mock('@rnmapbox/maps', () => require('./mocks/mapbox'));
jest.mock('expo-notifications', () => require('./mocks/notifications'));
jest.mock('expo-intent-launcher', () => require('./mocks/intentLauncher'));
jest.mock('@react-native-community/datetimepicker', () => require('./mocks/dateTimePicker'));
jest.mock('expo-background-task', () => require('./mocks/backgroundTask'));
jest.mock('expo-speech', () => require('../services/voice/testing/speech'));
jest.mock('expo-audio', () => require('../services/voice/testing/audio'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  isAvailableAsync: async () => require('react-native').Platform.OS === 'ios',
  signInAsync: jest.fn(),
  AppleAuthenticationButton: require('react-native').Pressable,
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    randomUUID,
    digest: async (algorithm, bytes) => new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer,
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});

configure({ asyncUtilTimeout: 20_000 });
notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(() => {
  rows.clear();
  freeStorage();
  keychain.clear();
});
