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

/** These pass the type check and run in a browser, but a tablet cannot be relied on to have them. */
const notOnTablets = (rule) => ({ ...rule, message: 'Tablets may lack it.' });
const MISSING_GLOBALS = ['Buffer', 'crypto', 'document', 'localStorage', 'location', 'window'];
const MISSING_INTL = ['ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'];
const MISSING_METHODS = ['throwIfAborted', 'toSorted'];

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
  {
    files: [`{${[...LAYERS, ...LEAVES]}}/**/*.{ts,tsx}`],
    ignores: ['**/*[bB]rowser*', '**/node[A-Z]*'],
    rules: {
      'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => notOnTablets({ name }))],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL.map((property) => notOnTablets({ object: 'Intl', property })),
        ...MISSING_METHODS.map((property) => notOnTablets({ property })),
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
