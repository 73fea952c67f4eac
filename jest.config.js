const swc = [
  '@swc/jest',
  {
    jsc: {
      target: 'es2022',
      parser: { syntax: 'typescript', decorators: true },
      transform: { legacyDecorator: true, decoratorMetadata: true, useDefineForClassFields: false },
    },
  },
];

// These ship as ES modules only, so Jest has to compile them too.
const esmOnly = [
  'clipper2-ts',
  'jose',
  '@csstools',
  '@noble',
  'brotli',
  'dfa',
  'encoding-sniffer',
  '@exodus',
  'fontkit',
  'linebreak',
  'png-js',
  'restructure',
  'unicode-properties',
  'unicode-trie',
  'polylabel',
  'quickselect',
  'rbush',
  'tinyqueue',
  'uuid',
];

module.exports = {
  testTimeout: 120_000,
  // Jest leaves a core free, which on two cores means one file at a time.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'node',
      roots: ['core', 'library', 'pattern', 'server', 'app', 'dev', 'tutorials'].map(name => `<rootDir>/${name}`),
      testMatch: ['**/test/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/app/test/native/'],
      setupFiles: ['<rootDir>/core/test/support/seed.ts'],
      // Looking up a global in Jest's sandbox is slow enough to dominate geometry and pixel loops.
      sandboxInjectedGlobals: ['Math'],
      transform: { '\\.(ts|m?js)$': swc },
      transformIgnorePatterns: [`/node_modules/(?!(${esmOnly.join('|')})/)`],
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      rootDir: 'app',
      testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
      setupFilesAfterEnv: ['<rootDir>/test/native/support/nativeModules.ts'],
      transform: { '\\.mjs$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      transformIgnorePatterns: [
        `/node_modules/(?!(@?react-native|@react-navigation|standard-navigation|@?expo|@sentry|@shopify|lucide|${esmOnly.join('|')}))`,
      ],
      clearMocks: true,
    },
  ],
};
