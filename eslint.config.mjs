import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import patterns from './scripts/phone-bundles/pattern-lint-rule.js';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    name: 'source',
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'playwright.config.ts'],
    extends: [typescript.configs.strictTypeChecked, typescript.configs.stylisticTypeChecked],
    languageOptions: {
      parserOptions: { project: ['tsconfig.json', 'dev/tsconfig.json', 'tsconfig.node.json'] },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // Overflows its stack on zod's recursive types.
      '@typescript-eslint/no-unsafe-class-instance-assignment': 'off',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    name: 'React',
    files: ['{src,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    name: 'what fails only on a phone',
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    plugins: { hermes: { rules: { patterns } } },
    rules: {
      'hermes/patterns': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXElement > JSXExpressionContainer > Literal[value=" "]',
          message: 'A phone refuses text outside Text, even a space.',
        },
        {
          selector: 'Literal[value="NFKC"]',
          message: "iOS's NFKC leaves half-width voiced kana uncomposed. Use foldWidth.",
        },
      ],
    },
  },
  {
    name: 'features build on the primitives',
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/ui/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert', 'Modal', 'Pressable', 'Text', 'TextInput', 'TouchableOpacity'],
          message: 'Use the themed and labelled primitive from src/ui.',
        },
      ],
    },
  },
  {
    name: 'browser tests share a tab',
    files: ['test/browser/**/*.spec.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'addInitScript', message: 'It would outlast the test. Use app.runAtEachLoad.' },
      ],
    },
  },
  {
    name: 'CommonJS configuration and test support',
    files: ['**/*.{js,cjs}'],
    languageOptions: { sourceType: 'commonjs', globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
