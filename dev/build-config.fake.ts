import type { BuildConfig } from '@/core/services/build-config/build-config';
import { version } from '../package.json';

export const fakeBuildConfig: BuildConfig = { version, feedbackEmail: 'feedback@example.com' };
