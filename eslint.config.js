import { builtinModules } from 'node:module';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['*/test/**', 'e2e/**', 'testkit/**', '**/*.test.{ts,tsx}'];

// The map, camera and date views draw a native component, so they may import its library.
const DEVICE_VIEWS = [
  'mobile/components/{map,camera}/**',
  'mobile/components/**/*{Map,Camera,Date}*.{ts,tsx}',
];

const NO_BACKEND = {
  regex: '(^|/)backend(/|$)',
  message: 'The app and the server share code only through @patrol/core.',
};
const NO_APP = {
  regex: '^@/|^@patrol/mobile|(^|/)mobile(/|$)',
  message: 'The app and the server share code only through @patrol/core.',
};
const NO_FEATURES = {
  regex: '(^|/)features(/|$)|^\\.\\./(routes|server)$',
  message: 'Plumbing lies below the features, and learns of them through backend/feature.ts.',
};
const NO_IO = {
  regex: '^(?!\\.|zod$|uuid$|@noble/hashes/)|(^|/)(backend|mobile)(/|$)',
  message: 'Core holds rules alone: no I/O and no React.',
};
const NO_NODE = {
  regex: `^(node:|(${builtinModules.join('|')})$)`,
  message: 'A phone has no Node modules.',
};
const NO_DEVICE = {
  regex:
    '^(expo-(?!status-bar|font)|@react-native-community/|react-native-maps|leaflet|react-leaflet)',
  allowTypeImports: true,
  message: 'Reach the device through lib/services/device.',
};
const NO_PLUMBING = {
  regex: '(^|/)lib/(api|services/(store|sync))(/|$)|^axios',
  allowTypeImports: true,
  message: 'Screens and components reach the database and the server through a hook.',
};
const NO_COMMANDS = {
  regex: '(^|/)commands/',
  message: 'Queries only read: commands import them, never the reverse.',
};

const forbid = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'mobile/{android,ios}/', 'test-results/', 'data/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // Metro loads assets, and Jest its fakes, through require.
    files: ['mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  { files: ['mobile/test/**/*.js'], languageOptions: { globals: globals.jest } },

  {
    files: ['{core,backend,mobile}/**/*.{ts,tsx}'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: 'mobile/tsconfig.json' }),
      ],
    },
    rules: { 'import-x/no-cycle': ['error', { ignoreExternal: true, includeTypes: true }] },
  },

  // Import directions. Of the entries that match a file, the last one counts.
  { files: ['core/src/**'], rules: forbid(NO_IO) },
  { files: ['backend/**'], rules: forbid(NO_APP) },
  {
    files: ['backend/{access,auth,db,http,records,sync}/**', 'backend/{deps,feature}.ts'],
    rules: forbid(NO_APP, NO_FEATURES),
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'mobile/*.config.ts'],
    rules: forbid(NO_BACKEND, NO_NODE, NO_DEVICE),
  },
  {
    files: ['mobile/{app,components}/**'],
    rules: forbid(NO_BACKEND, NO_NODE, NO_DEVICE, NO_PLUMBING),
  },
  { files: DEVICE_VIEWS, rules: forbid(NO_BACKEND, NO_NODE, NO_PLUMBING) },
  {
    files: ['mobile/lib/services/work/queries/**'],
    rules: forbid(NO_BACKEND, NO_NODE, NO_DEVICE, NO_COMMANDS),
  },
  { files: ['mobile/lib/services/device/**'], rules: forbid(NO_BACKEND, NO_NODE) },
);
