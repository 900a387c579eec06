import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const forbidImports = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

export default [
  { ignores: ['frontend/dist*/', 'frontend/.expo/', 'data/', 'test-results/'] },
  js.configs.recommended,
  {
    plugins: { import: importPlugin },
    languageOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
    },
  },
  { ignores: ['rules/*.js', 'frontend/src/**'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**', '**/*.web.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['rules/*.js'],
    rules: {
      ...forbidImports(['node:*', '../*'], 'Rules are pure, and run on the phone too.'),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Rules are handed the time.' },
      ],
    },
  },
  {
    files: ['backend/src/platform/**', 'frontend/src/{api,common,constants}/**'],
    rules: forbidImports(['**/features/**'], 'Shared code imports no feature.'),
  },
  {
    files: ['frontend/**'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals['shared-node-browser'], process: 'readonly', require: 'readonly' },
    },
    settings: { react: { version: '19' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  { files: ['frontend/test/**'], languageOptions: { globals: globals.jest } },
];
