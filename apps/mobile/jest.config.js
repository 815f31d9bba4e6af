// Components and device ports run on both presets. Other logic is the same on both, and runs once.
const TEST_PATTERNS_BY_PLATFORM = {
  ios: ['**/*.test.{ts,tsx}'],
  android: ['**/*.test.tsx', '**/ports/**/*.test.ts'],
};

// Packages that publish untranspiled code, by name prefix.
const TRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'standard-navigation',
];

module.exports = {
  testTimeout: 60_000,
  projects: Object.entries(TEST_PATTERNS_BY_PLATFORM).map(([platform, testMatch]) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
    setupFiles: ['<rootDir>/src/testing/mockNativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/resetState.ts'],
  })),
};
