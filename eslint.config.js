const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const testFiles = ['**/*.test.{ts,tsx}', 'test/**'];

const developmentCode = { group: ['**/dev/**', '**/test/**', 'node:*'], message: 'Not shipped.' };
const platformCode = {
  group: [
    '**/modules/**',
    '@/adapters/*',
    'expo-clipboard',
    'expo-crypto',
    'expo-document-picker',
    'expo-file-system',
    'expo-localization',
    'expo-secure-store',
    'expo-sqlite',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
  ],
  message: 'Only src/adapters reaches the platform; use a port.',
};
const reactCode = {
  regex: '^(react|react-native.*|expo.*|@/(components|hooks|navigation|screens)/.*)$',
  message: 'Services also run without a screen; import no React or native code.',
};
const sqlCode = {
  group: ['drizzle-orm', 'drizzle-orm/*', '@/database/queries/*'],
  allowTypeImports: true,
  message: 'React code reads data through a service.',
};

// TypeScript and Node accept these, but the phone's runtime lacks them.
const propertiesMissingOnHermes = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
];

const restrictImports = (files, patterns) => ({
  files,
  ignores: testFiles,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

module.exports = defineConfig([
  globalIgnores(['build/', 'dist/', 'ios/', 'android/', '**/.expo/', '**/generated/']),
  expoConfig,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    rules: {
      // TypeScript checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['{app,modules,src}/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: { 'no-restricted-properties': ['error', ...propertiesMissingOnHermes] },
  },
  restrictImports(['index.ts', 'src/adapters/**/*.ts', 'modules/**/*.ts'], [developmentCode]),
  restrictImports(
    ['app/**/*.{ts,tsx}', 'src/{components,hooks,navigation,screens,theme}/**/*.{ts,tsx}'],
    [developmentCode, platformCode, sqlCode],
  ),
  restrictImports(
    ['src/{database,i18n,lib,ports,services,stores}/**/*.ts'],
    [developmentCode, platformCode, reactCode],
  ),
]);
