import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

/** Returns a config that forbids `files` to import the listed `workspaces` and any `extraPatterns`. */
function restrictImports({ files, ignores = [], workspaces, extraPatterns = [] }) {
  const workspacePattern = {
    regex: `^@ironweek/(${workspaces.join('|')})(/|$)`,
    message: 'Imports point one way: core <- catalog <- server, app <- dev, test.',
  };
  const relativePattern = {
    regex: '^(\\.\\./)+((core|catalog|server)/src|dev|test)/',
    message: 'Import another workspace by its package name.',
  };
  return {
    files,
    ignores: [...testFiles, ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns: [workspacePattern, relativePattern, ...extraPatterns] }] },
  };
}

const generatorPattern = {
  regex: '^@ironweek/catalog/(animation|foods)/',
  message: 'The animation generator and the food data stay out of the app bundle.',
};

const missingOnPhone = { message: 'It passes the type check and runs in a browser, but is undefined on Hermes.' };

/** Rules for the code that runs on a phone. */
const phoneRules = {
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'crypto', 'document', 'indexedDB', 'localStorage', 'location', 'sessionStorage'].map((name) => ({
      name,
      ...missingOnPhone,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...['DisplayNames', 'DurationFormat', 'ListFormat', 'RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'].map(
      (property) => ({ object: 'Intl', property, ...missingOnPhone }),
    ),
    { property: 'formatRange', ...missingOnPhone },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        ':matches(CallExpression[callee.name="memo"], FunctionDeclaration[id.name=/^use/]) CallExpression[callee.name="useEffectEvent"]',
      message: 'React 19.2 never updates useEffectEvent in a memo component, or in a hook that one calls.',
    },
  ],
};

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '**/test-results/', 'catalog/generated/', 'output/']),
  { files: ['app/**', 'dev/app/**', 'test/**/*.tsx'], extends: [expoConfig] },
  {
    // tsc reports the same errors, and these rules parse every imported module again.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((ruleName) => [`import/${ruleName}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx,mts,js,mjs,cjs}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{core,catalog,server,app,dev}/**/*.{ts,tsx}'],
    ignores: testFiles,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  { files: ['**/*.{js,cjs}', ...testFiles], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: testFiles, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  { files: ['{app,core/src,catalog/src/exercises}/**/*.{ts,tsx}'], ignores: testFiles, rules: phoneRules },
  restrictImports({
    files: ['core/**'],
    workspaces: ['catalog', 'server', 'app', 'dev', 'test'],
    extraPatterns: [{ regex: '^(node:|react|expo)', message: 'core has no React and no I/O.' }],
  }),
  restrictImports({ files: ['catalog/**'], workspaces: ['server', 'app', 'dev', 'test'] }),
  restrictImports({ files: ['server/**'], workspaces: ['app', 'dev', 'test'] }),
  restrictImports({ files: ['app/**'], workspaces: ['server', 'dev', 'test'], extraPatterns: [generatorPattern] }),
  restrictImports({
    files: ['app/**'],
    ignores: ['app/services/**', 'app/platform/**'],
    workspaces: ['server', 'dev', 'test'],
    extraPatterns: [
      generatorPattern,
      {
        regex: '^(axios|@react-native-async-storage/|expo-secure-store)',
        message: 'Only app/services and app/platform perform HTTP or storage I/O.',
      },
    ],
  }),
  restrictImports({ files: ['dev/**'], workspaces: ['test(?!/fakes/)'] }),
);
