// Lets Expo CLI load the TypeScript modules that this file imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { COLORS } from './src/constants/theme';

const APPLICATION_ID = 'aero.clearway.app';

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
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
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
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Clearway uses your location to centre the map and tell you whether you can fly where you are.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: COLORS.background },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
  ],
} satisfies ExpoConfig;
