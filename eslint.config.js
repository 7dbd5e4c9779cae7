const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const deviceLibraries = {
  group: [
    'expo-*',
    '!expo-router',
    '!expo-status-bar',
    'react-native-mmkv',
    'react-native-haptic-feedback',
    '**/modules/**',
  ],
  message: 'Only src/device/real imports a device library.',
};

const reactLibraries = {
  group: ['react', 'react-*', 'expo', 'expo-*', '@xstate/react'],
  message: 'Rules are plain functions.',
};

// A press goes one way: screen → state → rules, and state → device.
const layers = [
  { target: './src', from: ['./test', './dev'] },
  { target: './src/rules', from: './src', except: ['./rules'] },
  { target: './src/device', from: './src', except: ['./device', './rules'] },
  { target: './src/ui', from: ['./src/state', './src/screens', './src/device'] },
  { target: './src/state', from: ['./src/screens', './src/ui', './src/device/real'] },
  { target: ['./src/screens', './src/app'], from: './src/device/real' },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios'] },
  expoConfig,
  { rules: { 'import/no-restricted-paths': ['error', { zones: layers }] } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'bench/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/device/real/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [deviceLibraries] }] },
  },
  {
    // Words come from the language files, and a stray space outside <Text> is an error on a phone.
    files: ['src/**/*.tsx'],
    rules: { 'react/jsx-no-literals': ['error', { noStrings: true, ignoreProps: true }] },
  },
  {
    files: ['src/rules/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [reactLibraries] }] },
  },
]);
