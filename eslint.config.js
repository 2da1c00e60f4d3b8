import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** Each folder may import only those to its right. */
const LAYERS = ['app', 'hooks', 'providers', 'api', 'utils', 'config'];

const THROUGH_HOOKS = 'Routes and components get their data through hooks and props.';

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upper) => `src/${upper}`),
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  })),
  { target: ['src/app', 'src/providers/ui'], from: 'src/api', message: THROUGH_HOOKS },
  { target: 'src/providers/ui', from: 'src/providers/runtime', message: THROUGH_HOOKS },
  {
    target: 'src/app',
    from: 'src/providers/runtime',
    except: ['runtime-provider.tsx'],
    message: THROUGH_HOOKS,
  },
  {
    target: ['src/hooks', 'src/providers/runtime'],
    from: 'src/providers/ui',
    message: 'Only routes know the components.',
  },
  { target: 'src', from: ['server', 'scripts', 'tests'] },
  { target: 'server', from: 'src', except: ['api/contract.ts', 'utils', 'config'] },
];

const missingInHermes = [
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({ object: 'Intl', property })),
  { property: 'toSorted' },
].map((rule) => ({ ...rule, message: 'Hermes lacks this, though Node and Chromium have it.' }));

const wholeLibraries = ['@expo/vector-icons', 'date-fns', 'date-fns/locale', 'date-fns-tz'].map((name) => ({
  name,
  message: 'Metro does not tree-shake: import the one file that you need.',
}));

const systemTime = [
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'MemberExpression[object.name="Date"][property.name="now"]',
].map((selector) => ({
  selector,
  message: 'The phone’s clock may be wrong: take the time from the runtime.',
}));

const PURE = 'utils and config are pure: no React and no I/O.';
const impurePackages = { regex: '^(?!\\.|@/|date-fns|i18next$|valibot$)', message: PURE };
const impureGlobals = [
  'fetch',
  'XMLHttpRequest',
  'window',
  'document',
  'navigator',
  'localStorage',
  'setTimeout',
  'setInterval',
];

const TESTS = ['**/*.test.{ts,tsx}', 'tests/**'];

export default defineConfig([
  globalIgnores(['dist', '.node', '.expo', '.cache', 'ios', 'android', 'coverage']),
  expo,
  {
    // Following imports into the libraries took most of the time, and `tsc` checks their names.
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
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
      'no-restricted-imports': ['error', { paths: wholeLibraries }],
      'no-restricted-syntax': ['error', ...systemTime],
    },
  },
  {
    files: ['src/{utils,config}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { paths: wholeLibraries, patterns: [impurePackages] }],
      'no-restricted-globals': ['error', ...impureGlobals.map((name) => ({ name, message: PURE }))],
    },
  },
  { files: ['*.js', 'bin/**', 'server/**', 'scripts/**'], languageOptions: { globals: globals.node } },
  {
    files: TESTS,
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { 'import/no-restricted-paths': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
]);
