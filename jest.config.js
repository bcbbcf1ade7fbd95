const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [nodeModulesPattern, ...otherPatterns] = transformIgnorePatterns;
const ES_MODULE_PACKAGES = 'immer|@reduxjs/toolkit|react-redux|@shopify/flash-list';

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/{app,adapters}/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpNativeMocks.ts'],
    transformIgnorePatterns: [
      nodeModulesPattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    { displayName: 'unit', testMatch: ['<rootDir>/tests/unit/**/*.test.ts'] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
