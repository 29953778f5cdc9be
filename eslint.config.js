const { readdirSync } = require('node:fs');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'bench/**'];
/** Each layer may import only the layers before it. */
const CORE_LAYERS = ['domain', 'services', 'storage', 'store'].map((name) => `./src/core/${name}`);
const featureNames = readdirSync('./src/features');

const importZones = [
  { target: ['./index.tsx', './app', './src'], from: ['./dev', './test', './e2e', './bench'] },
  { target: './src', from: './app' },
  { target: './src/core', from: ['./src/features', './src/ui'] },
  { target: './src/ui', from: ['./src/features', './src/core'] },
  ...CORE_LAYERS.slice(0, -1).map((target, index) => ({
    target,
    from: CORE_LAYERS.slice(index + 1),
  })),
  ...featureNames.map((name) => ({
    target: [
      './app',
      ...featureNames.filter((other) => other !== name).map((other) => `./src/features/${other}`),
    ],
    from: `./src/features/${name}`,
    except: ['./index.ts'],
    message: `Import the ${name} feature through its index.ts.`,
  })),
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'test-results', 'coverage']),
  expoConfig,
  { settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', allowTypeImports: true, message: 'Import icons by path.' },
        { name: 'zod', message: 'Import zod/mini.' },
      ],
    },
  },
  {
    files: ['src/core/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
    },
  },
]);
