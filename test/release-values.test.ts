import { readReleaseValues } from '../config/release-values';

// The values are only parsed; nothing connects to them.
const STORE_ENVIRONMENT = {
  EAS_BUILD_PROFILE: 'production',
  BUNDLE_IDENTIFIER: 'app.petdolist.ios',
  APPLE_TEAM_ID: 'AB12CD34EF',
  FEEDBACK_EMAIL: 'hello@petdolist.app',
  YEARLY_PRODUCT_ID: 'membership.yearly',
  MONTHLY_PRODUCT_ID: 'membership.monthly',
  PRIVACY_URL: 'https://petdolist.app/privacy',
  TERMS_URL: 'https://petdolist.app/terms',
};

it('uses placeholders outside the store build', () => {
  expect(readReleaseValues({ EAS_BUILD_PROFILE: 'preview' })).toMatchObject({
    bundleIdentifier: 'com.example.petdolist',
    feedbackEmail: 'feedback@example.com',
    analyticsUrl: undefined,
  });
});

it('reads a complete store environment', () => {
  const environment = { ...STORE_ENVIRONMENT, ANALYTICS_URL: 'https://petdolist.app/counts' };
  expect(readReleaseValues(environment)).toEqual({
    bundleIdentifier: 'app.petdolist.ios',
    appGroupId: 'group.app.petdolist.ios',
    appleTeamId: 'AB12CD34EF',
    feedbackEmail: 'hello@petdolist.app',
    yearlyProductId: 'membership.yearly',
    monthlyProductId: 'membership.monthly',
    privacyUrl: 'https://petdolist.app/privacy',
    termsUrl: 'https://petdolist.app/terms',
    analyticsUrl: 'https://petdolist.app/counts',
  });
});

it('allows a store build with no analytics URL', () => {
  expect(readReleaseValues(STORE_ENVIRONMENT).analyticsUrl).toBeUndefined();
});

it('names every placeholder in a store build', () => {
  expect(() => readReleaseValues({ EAS_BUILD_PROFILE: 'production' })).toThrow(
    new Error(`Set these environment variables before building:
- BUNDLE_IDENTIFIER is still a placeholder ("com.example.petdolist")
- APPLE_TEAM_ID is still a placeholder ("EXAMPLE000")
- FEEDBACK_EMAIL is still a placeholder ("feedback@example.com")
- YEARLY_PRODUCT_ID is still a placeholder ("com.example.petdolist.yearly")
- MONTHLY_PRODUCT_ID is still a placeholder ("com.example.petdolist.monthly")
- PRIVACY_URL is still a placeholder ("https://example.com/privacy")
- TERMS_URL is still a placeholder ("https://example.com/terms")`),
  );
});

it.each([
  ['FEEDBACK_EMAIL', '  '],
  ['FEEDBACK_EMAIL', 'team@mail.Example.org'],
  ['PRIVACY_URL', 'https://petdolist.example/privacy'],
  ['ANALYTICS_URL', 'https://counts.example.net'],
  ['BUNDLE_IDENTIFIER', 'org.example.pets'],
])('treats %s="%s" as a placeholder in a store build', (name, value) => {
  expect(() => readReleaseValues({ ...STORE_ENVIRONMENT, [name]: value })).toThrow(
    `${name} is still a placeholder`,
  );
});

it.each([
  ['FEEDBACK_EMAIL', 'a@example.com?bcc=b@example.com', 'an email address'],
  ['TERMS_URL', 'http://example.com/terms', 'an https URL'],
  ['APPLE_TEAM_ID', 'abc', '10 capital letters and digits'],
  ['BUNDLE_IDENTIFIER', 'pet_list', 'a reverse-DNS identifier of letters, digits and hyphens'],
  ['YEARLY_PRODUCT_ID', 'one year', 'letters, digits, hyphens, underscores and periods'],
])('rejects %s="%s" in any build', (name, value, description) => {
  expect(() => readReleaseValues({ [name]: value })).toThrow(
    `${name} must be ${description}, got "${value}"`,
  );
});
