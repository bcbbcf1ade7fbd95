const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** A layer may import only itself and the layers after it. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['store', 'operations'],
  ['database', 'classifier'],
  ['domain'],
  ['data'],
];

const LAYER_ZONES = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
}));

const NATIVE_ONLY_MODULES = [
  '@react-native-community/datetimepicker',
  'expo-camera',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-keep-awake',
  'expo-location',
  'expo-print',
  'expo-sharing',
  'expo-sqlite',
  'react-native-fast-tflite',
];

const APP_FILES = ['App.tsx', 'index.ts', '{src,services,constants,types}/**/*.{ts,tsx}'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'screenshots/', 'test-results/'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: APP_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYER_ZONES,
            { target: ['./src', './App.tsx'], from: './services', message: 'Call useAppServices().' },
            { target: ['./src', './services', './App.tsx', './index.ts'], from: ['./dev', './tests'] },
          ],
        },
      ],
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Intl', property: 'Segmenter' },
          { object: 'crypto', property: 'randomUUID' },
        ].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' })),
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    rules: { 'no-restricted-imports': ['error', ...NATIVE_ONLY_MODULES] },
  },
]);
