const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const APP_LAYERS = ['app', 'components', 'hooks', 'stores', 'lib', 'constants'];
const ENGINE_LAYERS = ['runtime', 'builtins', 'syntax', 'numerics', 'core'];

const restrict = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const appLayers = APP_LAYERS.map((layer, depth) =>
  restrict(
    [`${layer}/**`],
    [
      {
        regex: `^(@/|(\\.\\./)+)(${['test', 'dev', ...APP_LAYERS.slice(0, depth)].join('|')})/`,
        message: `Imports run downwards: ${APP_LAYERS.join(' → ')} → engine.`,
      },
      { regex: '^(@/|(\\.\\./)+)engine/', message: "The app sees only the engine's index." },
    ],
  ),
);

const engineLayers = ENGINE_LAYERS.map((layer, depth) =>
  restrict(
    [`engine/${layer}/**`],
    [
      { regex: '^[^.]', message: 'The engine uses no package and nothing of the app.' },
      {
        regex: `^(\\.\\./)+(${[...APP_LAYERS, ...ENGINE_LAYERS.slice(0, depth)].join('|')})/`,
        message: `Imports run downwards: ${ENGINE_LAYERS.join(' → ')}.`,
      },
    ],
  ),
);

module.exports = defineConfig([
  globalIgnores(['dist', 'dist-phones', '.expo', 'android', 'ios', 'dev/bench/out', 'test-results']),
  expo,
  ...appLayers,
  ...engineLayers,
  { rules: { 'no-eval': 'error', 'no-new-func': 'error', 'prefer-const': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['app/**', 'components/**', 'hooks/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
  // The peers are installed only when the benchmark runs.
  { files: ['dev/bench/**'], rules: { 'import/no-unresolved': 'off' } },
]);
