module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/tests/release/*.test.ts'],
  // An export with an empty Metro cache takes minutes.
  testTimeout: 900_000,
};
