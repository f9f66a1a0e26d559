import babelParser from '@babel/eslint-parser';
import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

/** Each layer may import only from the layers after it. */
const oneWay = (layers) =>
  layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1) }));

const inApp = (...folders) => folders.map((folder) => `./mobile/src/${folder}`);
const inModules = (...names) => names.map((name) => `./backend/src/modules/${name}`);

const IMPORT_DIRECTIONS = [
  { target: ['./rules', './backend', './mobile'], from: ['./dev', './test'] },
  { target: ['./rules', './backend'], from: './mobile' },
  { target: ['./rules', './mobile'], from: './backend' },

  ...oneWay(inApp('screens', 'components', 'stores', 'offline', 'lib', 'utils')),
  { target: inApp('screens', 'components'), from: inApp('offline') },
  { target: inApp('components/ui', 'theme', 'i18n'), from: inApp('stores', 'offline', 'lib') },

  ...oneWay(inModules('*/controllers/**', '*/services/**', '*/repositories/**')),
  { target: inModules('*/controllers/**'), from: inModules('*/repositories/**') },
  ...['payments', 'inspections', 'admin'].flatMap((upper) =>
    oneWay(inModules(`${upper}/services`, 'orders/services', 'accounts/services')),
  ),
];

export default [
  { ignores: ['**/dist/', '**/.expo/', 'reports/', 'lanetend-data/'] },
  js.configs.recommended,
  {
    plugins: { import: importPlugin },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-duplicates': 'error',
    },
  },
  {
    ignores: ['**/*.test.js', '**/*.config.js', 'mobile/test/**'],
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_DIRECTIONS }] },
  },
  { ignores: ['mobile/App.js', 'mobile/src/**'], languageOptions: { globals: globals.node } },
  {
    files: ['backend/**'],
    languageOptions: {
      parser: babelParser,
      parserOptions: {
        requireConfigFile: false,
        babelOptions: { plugins: [['@babel/plugin-syntax-decorators', { version: 'legacy' }]] },
      },
    },
  },
  {
    files: ['backend/src/modules/*/{controllers,services}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['drizzle-orm'], message: 'Only repositories query.' }] },
      ],
    },
  },
  {
    files: ['mobile/**'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      // Only what a phone has too. The DOM belongs to the `.web.js` twins.
      globals: {
        ...globals['shared-node-browser'],
        cancelAnimationFrame: 'readonly',
        process: 'readonly',
        requestAnimationFrame: 'readonly',
        require: 'readonly',
      },
    },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['**/*.web.js', 'backend/viewer/**', 'test/browser/**', 'dev/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['mobile/**/*.test.js', 'mobile/test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
];
