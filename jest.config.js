const { availableParallelism } = require('node:os');

// Packages that ship untranspiled JSX or ES modules.
const transformedPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'immer',
  'make-plural',
  'music-metadata',
  'strtok3',
  'token-types',
  'media-typer',
  'win-guid',
  'uint8array-extras',
  '@borewit',
  '@tokenizer',
];

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Metro uses the source too; the CommonJS build has Reanimated 2 worklets compiled in.
    '^react-native-draggable-flatlist$':
      '<rootDir>/node_modules/react-native-draggable-flatlist/src',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${transformedPackages.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup-jest.ts'],
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 120_000,
  // Each test file loads all of React Native, which Jest never fully releases.
  workerIdleMemoryLimit: '1500MB',
};
