const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Imports run one way. A layer is forbidden the layers above it, by alias or by relative path. */
const layer = (name, above, packages = []) => ({
  files: [`${name}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(@/|(\\.\\./)+)(${above.join('|')})(/|$)`,
            message: `${name}/ sits below it.`,
          },
          ...packages,
        ],
      },
    ],
  },
});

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
  layer('components', ['app']),
  layer('context', ['app', 'components']),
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
