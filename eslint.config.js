const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const devImports = { group: ['**/dev/**'], message: 'Production code must not import from dev/.' };
const screenImports = { group: ['**/screens/**'], message: 'Services and stores must not import screens.' };
const testFiles = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'server/', 'test-results/', 'src/services/api/schema.d.ts'] },
  expoConfig,
  // Expo's TypeScript rules do not match the .mts scripts.
  ...expoConfig
    .filter(({ files }) => files?.includes('**/*.ts'))
    .map((config) => ({ ...config, files: ['**/*.mts'] })),
  { files: ['**/*.{ts,tsx,mts}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['index.ts', 'src/**'],
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns: [devImports] }] },
  },
  {
    files: ['src/services/**', 'src/store/**'],
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns: [devImports, screenImports] }] },
  },
]);
