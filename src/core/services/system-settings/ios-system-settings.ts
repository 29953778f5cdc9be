import { openSettings } from 'expo-linking';
import type { SystemSettings } from './system-settings';

export const iosSystemSettings: SystemSettings = { open: openSettings };
