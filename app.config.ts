import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Pet Do List',
  slug: 'pet-do-list',
  scheme: 'petdolist',
  version,
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'com.example.petdolist',
    infoPlist: {
      // AsyncStorage is excluded from device backups by default.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  plugins: ['expo-router'],
  extra: { feedbackEmail: 'feedback@example.com' },
};

export default config;
