const { version } = require('./package.json');

const APPLICATION_ID = 'app.weighpoint.agent';
// The stores require a higher number for every upload.
const BUILD_NUMBER = 1;

const BRAND_COLOR = '#0B7853';
const DARK_PAGE_COLOR = '#1E1E1E';

const PERMISSION_MESSAGES = {
  en: {
    NSCameraUsageDescription:
      'Weighpoint uses the camera to scan a recycler’s QR code so that you can award their points.',
    NSLocationWhenInUseUsageDescription:
      'Weighpoint saves your location once with each collection to show where it took place.',
    NSMotionUsageDescription: 'Weighpoint does not read your motion or fitness activity.',
  },
  ar: {
    NSCameraUsageDescription:
      'يستخدم Weighpoint الكاميرا لمسح رمز QR الخاص بالعميل حتى تتمكن من منحه نقاطه.',
    NSLocationWhenInUseUsageDescription:
      'يحفظ Weighpoint موقعك مرة واحدة مع كل عملية جمع لتوضيح مكان إجرائها.',
    NSMotionUsageDescription: 'لا يقرأ Weighpoint بيانات حركتك أو لياقتك البدنية.',
  },
};

// Added by Expo's template, expo-file-system and expo-secure-store's androidx.biometric.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

const COLLECTED_DATA_TYPES = [
  'NSPrivacyCollectedDataTypeName',
  'NSPrivacyCollectedDataTypePhoneNumber',
  'NSPrivacyCollectedDataTypeUserID',
  'NSPrivacyCollectedDataTypePreciseLocation',
  'NSPrivacyCollectedDataTypeCoarseLocation',
  'NSPrivacyCollectedDataTypeOtherUserContent',
  'NSPrivacyCollectedDataTypeOtherDataTypes',
];

// The union of the PrivacyInfo.xcprivacy files of React Native and the Expo modules.
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1', '85F4.1'],
};

const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: dataType,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: category,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};

// The API URL is not set here: Metro inlines EXPO_PUBLIC_API_URL into config/apiUrl.js.
module.exports = {
  name: 'Weighpoint',
  slug: 'weighpoint',
  scheme: 'weighpoint',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  // The root view takes one color for both appearances; its default, white, flashes in dark mode.
  backgroundColor: BRAND_COLOR,
  locales: {
    en: { ios: PERMISSION_MESSAGES.en },
    ar: { ios: PERMISSION_MESSAGES.ar },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-foreground.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: PERMISSION_MESSAGES.en.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_MESSAGES.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never requested. expo-location links CMMotionActivityManager, and App Store Connect
        // rejects such a binary without this string (ITMS-90683).
        motionUsagePermission: PERMISSION_MESSAGES.en.NSMotionUsageDescription,
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_MESSAGES) }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 128,
        backgroundColor: BRAND_COLOR,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_PAGE_COLOR },
      },
    ],
  ],
};
