const PLATFORMS = ['ios', 'android'];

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
  projects: PLATFORMS.map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
    setupFiles: ['<rootDir>/src/testing/mockNativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/resetState.ts'],
  })),
};
