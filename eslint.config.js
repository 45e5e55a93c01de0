const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const DEV_IMPORT_PATTERN = {
  group: ['**/dev/**'],
  message: 'Production code must not import dev/.',
};

const PLATFORM_IMPORT_PATTERN = {
  group: ['react', 'react-*', '@react-native*/**', 'expo', 'expo-*', '@expo/**'],
  message: 'src/domain must not import React, React Native or Expo modules.',
};

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', '.cache/', 'test-results/']),
  expoConfig,
  {
    rules: {
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['index.js', 'src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORT_PATTERN] }] },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORT_PATTERN, PLATFORM_IMPORT_PATTERN] },
      ],
    },
  },
  { ignores: ['src/**'], languageOptions: { globals: globals.node } },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
]);
