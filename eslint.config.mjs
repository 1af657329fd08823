import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/benchmarks/**'];

/** Returns zones in which each layer may import only the layers after it. A layer is a list of paths under `root`. */
function createLayerZones(root, layers) {
  const resolvePaths = (paths) => paths.map((path) => `${root}/${path}`);
  return layers.slice(1).map((layer, index) => ({
    target: resolvePaths(layer),
    from: resolvePaths(layers.slice(0, index + 1).flat()),
    message: 'Imports point one way; eslint.config.mjs lists the layers in order.',
  }));
}

const appZones = [
  ...createLayerZones('src', [['root.tsx', 'app-providers.tsx'], ['app'], ['features'], ['lib'], ['design']]),
  ...createLayerZones('src/features', [
    ['navigation'],
    ['settings', 'rooms', 'history'],
    ['auth', 'team', 'listings', 'review'],
    ['retakes', 'reports'],
    ['inspections'],
    ['uploads'],
    ['camera'],
  ]),
  { target: 'src/services', from: 'src', except: ['./services', './lib/api/api-client.ts'] },
  {
    target: ['src/*.tsx', 'src/!(services)/**', 'src/services/*.ts'],
    from: 'src/services/device',
    message: 'Only index.tsx imports device services.',
  },
  { target: ['src', 'index.tsx'], from: ['dev', 'tests', 'server'] },
];

const serverZones = [
  ...createLayerZones('server/src', [
    ['main.ts', 'worker.ts', 'cli.ts', 'app.ts'],
    ['modules'],
    ['adapters', 'db', 'http', 'jobs'],
    ['comparison'],
  ]),
  ...createLayerZones('server/src/modules', [
    ['index.ts'],
    ['reports'],
    ['inspections'],
    ['listings'],
    ['accounts'],
    ['media', 'notifications', 'audit'],
  ]),
  { target: ['server/src', 'server/console/src'], from: ['server/dev', 'server/tests', 'server/benchmarks'] },
  { target: 'server/console/src', from: 'server/src' },
];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/coverage/',
    '**/*.generated.*',
    '**/expo-env.d.ts',
    'android/',
    'ios/',
    'server/.data/',
    'training/data/',
  ]),
  js.configs.recommended,
  { rules: { eqeqeq: 'error', 'no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    files: ['**/*.config.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    extends: [tseslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    ignores: TEST_FILES,
    plugins: { import: importPlugin },
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: [...appZones, ...serverZones] }],
    },
  },
  {
    files: ['index.tsx', '{src,dev,tests,server/console/src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ['date-fns', 'lucide-react-native'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Metro would bundle the whole package; import one function or icon by its path.',
          })),
          patterns: [{ group: ['@/design/*'], message: 'Import primitives from @/design.' }],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Object', property: 'groupBy' },
          { object: 'AbortSignal', property: 'any' },
          { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
        ].map((restriction) => ({ ...restriction, message: 'Not available in every Hermes runtime.' })),
      ],
    },
  },
);
