const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const tseslint = require('typescript-eslint');

const testFiles = ['**/*.test.{ts,tsx}', 'e2e/**', 'dev/screenshots/**', 'playwright.config.ts'];

// Only src/services/native may import these, so that a dev entry can replace them.
const injectedLibraries = [
  '@react-native-community/netinfo',
  'expo-calendar',
  'expo-camera',
  'expo-file-system',
  'expo-image-picker',
  'expo-location',
  'expo-notifications',
  'expo-secure-store',
  'expo-sharing',
  'expo-web-browser',
  'react-native-maps',
  'react-native-modal-datetime-picker',
];

const sharedLayers = ['components', 'hooks', 'i18n', 'services', 'theme', 'utils'].map(
  (name) => `./src/${name}`,
);

module.exports = defineConfig(
  { ignores: ['**/dist', '**/.expo', 'server', 'src/services/api/schema.d.ts'] },
  expoConfig,
  {
    rules: {
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling']],
        },
      ],
      // TypeScript checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/internal-regex': '^@(assets|dev)?/' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly', beforeEach: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: '.', from: './dev' },
            { target: sharedLayers, from: ['./src/features', './src/navigation'] },
            { target: './src/features', from: './src/navigation' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/services/native/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: injectedLibraries }] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/theme/**', ...testFiles],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from src/theme.',
        },
      ],
    },
  },
);
