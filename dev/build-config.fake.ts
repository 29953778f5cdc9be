import type { BuildConfig } from '@/core/services/build-config/build-config';
import { version } from '../package.json';
import { FAKE_ANALYTICS_URL } from './analytics.fake';

export const fakeBuildConfig: BuildConfig = {
  version,
  feedbackEmail: 'feedback@example.com',
  yearlyProductId: 'com.example.petdolist.yearly',
  monthlyProductId: 'com.example.petdolist.monthly',
  privacyUrl: 'https://example.com/privacy',
  termsUrl: 'https://example.com/terms',
  analyticsUrl: FAKE_ANALYTICS_URL,
  appGroupId: 'group.com.example.petdolist',
};
