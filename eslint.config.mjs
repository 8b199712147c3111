import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const source = ['{src,web,domain,artwork,functions/src}/**/*.{ts,tsx}'];

const browserOnly = [
  ...['window', 'document', 'location', 'history', 'navigator', 'localStorage', 'sessionStorage'],
  ...['indexedDB', 'crypto', 'structuredClone', 'TextDecoder', 'ReadableStream', 'Blob', 'URL'],
];
const message = 'Missing or incomplete on iOS and Android.';

export default defineConfig(
  globalIgnores(['android', 'ios', 'dist', '.cache', 'test-results', '**/lib']),
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: source,
    extends: [ts.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-imports': [
        'error',
        { name: 'lodash', message: 'Metro does not tree-shake: import lodash/<function>.' },
        { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
      ],
    },
  },
  { files: ['{src,web}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['{src,domain,artwork}/**/*.{ts,tsx}'],
    ignores: [
      'src/services/web/**',
      // These check the platform or the feature first.
      'src/**/{Recovery,PhoneFormatPanel}.tsx',
      'src/**/{useLeaveGuard,useShortcuts}.ts',
      // Only the server reads a spreadsheet's numbers.
      'domain/spreadsheets/numbers.ts',
    ],
    rules: {
      'no-restricted-globals': ['error', ...browserOnly.map(name => ({ name, message }))],
      'no-restricted-properties': [
        'error',
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message,
        },
        { object: 'AbortSignal', message },
        ...['formatToParts', 'formatRange', 'throwIfAborted'].map(property => ({
          property,
          message,
        })),
      ],
    },
  },
  {
    files: ['{test,bench}/**'],
    languageOptions: { globals: globals.jest },
    rules: {
      'no-empty-pattern': 'off',
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
