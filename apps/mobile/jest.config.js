const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify/flash-list',
  'standard-navigation',
  'fast-check',
  'pure-rand',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['<rootDir>/src/**/*.test.ts?(x)', '<rootDir>/test/screens/**/*.test.tsx'],
    testPathIgnorePatterns: [String.raw`\.${platform === 'ios' ? 'android' : 'ios'}\.test\.`],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
