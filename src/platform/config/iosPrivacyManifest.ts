/** What the server stores about a user. `DeviceID` is the push token. */
const COLLECTED_DATA_TYPES = [
  'DeviceID',
  'EmailAddress',
  'Name',
  'OtherUserContent',
  'PhoneNumber',
  'PhotosorVideos',
  'PreciseLocation',
  'UserID',
];

/** `pod install` adds the required-reason APIs from the manifests of the dependencies. */
export const IOS_PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};
