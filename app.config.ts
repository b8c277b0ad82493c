// Lets Expo CLI load the TypeScript modules that this file imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { COLORS } from './src/constants/theme';
import type { Language } from './src/types/api';

const APPLICATION_ID = 'aero.clearway.app';

const LOCATION_PERMISSION_TEXTS = {
  en: 'Clearway uses your location to centre the map and tell you whether you can fly where you are.',
  fr: 'Clearway utilise votre position pour centrer la carte et vous dire si vous pouvez voler là où vous êtes.',
  de: 'Clearway nutzt Ihren Standort, um die Karte zu zentrieren und Ihnen zu sagen, ob Sie dort fliegen dürfen.',
} satisfies Record<Language, string>;

export default {
  name: 'Clearway',
  slug: 'clearway',
  scheme: 'clearway',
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
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: COLORS.background,
    },
    // Expo's project template and expo-file-system declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // The system's photo picker needs no permission.
    [
      'expo-image-picker',
      { photosPermission: false, cameraPermission: false, microphonePermission: false },
    ],
    ['expo-localization', { supportedLocales: Object.keys(LOCATION_PERMISSION_TEXTS) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PERMISSION_TEXTS.en,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    // Android draws only the icon's alpha channel.
    ['expo-notifications', { icon: './assets/splash.png', color: COLORS.accent }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: COLORS.background },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
  ],
} satisfies ExpoConfig;
