// docs/phones.md describes the settings that this reads.
const { version } = require('./package.json');

const NAME = 'Drop Childcare';
const ACCENT = '#9b59b6';
const CAMERA_TEXT = 'The camera scans check-in codes, and takes the photos that you choose to add.';

const isStoreBuild = process.env.APP_VARIANT === 'store';
const apiUrl = process.env.EXPO_PUBLIC_API_URL || 'http://127.0.0.1:3000';
const appId = process.env.APP_ID || 'com.example.dropcare';
const buildNumber = process.env.APP_BUILD_NUMBER || '1';
const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

if (isStoreBuild && !apiUrl.startsWith('https://')) {
  throw new Error('A store build needs EXPO_PUBLIC_API_URL to be the server’s https:// address.');
}
if (isStoreBuild && !process.env.APP_ID) {
  throw new Error('A store build needs APP_ID, such as com.yourcompany.dropcare.');
}
if (!/^[1-9]\d*$/.test(buildNumber)) throw new Error('APP_BUILD_NUMBER must be a whole number.');

// A development build installs beside the store's.
const identifier = isStoreBuild ? appId : `${appId}.dev`;

module.exports = {
  name: isStoreBuild ? NAME : `${NAME} Dev`,
  slug: 'dropcare',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  primaryColor: ACCENT,
  ios: {
    bundleIdentifier: identifier,
    buildNumber,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: identifier,
    versionCode: Number(buildNumber),
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: ACCENT,
    },
    // The offline cache holds check-in codes, which must not travel to another phone.
    allowBackup: false,
    // Libraries and the template ask for these, and the app has no use for them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { name: NAME, output: 'single', favicon: './assets/favicon.png', themeColor: ACCENT },
  // `false` removes a permission that a plugin would otherwise ask for.
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: ACCENT },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your location is used to show licensed daycares near you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_TEXT, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'You pick photos for a child’s profile, a care update or a center’s page.',
        cameraPermission: CAMERA_TEXT,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: ACCENT }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
  ],
  // Set by the web build alone: on a phone it would become part of each asset's path.
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  extra: { apiUrl, hasAndroidMapsKey: Boolean(androidMapsKey) },
};
