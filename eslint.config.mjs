import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.{test,spec}.{ts,tsx}', '**/testing/**', 'e2e/**'];

const ITERATOR = 'CallExpression[callee.property.name=/^(keys|values|entries)$/][arguments.length=0]';
const HELPER = 'map|filter|flatMap|forEach|reduce|some|every|find|take|drop|toArray';
/** Node and the browsers have these, so no test would miss them. */
const NOT_IN_HERMES = [
  'MemberExpression[property.name="toSorted"]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name="Iterator"]',
  `MemberExpression[property.name=/^(${HELPER})$/] > :matches(${ITERATOR}, CallExpression[callee.property.name="matchAll"]).object`,
].map((selector) => ({ selector, message: 'Hermes, which runs the phone apps, lacks this.' }));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'apps/mobile/{android,ios}/', 'test-results/', 'data/']),
  { files: ['**/*.{ts,tsx,mts}'], extends: [js.configs.recommended] },
  { files: ['apps/mobile/**'], extends: [expo] },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['apps/mobile/**'],
    // tsc already checks that imports resolve, and these rules would parse every dependency to repeat it.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['apps/mobile/src/**', 'packages/*/src/**'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', ...NOT_IN_HERMES] },
  },
  {
    files: ['packages/ledger/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'crypto', 'process', 'setTimeout', 'console'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
      'no-restricted-syntax': [
        'error',
        ...NOT_IN_HERMES,
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'The ledger has no clock: the day and the time come with each command.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**', 'packages/*/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'date-fns',
          message: "Metro would bundle all of it. Import one function: 'date-fns/format'.",
        },
      ],
    },
  },
  {
    files: TESTS,
    // Jest hoists a mock's factory above the imports, so a factory has to require what it uses.
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
