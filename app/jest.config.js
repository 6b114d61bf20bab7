process.env.TZ = 'UTC';

/** Prefixes of the packages that ship untranspiled source or only ES modules. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@lucide',
  '@notifee',
  '@sentry',
  '@shopify/flash-list',
  'd3-',
  'internmap',
];

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/../test/app/mock-native-modules.js'],
    transform: {
      '\\.mjs$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform } }],
      '\\.lottie$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      // The source that Metro bundles. The worklets plugin cannot recognise the gesture callbacks of the CommonJS build.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  // With an empty cache, the first test of a file also transforms the modules that it loads lazily.
  testTimeout: 300_000,
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.{ts,tsx}']),
    // Only components and adapters can differ by platform.
    createProject('android', ['<rootDir>/**/*.test.tsx', '<rootDir>/platform/native/*.test.ts']),
  ],
};
