import { builtinModules } from 'node:module';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const WORKSPACES = ['core', 'library', 'pattern', 'server', 'app', 'dev', 'e2e', 'bench', 'tutorials'];

const onlyWorkspaces = (...allowed) => ({
  regex: allowed.length ? `^@pressleaf/(?!(${allowed.join('|')})(/|$))` : '^@pressleaf/',
  message: 'Imports point down the workspace list only: see docs/architecture.md.',
});
const noPathIntoWorkspace = {
  regex: `^(\\.\\./)+((${WORKSPACES.join('|')})/(src|catalog|test)|dev|e2e|bench)(/|$)`,
  message: 'Import another workspace by its package name.',
};
const noNode = { regex: `^(node:|(${builtinModules.join('|')})$)`, message: 'This code also runs on phones.' };
const noReact = { regex: '^(react|expo)', message: 'This code also runs on the server.' };
const noNest = { regex: '^(@nestjs/|typeorm)', message: 'Only server/ knows Nest and the database.' };
const noLayers = (...layers) => ({
  regex: `^(\\.\\./)+(${layers.join('|')})/`,
  message: 'Inner app layers do not import outer ones.',
});

const restrict = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [noPathIntoWorkspace, ...patterns] }] },
});
const appRules = [onlyWorkspaces('core', 'library/catalog'), noNode, noNest];

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.data', '**/.expo', 'build', 'library/catalog', 'app/android', 'app/ios']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/test/**', 'e2e/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['{app,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrict(['core/src/**'], onlyWorkspaces(), noNode, noReact, noNest),
  restrict(['library/**'], onlyWorkspaces('core'), noReact, noNest),
  restrict(['pattern/src/**'], onlyWorkspaces('core', 'library'), noReact, noNest),
  restrict(['server/src/**'], onlyWorkspaces('core', 'library', 'pattern'), noReact),
  restrict(['tutorials/src/**'], onlyWorkspaces('core', 'library', 'pattern'), noReact, noNest),
  restrict(['app/index.ts', 'app/src/**'], ...appRules),
  restrict(['app/src/data/**'], ...appRules, noLayers('presentation', 'infrastructure')),
  restrict(['app/src/domain/**'], ...appRules, noLayers('presentation', 'infrastructure', 'data')),
  restrict(['app/src/domain/editor/**'], ...appRules, noLayers('presentation', 'infrastructure', 'data'), {
    regex: '^(react|expo|lucide|zustand$)',
    message: "The editor's logic runs, and is tested, without React.",
  }),
);
