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
  },
  ar: {
    NSCameraUsageDescription:
      'يستخدم Weighpoint الكاميرا لمسح رمز QR الخاص بالعميل حتى تتمكن من منحه نقاطه.',
    NSLocationWhenInUseUsageDescription:
      'يحفظ Weighpoint موقعك مرة واحدة مع كل عملية جمع لتوضيح مكان إجرائها.',
  },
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
  backgroundColor: BRAND_COLOR,
  locales: {
    en: { ios: PERMISSION_MESSAGES.en },
    ar: { ios: PERMISSION_MESSAGES.ar },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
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
        motionUsagePermission: false,
      },
    ],
    // React Native allows right-to-left layout by default. Do not set `supportsRTL`: on iOS it resets
    // I18nManager.forceRTL at every start, which discards the language chosen in Profile.
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_MESSAGES) }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { backgroundColor: BRAND_COLOR, dark: { backgroundColor: DARK_PAGE_COLOR } },
    ],
  ],
};
