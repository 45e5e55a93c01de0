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

const UI_DIRECTORIES = ['components', 'context', 'i18n', 'theme', 'domain'];

/** The other directories of src/ that each one may import. */
const ALLOWED_IMPORTS = {
  app: ['features', 'common'],
  features: ['common', 'hooks', 'sync', 'store', 'api', ...UI_DIRECTORIES],
  common: ['hooks', 'sync', 'store', 'api', ...UI_DIRECTORIES],
  hooks: ['sync', 'store', 'api', 'domain', 'context'],
  sync: ['store', 'api', 'domain'],
  store: ['api', 'domain'],
  api: [],
  domain: ['api/schemas.js', 'i18n/en/formats.js'],
  services: UI_DIRECTORIES,
  components: UI_DIRECTORIES,
  context: ['theme'],
  i18n: [],
  theme: [],
};

const LAYER_ZONES = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedPaths]) => ({
  target: `./src/${directory}`,
  from: './src',
  except: [...new Set([directory, ...allowedPaths])],
  message: `See ALLOWED_IMPORTS.${directory} in eslint.config.js.`,
}));

/** A feature may import only the features before it, so features form no cycle. */
const FEATURE_ORDER = [
  'auth',
  'subscription',
  'zone',
  'files',
  'contacts',
  'calendar',
  'alerts',
  'clock',
  'pay',
  'expenses',
  'payments',
  'forecast',
  'budget',
  'earnings',
  'import',
  'editor',
  'profile',
  'production',
  'shoots',
  'review',
  'home',
  'navigation',
];

const FEATURE_ZONES = FEATURE_ORDER.map((feature, index) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: FEATURE_ORDER.slice(0, index + 1),
  message: 'See FEATURE_ORDER in eslint.config.js.',
}));

/** A directory of src/domain may import only the directories before it. */
const DOMAIN_ORDER = [
  'account',
  'contacts',
  'pdf',
  'zone',
  'times',
  'pay',
  'shoots',
  'clock',
  'payments',
  'earnings',
  'planning',
  'review',
  'export',
  'upgrade',
  'import',
];

const DOMAIN_ZONES = DOMAIN_ORDER.slice(0, -1).map((directory, index) => ({
  target: `./src/domain/${directory}`,
  from: DOMAIN_ORDER.slice(index + 1).map((laterDirectory) => `./src/domain/${laterDirectory}`),
  message: 'See DOMAIN_ORDER in eslint.config.js.',
}));

const COMPONENT_TRANSLATION_SYNTAX = {
  selector:
    'FunctionDeclaration[id.name=/^(use)?[A-Z]/] MemberExpression[object.name=i18n][property.name=t]',
  message: 'Components and hooks translate with useTranslation.',
};

const COLOR_LITERAL_SYNTAX = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?[(]|hsla?[(])/i]',
  message: 'Define the color in src/theme and use its token.',
};

// Node and browsers have these, so only a phone would show the crash.
const HERMES_MESSAGE = 'Hermes does not implement it.';
const MISSING_HERMES_GLOBALS = ['Worker', 'SharedArrayBuffer', 'WebAssembly', 'crypto'];
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
];

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', '.cache/', 'test-results/']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'import/named': 'error',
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
    files: ['src/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...LAYER_ZONES, ...FEATURE_ZONES, ...DOMAIN_ZONES] },
      ],
      'no-restricted-globals': [
        'error',
        ...MISSING_HERMES_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      // User-facing text belongs in src/i18n.
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme/**'],
    rules: {
      'no-restricted-syntax': ['error', COLOR_LITERAL_SYNTAX, COMPONENT_TRANSLATION_SYNTAX],
    },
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
