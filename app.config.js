const fs = require('node:fs');
const path = require('node:path');

const { version } = require('./package.json');

const APPLICATION_ID = 'com.bahari.app';
const BRAND_COLOR = '#2B6CB0';
const LOCALES = ['en', 'ar', 'de', 'fr', 'es', 'it', 'ru', 'pl', 'nl', 'pt', 'cs', 'tr'];
const PERMISSION_TEXT_DIRECTORY = path.join(__dirname, 'locales', 'permissions');

const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

function readUsageDescriptions(locale) {
  const texts = require(path.join(PERMISSION_TEXT_DIRECTORY, `${locale}.json`));
  return {
    NSCameraUsageDescription: texts.camera,
    NSLocationWhenInUseUsageDescription: texts.location,
    NSPhotoLibraryUsageDescription: texts.photos,
  };
}

function readNativeLocales() {
  const locales = fs.readdirSync(PERMISSION_TEXT_DIRECTORY).map((fileName) => path.basename(fileName, '.json'));
  return Object.fromEntries(locales.map((locale) => [locale, { ios: readUsageDescriptions(locale) }]));
}

/** The plugin only registers the reversed iOS client id as a URL scheme, and throws without one. */
function getGoogleSignInPlugins() {
  if (!googleIosClientId) return [];
  const iosUrlScheme = googleIosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

module.exports = {
  name: 'Bahari',
  slug: 'bahari',
  scheme: 'bahari',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  locales: readNativeLocales(),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...readUsageDescriptions('en'),
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // The offline cache holds check-in credentials, which must not be restored to another device.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    // Added by Expo's template or by a library manifest, and unused.
    // WRITE_EXTERNAL_STORAGE stays, because expo-image-picker's camera requires it below Android 10.
    blockedPermissions: ['android.permission.READ_EXTERNAL_STORAGE', 'android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    'expo-apple-authentication',
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    // The app sets `direction` on its root view, so native mirroring by device language stays off.
    ['expo-localization', { supportedLocales: LOCALES, supportsRTL: false }],
    [
      'expo-location',
      { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false, motionUsagePermission: false },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'default' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F7FAFC',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0E1622' },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    ...getGoogleSignInPlugins(),
  ],
  extra: { hasGoogleMapsApiKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) } },
};
