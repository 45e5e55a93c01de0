function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: ['<rootDir>/tests/**/*.test.js'],
    testPathIgnorePatterns: ['<rootDir>/tests/integration/'],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/setup.js',
      '<rootDir>/tests/support/failOnConsole.js',
    ],
  };
}

module.exports = {
  // With a cold cache, the first test that renders the app also transforms every route.
  testTimeout: 300_000,
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      displayName: 'integration',
      testEnvironment: 'node',
      roots: ['<rootDir>/src', '<rootDir>/tests'],
      testMatch: ['<rootDir>/tests/integration/**/*.test.js'],
    },
  ],
};
