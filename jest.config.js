const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Dates then use the zone of the fake clock.
process.env.TZ = 'Asia/Tokyo';

const [nodeModulesPattern, ...otherPatterns] = transformIgnorePatterns;
const ES_MODULE_PACKAGES = 'immer|@reduxjs/toolkit|react-redux|@shopify/flash-list';
const FAIL_ON_SIDE_EFFECTS = '<rootDir>/tests/support/failOnSideEffects.ts';

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/{app,adapters}/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpNativeMocks.ts', FAIL_ON_SIDE_EFFECTS],
    transformIgnorePatterns: [
      nodeModulesPattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/tests/unit/**/*.test.ts'],
      setupFilesAfterEnv: [FAIL_ON_SIDE_EFFECTS],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
