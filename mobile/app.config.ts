import type { ExpoConfig } from 'expo/config';
import { withAppDelegate, withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

const APP_ID = process.env.APP_ID ?? 'org.example.charityrun';
const ORANGE = '#FF7A33';

/**
 * What iOS shows when it asks for each permission. The app never asks for motion or the microphone, but the code of
 * expo-location and expo-audio could, and the App Store refuses an upload that gives no reason (ITMS-90683).
 */
const REASONS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Charity Run uses your location to measure your route while you record, and to work out prayer times.',
    NSPhotoLibraryUsageDescription: 'Charity Run uses the photo that you choose as your profile picture.',
    NSPhotoLibraryAddUsageDescription: 'Charity Run saves your story image to your photos.',
    NSMotionUsageDescription:
      'Charity Run would use motion data only to tell when you are moving during an activity.',
    NSMicrophoneUsageDescription: 'Charity Run never records sound. It only speaks your progress.',
  },
  fr: {
    NSLocationWhenInUseUsageDescription:
      'Charity Run utilise votre position pour mesurer votre parcours pendant une activité et pour calculer les heures de prière.',
    NSPhotoLibraryUsageDescription: 'Charity Run utilise la photo de votre choix comme photo de profil.',
    NSPhotoLibraryAddUsageDescription: 'Charity Run enregistre votre story dans vos photos.',
    NSMotionUsageDescription:
      "Charity Run n'utiliserait les données de mouvement que pour savoir si vous avancez pendant une activité.",
    NSMicrophoneUsageDescription:
      "Charity Run n'enregistre aucun son. L'app annonce seulement votre progression.",
  },
};

const permissions = (...names: string[]) => names.map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: 'Charity Run',
  slug: 'charity-running-tracker',
  scheme: 'charityrun',
  version: '1.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: REASONS.en }, fr: { ios: REASONS.fr } },
  ios: {
    bundleIdentifier: APP_ID,
    usesAppleSignIn: true,
    infoPlist: {
      ...REASONS.en,
      // The voice speaks with the screen locked. The plugins add the other modes.
      UIBackgroundModes: ['audio'],
      // Plain HTTP reaches only a development server on the same network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ORANGE },
    // Reminder settings reveal home and religious practice, so they stay out of cloud backups.
    allowBackup: false,
    permissions: permissions(
      'POST_NOTIFICATIONS',
      // Location batches and reminders both travel in jobs that outlast a restart.
      'RECEIVE_BOOT_COMPLETED',
      // Without it a reminder may come up to an hour late, inside the prayer that it was moved away from.
      'SCHEDULE_EXACT_ALARM',
    ),
    // Libraries and the template declare these, and the app uses none of them.
    blockedPermissions: permissions(
      'SYSTEM_ALERT_WINDOW',
      'RECORD_AUDIO',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_VISUAL_USER_SELECTED',
    ),
  },
  web: { favicon: './assets/mark.png', output: 'single' },
  experiments: { baseUrl: '/app' },
  plugins: [
    // Built for iOS 27, an app with no scene manifest ends at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#FAFAFA',
        dark: { backgroundColor: '#050505' },
      },
    ],
    [
      'expo-location',
      {
        // A recording started on screen goes on in the background with "while using the app" alone.
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/mark.png',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: ORANGE }],
    ['expo-media-library', { granularPermissions: [] }],
    ['expo-image-picker', { cameraPermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    // Both languages read left to right, also on a phone that is set to Arabic.
    ['expo-localization', { supportedLocales: Object.keys(REASONS), supportsRTL: false }],
    'expo-apple-authentication',
    'expo-background-task',
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
  ],
};

/** expo-notifications always asks for push, but reminders are scheduled on the device. */
const withoutPush: ConfigPlugin = (base) =>
  withEntitlementsPlist(base, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

const FACTORY_LINE = '    reactNativeFactory = factory\n';
const START_WITHOUT_SCENE = `#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      guard application.connectedScenes.isEmpty else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
    }
#endif
`;

/**
 * With scene support, only a scene starts JavaScript, and a launch for a background task may have none: the task
 * would wait until iOS ends it. This starts JavaScript with no view. It first gives a scene the time to do so, since
 * only the scene knows the link that opened the app. A debug build is started by the development client.
 */
const withBackgroundLaunch: ConfigPlugin = (base) =>
  withAppDelegate(base, (mod) => {
    const swift = mod.modResults.contents.replace(START_WITHOUT_SCENE, '');
    if (!swift.includes(FACTORY_LINE))
      throw new Error("Expo's AppDelegate has changed: review withBackgroundLaunch.");
    mod.modResults.contents = swift.replace(FACTORY_LINE, FACTORY_LINE + START_WITHOUT_SCENE);
    return mod;
  });

export default withBackgroundLaunch(withoutPush(config));
