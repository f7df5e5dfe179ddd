import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'test/**'];

const workspaces = (...names) => ({
  regex: `^(@rovedesk/|(\\.\\./)+)(${names.join('|')})(/|$)`,
  message: 'Shipped code imports only its own workspace and core.',
});
const appLayers = (...names) => ({
  regex: `^(@/|(\\.\\./)+)(${names.join('|')})(/|$)`,
  message: 'Screens import features, and features import components, services and theme.',
});
const forbid = (files, ...patterns) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const outsideTheApp = workspaces('server', 'dev', 'test', 'bench');

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/test-results', 'mobile/{ios,android}']),
  js.configs.recommended,
  { files: ['mobile/**', '{dev,test}/**/*.tsx'], extends: [expo] },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // The compiler and the test runners already resolve every import.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{core,server}/src/**/*.ts', 'mobile/**/*.{ts,tsx}'],
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  { files: ['**/*.config.{js,cjs}'], rules: { 'no-undef': 'off' } },
  forbid(['core/**'], { regex: '^(?!\\.|zod$)', message: 'core is pure: it imports Zod alone.' }),
  forbid(['server/**'], workspaces('mobile', 'dev', 'test', 'bench')),
  forbid(['mobile/**'], outsideTheApp),
  forbid(['mobile/{features,store}/**'], outsideTheApp, appLayers('screens')),
  forbid(
    ['mobile/{components,services,theme,i18n}/**'],
    outsideTheApp,
    appLayers('screens', 'features', 'store'),
  ),
);
