import Constants from 'expo-constants';
import { buildConfigSchema, type BuildConfig } from './build-config';

export function readIosBuildConfig(): BuildConfig {
  const { version, extra } = Constants.expoConfig ?? {};
  return buildConfigSchema.parse({ ...extra, version });
}
