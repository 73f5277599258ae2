const { readdirSync } = require('node:fs');
const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const features = readdirSync(`${__dirname}/src/features`).map((name) => `src/features/${name}`);

/** Each shipped folder, and the other folders that it may import. */
const mayImport = {
  'index.tsx': ['src/shell', 'src/device', 'src/storage'],
  app: [...features, 'src/ui'],
  'src/shell': ['src/work', 'src/ui', 'src/domain'],
  ...Object.fromEntries(features.map((feature) => [feature, ['src/work', 'src/ui', 'src/domain']])),
  'src/ui': [],
  'src/work': ['src/pdf', 'src/domain'],
  'src/domain': [],
  'src/storage': ['src/domain'],
  'src/pdf': ['src/domain'],
  'src/recognition': ['src/domain'],
  'src/device': ['src/domain', 'src/recognition', 'modules'],
  modules: [],
};
const shipped = Object.keys(mayImport);
const zones = shipped.map((target) => ({
  target,
  from: [...shipped, 'dev', 'test', 'bench'].filter((from) => from !== target && !mayImport[target].includes(from)),
}));

module.exports = defineConfig([
  globalIgnores(['android', 'ios', '**/dist', '**/.expo', '**/.venv', 'dev/public/generated', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^[^.]', message: 'The domain imports nothing.' }] }],
    },
  },
]);
