import type { ExpoConfig } from 'expo/config';
import { createPrivacyManifest } from './config/privacy-manifest';
import { readReleaseValues } from './config/release-values';
import { version } from './package.json';

const { bundleIdentifier, appleTeamId, ...runtimeValues } = readReleaseValues(process.env);

const config: ExpoConfig = {
  name: 'Pet Do List',
  slug: 'pet-do-list',
  scheme: 'petdolist',
  version,
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier,
    appleTeamId,
    // Interactive widgets require iOS 17.
    deploymentTarget: '17.0',
    supportsTablet: false,
    icon: {
      light: './assets/icon-light.png',
      dark: './assets/icon-dark.png',
      tinted: './assets/icon-tinted.png',
    },
    entitlements: { 'com.apple.security.application-groups': [runtimeValues.appGroupId] },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // AsyncStorage is excluded from device backups by default.
      RCTAsyncStorageExcludeFromBackup: false,
    },
    privacyManifests: createPrivacyManifest(runtimeValues.analyticsUrl),
  },
  plugins: [
    'expo-router',
    './config/with-no-push-entitlement',
    'expo-notifications',
    [
      'expo-splash-screen',
      {
        // These equal the theme's `background`, so the first screen appears without a flash.
        backgroundColor: '#FBFAF5',
        image: './assets/splash-light.png',
        imageWidth: 220,
        dark: { backgroundColor: '#101713', image: './assets/splash-dark.png' },
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: false,
        remindersPermission:
          'Pet Do List reads your reminders so you can copy the lists you choose. It never changes them, and they stay on your iPhone.',
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: false,
        microphonePermission: false,
        photosPermission:
          'Pet Do List adds the photo you pick to your journal entry. It stays on your iPhone.',
      },
    ],
    '@bacons/apple-targets',
  ],
  // The app reads these as its `BuildConfig`.
  extra: runtimeValues,
};

export default config;
