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
const NOT_SHIPPED = ['**/testing/*', '**/bench/*', '**/faults/*', '@student-career/chat-sync/*'];
const SHIPPED_ONLY = 'The server imports neither the app nor its tests.';
/** The server's groups, lowest first. Each imports only from earlier rows. */
const SERVER_GROUPS = [
  ['platform'],
  ['people'],
  ['catalogue'],
  ['profile', 'applying'],
  ['discovery', 'chat', 'community', 'goals'],
  ['console', 'tracker'],
  ['operations'],
];
/** The platform knows who is calling, and nothing else of the groups. */
const KNOWN_TO_PLATFORM = '(?!people/(accounts/tables|auth/sessions)$)';

const serverLayers = SERVER_GROUPS.slice(0, -1).flatMap((row, level) =>
  row.map((name) => {
    const higher = SERVER_GROUPS.slice(level).flat();
    const closed = [...higher.filter((other) => other !== name), 'features', 'app', 'server'].join('|');
    const regex = `^(\\.\\./)+${level === 0 ? KNOWN_TO_PLATFORM : ''}(${closed})(/|$)`;
    const patterns = [
      { group: [...OUTSIDE_SERVER, ...NOT_SHIPPED], message: SHIPPED_ONLY },
      {
        regex,
        message: `${name}/ imports only the groups below it. Reach a higher one by a hook of Feature.`,
      },
    ];
    return {
      files: [`server/src/${name}/**`],
      ignores: TESTS,
      rules: { 'no-restricted-imports': ['error', { patterns }] },
    };
  }),
);

const HTTP = ['axios', 'swr', 'swr/*', '@/utils/network/http', '@/utils/network/sendFile*'];
const HTTP_CLIENT = ['mobile/utils/network/{http,sendFile*}.ts'];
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
    files: ['{contract,chat-sync,server,mobile}/**/*.{ts,tsx}'],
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
  layer(
    ['chat-sync/**'],
    ['node:*', 'react*', ...OUTSIDE_MOBILE, ...OUTSIDE_SERVER],
    'Chat sync needs only the contract.',
  ),
  layer(['server/**'], OUTSIDE_SERVER, 'Imports point towards the contract.'),
  layer(['server/src/**'], [...OUTSIDE_SERVER, ...NOT_SHIPPED], SHIPPED_ONLY),
  serverLayers,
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
    files: ['{contract,chat-sync,mobile}/**/*.{ts,tsx}'],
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
