const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Imports run one way. A layer is forbidden the layers above it, by alias or by relative path. */
const layer = (name, above, more = []) => ({
  files: [`${name}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          ...above.map((folder) => ({
            regex: `^(@/|(\\.\\./)+)${folder}(/|$)`,
            message: `${name}/ sits below it.`,
          })),
          ...more,
        ],
      },
    ],
  },
});

const PRESSABLE = {
  regex: '^react-native$',
  importNamePattern: '^(Pressable|Touchable)',
  message: 'Use Tappable, which guards against double taps.',
};

const STORAGE = {
  regex: '(^|/)services/storage(/|$)|^expo-(sqlite|crypto|secure-store|file-system)|async-storage',
  message: 'Views reach stored data through its service.',
};

module.exports = defineConfig([
  { ignores: ['dist', '.build', '.expo', 'android', 'ios'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
      'import/no-duplicates': ['error', { 'prefer-inline': true }],
    },
  },
  layer('app', [], [PRESSABLE, STORAGE]),
  { ...layer('components', ['app'], [PRESSABLE, STORAGE]), ignores: ['components/Tap*.tsx'] },
  layer('context', ['app', 'components'], [STORAGE]),
  layer('services', ['app', 'components', 'context']),
  layer(
    'utils',
    ['app', 'components', 'context', 'services'],
    [{ regex: '^(@?react|@?expo|nativewind)', message: 'utils/ is pure TypeScript.' }],
  ),
  {
    files: ['utils/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'utils/ is handed the time.',
        },
      ],
    },
  },
  {
    files: ['*.js', 'scripts/**', 'bench/**', 'plugins/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
