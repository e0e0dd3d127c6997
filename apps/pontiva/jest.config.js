const screensOn = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/native-modules.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
});

module.exports = {
  testTimeout: 120_000,
  globalSetup: '<rootDir>/test/phone/start-server.js',
  globalTeardown: '<rootDir>/test/phone/stop-server.js',
  projects: [screensOn('ios'), screensOn('android')],
};
