import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const POLICY_BYPASS_MESSAGE =
  'The main schema bypasses the read policies; use the helpers in src/db.';

export default defineConfig(
  { ignores: ['dist'] },
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  { files: ['test/**', '*.js'], extends: [tseslint.configs.disableTypeChecked] },
  {
    files: ['src/**', 'migrations/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/test/**'] }] },
  },
  {
    files: ['src/**/*routes.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/test/**', '**/db/**'] }],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/db/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/\\bmain\\./]', message: POLICY_BYPASS_MESSAGE },
        { selector: 'TemplateElement[value.raw=/\\bmain\\./]', message: POLICY_BYPASS_MESSAGE },
        { selector: "Identifier[name='withSchema']", message: POLICY_BYPASS_MESSAGE },
      ],
    },
  },
);
