import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const message = 'Hermes lacks this, though Node and Chromium have it.';
const missingInHermes = [
  ...['toSorted', 'toSpliced'].map(property => ({property, message})),
  ...['Object', 'Map'].map(object => ({object, property: 'groupBy', message})),
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(
    property => ({object: 'Intl', property, message}),
  ),
];

export default defineConfig(
  globalIgnores(['dist', 'data', 'app/android', 'app/ios', 'e2e/output']),
  {
    ignores: ['app/**'],
    extends: [js.configs.recommended, typescript.configs.recommended],
    languageOptions: {globals: globals.node},
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    extends: [reactNative],
    rules: {
      'react/react-in-jsx-scope': 'off',
      'no-void': ['error', {allowAsStatement: true}],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['app/**/*.{js,mjs}'],
    extends: [js.configs.recommended],
    languageOptions: {globals: {...globals.node, ...globals.jest}},
  },
  {
    files: ['app/{src,data,store}/**/*.{ts,tsx}', 'core/src/**/*.ts'],
    rules: {
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-syntax': [
        'error',
        {selector: 'Literal[regex.flags=/v/]', message},
      ],
    },
  },
);
