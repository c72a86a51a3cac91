const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

const ESM_ONLY = 'jose|@litertjs';
const SHIPPED_AS_SOURCE =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@shopify|@gorhom|lucide';

/** Logic, SQLite and the server. */
const node = {
  displayName: 'node',
  testMatch: ['<rootDir>/test/**/*.test.ts', '!**/*.tablet.test.ts'],
  moduleNameMapper,
  transform: {
    '\\.m?[jt]s$': [
      '@swc/jest',
      {
        jsc: {
          target: 'es2022',
          parser: { syntax: 'typescript', decorators: true },
          transform: { legacyDecorator: true, decoratorMetadata: true },
        },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_ONLY})`],
};

/** Views and tablet adapters, once for each system. */
const tablet = (system) => ({
  displayName: system,
  preset: `jest-expo/${system}`,
  testMatch: ['<rootDir>/test/**/*.tablet.test.ts?(x)'],
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/tabletSetup.ts'],
  moduleNameMapper,
  transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_AS_SOURCE}|${ESM_ONLY}|uuid)`],
});

module.exports = { projects: [node, tablet('ios'), tablet('android')], testTimeout: 60_000 };
