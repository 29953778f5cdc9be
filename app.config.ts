import type { ExpoConfig } from 'expo/config';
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
    infoPlist: {
      // AsyncStorage is excluded from device backups by default.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  plugins: ['expo-router', './config/with-no-push-entitlement', 'expo-notifications'],
  // The app reads these as its `BuildConfig`.
  extra: runtimeValues,
};

export default config;
