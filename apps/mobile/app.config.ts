import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  CodeGenerator,
  withAppDelegate,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins';

import english from './locales/en.json';

const APPLICATION_ID = 'app.wordglass';
const LANGUAGES = ['en', 'tr', 'sv', 'de', 'fr', 'es'];

// Apple's required-reason APIs that the linked libraries call, with the reason codes.
const ACCESSED_API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
};

// What the server stores with an account. A scene photo is analysed and not kept.
const COLLECTED_DATA_TYPES = [
  'EmailAddress',
  'Name',
  'UserID',
  'OtherUserContent',
  'ProductInteraction',
  'PurchaseHistory',
];

if (process.env.NODE_ENV === 'production' && !process.env.EXPO_PUBLIC_API_URL) {
  throw new Error("EXPO_PUBLIC_API_URL must be set to the server's origin for a release build.");
}

const config: ExpoConfig = {
  name: 'Wordglass',
  slug: 'wordglass',
  scheme: 'wordglass',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((code) => [code, `./locales/${code}.json`])),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([name, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${name}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((name) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#1E88E5' },
    // A backup would copy scene photos off the phone.
    allowBackup: false,
    // Removed from the merged manifest, whichever library declares them.
    blockedPermissions: [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.gms.permission.AD_ID',
    ],
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: english.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: english.ios.NSPhotoLibraryUsageDescription, microphonePermission: false },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F8FAFC',
        dark: { backgroundColor: '#0F172A' },
      },
    ],
  ],
};

/** Android's AsyncStorage rejects writes once it holds 6 MB, unless this property raises that. */
const withAsyncStorageSize: ConfigPlugin<number> = (expoConfig, sizeInMegabytes) =>
  withGradleProperties(expoConfig, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMegabytes),
    );
    return gradleConfig;
  });

const BACKUP_EXCLUSION_SOURCE = `    var documentsURL = URL.documentsDirectory
    var documentsValues = URLResourceValues()
    documentsValues.isExcludedFromBackup = true
    try? documentsURL.setResourceValues(documentsValues)`;

/** iOS backs up the documents directory, with the scene photos; expo-file-system cannot opt out. */
const withDocumentsExcludedFromBackup: ConfigPlugin = (expoConfig) =>
  withAppDelegate(expoConfig, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'wordglass-backup-exclusion',
      src: delegateConfig.modResults.contents,
      newSrc: BACKUP_EXCLUSION_SOURCE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return delegateConfig;
  });

export default withDocumentsExcludedFromBackup(withAsyncStorageSize(config, 512));
