import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/test/**'];
const toolConfigs = ['**/*.config.ts'];
const shipped = ['{core,server,mobile}/src/**/*.{ts,tsx}', 'mobile/index.ts'];

const devCode = {
  regex: '^(\\.{1,2}/|@/|@companion/)(.*/)?(dev|test|preview|bench)(/|$)',
  message: 'Shipped code never imports dev/, test/, preview/ or bench/.',
};

const nativeServices = {
  group: [
    '/expo-*',
    '!/expo-router',
    '!/expo-status-bar',
    '@dr.pogodin/react-native-fs',
    '@react-native-community/datetimepicker',
    '@sentry/react-native',
    'react-native-nitro-*',
    'react-native-vision-camera',
  ],
  message: 'Only device/ imports a native service. Use the one handed to the root component.',
};

function workspaces(...names) {
  return {
    regex: `^(@companion/(${names.join('|')})(/|$)|(\\.\\./)+(${names.join('|')})/)`,
    message: 'The server and the app share code only through core, which imports neither.',
  };
}

function layers(...names) {
  return {
    regex: `^(@/|(\\.\\./)+)(${names.join('|')})(/|$)`,
    message: 'Imports run one way: app → features → api, ui, storage, device → core.',
  };
}

// A later block replaces an earlier one's patterns, so each states everything that it forbids.
function forbidImports(files, ...patterns) {
  return {
    files,
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns: [devCode, ...patterns] }] },
  };
}

const importRules = [
  forbidImports(['core/src/**'], workspaces('server', 'mobile'), {
    regex: '^(?!\\.|zod$)',
    message: 'core does no I/O and runs on both sides, so it imports only zod.',
  }),
  forbidImports(['server/src/**'], workspaces('mobile')),
  forbidImports(['mobile/index.ts'], workspaces('server')),
  forbidImports(['mobile/src/**'], workspaces('server'), nativeServices),
  forbidImports(
    ['mobile/src/features/**'],
    workspaces('server'),
    nativeServices,
    layers('root', 'app'),
  ),
  forbidImports(
    ['mobile/src/{api,ui,storage,locales}/**'],
    workspaces('server'),
    nativeServices,
    layers('root', 'app', 'features'),
  ),
  forbidImports(['mobile/src/device/**'], workspaces('server'), layers('root', 'app', 'features')),
];

const clockRule = {
  files: shipped,
  ignores: [...tests, 'server/src/clock.ts', 'mobile/src/device/clock.ts'],
  rules: {
    'no-restricted-syntax': [
      'error',
      ...[
        'NewExpression[callee.name="Date"][arguments.length=0]',
        'MemberExpression[object.name="Date"][property.name="now"]',
        'MemberExpression[object.name="Temporal"][property.name="Now"]',
      ].map((selector) => ({ selector, message: 'Ask the clock that is handed in.' })),
    ],
  },
};

const environmentRule = {
  files: ['server/src/**'],
  ignores: [...tests, 'server/src/config.ts'],
  rules: {
    'no-restricted-properties': [
      'error',
      { object: 'process', property: 'env', message: 'Only config.ts reads the environment.' },
    ],
  },
};

const pureCoreRule = {
  files: ['core/src/**'],
  ignores: tests,
  rules: {
    'no-restricted-globals': [
      'error',
      ...['console', 'fetch', 'process', 'setInterval', 'setTimeout', 'WebSocket'].map((name) => ({
        name,
        message: 'core does no I/O.',
      })),
    ],
  },
};

export default defineConfig(
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    '**/coverage/',
    '**/expo-env.d.ts',
    'mobile/{ios,android}/',
  ]),
  js.configs.recommended,
  {
    files: ['{mobile,preview}/**/*.{js,cjs,mjs,ts,tsx}'],
    extends: [expo],
    rules: {
      // The type check and the bundler find these, without parsing every dependency again.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  // Node runs this file, so the bundler's limits on reading process.env don't apply.
  { files: ['mobile/app.config.ts'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: {
      globals: { __dirname: 'readonly', console: 'readonly', process: 'readonly' },
    },
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.strict] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...tests, ...toolConfigs],
    extends: [typescript.configs.strictTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': 'off',
      // A zod transform reports bad input by returning z.NEVER.
      '@typescript-eslint/no-unsafe-never': 'off',
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowAny: false, allowNullish: false },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    linterOptions: { noInlineConfig: true },
    rules: { eqeqeq: ['error', 'smart'], 'no-nested-ternary': 'error' },
  },
  importRules,
  clockRule,
  environmentRule,
  pureCoreRule,
);
