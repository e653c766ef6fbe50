// A module can import from its own layer and from the layers that precede it.
const LAYERS = [
  ['domain'],
  ['receiver', 'storage', 'platform'],
  ['recording', 'networking', 'report', 'graphics'],
  ['store', 'hooks'],
  ['components'],
  ['screens'],
];

const DEV_IMPORT_PATTERN = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Production code must not import dev/ or test/.',
};

const REACT_IMPORT_PATTERN = {
  group: ['react', 'react-*', '@react-*', '**/platform/**'],
  message: 'src/domain is pure TypeScript.',
};

const TEST_FILES = ['*.test.ts', '*.test.tsx'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

function createImportOverride(files, patterns) {
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORT_PATTERN, ...patterns] }] },
  };
}

function createLayerOverride(directories, layerIndex) {
  const patterns = LAYERS.slice(layerIndex + 1)
    .flat()
    .map(directory => ({
      group: [`**/../${directory}/**`],
      message: `src/${directory} belongs to a higher layer.`,
    }));
  return createImportOverride(
    directories.map(directory => `src/${directory}/**`),
    layerIndex === 0 ? [...patterns, REACT_IMPORT_PATTERN] : patterns,
  );
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build', 'functions/lib', 'ios', 'android'],
  rules: {
    // Binary formats, checksums and tile indices need bitwise operators.
    'no-bitwise': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: [...TEST_FILES, '**/test/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        'no-nested-ternary': 'error',
      },
    },
    { files: ['dev/**', 'functions/**', 'test/**'], env: { node: true } },
    { files: ['test/**'], env: { jest: true } },
    createImportOverride(['App.tsx', 'index.js', 'src/**', 'functions/src/**'], []),
    ...LAYERS.map(createLayerOverride),
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-globals': [
          'error',
          { name: '__DEV__', message: 'Only an entry point selects dev behaviour.' },
          ...['Buffer', 'TextDecoder', 'structuredClone', 'crypto'].map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted', message: HERMES_MESSAGE },
          { property: 'formatToParts', message: HERMES_MESSAGE },
          { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
          ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale'].map(
            property => ({
              object: 'Intl',
              property,
              message: HERMES_MESSAGE,
            }),
          ),
        ],
      },
    },
  ],
};
