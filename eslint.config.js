import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const CONFIGURATION_FILES = ['**/*.js', '**/*.config.ts'];

const developmentImports = {
  regex: '^@inbox/(dev-server|preview|scripts|simulator)|(^|/)(dev|test)/',
  message: 'Production code must not import development or test code.',
};
const browserImports = {
  regex: '^(react-native-web|react-dom)',
  message: 'The phone app must not import browser packages. Inject the implementation from dev/preview.',
};
const applicationImports = {
  regex: '^@inbox/(mobile|server|web)',
  message: 'Applications share code only through packages/.',
};

function restrictImports(files, patterns) {
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [developmentImports, applicationImports, ...patterns] }] },
  };
}

function restrictMobileLayer(layer, forbiddenLayers) {
  return restrictImports(`apps/mobile/src/${layer}/**`, [
    browserImports,
    {
      regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})(/|$)`,
      message: `src/${layer} must not import from: ${forbiddenLayers.join(', ')}.`,
    },
  ]);
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'screenshots', 'apps/mobile/{ios,android}', '**/expo-env.d.ts']),

  javascript.configs.recommended,
  typescript.configs.strictTypeChecked,
  typescript.configs.stylisticTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    linterOptions: { noInlineConfig: true },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // RTK Query uses `void` as the type argument of an endpoint that takes no parameter.
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ['apps/{mobile,web}/**', 'dev/{preview,simulator}/**'],
    plugins: { 'react-hooks': reactHooks },
    ignores: TEST_FILES,
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },

  restrictImports('{apps,packages}/**', []),
  restrictImports('apps/mobile/**', [browserImports]),
  restrictMobileLayer('features', ['app']),
  restrictMobileLayer('store', ['app', 'features', 'ui']),
  restrictMobileLayer('ui', ['app', 'features', 'store', 'api']),
  restrictMobileLayer('api', ['app', 'features', 'store', 'ui']),
  restrictMobileLayer('device', ['app', 'features', 'store', 'ui', 'api']),
  restrictMobileLayer('i18n', ['app', 'features', 'store', 'ui', 'api']),
  {
    files: ['apps/mobile/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage', 'sessionStorage'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name="requestMediaLibraryPermissionsAsync"]',
          message: 'The app must not request gallery access. Use the system picker.',
        },
        {
          selector: 'BinaryExpression[left.object.name="Platform"][right.value="web"]',
          message: 'The phone app has no browser branch. Inject the implementation from dev/preview.',
        },
      ],
    },
  },
  {
    // expo-image-picker has no replacement for `videoExportPreset`, which compresses videos on iOS.
    files: ['apps/mobile/src/device/media/native-picker.ts'],
    rules: { '@typescript-eslint/no-deprecated': 'off' },
  },

  {
    files: [...TEST_FILES, ...CONFIGURATION_FILES],
    extends: [typescript.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    // Jest and Babel load these files as CommonJS, and `jest.mock` factories cannot use `import`.
    files: ['apps/mobile/*.js', 'apps/mobile/test/**', 'dev/preview/*.js'],
    languageOptions: { globals: { module: 'writable', require: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
