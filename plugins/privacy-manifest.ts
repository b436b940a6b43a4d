import type { ExpoConfig } from 'expo/config';

type PrivacyManifest = NonNullable<ExpoConfig['ios']>['privacyManifests'];

/** The data that the server stores with an account. Keep in line with docs/user/privacy.md. */
const COLLECTED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'UserID',
  'PreciseLocation',
  // Apple's type for a list of friends.
  'Contacts',
  'PhotosorVideos',
  'EmailsOrTextMessages',
  'OtherUserContent',
  // The home country.
  'OtherDataTypes',
];

/** Apple's reason codes for the APIs that React Native and the Expo modules call. */
const API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
};

export const PRIVACY_MANIFEST: PrivacyManifest = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
