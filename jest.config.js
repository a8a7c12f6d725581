const androidPreset = require('jest-expo/android/jest-preset');

/** Name prefixes of the packages that ship untranspiled source or ES modules only. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@lingui',
  '@sentry',
  '@messageformat',
  '@formatjs',
  'ark',
  '@ark',
  'd3-',
  'fast-check',
  'pure-rand',
  'image-dimensions',
  'internmap',
  'lucide-react-native',
  'nanoid',
  'p-limit',
  'yocto-queue',
  'reanimated-color-picker',
];

const appProject = {
  displayName: 'app',
  preset: 'jest-expo/android',
  testMatch: ['<rootDir>/{src,dev,tests/acceptance,tests/integration}/**/*.test.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setUpJest.ts'],
  transform: { '\\.mjs$': androidPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGE_PREFIXES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  restoreMocks: true,
};

const androidProject = {
  displayName: 'android',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{tests/android,plugins}/**/*.test.ts'],
};

module.exports = { projects: [appProject, androidProject], testTimeout: 60_000 };
