const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const SHARED_UI_DIRECTORIES = ['./components', './constants', './context', './hooks', './locales', './store'];
const CLIENT_PATHS = ['./index.js', './app', './services', ...SHARED_UI_DIRECTORIES];

const IMPORT_BOUNDARIES = [
  { target: [...CLIENT_PATHS, './functions', './scripts'], from: ['./dev', './tests', './benchmarks'] },
  { target: CLIENT_PATHS, from: './functions', except: ['./domain'] },
  { target: ['./app', ...SHARED_UI_DIRECTORIES], from: './services', message: 'Call useServices() instead.' },
  { target: ['./services', ...SHARED_UI_DIRECTORIES], from: './app' },
  { target: './functions', from: CLIENT_PATHS },
  { target: './functions/domain', from: './functions', except: ['./domain'] },
];

const FIREBASE_PACKAGES = {
  group: ['firebase', 'firebase/*', 'firebase-admin', 'firebase-admin/*', 'firebase-functions', 'firebase-functions/*'],
  message: 'Only services/api/ and the server operations import Firebase.',
};
const NAVIGATION_PACKAGES = { group: ['@react-navigation/*'], message: 'Pass a callback prop instead.' };
const REACT_PACKAGES = { group: ['react', 'react-*', 'expo', 'expo-*'], message: 'functions/domain/ is pure.' };

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'screenshots/', 'test-results/']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_BOUNDARIES }],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  restrictImports(['{app,constants,context,hooks,locales,store}/**', 'services/device/**'], [FIREBASE_PACKAGES]),
  restrictImports(['components/**'], [FIREBASE_PACKAGES, NAVIGATION_PACKAGES]),
  restrictImports(['functions/domain/**'], [FIREBASE_PACKAGES, REACT_PACKAGES]),
  {
    files: ['functions/domain/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "MemberExpression[object.name='Date'][property.name='now']",
          message: 'Take `now` as a parameter.',
        },
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: 'Take `now` as a parameter.' },
      ],
    },
  },
  {
    files: ['**/*.config.js', '{benchmarks,dev,functions,scripts,tests}/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**', 'benchmarks/**/*.bench.js'], languageOptions: { globals: globals.jest } },
]);
