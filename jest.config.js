const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Packages that ship ES modules or assets, which Jest must transform.
const TRANSFORMED_PACKAGES = ['@mdi/font', '@shopify/flash-list'];

function createPhoneProject(platform) {
  const [nodeModulesPattern, ...otherPatterns] = transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.js?(x)'],
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/dev/(contract|faults|simulation)/'],
    modulePathIgnorePatterns: ['<rootDir>/server/.venv/'],
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    transformIgnorePatterns: [
      nodeModulesPattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  testTimeout: 30_000,
  projects: [
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      displayName: 'contract',
      testEnvironment: 'node',
      roots: ['<rootDir>/dev/contract'],
      globalSetup: '<rootDir>/dev/contract/globalSetup.mjs',
      globalTeardown: '<rootDir>/dev/contract/globalTeardown.mjs',
      transform: { '\\.m?js$': 'babel-jest' },
    },
    { displayName: 'simulation', testEnvironment: 'node', roots: ['<rootDir>/dev/simulation'] },
  ],
};
