import type { ExpoConfig } from 'expo/config';

import { validateBuildSettings } from './plugins/validateBuildSettings.ts';

/** Google's sample app id, which serves test ads only. The ads SDK crashes at start without an id. */
const TEST_ADMOB_APP_ID = 'ca-app-pub-3940256099942544~3347511713';

const ADMOB_APP_ID = process.env.ADMOB_APP_ID || TEST_ADMOB_APP_ID;

/** Google's consent SDK fails if minification removes these classes. */
const CONSENT_SDK_KEEP_RULE = '-keep class com.google.android.gms.internal.consent_sdk.** { *; }';

/** Added by Expo's template or by a library. The app's own are in the manifest of `modules/car-dock`. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.CAMERA',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.WRITE_SETTINGS',
];

const SMS_PERMISSIONS = ['android.permission.RECEIVE_SMS', 'android.permission.SEND_SMS'];

function isSmsAutoReplyEnabled(): boolean {
  const value = process.env.SMS_AUTO_REPLY_ENABLED || 'true';
  if (value !== 'true' && value !== 'false') {
    throw new Error(`SMS_AUTO_REPLY_ENABLED must be "true" or "false", received "${value}"`);
  }
  return value === 'true';
}

validateBuildSettings(process.env);

const config: ExpoConfig = {
  name: 'Car Dock',
  slug: 'car-dock-launcher',
  version: '1.0.0',
  platforms: ['android'],
  android: {
    package: 'app.cardock.launcher',
    adaptiveIcon: {
      backgroundColor: '#0B4FC2',
      foregroundImage: './assets/icon.png',
      monochromeImage: './assets/icon.png',
    },
    allowBackup: false,
    blockedPermissions: [...UNUSED_PERMISSIONS, ...(isSmsAutoReplyEnabled() ? [] : SMS_PERMISSIONS)],
    intentFilters: [{ action: 'MAIN', category: ['HOME', 'DEFAULT'] }],
  },
  plugins: [
    ['expo-build-properties', { android: { minSdkVersion: 26, extraProguardRules: CONSENT_SDK_KEEP_RULE } }],
    ['expo-localization', { supportedLocales: ['en', 'de'], supportsRTL: false }],
    'expo-speech-recognition',
    // Transparent, so that the theme's background shows behind it, with light icons on the black start window.
    ['expo-navigation-bar', { enforceContrast: false, style: 'light' }],
    [
      'react-native-google-mobile-ads',
      // The plugin prints a warning without `iosAppId`, even in an Android-only project.
      { androidAppId: ADMOB_APP_ID, iosAppId: TEST_ADMOB_APP_ID, delayAppMeasurementInit: true },
    ],
    './plugins/withBlackWindowBackground.ts',
    './plugins/withoutDeviceTransfer.ts',
    './plugins/withSensorOrientation.ts',
    './plugins/withNavigationConfigChange.ts',
    './plugins/withReleaseBuildProperties.ts',
    // Uploads the source map, and fails a release build that has no token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default config;
