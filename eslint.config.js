const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const LEAF_LAYERS = ['types', 'constants', 'i18n', 'platform'];
const DATA_LAYERS = ['domain', 'services', 'store'];

/** For each path under src/, the paths under src/ that it may import. */
const ALLOWED_IMPORTS = {
  navigation: ['navigation', 'screens', 'components', 'hooks', ...DATA_LAYERS, ...LEAF_LAYERS],
  screens: ['screens', 'components', 'hooks', ...DATA_LAYERS, ...LEAF_LAYERS],
  components: ['components', 'hooks', ...DATA_LAYERS, ...LEAF_LAYERS],
  'components/ui': ['components/ui', ...LEAF_LAYERS],
  hooks: ['hooks', ...DATA_LAYERS, ...LEAF_LAYERS],
  services: [...DATA_LAYERS, ...LEAF_LAYERS],
  store: [...DATA_LAYERS, ...LEAF_LAYERS],
  domain: ['domain', 'constants', 'types'],
  'platform/device': ['components/ui', ...LEAF_LAYERS],
  'platform/*.{ts,tsx}': ['platform', 'constants', 'types'],
  i18n: ['i18n', 'constants', 'types'],
  constants: ['constants', 'types'],
  types: ['types'],
};

const IMPORT_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS).map(([importer, allowedPaths]) => ({
    target: `src/${importer}`,
    from: 'src',
    except: allowedPaths,
    message: `src/${importer} may import only ${allowedPaths.join(', ')}.`,
  })),
  {
    target: ['src/*.{ts,tsx}', 'src/!(platform)/**', 'src/platform/*.{ts,tsx}'],
    from: 'src/platform/device',
    message: 'An entry point passes the adapters to <App>; read them from the context.',
  },
  {
    target: '.',
    from: ['benchmarks', 'dev', 'e2e'],
    message: 'The product must build without the development directories.',
  },
];

const NATIVE_ONLY_MODULES = {
  group: [
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    'react-native-maps',
    'react-native-webview',
    // Every Expo module counts as native-only, except those that also work in a browser.
    'expo-*',
    '!expo-font',
    '!expo-linear-gradient',
    '!expo-localization',
    '!expo-status-bar',
  ],
  message: 'Wrap a native-only module in an adapter in src/platform/device.',
};

const HERMES_MESSAGE = 'Hermes does not implement it, although Jest and the preview do.';

const RESTRICTED_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'DurationFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const TEXT_PROP =
  'JSXAttribute[name.name=/(^hint|accessibilityHint|description|label|message|placeholder|text|title)$/i]';
const TEXT_EXPRESSION = `:matches(JSXElement, JSXFragment, ${TEXT_PROP}) > JSXExpressionContainer`;
const TEXT_LITERAL = 'Literal[value=/[a-z]/i]';

const RESTRICTED_SYNTAX = [
  {
    selector: "Identifier[name='__DEV__']",
    message: 'Development behaviour belongs in dev/ and is passed in as an argument.',
  },
  {
    selector: [
      "BinaryExpression > Literal[value='web']",
      "SwitchCase > Literal[value='web']",
      "CallExpression[callee.object.name='Platform'] Property[key.name='web']",
    ].join(', '),
    message: 'Browser behaviour belongs in dev/preview and is passed in as an adapter.',
  },
  {
    selector: [
      'JSXText[value=/[a-z]/i]',
      `${TEXT_PROP} > ${TEXT_LITERAL}`,
      `${TEXT_EXPRESSION} > ${TEXT_LITERAL}`,
      `${TEXT_EXPRESSION} > :matches(ConditionalExpression, LogicalExpression) > ${TEXT_LITERAL}`,
      `${TEXT_EXPRESSION} > TemplateLiteral > TemplateElement[value.cooked=/[a-z]/i]`,
    ].join(', '),
    message: 'Put user-facing text in src/i18n and read it with t().',
  },
];

const CLOCK_READ = {
  selector: [
    "MemberExpression[object.name='Date'][property.name='now']",
    "NewExpression[callee.name='Date'][arguments.length=0]",
  ].join(', '),
  message: 'src/domain takes the current time as a parameter.',
};

module.exports = defineConfig([
  globalIgnores([
    'android/',
    'ios/',
    'server/',
    'coverage/',
    'test-results/',
    '**/.expo/',
    '**/dist/',
  ]),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: { 'simple-import-sort/imports': 'error' },
  },
  {
    // Node runs these files, so nothing inlines their environment variables.
    files: ['*.js', 'dev/scripts/**'],
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: { 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-unnecessary-type-assertion': 'error',
      '@typescript-eslint/only-throw-error': 'error',
      '@typescript-eslint/require-array-sort-compare': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['app.config.ts', 'index.ts', 'tailwind.config.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-restricted-imports': ['error', { patterns: [NATIVE_ONLY_MODULES] }],
      'no-restricted-properties': ['error', ...RESTRICTED_PROPERTIES],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
    },
  },
  {
    files: ['src/platform/device/**'],
    rules: { 'no-restricted-imports': 'off' },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['*react*', 'expo*', 'zustand'], message: 'src/domain holds pure functions.' },
          ],
        },
      ],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX, CLOCK_READ],
    },
  },
]);
