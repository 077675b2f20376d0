const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** The folders of `src`, top to bottom. Each imports only from its own row and the rows below. */
const layers = [
  ['app'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['sync', 'documents', 'transfer'],
  ['db', 'i18n'],
  ['lib'],
  ['device'],
  ['contract', 'constants'],
];
const inSrc = (folder) => `./src/${folder}`;
const zones = [
  ...layers.slice(1).map((row, index) => ({
    target: row.map(inSrc),
    from: layers
      .slice(0, index + 1)
      .flat()
      .map(inSrc),
  })),
  {
    target: layers
      .flat()
      .filter((folder) => folder !== 'device')
      .map(inSrc),
    from: './src/device',
    message: 'Only entry points import the device; use useServices().',
  },
  { target: './server', from: './src', except: ['./contract'] },
  { target: ['./src', './server', './index.ts'], from: ['./dev', './test', './bench'] },
];

const notOnHermes = 'Hermes, the JavaScript engine on phones, lacks this.';
const missingOnHermes = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];
const iteratorHelper =
  'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/]' +
  ' > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]';

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'android/', 'ios/', 'test-results/'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // TypeScript checks these, and they parse every imported library.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{src,server,dev,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  // Expo inlines variables only into the app.
  { files: ['{server,bench}/**'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...missingOnHermes.map((api) => ({ ...api, message: notOnHermes })),
      ],
      // Syntax that React Compiler cannot compile leaves the whole component without memoization.
      'react-hooks/todo': 'error',
      'no-restricted-globals': ['error', { name: 'crypto', message: notOnHermes }],
      'no-restricted-syntax': ['error', { selector: iteratorHelper, message: notOnHermes }],
    },
  },
  {
    files: ['src/{contract,lib,db,sync,documents,transfer}/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo)($|[-/])',
              allowTypeImports: true,
              message: 'This folder runs in plain Node.',
            },
          ],
        },
      ],
    },
  },
]);
