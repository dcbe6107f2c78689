const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const typescript = require('typescript-eslint');

const PRODUCTION_FILES = ['app/**', 'src/**', 'index.tsx'];
const TEST_FILES = ['**/*.test.*', 'test/**', 'e2e/**', 'benchmarks/**'];

const DEV_IMPORTS = {
  regex: '^(@test/|(\\.\\./)+(dev|test)/|\\./dev/)',
  message: 'Production code must not import dev/ or test/.',
};

/** Each layer may import only the layers after it. */
const LAYERS = ['native', 'components', 'stores', 'services', 'database', 'domain'];

function restrictLayer(layer, index) {
  const patterns = [DEV_IMPORTS];
  if (index > 0) {
    patterns.push({
      regex: `^(@/|(\\.\\./)+)(${LAYERS.slice(0, index).join('|')})/`,
      message: `src/${layer} must not import a higher layer.`,
    });
  }
  if (layer === 'domain') {
    patterns.push({ regex: '^(react|expo|@expo|zustand)', message: 'src/domain is pure.' });
  }
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map(
    (property) => ({
      object: 'Intl',
      property,
    }),
  ),
].map((api) => ({ ...api, message: "Hermes, the phone's JavaScript engine, lacks it." }));

module.exports = defineConfig([
  globalIgnores(['build', 'dev/dist', 'ios', 'android', 'server', '**/.expo', '**/*.generated.ts']),
  expoConfig,
  {
    rules: {
      // TypeScript checks these, and the import plugin would parse every dependency to do so.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    plugins: { '@typescript-eslint': typescript.plugin },
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescript.parser,
      parserOptions: { project: './tsconfig.source.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  ...LAYERS.map(restrictLayer),
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*[lL]abel', '.*[hH]int', '.*[tT]itle', 'message', 'placeholder', 'detail'],
          },
          words: { exclude: [/^\P{L}*$/u] },
        },
      ],
    },
  },
  {
    files: ['src/i18n/languageLoaders.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
