const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each layer may import only from its own row and from later rows.
const layers = [
  ['dev', 'tests', 'e2e', 'benchmarks', 'scripts'],
  ['app', 'index.ts'],
  ['src/pages'],
  ['src/components', 'src/hooks'],
  ['src/services'],
  ['src/storage'],
  ['src/logic'],
  ['src/data'],
];
const layerZones = layers.slice(1).map((target, layerIndex) => ({
  target,
  from: layers.slice(0, layerIndex + 1).flat(),
}));

// Metro bundles every export of an imported module.
const oversizedModules = [
  { name: 'date-fns', message: 'Import each function from date-fns/<name>.' },
  { name: 'zod', message: 'Import zod/v3, which has no locales and is an eighth of the size.' },
];

// Node and Chromium have these APIs, so no test would detect their use.
const missingHermesApis = [
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  'MemberExpression[object.name=/^(crypto|Temporal|WebAssembly)$/]',
  'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync)$/]',
].map((selector) => ({ selector, message: 'Hermes may lack this API.' }));

module.exports = defineConfig([
  globalIgnores(['**/build', 'server', '**/.expo', '**/expo-env.d.ts', '**/*.generated.ts']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line', 'consistent'],
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-restricted-properties': [
        'error',
        {
          object: 'router',
          property: 'push',
          message: 'Use router.navigate; a double tap would push the route twice.',
        },
      ],
      'no-restricted-imports': [
        'error',
        { paths: oversizedModules, patterns: ['@react-navigation/*'] },
      ],
    },
  },
  {
    // These rules parse every imported package to repeat checks that tsc already makes.
    files: ['**/*.{ts,tsx}'],
    rules: {
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'tests/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-definitions': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-syntax': ['error', ...missingHermesApis] },
  },
  { files: ['**/*.test.*'], rules: { 'import/no-restricted-paths': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
