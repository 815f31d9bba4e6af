const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const APP_SOURCE = 'apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];
const FEATURES = readdirSync(path.join(__dirname, APP_SOURCE, 'features'));
const SHARED_LAYERS = ['api', 'components', 'i18n', 'ports', 'storage', 'stores', 'text', 'theme'];

const IMPORT_ZONES = [
  { target: 'apps', from: 'dev', message: 'The app must work with dev/ deleted.' },
  { target: APP_SOURCE, from: `${APP_SOURCE}/testing`, message: 'Only tests use testing/.' },
  ...FEATURES.map((feature) => ({
    target: `${APP_SOURCE}/features/${feature}`,
    from: `${APP_SOURCE}/features`,
    except: [feature],
    message: 'Features open each other by route name and share through the layers below them.',
  })),
  {
    target: SHARED_LAYERS.map((layer) => `${APP_SOURCE}/${layer}`),
    from: [`${APP_SOURCE}/features`, `${APP_SOURCE}/navigation`],
    message: 'A shared layer cannot depend on a feature or on navigation/.',
  },
];

// Node and Chromium have these APIs, so no test would notice that the phone's engine lacks them.
const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_IN_HERMES = [
  ...['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules'],
  ...['RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'],
]
  .map((property) => ({ object: 'Intl', property }))
  .concat({ object: 'Array', property: 'fromAsync' })
  .concat(['toSorted', 'formatRange', 'isWellFormed'].map((property) => ({ property })));

module.exports = defineConfig([
  globalIgnores([
    '**/{dist,.expo,.dev}/',
    'apps/mobile/{android,ios}/',
    `${APP_SOURCE}/api/schema.ts`,
    'dev/mobile/public/',
    'services/',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended.filter(({ plugins }) => !plugins)],
    // TypeScript already checks what these rules check, and they parse every dependency.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js', 'apps/mobile/plugins/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  { files: ['**/testing/*.js'], languageOptions: { globals: { jest: 'readonly' } } },
  {
    files: ['apps/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'crypto', 'document', 'localStorage', 'window'],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
    },
  },
  // A Playwright fixture's `use` callback is not a React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
