// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import englishTexts from './assets/locales/en.json';
import { COLORS } from './constants/tokens';
import { NOTIFICATION_CHANNELS } from './domain/orders/notification';
import { STORE_LINK_PATH } from './domain/stores/store';
import packageJson from './package.json';

/** Each variant has its own application id, so all three can be installed on one phone. */
const VARIANTS = new Map([
  ['development', { name: 'Thaila Dev', applicationId: 'app.thaila.development' }],
  ['preview', { name: 'Thaila Preview', applicationId: 'app.thaila.preview' }],
  ['production', { name: 'Thaila', applicationId: 'app.thaila' }],
]);

/** .env.example describes these. */
const SETTING_NAMES = [
  'APP_ENV',
  'BUILD_NUMBER',
  'LINK_ORIGIN',
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'FIREBASE_APP_ID',
  'GOOGLE_SERVICES_JSON',
  'GOOGLE_SERVICES_PLIST',
  'GOOGLE_MAPS_ANDROID_KEY',
  'GOOGLE_MAPS_IOS_KEY',
] as const;
type Settings = Record<(typeof SETTING_NAMES)[number], string>;

/** Expo's template and modules declare these, and the app uses none of them. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

function readSettings(): Settings {
  const missingNames = SETTING_NAMES.filter((name) => !process.env[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }
  return Object.fromEntries(SETTING_NAMES.map((name) => [name, process.env[name]])) as Settings;
}

function getVariant(appEnv: string) {
  const variant = VARIANTS.get(appEnv);
  if (variant) return variant;
  throw new Error(`APP_ENV must be one of ${[...VARIANTS.keys()].join(', ')}; got "${appEnv}".`);
}

function parseLinkHost(linkOrigin: string): string {
  const host = URL.canParse(linkOrigin) ? new URL(linkOrigin).hostname : undefined;
  if (host && linkOrigin === `https://${host}`) return host;
  throw new Error(`LINK_ORIGIN must be https://<host>, with no port or path; got "${linkOrigin}".`);
}

function parseBuildNumber(buildNumber: string): number {
  if (/^[1-9]\d*$/.test(buildNumber)) return Number(buildNumber);
  throw new Error(`BUILD_NUMBER must be a positive integer; got "${buildNumber}".`);
}

function createPlugins(settings: Settings): ExpoConfig['plugins'] {
  const permissionTexts = englishTexts.ios;
  return [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 180, backgroundColor: COLORS.brand },
    ],
    ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: COLORS.brand,
        defaultChannel: NOTIFICATION_CHANNELS.orderUpdates,
        sounds: ['./assets/sounds/new_order.wav'],
        mode: settings.APP_ENV === 'development' ? 'development' : 'production',
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: settings.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: settings.GOOGLE_MAPS_IOS_KEY,
      },
    ],
    // Firebase's iOS SDK needs frameworks. Its Swift packages need dynamic ones, which cannot
    // depend on the static Google Maps pod, so Firebase comes from CocoaPods and links statically.
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    [
      'expo-build-properties',
      { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
    ],
  ];
}

export default function createAppConfig(): ExpoConfig {
  const settings = readSettings();
  const { name, applicationId } = getVariant(settings.APP_ENV);
  const linkHost = parseLinkHost(settings.LINK_ORIGIN);
  const buildNumber = parseBuildNumber(settings.BUILD_NUMBER);

  return {
    name,
    slug: 'thaila',
    scheme: 'thaila',
    version: packageJson.version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    backgroundColor: COLORS.page,
    icon: './assets/images/icon.png',
    locales: { en: './assets/locales/en.json', hi: './assets/locales/hi.json' },
    android: {
      package: applicationId,
      versionCode: buildNumber,
      googleServicesFile: settings.GOOGLE_SERVICES_JSON,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        backgroundColor: COLORS.brand,
      },
      // Device storage holds customers' phone numbers and addresses.
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host: linkHost, pathPrefix: STORE_LINK_PATH }],
        },
      ],
    },
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(buildNumber),
      googleServicesFile: settings.GOOGLE_SERVICES_PLIST,
      associatedDomains: [`applinks:${linkHost}`],
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    plugins: createPlugins(settings),
    experiments: { typedRoutes: true },
    extra: {
      linkOrigin: settings.LINK_ORIGIN,
      firebase: {
        apiKey: settings.FIREBASE_API_KEY,
        projectId: settings.FIREBASE_PROJECT_ID,
        appId: settings.FIREBASE_APP_ID,
      },
    },
  };
}
