import { version } from '../../../../package.json';
import { readIosBuildConfig } from './ios-build-config';

// The native module supplies the evaluated app config, serialized as JSON.
jest.mock('expo-constants', () => ({
  expoConfig: JSON.parse(JSON.stringify(jest.requireActual('../../../../app.config').default)),
}));

it('reads every value that app.config.ts supplies', () => {
  expect(readIosBuildConfig()).toEqual({
    version,
    feedbackEmail: 'feedback@example.com',
    yearlyProductId: 'com.example.petdolist.yearly',
    monthlyProductId: 'com.example.petdolist.monthly',
    privacyUrl: 'https://example.com/privacy',
    termsUrl: 'https://example.com/terms',
    appGroupId: 'group.com.example.petdolist',
  });
});
