// The phone is in another time zone than the test business, so a date computed in local time fails its test.
process.env.TZ = 'Europe/Madrid';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'gifted-charts-core',
  'nanoid',
  'i18next',
  'react-i18next',
];

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/apps/mobile', '<rootDir>/packages'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver',
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: require.resolve('./apps/mobile/babel.config.js'),
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  setupFiles: ['<rootDir>/apps/mobile/src/testing/mockNativeModules.ts'],
  setupFilesAfterEnv: ['<rootDir>/apps/mobile/src/testing/failOnConsoleOutput.ts'],
});

/** @type {import('jest').Config} */
module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // Jest's default is a single worker on a 2-core machine.
  maxWorkers: 2,
  // With a cold cache, a file's first test also transforms the modules that React Native loads lazily.
  testTimeout: 180_000,
};
