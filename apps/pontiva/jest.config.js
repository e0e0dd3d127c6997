const screensOn = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/native-modules.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
});

module.exports = { testTimeout: 120_000, projects: [screensOn('ios'), screensOn('android')] };
