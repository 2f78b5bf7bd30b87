const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The app's layers, highest first. A layer imports only its own row and the rows below. */
const layers = [
  ['app'],
  ['components'],
  ['startup'],
  ['stores'],
  ['auth', 'intake', 'sync', 'cache', 'scanner'],
  ['api', 'db'],
  ['device'],
  ['theme', 'i18n'],
  ['lib'],
  ['shared'],
].map((names) => names.map((name) => `./src/${name}`));

const importZones = [
  ...layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1).flat(),
    message: 'Imports go one way: see docs/architecture.md.',
  })),
  {
    target: ['./src', './server', './index.ts', './app.config.ts', './plugins'],
    from: ['./dev', './test', './bench'],
    message: 'Production code must work with dev/, test/ and bench/ deleted.',
  },
  { target: './src', from: './server', message: 'The app reaches the server only through HTTP.' },
  {
    target: './server',
    from: './src',
    except: ['./shared', './lib'],
    message: 'The server imports only the pure code of src/shared and src/lib.',
  },
  {
    target: layers.flat().filter((directory) => directory !== './src/device'),
    from: './src/device/adapters',
    message: 'Only an entry point imports a device adapter.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement it.';
const missingInHermes = {
  globals: ['Buffer', 'crypto', 'document', 'localStorage'],
  properties: [
    { property: 'toSorted' },
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
    { object: 'Array', property: 'fromAsync' },
    ...[
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'RelativeTimeFormat',
      'Segmenter',
    ].map((property) => ({ object: 'Intl', property })),
  ],
};

const testFiles = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'screenshots']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      curly: ['error', 'multi-line'],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'date-fns', message: 'Import the subpath of each function.' },
            { name: 'date-fns/locale', message: 'Import the subpath of each locale.' },
            { name: '@expo/vector-icons', message: 'Import @expo/vector-icons/Ionicons.' },
            { name: '@expo-google-fonts/inter', message: 'Import the subpath of each weight.' },
            {
              name: '@expo-google-fonts/jetbrains-mono',
              message: 'Import the subpath of each weight.',
            },
            { name: 'react-native', importNames: ['Alert'], message: "Use the app's dialog." },
          ],
          patterns: [
            { group: ['@react-navigation/*'], message: 'expo-router bundles its own copy.' },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['*.ts', '{src,server,dev,plugins}/**/*.{ts,tsx}'],
    ignores: testFiles,
    languageOptions: { parserOptions: { project: './tsconfig.source.json' } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      // A logged value could be personal data, and device logs are not encrypted.
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Hand a stand-in in from a dev entry point.' },
        ...missingInHermes.globals.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...missingInHermes.properties.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
    },
  },
]);
