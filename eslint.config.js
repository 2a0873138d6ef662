import { readdirSync } from 'node:fs';

import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

import { MISSING_IN_HERMES } from './mobile/testing/hermes.cjs';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/testing/**', 'e2e/**', '*.config.ts'];

/** Forbids the given imports in the source files that `files` matches. */
const layer = (files, group, message) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

const OUTSIDE_MOBILE = ['@student-career/server*', '**/server/src/**'];
const OUTSIDE_SERVER = ['@student-career/mobile*', '**/mobile/**'];
const NOT_SHIPPED = ['**/testing/*', '**/bench/*', '**/faults/*'];
const SERVER_FEATURES = readdirSync(new URL('server/src', import.meta.url), { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && entry.name !== 'platform')
  .map(({ name }) => `../**/${name}/*`);
/** Who is calling, what can be reported, and the app stores' settings. */
const KNOWN_TO_PLATFORM = ['accounts/tables', 'auth/sessions', 'reports/reportable', 'stores/settings'];

const HTTP = ['axios', 'swr', 'swr/*', '@/utils/http', '@/utils/sendFile'];
const HTTP_CLIENT = ['mobile/utils/{http,sendFile,sendFile.web}.ts'];
const SCREENS = ['@/features/*', '@/app/*'];
const ABOVE_UTILS = [...SCREENS, '@/common/*', '@/api/*'];

/** One folder of mobile/. A relative path could lead around the rule, so none may leave its folder. */
const appLayer = (folder, group, message) =>
  layer([`mobile/${folder}/**`], [...group, '../*', '@/testing/*', ...OUTSIDE_MOBILE], message);

const NOT_ON_PHONES = 'Hermes, which runs the app on phones, does not have it.';

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.cache/',
    '.data/',
    'test-results/',
    '**/expo-env.d.ts',
    'mobile/{ios,android}/',
  ]),
  js.configs.recommended,
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [ts.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['{contract,server,mobile}/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [ts.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  layer(
    ['contract/**'],
    ['node:*', 'react*', '@student-career/*', ...OUTSIDE_MOBILE, ...OUTSIDE_SERVER],
    'The contract runs on both sides.',
  ),
  layer(['server/**'], OUTSIDE_SERVER, 'Imports point towards the contract.'),
  layer(
    ['server/src/**'],
    [...OUTSIDE_SERVER, ...NOT_SHIPPED],
    'The server imports neither the app nor its tests.',
  ),
  layer(
    ['server/src/platform/**'],
    [
      ...OUTSIDE_SERVER,
      ...NOT_SHIPPED,
      ...SERVER_FEATURES,
      ...KNOWN_TO_PLATFORM.map((file) => `!../**/${file}`),
    ],
    'The platform imports no feature.',
  ),
  appLayer('app', ['@/*', '!@/features', '!@/global.css'], 'A route only shows a screen.'),
  appLayer('features', [...HTTP, '@/app/*'], 'Screens reach the server through mobile/api.'),
  appLayer(
    'common',
    [...HTTP, ...SCREENS],
    'The kit imports no feature, and reaches the server through mobile/api.',
  ),
  appLayer('api', [...SCREENS, '@/common/*'], 'The data layer draws nothing.'),
  appLayer(
    '{stores,utils}',
    [...HTTP, ...ABOVE_UTILS],
    'Stores and utilities lie below the kit and the data layer, and make no requests.',
  ),
  layer(
    HTTP_CLIENT,
    [...ABOVE_UTILS, '../*', '@/testing/*', ...OUTSIDE_MOBILE],
    'The HTTP client lies below the data layer.',
  ),
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: [...TESTS, ...HTTP_CLIENT, 'mobile/api/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(CallExpression, NewExpression) > .callee[name=/^(fetch|XMLHttpRequest|WebSocket)$/]',
          message: 'Only mobile/api reaches the server.',
        },
      ],
    },
  },
  appLayer('constants', ['@/*', '!@/constants'], 'Constants import only constants.'),
  {
    files: ['{contract,mobile}/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.web.*'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((missing) => ({ ...missing, message: NOT_ON_PHONES })),
      ],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'FinalizationRegistry', 'Iterator', 'localStorage'].map((name) => ({
          name,
          message: NOT_ON_PHONES,
        })),
      ],
    },
  },
);
