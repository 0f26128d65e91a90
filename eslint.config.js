const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each layer may import only from itself and from the layers after it. */
const LAYERS = [
  ['navigation'],
  ['features'],
  ['components', 'hooks'],
  ['storage', 'services', 'content', 'api', 'i18n', 'theme'],
  ['domain'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() }));

const colorLiteral = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|(white|black|red|green|blue|gr[ae]y)$)/i]',
  message: 'Take colors from the palette in src/theme.',
};

const untranslatedText = [
  'JSXText[value=/\\S/]',
  'JSXElement > JSXExpressionContainer > Literal[value=/\\S/]',
  'JSXElement > JSXExpressionContainer > TemplateLiteral > TemplateElement[value.raw=/[a-z]/i]',
  'JSXAttribute[name.name=/(label|title|message|detail|placeholder|accessibilityHint)$/i] > Literal',
].map((selector) => ({ selector, message: 'Take visible text from src/i18n.' }));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'src/api/schema.d.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './index.ts'], from: ['./dev', './tests', './scripts'] }] },
      ],
      'no-restricted-syntax': ['error', colorLiteral, ...untranslatedText],
    },
  },
  { files: ['src/theme/palette.ts'], rules: { 'no-restricted-syntax': 'off' } },
  {
    files: ['src/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@react-*', '@tanstack/*'] }] },
  },
]);
