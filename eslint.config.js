const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Imports run rightwards only. */
const LAYERS = ['app', 'components', 'hooks', 'stores', 'services', 'lib', 'contract'];
const LEAVES = ['theme', 'locales', 'assets'];
const PROGRAMS = ['server', 'training', 'scripts'];
const TOOLING = ['dev', 'test', 'e2e'];

const layersBefore = (layer) => LAYERS.slice(0, LAYERS.indexOf(layer));

const zones = [
  ...LAYERS.map((layer) => ({ target: layer, from: [...layersBefore(layer), ...PROGRAMS] })),
  { target: LEAVES, from: [...LAYERS, ...PROGRAMS] },
  { target: 'components/ui', from: LAYERS.filter((layer) => layer !== 'components') },
  { target: 'components/ui', from: 'components', except: ['ui'] },
  { target: 'server', from: [...layersBefore('contract'), ...LEAVES] },
  { target: 'training', from: layersBefore('lib') },
  { target: 'scripts', from: layersBefore('services') },
  { target: [...LAYERS, ...LEAVES, ...PROGRAMS, 'index.ts', 'index.web.ts'], from: TOOLING },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/public', '**/.expo', 'ios', 'android', 'playwright-report'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['{app,components,hooks,stores}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['@/services'],
              allowTypeImports: true,
              message: 'Entry points hand services in. Import only their types.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['{lib,contract}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react*', '@react*', '@shopify/*', 'expo', 'expo-*', '@expo*', 'node:*'],
              message: 'lib/ and contract/ are pure.',
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
