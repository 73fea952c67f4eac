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

const swcWithJsx = [
  '@swc/jest',
  {
    jsc: {
      target: 'es2022',
      parser: { syntax: 'typescript', tsx: true },
      transform: { react: { runtime: 'automatic' } },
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

// Babel takes over ten times as long as SWC. So in the native tests it compiles only the app itself, and the libraries
// that need Flow or React Native's code generation. These do not.
const plainLibraries = [
  '@react-navigation',
  '@sentry',
  '@shopify',
  'lucide-react-native',
  'react-native-reanimated',
  'standard-navigation',
  ...esmOnly,
];
const inPlainLibrary = `/node_modules/(${plainLibraries.join('|')})/`;

// Looking up a global in Jest's sandbox is slow enough to dominate geometry and pixel loops.
const oftenUsedGlobals = [
  ...['Array', 'BigInt', 'Boolean', 'Infinity', 'Map', 'Math', 'Number', 'Object', 'Set'],
  ...['Float32Array', 'Float64Array', 'Int32Array', 'Uint8Array', 'Uint8ClampedArray', 'Uint16Array', 'Uint32Array'],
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
      sandboxInjectedGlobals: oftenUsedGlobals,
      transform: { '\\.(ts|m?js)$': swc },
      transformIgnorePatterns: [`/node_modules/(?!(${esmOnly.join('|')})/)`],
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      rootDir: 'app',
      testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
      setupFilesAfterEnv: ['<rootDir>/test/native/support/nativeModules.ts'],
      transform: {
        [`${inPlainLibrary}.*\\.(m?js|tsx)$`]: swcWithJsx,
        [`(${inPlainLibrary}|/core/(src|test)/|/library/(src|catalog)/).*\\.ts$`]: swc,
      },
      transformIgnorePatterns: [`/node_modules/(?!(@?react-native|@?expo|${plainLibraries.join('|')}))`],
      clearMocks: true,
    },
  ],
};
