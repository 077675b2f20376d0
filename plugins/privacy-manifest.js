// @ts-check

/** What the server stores for an account. Keep it equal to the table in docs/releasing.md. */
const COLLECTED_DATA_TYPES = [
  'EmailAddress',
  'UserID',
  'PurchaseHistory',
  'OtherDiagnosticData',
  'DeviceID',
  'Name',
  'PhoneNumber',
  'PhysicalAddress',
  'Contacts',
  'OtherFinancialInfo',
  'OtherUserContent',
];

/** SQLite calls `fstat` and `fstatfs`, and expo-sqlite has no manifest. CocoaPods adds the others. */
const API_REASONS = { FileTimestamp: 'C617.1', DiskSpace: 'E174.1' };

/**
 * Sets `ios.privacyManifests`, from which Expo generates PrivacyInfo.xcprivacy.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => {
  const privacyManifests = {
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    })),
    NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reason]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: [reason],
    })),
  };
  return { ...config, ios: { ...config.ios, privacyManifests } };
};
