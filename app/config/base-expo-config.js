const path = require('node:path');

/** Relative to the project root, so that it is valid from both `app/` and `dev/`. */
const ASSET_DIRECTORY = '../app/assets';
const APPLICATION_ID = 'app.ironweek';
const DARK_PAGE_COLOR = '#0A0E13';
const LIGHT_PAGE_COLOR = '#F8FAFC';

const notifeeDirectory = path.dirname(require.resolve('@notifee/react-native/package.json'));

/**
 * The configuration that store builds and the development build share.
 * @type {import('expo/config').ExpoConfig}
 */
const baseExpoConfig = {
  name: 'Ironweek',
  slug: 'ironweek',
  version: require('../package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${ASSET_DIRECTORY}/icon.png`,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // The share sheet's "Save Image" action requires this key.
      NSPhotoLibraryAddUsageDescription: 'Ironweek saves the workout pictures that you choose to keep.',
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${ASSET_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${ASSET_DIRECTORY}/monochrome-icon.png`,
      backgroundColor: DARK_PAGE_COLOR,
    },
    permissions: ['android.permission.POST_NOTIFICATIONS', 'android.permission.SCHEDULE_EXACT_ALARM'],
    // Added by the project template or by a library, for features that the app does not use.
    blockedPermissions: [
      'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
      'android.permission.USE_FULL_SCREEN_INTENT',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.READ_MEDIA_IMAGES',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: `${ASSET_DIRECTORY}/splash-light.png`,
        imageWidth: 160,
        backgroundColor: LIGHT_PAGE_COLOR,
        dark: { image: `${ASSET_DIRECTORY}/splash-dark.png`, backgroundColor: DARK_PAGE_COLOR },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Ironweek uses the camera to estimate what is on your plate and to take photos for posts.',
        photosPermission: 'Ironweek uses the photos you pick for plate scans, posts and your profile picture.',
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Ironweek uses Face ID to unlock your training log.' }],
    // Excludes the tokens from Android's device-to-device transfer, which ignores `allowBackup`.
    'expo-secure-store',
    // The texts are English, so a right-to-left phone must not mirror the number pad, charts and scrubber.
    ['expo-localization', { supportsRTL: false }],
    ['expo-build-properties', { android: { extraMavenRepos: [path.join(notifeeDirectory, 'android/libs')] } }],
    [require.resolve('./with-async-storage-size'), { sizeMb: 256 }],
    [require.resolve('./with-notification-icon'), { image: `${ASSET_DIRECTORY}/notification-icon.png` }],
  ],
};

module.exports = { baseExpoConfig };
