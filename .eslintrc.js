const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/*',
  '@react-native-documents/*',
  '@sayem314/react-native-keep-awake',
  'react-native-haptic-feedback',
  'react-native-share',
  'react-native-sound',
  'react-native-vision-camera*',
];
const UI_AND_STATE_LIBRARIES = [
  'react',
  'react-*',
  'redux*',
  '@react*/*',
  '@reduxjs/*',
];
const TEST_FILES = ['**/*.test.*', 'test/**', 'e2e/**'];
const NON_RELEASE_FILES = [...TEST_FILES, '**/*.stories.*'];

function restrictLibraries(files, patterns) {
  return {
    files,
    excludedFiles: NON_RELEASE_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

/** Lets `target` import only the listed paths of app/. */
function allowAppImports(target, allowedPaths) {
  return { target, from: './app', except: allowedPaths };
}

module.exports = {
  root: true,
  extends: [
    '@react-native',
    'plugin:@typescript-eslint/recommended',
    'plugin:import/typescript',
    'plugin:react/jsx-runtime',
    'plugin:react-native-a11y/basic',
  ],
  plugins: ['import', 'simple-import-sort'],
  ignorePatterns: ['android/', 'build/', 'ios/', '!.storybook'],
  settings: { 'import/resolver': { typescript: true } },
  rules: {
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    // A hint is required only where the label does not state the effect.
    'react-native-a11y/has-accessibility-hint': 'off',
    'simple-import-sort/exports': 'error',
    'simple-import-sort/imports': [
      'error',
      {
        groups: [
          ['^\\u0000'],
          ['^node:'],
          // A type-only import's source ends in \u0000.
          ['^react\\u0000?$', '^react-native\\u0000?$', '^@?\\w'],
          ['^@app/'],
          ['^\\.'],
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.js', '*.mjs'],
      rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    { files: TEST_FILES, env: { jest: true, node: true } },
    {
      files: ['*.mts', '*.ts', '*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/consistent-type-assertions': [
          'error',
          { assertionStyle: 'never' },
        ],
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['app/**'],
      excludedFiles: NON_RELEASE_FILES,
      rules: {
        // The type definitions declare these globals, but Hermes lacks them.
        'no-restricted-globals': [
          'error',
          'crypto',
          'structuredClone',
          'TextDecoder',
        ],
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              { target: './app', from: ['./benchmarks', './dev', './test'] },
              allowAppImports('./app/data', ['./data']),
              allowAppImports('./app/db', [
                './data',
                './db',
                './modules/storage.ts',
              ]),
              allowAppImports('./app/modules', ['./data', './modules']),
              {
                target: './app/components',
                from: ['./app/db', './app/features', './app/redux'],
              },
              {
                target: './app/features/*/{screens,components}/**',
                from: './app/db',
              },
              {
                target: ['./app/*.tsx', './app/!(modules)/**'],
                from: './app/modules/native',
              },
            ],
          },
        ],
      },
    },
    restrictLibraries(['app/**'], DEVICE_LIBRARIES),
    restrictLibraries(
      ['app/data/**', 'app/db/**'],
      [...DEVICE_LIBRARIES, ...UI_AND_STATE_LIBRARIES],
    ),
    restrictLibraries(['app/modules/native/**'], []),
  ],
};
