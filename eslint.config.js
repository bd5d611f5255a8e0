const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const restrictImports = (files, groups) => ({
  files,
  ignores: ['**/*.test.*', '**/testing/**'],
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group: ['**/dev/**', 'react-dom', 'react-native-web', ...groups] }] },
    ],
  },
});

module.exports = defineConfig([
  { ignores: ['.output', '**/.expo', '**/.venv', '**/dist', '**/generated'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      // These rules parse every imported package to repeat checks that tsc makes.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  restrictImports(['apps/mobile/**'], ['axios', '**/screens/**']),
  restrictImports(['apps/mobile/src/{screens,navigation}/**', 'apps/mobile/src/App.tsx'], ['axios']),
  restrictImports(['apps/mobile/src/queries/**'], ['axios', '**/screens/**', '**/components/**', '@tendero/ui']),
  restrictImports(['packages/api/**'], ['react', 'react-native', '@tendero/*']),
  restrictImports(['packages/ui/**'], ['@tendero/*']),
]);
