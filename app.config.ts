// Lets Expo CLI load the TypeScript modules that this file imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { COLORS } from './src/constants/theme';
import { URL_SCHEME } from './src/domain/links/deepLink';
import { BLOCKED_ANDROID_PERMISSIONS } from './src/platform/config/androidPermissions';
import { IOS_PRIVACY_MANIFEST } from './src/platform/config/iosPrivacyManifest';
import { validateReleaseApiUrl } from './src/platform/config/releaseApiUrl';
import type { Language } from './src/types/api';

const APPLICATION_ID = 'aero.clearway.app';

const LOCATION_PERMISSION_TEXTS = {
  en: 'Clearway uses your location to centre the map and tell you whether you can fly where you are. It is sent to the aviation authority when you request a take-off clearance.',
  fr: 'Clearway utilise votre position pour centrer la carte et vous dire si vous pouvez voler là où vous êtes. Elle est transmise à l’autorité de l’aviation lorsque vous demandez une clairance de décollage.',
  de: 'Clearway nutzt Ihren Standort, um die Karte zu zentrieren und Ihnen zu sagen, ob Sie dort fliegen dürfen. Er wird an die Luftfahrtbehörde gesendet, wenn Sie eine Startfreigabe anfordern.',
} satisfies Record<Language, string>;

// Expo CLI sets NODE_ENV and loads this file before it compiles or bundles a release.
if (process.env.NODE_ENV === 'production') validateReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);

export default {
  name: 'Clearway',
  slug: 'clearway',
  scheme: URL_SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: COLORS.background,
  primaryColor: COLORS.accent,
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(LOCATION_PERMISSION_TEXTS).map(([language, text]) => [
      language,
      { ios: { NSLocationWhenInUseUsageDescription: text } },
    ]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    privacyManifests: IOS_PRIVACY_MANIFEST,
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: COLORS.background,
    },
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    // The stack navigator, the sheets and the discard guards handle Back in JavaScript.
    predictiveBackGestureEnabled: false,
  },
  plugins: [
    // The system's photo picker needs no permission.
    [
      'expo-image-picker',
      { photosPermission: false, cameraPermission: false, microphonePermission: false },
    ],
    [
      'expo-localization',
      { supportedLocales: Object.keys(LOCATION_PERMISSION_TEXTS), supportsRTL: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PERMISSION_TEXTS.en,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: COLORS.accent }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: COLORS.background },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
  ],
} satisfies ExpoConfig;
