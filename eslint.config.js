const expoConfig = require('eslint-config-expo/flat');
const accessibility = require('eslint-plugin-react-native-a11y');
const { defineConfig } = require('eslint/config');

/** Each layer may import only the layers after it. */
const LAYERS = ['components', 'hooks', 'services', 'api'];

function restrictImports(files, patterns) {
  const group = ['**/dev/**', '**/server/**', '**/e2e/**', '**/test/**', ...patterns];
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
  };
}

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', 'src/api/schema.d.ts'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { 'react-native-a11y': accessibility },
    rules: {
      ...accessibility.configs.all.rules,
      // A hint on every labelled element only lengthens what a screen reader says.
      'react-native-a11y/has-accessibility-hint': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-named-as-default-member': 'off',
    },
  },
  restrictImports(['index.ts', 'app/**', 'src/**'], []),
  ...LAYERS.map((layer, index) =>
    restrictImports(
      [`src/${layer}/**`],
      ['**/app/**', ...LAYERS.slice(0, index).map((name) => `**/${name}/**`)],
    ),
  ),
]);
