const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const SCRIPTS = '\\.[jt]sx?$';
const SHIPPED_UNCOMPILED = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  'lucide-react-native',
  '@formatjs',
  '@lingui',
  '@sentry',
  '@messageformat',
  'd3-',
  'internmap',
];

function project(displayName, preset, extensions) {
  const [babelJest, { caller }] = preset.transform[SCRIPTS];
  const babel = [babelJest, { caller, configFile: require.resolve('./babel.config.js') }];
  return {
    displayName,
    rootDir: __dirname,
    testMatch: [`<rootDir>/{src,dev,test}/**/*.test.${extensions}`],
    testEnvironment: '<rootDir>/test/jest/environment.mjs',
    testEnvironmentOptions: preset.testEnvironmentOptions,
    haste: preset.haste,
    resolver: 'react-native-reanimated/jest/resolver',
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs'],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
    transform: {
      ...preset.transform,
      [SCRIPTS]: babel,
      'node_modules.*\\.mjs$': babel,
      '\\.po$': '<rootDir>/test/jest/po-transformer.js',
    },
    transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_UNCOMPILED.join('|')})`],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/jest/setup.js'],
  };
}

module.exports = {
  // Screens (.tsx) are tested as both platforms, and plain logic (.ts) once.
  projects: [
    project('ios', getIOSPreset(), '{ts,tsx}'),
    project('android', getAndroidPreset(), 'tsx'),
  ],
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1GB',
};
