/**
 * The required-reason APIs of the app and its libraries. The libraries link statically, so App Store
 * Connect attributes their calls to the app.
 */
const ACCESSED_API_REASONS = {
  // The app's own defaults, and the app group that holds the widget snapshot.
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
  // Files in the app's containers, and the file that the user picks to restore.
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  // React Native's timers.
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  // expo-file-system's free space check.
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
};

const FEATURE_COUNTS = {
  NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeProductInteraction',
  NSPrivacyCollectedDataTypeLinked: false,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAnalytics'],
};

/**
 * @param {string | undefined} analyticsUrl Without it, the build collects no data.
 * @returns {NonNullable<import('expo/config').ExpoConfig['ios']>['privacyManifests']}
 */
function createPrivacyManifest(analyticsUrl) {
  return {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: analyticsUrl ? [FEATURE_COUNTS] : [],
    NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
      NSPrivacyAccessedAPIType: type,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
  };
}

module.exports = { createPrivacyManifest };
