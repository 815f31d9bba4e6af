const PLATFORMS = ['ios', 'android'];

module.exports = {
  testTimeout: 30_000,
  projects: PLATFORMS.map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
  })),
};
