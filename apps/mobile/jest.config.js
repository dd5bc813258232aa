/** Packages that ship untranspiled source or ES modules. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  'ofetch',
  'rettime',
  'until-async',
  '@open-draft',
  'immer',
  'react-redux',
  '@reduxjs',
];

/** The files of those packages that are already CommonJS. */
const PRECOMPILED_FILE_PATTERNS = ['/lib/commonjs/.*\\.js$', '/Libraries/Renderer/implementations/'];

const PLATFORM_TESTS = ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/device/**/*.test.ts'];
const PLATFORM_INDEPENDENT_TESTS = ['<rootDir>/src/**/*.test.ts'];

function createProject(platform, testMatch) {
  // With `engine`, Babel applies the same transforms as for a phone. The preset's default also converts classes to ES5.
  const babelTransform = ['babel-jest', { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!.*node_modules/)(?!${TRANSFORMED_PACKAGES.join('|')})`,
      ...PRECOMPILED_FILE_PATTERNS,
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    clearMocks: true,
    // Timers then fire only while `waitFor` advances them inside `act`. msw and React need the three exceptions.
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
    // Reading a global is slow in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'String'],
  };
}

module.exports = {
  // The default leaves one core unused, which is half of a two-core machine.
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    createProject('ios', [...PLATFORM_TESTS, ...PLATFORM_INDEPENDENT_TESTS]),
    createProject('android', PLATFORM_TESTS),
  ],
};
