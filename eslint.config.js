import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** Each folder may import only those to its right. */
const LAYERS = ['app', 'hooks', 'providers', 'api', 'utils', 'config'];

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upper) => `src/${upper}`),
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  })),
  {
    target: ['src/app', 'src/providers/ui'],
    from: ['src/api', 'src/providers/stores'],
    message: 'Routes and components get their data through hooks and props.',
  },
  { target: 'src', from: ['server', 'scripts', 'tests'] },
  { target: 'server', from: 'src', except: ['api/contract.ts', 'utils', 'config'] },
];

const missingInHermes = [
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({ object: 'Intl', property })),
  { property: 'toSorted' },
].map((rule) => ({ ...rule, message: 'Hermes lacks this, though Node and Chromium have it.' }));

const TESTS = ['**/*.test.{ts,tsx}', 'tests/**'];

export default defineConfig([
  globalIgnores(['dist', '.node', '.expo', '.cache', 'ios', 'android', 'coverage']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-imports': [
        'error',
        ...['@expo/vector-icons', 'date-fns', 'date-fns/locale', 'date-fns-tz'].map((name) => ({
          name,
          message: 'Metro does not tree-shake: import the one file that you need.',
        })),
      ],
    },
  },
  { files: ['*.js', 'bin/**', 'server/**', 'scripts/**'], languageOptions: { globals: globals.node } },
  {
    files: TESTS,
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { 'import/no-restricted-paths': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
]);
