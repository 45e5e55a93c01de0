// Only the adapters, notifications, sheets and back navigation branch on the platform. The production
// entry test opens every route on the real adapters.
const ANDROID_TEST_PATTERNS = [
  'services/**/*',
  'components/Sheet',
  'features/**/*.back',
  'features/alerts/{createPressHandler,onSetNotifications}',
  'productionEntry',
];

function createPlatformProject(platform, testPatterns) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: testPatterns.map((pattern) => `<rootDir>/tests/${pattern}.test.js`),
    testPathIgnorePatterns: ['<rootDir>/tests/integration/'],
    // The preset resolves uuid to its ES module build, which it does not transform.
    moduleNameMapper: { '^uuid$': require.resolve('uuid') },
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
    createPlatformProject('ios', ['**/*']),
    createPlatformProject('android', ANDROID_TEST_PATTERNS),
    {
      displayName: 'integration',
      testEnvironment: 'node',
      roots: ['<rootDir>/src', '<rootDir>/tests'],
      testMatch: ['<rootDir>/tests/integration/**/*.test.js'],
    },
  ],
};
