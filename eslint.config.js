const js = require('@eslint/js');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer may import those after it, and none before it.
const LAYERS = [
  'src/navigation',
  'src/screens',
  'src/components',
  'src/redux',
  'src/sync',
  'src/db',
  'core',
];
const BELOW_THE_SCREEN = LAYERS.slice(LAYERS.indexOf('src/redux'));

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
  { target: BELOW_THE_SCREEN, from: ['src/theme', 'src/i18n', 'src/services'] },
  { target: ['src/theme', 'src/i18n'], from: LAYERS.slice(0, -1) },
  {
    target: [...LAYERS, 'App.js'],
    from: 'src/services',
    except: ['context.js'],
    message: 'Only an entry imports an adapter.',
  },
  { target: ['src', 'core'], from: 'server' },
  { target: 'server', from: 'src' },
  {
    target: ['src', 'core', 'server', 'App.js', 'index.js'],
    from: 'dev',
    message: 'Nothing from dev/ ships.',
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'test-results'] },
  js.configs.recommended,
  expo,
  {
    languageOptions: { globals: globals.node },
    rules: {
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
      ],
    },
  },
  {
    files: ['core/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|node:)' }] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
    },
  },
  {
    files: ['**/*.test.js', 'dev/testing/**'],
    languageOptions: { globals: globals.jest },
    rules: { 'import/no-restricted-paths': 'off' },
  },
  // Playwright's fixtures are functions that take an empty pattern and call `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
]);
