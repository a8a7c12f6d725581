const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'server/tests/**', 'benchmarks/**'];

const TIMER_GLOBALS = ['setTimeout', 'setInterval', 'requestAnimationFrame'];

const BROWSER_AND_NODE_GLOBALS = ['window', 'document', 'navigator', 'localStorage', 'crypto', 'Buffer'];

module.exports = defineConfig([
  globalIgnores(['android/', '.ci/tools/', '**/.expo/', 'dev/dist/', 'src/i18n/locales/']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': ['error', { 'newlines-between': 'always', alphabetize: { order: 'asc', caseInsensitive: true } }],
      // These rules parse every imported package. The type checker reports the same faults.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      // An `async` function without `await` still turns a thrown error into a rejection, as its interface promises.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    // Code that works in Jest and in the browser preview, but not on a phone.
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...TIMER_GLOBALS.map((name) => ({ name, message: 'It stops while the activity is paused. Use Scheduler.' })),
        ...BROWSER_AND_NODE_GLOBALS.map((name) => ({ name, message: 'React Native does not implement it.' })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            'JSXOpeningElement[name.name="View"]',
            ':has(JSXAttribute[name.name=/^aria-(label|live)$/])',
            ':not(:has(JSXAttribute[name.name=/^(accessible|collapsable|testID)$/]))',
          ].join(''),
          message: 'Android flattens this View and loses its aria prop. Add accessible or collapsable={false}.',
        },
      ],
    },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    ignores: ['server/**'],
    extends: [jestPlugin.configs['flat/recommended'], jestPlugin.configs['flat/style']],
    rules: { 'jest/no-conditional-in-test': 'error', 'jest/consistent-test-it': ['error', { fn: 'test' }] },
  },
  {
    // The rule is for code that Metro bundles. Node runs the scripts directly.
    files: ['scripts/**'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
]);
