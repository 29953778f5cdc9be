const z = require('zod/mini');

const STORE_BUILD_PROFILE = 'production';
const TEAM_ID_PLACEHOLDER = 'EXAMPLE000';
/** The names that RFC 2606 reserves, and their subdomains. */
const RESERVED_DOMAIN_PATTERN =
  /(^|\.)(example\.(com|net|org)|example|invalid|localhost|test)\.?$/i;

/**
 * @typedef {object} ValueFormat
 * @property {string} description
 * @property {import('zod/mini').ZodMiniType} schema
 * @property {(value: string) => boolean} isPlaceholder Requires a value that matches `schema`.
 */

/** @param {string} identifier An identifier in reverse-DNS order. */
function isReservedIdentifier(identifier) {
  return RESERVED_DOMAIN_PATTERN.test(identifier.split('.').reverse().join('.'));
}

/** @satisfies {Record<string, ValueFormat>} */
const FORMATS = {
  email: {
    description: 'an email address',
    schema: z.email(),
    isPlaceholder: (address) => RESERVED_DOMAIN_PATTERN.test(address.split('@')[1]),
  },
  url: {
    description: 'an https URL',
    schema: z.url({ protocol: /^https$/ }),
    isPlaceholder: (url) => RESERVED_DOMAIN_PATTERN.test(new URL(url).hostname),
  },
  bundleIdentifier: {
    description: 'a reverse-DNS identifier of letters, digits and hyphens',
    schema: z.string().check(z.regex(/^[a-z\d-]+(\.[a-z\d-]+)+$/i)),
    isPlaceholder: isReservedIdentifier,
  },
  productId: {
    description: 'letters, digits, hyphens, underscores and periods',
    schema: z.string().check(z.regex(/^[\w.-]+$/)),
    isPlaceholder: isReservedIdentifier,
  },
  teamId: {
    description: '10 capital letters and digits',
    schema: z.string().check(z.regex(/^[A-Z\d]{10}$/)),
    isPlaceholder: (teamId) => teamId === TEAM_ID_PLACEHOLDER,
  },
};

/**
 * Reads the values that differ between a development build and the store build. A variable that
 * is unset or blank takes its placeholder.
 *
 * @param {Record<string, string | undefined>} environment
 * @throws One error that names each malformed variable and, in the store build, each placeholder.
 */
function readReleaseValues(environment) {
  const isStoreBuild = environment.EAS_BUILD_PROFILE === STORE_BUILD_PROFILE;
  const problems = [];

  /**
   * @param {string} name
   * @param {ValueFormat} format
   * @param {string} [placeholder] Omitted for an optional variable, which reads as `''` if unset.
   * @returns {string}
   */
  function readVariable(name, format, placeholder = '') {
    const value = environment[name]?.trim() || placeholder;
    if (value === '') return value;
    if (!format.schema.safeParse(value).success) {
      problems.push(`${name} must be ${format.description}, got "${value}"`);
    } else if (isStoreBuild && format.isPlaceholder(value)) {
      problems.push(`${name} is still a placeholder ("${value}")`);
    }
    return value;
  }

  const { email, url, bundleIdentifier, productId, teamId } = FORMATS;
  const values = {
    bundleIdentifier: readVariable('BUNDLE_IDENTIFIER', bundleIdentifier, 'com.example.petdolist'),
    appleTeamId: readVariable('APPLE_TEAM_ID', teamId, TEAM_ID_PLACEHOLDER),
    feedbackEmail: readVariable('FEEDBACK_EMAIL', email, 'feedback@example.com'),
    yearlyProductId: readVariable('YEARLY_PRODUCT_ID', productId, 'com.example.petdolist.yearly'),
    monthlyProductId: readVariable(
      'MONTHLY_PRODUCT_ID',
      productId,
      'com.example.petdolist.monthly',
    ),
    privacyUrl: readVariable('PRIVACY_URL', url, 'https://example.com/privacy'),
    termsUrl: readVariable('TERMS_URL', url, 'https://example.com/terms'),
    analyticsUrl: readVariable('ANALYTICS_URL', url) || undefined,
  };
  if (problems.length > 0) {
    throw new Error(['Set these environment variables before building:', ...problems].join('\n- '));
  }
  return { ...values, appGroupId: `group.${values.bundleIdentifier}` };
}

module.exports = { readReleaseValues };
