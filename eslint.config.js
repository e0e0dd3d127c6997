import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'trials/**'];
const outerLayers = {
  regex: '(^|/)\\.\\./(dev|e2e|trials|scripts)/|^(\\.\\./){3,}bench/',
  message: 'The product never imports its tooling.',
};

/** Imports run one way: dev, e2e and bench → apps → lib. */
function mayNotImport(files, packages, paths = []) {
  const patterns = [
    outerLayers,
    {
      regex: `^@pontiva/(${packages.join('|')})(/|$)|\\.\\./apps/`,
      message: 'Imports run from apps to lib, and from lib to lib/domain.',
    },
  ];
  return {
    files: [files],
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns, paths }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/dist-phones/', '**/.expo/', '**/generated/', 'test-results/']),
  typescript.configs.recommended,
  {
    files: ['{apps,lib,dev,bench,scripts}/**/*.{ts,tsx}'],
    ignores: tests,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // Checking every JSX attribute and argument would double the time that linting takes.
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      eqeqeq: 'error',
    },
  },
  {
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  // Drizzle carries a column's name, type and nullability in a type that only inference can write.
  {
    files: ['lib/database/src/{columns.ts,schema/*.ts}'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  // Jest's mock factories can only use require.
  {
    files: ['apps/pontiva/test/**', 'apps/pontiva/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/pontiva/**'],
    ignores: tests,
    extends: [reactHooks.configs['recommended-latest']],
  },
  {
    files: ['apps/pontiva/**/*.{ts,tsx}'],
    ignores: ['apps/pontiva/constants/**', ...tests],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{6}|#[a-f]{3}$|rgba?\\()/i]',
          message: 'Colours come from the palette.',
        },
      ],
    },
  },
  mayNotImport('lib/domain/**', ['app', 'server', 'contract', 'database', 'queries']),
  mayNotImport('lib/contract/**', ['app', 'server', 'database', 'queries']),
  mayNotImport('lib/database/**', ['app', 'server', 'contract', 'queries']),
  mayNotImport('lib/queries/**', ['app', 'server', 'database']),
  mayNotImport('apps/server/**', ['app', 'queries']),
  mayNotImport(
    'apps/pontiva/**',
    ['server', 'database'],
    [
      {
        name: 'react-native',
        importNames: ['Alert'],
        message: 'It does nothing on the web. Use askFirst.',
      },
    ],
  ),
);
