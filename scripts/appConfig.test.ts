import { getConfig } from 'expo/config';
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { beforeAll, expect, it } from 'vitest';

const inRoot = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));
let config;

// What the config plugins would write into the native projects, without building either.
beforeAll(() => {
  const args = [inRoot('node_modules/expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  config = JSON.parse(execFileSync(process.execPath, args, { cwd: inRoot('mobile'), env, encoding: 'utf8' }));
});

it('asks Android for what recording, reminders and the story need, and nothing else', () => {
  const declared = config._internal.modResults.android.manifest.manifest['uses-permission'];
  const names = (removed: boolean) =>
    declared
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  expect(names(false)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(names(true)).toEqual(expect.arrayContaining(['CAMERA', 'RECORD_AUDIO', 'READ_EXTERNAL_STORAGE']));
});

it('gives iOS its background modes and Apple sign-in, but no push', () => {
  const { infoPlist, entitlements } = config._internal.modResults.ios;
  expect(infoPlist.UIBackgroundModes.toSorted()).toEqual(['audio', 'fetch', 'location', 'processing']);
  expect(entitlements).toEqual({ 'com.apple.developer.applesignin': ['Default'] });
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

it('declares the scene without which iOS 27 ends the app at launch', () => {
  const { UISceneConfigurations } = config._internal.modResults.ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});

// Introspection skips source files, so the plugins are run on the AppDelegate of Expo's own template.
it('starts JavaScript on an iOS launch with no scene, however often the project is generated', async () => {
  const template = [inRoot('node_modules/expo/template.tgz'), 'package/ios/HelloWorld/AppDelegate.swift'];
  const { exp } = getConfig(inRoot('mobile'), { isModdedConfig: true });
  let modResults = {
    language: 'swift',
    contents: execFileSync('tar', ['-xzOf', ...template], { encoding: 'utf8' }),
  };
  for (let pass = 0; pass < 2; pass++)
    ({ modResults } = await exp.mods.ios.appDelegate({ ...exp, modResults, modRequest: {} }));
  expect(modResults.contents).toContain('ExpoReactNativeFactoryProvider');
  expect(modResults.contents.match(/startReactNative|initializeReactHost/g)).toEqual(['initializeReactHost']);
});

it('lays the app out left to right on any phone', () => {
  const { android, ios } = config._internal.modResults;
  const setting = android.strings.resources.string.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL');
  expect([setting._, ios.infoPlist.ExpoLocalization_supportsRTL]).toEqual(['false', false]);
});

it('gives a reason, in English and French, for each permission that the iOS libraries name', () => {
  const { infoPlist } = config._internal.modResults.ios;
  // The development client adds this one, and strips it from release builds.
  const { NSLocalNetworkUsageDescription, ...shipped } = infoPlist;
  const reasons = Object.entries(shipped).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(reasons)).toEqual(config.locales.en.ios);
  expect(Object.keys(config.locales.fr.ios)).toEqual([
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSMotionUsageDescription',
    'NSMicrophoneUsageDescription',
  ]);
  expect(reasons).toHaveLength(5);
});
