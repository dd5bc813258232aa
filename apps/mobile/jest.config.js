/** Packages that ship untranspiled source or ES modules. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'ofetch',
  'rettime',
  'until-async',
  '@open-draft',
  'immer',
  'react-redux',
  '@reduxjs',
];

const PLATFORM_TESTS = ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/device/**/*.test.ts'];
const PLATFORM_INDEPENDENT_TESTS = ['<rootDir>/src/**/*.test.ts'];

function createProject(platform, testMatch) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!.*node_modules/)(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    clearMocks: true,
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('ios', [...PLATFORM_TESTS, ...PLATFORM_INDEPENDENT_TESTS]),
    createProject('android', PLATFORM_TESTS),
  ],
};
