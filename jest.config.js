const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
  },
};

const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
};

const createPhoneProject = (platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: '<rootDir>/test/support/skiaEnvironment.js',
  testMatch: ['<rootDir>/test/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    '<rootDir>/test/support/disableCoreAnimations.ts',
    'react-native-gesture-handler/jestSetup.js',
  ],
  setupFilesAfterEnv: [
    '@shopify/react-native-skia/jestSetup.js',
    '<rootDir>/test/support/setUpPhone.ts',
  ],
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/react-native-skia))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
  // The first test of a file transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
  // The default leaves one core idle, which doubles the duration on a machine with two.
  maxWorkers: '100%',
  // Each screen test file loads its own CanvasKit, so a worker's memory grows until it restarts.
  workerIdleMemoryLimit: '1500MB',
};
