/** Packages that publish untranspiled code, in addition to those that jest-expo lists. */
const TRANSPILED_PACKAGES = ['nativewind', '@shopify/flash-list'];

function createProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/test'],
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${TRANSPILED_PACKAGES.join('|')}|`),
    ),
    setupFiles: ['<rootDir>/test/module-mocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/fail-on-console-error.ts'],
    clearMocks: true,
  };
}

module.exports = {
  // With an empty transform cache, the first test of a file also compiles the routes.
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a 2-core machine.
  maxWorkers: '100%',
  projects: [
    createProject('ios', ['**/__tests__/*.test.{ts,tsx}', '!**/*.android.test.ts']),
    // Android repeats only the tests whose result can depend on the platform.
    createProject('android', [
      '**/__tests__/{screens,native-adapters,native-notifications,native-sharing,*.android}.test.ts',
    ]),
  ],
};
