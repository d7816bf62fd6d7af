const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

const SIZE_RESTRICTIONS = [
  { name: 'date-fns', message: 'Import each function by subpath.' },
  ...['zod', 'zod/mini', 'zod/v4'].map((name) => ({
    name,
    message: 'Import from zod/v3, which bundles no locales.',
  })),
  { name: '@expo/vector-icons', message: 'Use the Icon component.' },
];

/** Forbids, within `files`, imports of the given src/ directories and package patterns. */
function restrictImports(files, directories, packagePatterns = []) {
  const forbiddenNames = ['dev', 'tests', ...directories].join('|');
  const patterns = [
    {
      regex: `^(@/?|(\\.\\./)+)(${forbiddenNames})(/|$)`,
      message: 'Imports run route → component → hook → repository; see docs/architecture.md.',
    },
    ...packagePatterns.map((regex) => ({ regex, message: 'This layer is platform independent.' })),
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: SIZE_RESTRICTIONS, patterns }] },
  };
}

const PLATFORM_PACKAGES = ['^(react|expo|@expo|@react-native|@tanstack|zustand)'];
const UPPER_LAYERS = ['app', 'components', 'hooks', 'store'];

module.exports = defineConfig([
  { ignores: ['dist/', '**/.expo/', 'ios/', 'android/'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // The compiler reports these, faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['index.tsx', 'src/**', 'dev/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement it.' },
        { object: 'Array', property: 'fromAsync', message: 'Hermes does not implement it.' },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/services/device/deviceClock.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Read the time from the clock service.',
        },
      ],
    },
  },
  restrictImports(['index.tsx', 'src/**'], []),
  restrictImports(['src/app/**'], ['database', 'content', 'services']),
  restrictImports(['src/components/**'], ['app', 'database', 'content', 'services/device']),
  restrictImports(['src/hooks/**'], ['app', 'components', 'content', 'services/device']),
  restrictImports(['src/store/**'], ['app', 'components', 'hooks', 'database', 'content']),
  restrictImports(['src/services/**'], [...UPPER_LAYERS, 'database', 'content']),
  restrictImports(['src/database/**'], [...UPPER_LAYERS, 'services/device'], PLATFORM_PACKAGES),
  restrictImports(['src/content/**'], [...UPPER_LAYERS, 'database', 'services'], PLATFORM_PACKAGES),
  restrictImports(
    ['src/domain/**'],
    [...UPPER_LAYERS, 'database', 'services', 'content', 'constants'],
    PLATFORM_PACKAGES,
  ),
]);
