const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Imports point one way: a directory never imports one in a row above its own.
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['sync'],
  ['storage'],
  ['api', 'platform'],
  ['domain'],
];

function toSourcePath(directory) {
  return `./src/${directory}`;
}

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map(toSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(toSourcePath),
  message: 'A lower layer must not import a higher layer.',
}));

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'build', 'server', '**/.expo', 'src/api/generated']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./src', './index.ts'],
              from: ['./dev', './test'],
              message: 'Production code must not import dev/ or test/.',
            },
            ...layerZones,
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['{src,bench,dev,plugins,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/{screens,components,navigation,hooks}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colour literals belong in src/theme.',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
