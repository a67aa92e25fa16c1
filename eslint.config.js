import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { builtinModules } from 'node:module';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];
const ban = (message, ...group) => ({ group, message });

const OTHER_PARTS = ban(
  'Parts share code through @charity/rules only.',
  ...['backend', 'mobile', 'admin'].flatMap((part) => [`@charity/${part}`, `**/${part}/src/**`]),
  '**/rules/src/**',
);
const PLATFORMS = {
  regex: `^(node:|react|expo|(${builtinModules.join('|')})$)`,
  message: 'Rules are pure: no React, Expo or Node.',
};
const DEVICE = ban(
  'Only services touch the network, storage, location and notifications.',
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  'expo-secure-store',
  'expo-file-system',
  'expo-location',
  'expo-task-manager',
  'expo-background-task',
  'expo-notifications',
);
const MAPBOX = ban('Only components/map imports Mapbox.', '@rnmapbox/*');
const layers = (message, ...names) => ({
  ...ban(message, ...names.map((name) => `**/${name}/**`)),
  allowTypeImports: true,
});
const ABOVE_HOOKS = layers('Imports run navigation → screens → hooks → services.', 'navigation', 'screens');
const ABOVE_SERVICES = layers('Services know nothing of the UI.', 'hooks', 'queries', 'stores', 'components');
const APP_STATE = layers('Components take props.', 'queries', 'stores', 'services');

const NEWER_THAN_HERMES = [
  'toSorted',
  'toReversed',
  'toSpliced',
  'groupBy',
  'fromAsync',
  'withResolvers',
  'isWellFormed',
  'toWellFormed',
  'Segmenter',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
];

const restrict = (files, ...patterns) => ({
  files: [files],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [OTHER_PARTS, ...patterns] }] },
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'test-results/', 'playwright-report/']),
  expo,
  {
    settings: { react: { version: '19.2' }, 'import/ignore': ['node_modules'] },
    rules: {
      'no-empty': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The type checker covers these, and knows the packages' export maps.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{rules,backend,admin,mobile}/src/**/*.{ts,tsx}', 'scripts/**/*.ts'],
    ignores: TESTS,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'max-lines': ['error', 250],
    },
  },
  {
    files: ['mobile/**/*.test.{ts,tsx}', 'mobile/**/testing/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrict('rules/src/**', PLATFORMS),
  {
    files: ['rules/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
        { object: 'Math', property: 'random', message: 'Rules have no randomness.' },
      ],
    },
  },
  {
    files: ['{rules,mobile}/src/**', 'mobile/{App.tsx,index.ts}'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `MemberExpression[property.name=/^(${NEWER_THAN_HERMES.join('|')})$/]`,
          message:
            'This runs on phones, whose engine, Hermes, lags behind Node and browsers. Use an older method.',
        },
      ],
    },
  },
  restrict('admin/src/**'),
  restrict('backend/src/**'),
  restrict('backend/src/routes/**', ban('Routes hold no SQL.', 'drizzle-orm', '**/db/**')),
  restrict('backend/src/services/**', ban('Services see no request.', 'fastify', '**/routes/**')),
  restrict('backend/src/db/**', layers('The database is the lowest layer.', 'routes', 'services')),
  restrict('mobile/src/**', DEVICE, MAPBOX),
  restrict('mobile/src/screens/**', DEVICE, MAPBOX, layers('Navigation imports screens.', 'navigation')),
  restrict('mobile/src/{hooks,queries,stores}/**', DEVICE, MAPBOX, ABOVE_HOOKS),
  restrict('mobile/src/services/**', MAPBOX, ABOVE_HOOKS, ABOVE_SERVICES),
  restrict('mobile/src/components/**', DEVICE, MAPBOX, ABOVE_HOOKS, APP_STATE),
  restrict('mobile/src/components/map/**', DEVICE, ABOVE_HOOKS, APP_STATE),
);
