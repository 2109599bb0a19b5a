import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.{test,spec}.{ts,tsx}', 'dev/testing/phone-*'];
const SCREENS = ['{app,dev/local}/**/*.{ts,tsx}'];

/** Tests are linted without types, so the checks that return a promise are known by name. */
const ASYNC_CHECKS = [
  '[callee.object.name=fc][callee.property.name=assert]',
  '[callee.object.property.name=/^(rejects|resolves)$/]',
  '[callee.object.object.property.name=/^(rejects|resolves)$/]',
  '[callee.name=eventually]',
];

/** TypeScript and dependency-cruiser check imports, many times faster than these rules. */
const withoutImportRules = Object.fromEntries(
  expo
    .flatMap((config) => Object.keys(config.rules ?? {}))
    .filter((rule) => rule.startsWith('import/'))
    .map((rule) => [rule, 'off']),
);

export default defineConfig(
  globalIgnores(['{dist,data,.demo,.cache,.expo,ios,android,test-results,screenshots}/']),
  { files: SCREENS, extends: [expo], rules: withoutImportRules },
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 300],
      'no-warning-comments': 'error',
    },
  },
  { files: ['public/**'], languageOptions: { globals: globals.serviceworker } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: ['tsconfig.node.json', 'tsconfig.json'] } },
    rules: {
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // An interface that returns a promise is best met by an async function, which cannot throw early.
      '@typescript-eslint/require-await': 'off',
      // Objects here are closures, with no `this` to lose.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['{app,dev/local,dev/bar}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: ['tsconfig.json'] } },
  },
  {
    files: ['{app,client}/**'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^zod|^#core/(contract/|.*/contract\\.ts$)',
              allowTypeImports: true,
              message: 'Use `import type`: a value brings zod, 110 KB, into the app.',
            },
          ],
        },
      ],
    },
  },
  { files: [...TESTS, '*.config.ts'], extends: [typescript.configs.disableTypeChecked] },
  {
    files: TESTS,
    rules: {
      // A jest.mock factory cannot use an import.
      '@typescript-eslint/no-require-imports': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name=/^(test|it|describe)$/][property.name=/^(only|skip|todo|fixme)$/]',
          message: 'Every test runs.',
        },
        {
          selector: `ExpressionStatement > CallExpression:matches(${ASYNC_CHECKS.join()})`,
          message: 'Await this, or it cannot fail the test.',
        },
      ],
    },
  },
);
