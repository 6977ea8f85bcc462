const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');

const APP_LAYERS = [['app'], ['components'], ['hooks'], ['state', 'contexts'], ['services']];
const APP_DIRECTORIES = APP_LAYERS.flat();
const SHARED_DIRECTORIES = ['domain', 'constants', 'translation'];

// Each zone forbids the `target` directories to import from the `from` directories.
const importZones = [
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1).flat(),
  })),
  { target: [...SHARED_DIRECTORIES, 'functions'], from: APP_DIRECTORIES },
  { target: [...SHARED_DIRECTORIES, ...APP_DIRECTORIES], from: ['functions'] },
  { target: ['domain'], from: ['constants', 'translation'] },
  {
    target: [
      ...SHARED_DIRECTORIES,
      ...APP_DIRECTORIES,
      'functions',
      'scripts',
      'index.ts',
      'startApp.tsx',
      'nativeAdapters.ts',
    ],
    from: ['dev', 'test'],
  },
];

module.exports = defineConfig([
  globalIgnores(['build', 'android', 'ios', '**/.expo', '**/expo-env.d.ts']),
  expoConfig,
  {
    plugins: { 'import-sort': importSort },
    rules: {
      'import-sort/imports': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      // tsc checks these, and understands type-only exports.
      'import/no-named-as-default-member': 'off',
      'import/namespace': 'off',
      // Playwright requires an object pattern as a fixture's first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['{app,components,hooks,state,contexts,domain,translation}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(firebase|@react-native-async-storage)',
              message: 'Use a module in services/.',
            },
          ],
        },
      ],
    },
  },
]);
