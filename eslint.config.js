import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/testing/**', 'e2e/**', '*.config.ts'];

/** Forbids the given imports in the source files that `files` matches. */
const layer = (files, group, message) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '.data/', 'test-results/', '**/expo-env.d.ts']),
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
  layer(['contract/**'], ['node:*', 'react*', '@student-career/*'], 'The contract runs on both sides.'),
  layer(['server/**'], ['@student-career/mobile*', '**/mobile/**'], 'Imports point towards the contract.'),
  layer(
    ['mobile/{app,features}/**'],
    ['axios', 'swr', 'swr/*', '@student-career/server*'],
    'Screens reach the server through mobile/api.',
  ),
  layer(
    ['mobile/{api,common,constants,stores,utils}/**'],
    ['@/features/*', '@/app/*', '@student-career/server*'],
    'Shared code imports no feature.',
  ),
);
