const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{js,jsx}', 'jest.setup.js'];

/** A directory imports only from itself and the directories after it. */
const LAYERS = ['app', 'screens', 'components', 'hooks', 'context', 'state', 'services', 'domain'];
const SHARED_DIRECTORIES = ['config', 'localization', 'styles', 'utils'];
const TOOLING_DIRECTORIES = ['bench', 'dev', 'e2e', 'scripts'];

const layerZones = LAYERS.slice(1).map((directory, index) => ({
  target: directory,
  from: LAYERS.slice(0, index + 1),
}));

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/.venv', '**/dist', 'playwright-report', 'test-results', 'types']),
  expoConfig,
  { rules: { eqeqeq: 'error', 'no-unused-vars': 'error', 'prefer-const': 'error' } },
  {
    files: [
      'index.js',
      ...[...LAYERS, ...SHARED_DIRECTORIES].map((name) => `${name}/**/*.{js,jsx}`),
    ],
    ignores: TEST_FILES,
    rules: {
      'no-console': ['error', { allow: ['error'] }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['domain', 'services', 'state'], from: ['localization', 'styles'] },
            { target: '.', from: TOOLING_DIRECTORIES },
          ],
        },
      ],
    },
  },
  {
    files: ['domain/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@*', 'axios'] }],
    },
  },
  {
    files: ['*.config.js', '**/*.mjs', ...TOOLING_DIRECTORIES.map((name) => `${name}/**/*.js`)],
    languageOptions: { globals: globals.node },
  },
  {
    files: [...TEST_FILES, 'dev/{contract,faults,screenTesting,simulation,testing}/**/*.{js,jsx}'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
