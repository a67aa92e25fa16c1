import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const APP_ID = process.env.APP_ID ?? 'org.example.charityrun';
const ORANGE = '#FF7A33';

/** What iOS shows when it asks for each permission. */
const REASONS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Charity Run uses your location to measure your route while you record, and to work out prayer times.',
    NSPhotoLibraryUsageDescription: 'Charity Run uses the photo that you choose as your profile picture.',
    NSPhotoLibraryAddUsageDescription: 'Charity Run saves your story image to your photos.',
  },
  fr: {
    NSLocationWhenInUseUsageDescription:
      'Charity Run utilise votre position pour mesurer votre parcours pendant une activité et pour calculer les heures de prière.',
    NSPhotoLibraryUsageDescription: 'Charity Run utilise la photo de votre choix comme photo de profil.',
    NSPhotoLibraryAddUsageDescription: 'Charity Run enregistre votre story dans vos photos.',
  },
};

const permissions = (...names: string[]) => names.map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: 'Charity Run',
  slug: 'charity-running-tracker',
  scheme: 'charityrun',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: REASONS.en }, fr: { ios: REASONS.fr } },
  ios: {
    bundleIdentifier: APP_ID,
    usesAppleSignIn: true,
    infoPlist: {
      ...REASONS.en,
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
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_VISUAL_USER_SELECTED',
    ),
  },
  web: { favicon: './assets/mark.png', output: 'single' },
  experiments: { baseUrl: '/app' },
  plugins: [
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
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: ORANGE }],
    ['expo-media-library', { granularPermissions: [] }],
    ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    // Both languages read left to right, also on a phone that is set to Arabic.
    ['expo-localization', { supportedLocales: Object.keys(REASONS), supportsRTL: false }],
    'expo-apple-authentication',
    'expo-background-task',
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
  ],
};

// expo-notifications always asks for push, but reminders are scheduled on the device.
export default withEntitlementsPlist(config, (mod) => {
  delete mod.modResults['aps-environment'];
  return mod;
});
