const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Tests reach the test server through the http adapter, which only the Node build has.
    '^axios$': require.resolve('axios'),
  },
  modulePathIgnorePatterns: ['<rootDir>/build', '<rootDir>/server'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/tests/support/setupUnitTests.ts'],
};

/** Tests under tests/ use the real server, which globalSetup starts. */
function createIntegrationProject(platform, testDirectory) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/${testDirectory}/**/*.test.{ts,tsx}`],
    setupFilesAfterEnv: [
      ...sharedConfig.setupFilesAfterEnv,
      '<rootDir>/tests/support/setupIntegrationTests.ts',
    ],
    globalSetup: '<rootDir>/tests/support/globalSetup.ts',
    globalTeardown: '<rootDir>/tests/support/globalTeardown.ts',
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/{src,dev,scripts,plugins}/**/*.test.{ts,tsx}'],
    },
    createIntegrationProject('ios', 'tests'),
    createIntegrationProject('android', 'tests/acceptance'),
  ],
};
