const ESM_PACKAGES = ['@fortawesome/react-native-fontawesome'];

function createProject(os) {
  const preset = require(`jest-expo/${os}/jest-preset`);
  return {
    displayName: os,
    preset: `jest-expo/${os}`,
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
    testMatch: ['**/*.test.ts?(x)'],
    testEnvironment: '<rootDir>/test/TimeZoneEnvironment.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: preset.transformIgnorePatterns.map(pattern =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first screen suite transforms React Native when the cache is cold.
  testTimeout: 120_000,
};
