// These packages are published as untranspiled ES modules.
const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@expo',
  'expo',
  'standard-navigation',
  'victory',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.js'],
    transformIgnorePatterns: [`/node_modules/(?!${transformedPackages.join('|')})`],
  };
}

module.exports = { projects: [createProject('ios'), createProject('android')], testTimeout: 120_000 };
