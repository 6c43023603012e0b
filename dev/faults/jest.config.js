// Separate from the root configuration, so that a plain `jest` does not start this long run.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/dev/faults'],
  testEnvironment: '<rootDir>/dev/faults/stackEnvironment.mjs',
  transform: { '\\.m?js$': 'babel-jest' },
  transformIgnorePatterns: ['/node_modules/', 'stackEnvironment'],
  testTimeout: 15 * 60 * 1000,
};
