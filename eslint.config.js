const expoConfig = require('eslint-config-expo/flat');
const {defineConfig, globalIgnores} = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const DEEP_RELATIVE = {group: ['../../../*'], message: 'Use a path alias such as @/.'};
const DEV = {group: ['@dev/*', '@tests/*', '**/dev/*'], message: 'dev/ and tests/ never ship.'};
const APP = {group: ['@/*'], message: 'Only the phone app imports src/.'};
const FUNCTIONS = {group: ['@functions/*'], message: 'Share code through domain/.'};
const FIREBASE = {
  regex: '^firebase(-admin|-functions)?(/|$)',
  message: 'Only services and functions call Firebase.',
};
const REACT = {regex: '^(react|expo)', message: 'domain/ is pure TypeScript.'};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns: [DEEP_RELATIVE, ...patterns]}]},
  };
}

const missingFromHermes = [
  {property: 'toSorted'},
  {property: 'toSpliced'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'crypto', property: 'randomUUID'},
].map((restriction) => ({...restriction, message: 'Hermes does not implement it.'}));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/lib/', '**/.expo/', 'geodata/work/', 'test-results/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      // The compiler resolves imports; these rules would parse every dependency again.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {files: TEST_FILES, rules: {'@typescript-eslint/explicit-module-boundary-types': 'off'}},
  {files: ['**/*.js'], languageOptions: {globals: {__dirname: 'readonly'}}},
  restrictImports(['src/**', 'index.tsx'], [DEV, FUNCTIONS]),
  restrictImports(['src/{components,hooks,routes,utils}/**'], [DEV, FUNCTIONS, FIREBASE]),
  restrictImports(['functions/**', 'scripts/**'], [DEV, APP]),
  restrictImports(['domain/**'], [DEV, APP, FUNCTIONS, FIREBASE, REACT]),
  {
    files: ['src/**', 'domain/**'],
    ignores: TEST_FILES,
    rules: {'no-restricted-properties': ['error', ...missingFromHermes]},
  },
]);
