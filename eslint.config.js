const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

const APP_FILES = ['index.js', 'App.jsx', 'src/**/*.{js,jsx}'];
const JEST_FILES = ['**/__tests__/**', 'dev/jest/**'];

// A directory of src/ imports only from its own layer and the layers below it.
const LAYERS = [
  ['navigation'],
  ['features'],
  ['components', 'contexts', 'hooks'],
  ['services', 'stores'],
  ['config', 'locales', 'styles', 'utils'],
];
const FEATURE_LAYERS = [
  ['home'],
  ['properties', 'accessCodes', 'notifications'],
  ['visits'],
  ['assignments'],
];

const INTL_APIS_MISSING_IN_HERMES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

function createLayerZones(parentDirectory, layers) {
  const getPath = (name) => `${parentDirectory}/${name}`;
  return layers.slice(1).map((layer, upperLayerIndex) => ({
    target: layer.map(getPath),
    from: layers
      .slice(0, upperLayerIndex + 1)
      .flat()
      .map(getPath),
    message: `Imports run one way: ${layers.map((names) => names.join(', ')).join(' → ')}.`,
  }));
}

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'android', 'build', 'ios', 'server', '**/*.d.ts']),
  expoConfig,
  prettierConfig,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: './**', group: 'sibling', position: 'after' }],
          distinctGroup: false,
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'prefer-const': 'error',
    },
  },
  {
    files: APP_FILES,
    ignores: JEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...createLayerZones('src', LAYERS),
            ...createLayerZones('src/features', FEATURE_LAYERS),
            {
              target: 'src/features/*/screens/**',
              from: 'src/services',
              message: 'A screen calls a hook, and the hook calls the service.',
            },
            {
              target: '.',
              from: ['dev', 'e2e'],
              message: 'A release builds without dev/ and e2e/.',
            },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        ...['@expo-google-fonts/inter', 'date-fns', 'date-fns/locale', 'lodash'].map((name) => ({
          name,
          message: 'Metro bundles the whole package. Import a subpath, such as lodash/groupBy.',
        })),
      ],
      // Node and Chromium implement these APIs, so no test would detect their use.
      'no-restricted-properties': [
        'error',
        ...INTL_APIS_MISSING_IN_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
        ...['formatRange', 'formatRangeToParts'].map((property) => ({
          property,
          message: 'Hermes does not implement it.',
        })),
        { property: 'formatToParts', message: 'Hermes on iOS does not implement it for numbers.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(notation|compactDisplay|signDisplay)$/]',
          message: 'Hermes on iOS does not implement this Intl.NumberFormat option.',
        },
        {
          selector: 'Property[key.name="timeStyle"]',
          message: 'Hermes on iOS ignores hourCycle with it. Use hour and minute.',
        },
      ],
    },
  },
  {
    files: ['*.config.js', 'benchmarks/**', 'dev/**', 'e2e/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: JEST_FILES,
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
