const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const PRODUCT_DIRECTORIES = [
  'api',
  'app',
  'components',
  'constants',
  'db',
  'drizzle',
  'hooks',
  'lib',
  'modules',
  'native',
  'widgets',
];
const TOOLING_DIRECTORIES = ['__tests__', 'benchmarks', 'dev', 'e2e', 'scripts', 'test'];

const ALLOWED_IMPORTS = {
  api: [],
  app: ['components', 'hooks', 'lib', 'constants'],
  components: ['hooks', 'lib', 'constants'],
  constants: [],
  db: ['api', 'drizzle'],
  hooks: ['lib', 'constants'],
  lib: ['db', 'api', 'constants'],
  modules: [],
  native: ['api', 'lib', 'db', 'modules', 'constants', 'widgets'],
  widgets: ['lib', 'db', 'modules', 'constants', 'native'],
};

const IMPORT_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
    target: directory,
    from: [...PRODUCT_DIRECTORIES, ...TOOLING_DIRECTORIES].filter(
      (other) => other !== directory && !allowed.includes(other),
    ),
  })),
  { target: 'index.ts', from: TOOLING_DIRECTORIES },
];

// Metro bundles everything that these packages' indexes export.
const PACKAGE_INDEXES = [
  'date-fns',
  'date-fns/locale',
  'lucide-react-native',
  '@expo-google-fonts/figtree',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module, such as date-fns/addDays.',
}));
const ADAPTED_PACKAGES = {
  group: [
    'expo-*',
    '!expo-font',
    '!expo-status-bar',
    '@react-native-community/*',
    '@kingstinct/*',
    'react-native-health-connect',
    'react-native-background-actions',
    'react-native-android-widget',
  ],
  message: 'Use the adapter in Services.',
};
const UI_PACKAGES = { regex: '^(react|expo|@react|@expo)', message: 'lib is plain TypeScript.' };

function restrictImports(patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': ['error', { paths: PACKAGE_INDEXES, patterns }],
  };
}

module.exports = defineConfig([
  globalIgnores([
    'android',
    'ios',
    'build',
    'coverage',
    'dev/dist',
    'drizzle',
    'api/openapi.d.ts',
    '**/.expo',
  ]),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**', 'e2e/**/*.spec.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: PRODUCT_DIRECTORIES.map((directory) => `${directory}/**/*.{ts,tsx}`),
    rules: restrictImports([]),
  },
  { files: ['{app,components,hooks}/**'], rules: restrictImports([ADAPTED_PACKAGES]) },
  { files: ['{api,db,lib}/**'], rules: restrictImports([UI_PACKAGES]) },
  {
    files: PRODUCT_DIRECTORIES.map((directory) => `${directory}/**/*.{ts,tsx}`),
    ignores: ['native/clock.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          'NewExpression[callee.name="Date"][arguments.length=0]',
          'MemberExpression[object.name=/^(Date|performance)$/][property.name="now"]',
        ].map((selector) => ({ selector, message: 'Read the time from the Clock service.' })),
      ],
    },
  },
  // Playwright requires a destructuring pattern as a fixture's first parameter.
  { files: ['e2e/fixtures.ts'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
]);
