// Packages that ship untranspiled or as ES modules only.
const TRANSFORMED_PACKAGES = [
  '.*react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@formatjs',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
  'marked',
  'stemmer',
  'react-error-boundary',
  'd3-',
  'internmap',
  'supercluster',
  'kdbush',
  'color',
];

function createProject(platform, name, options) {
  return {
    displayName: name,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/apps/mobile/src', '<rootDir>/test'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!.*/node_modules/)(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
    ],
    ...options,
  };
}

module.exports = {
  // Tests spend much of their time waiting on the server, so no core is left idle.
  maxWorkers: Math.min(require('node:os').availableParallelism(), 4),
  testTimeout: 240_000,
  projects: ['ios', 'android'].flatMap(platform => [
    createProject(platform, platform, {
      testMatch: ['<rootDir>/apps/mobile/src/**/*.test.ts?(x)'],
    }),
    createProject(platform, `e2e-${platform}`, {
      testMatch: ['<rootDir>/test/e2e/**/*.test.ts?(x)'],
      globalSetup: '<rootDir>/test/app/start-e2e-server.ts',
      globalTeardown: '<rootDir>/test/app/stop-e2e-server.ts',
    }),
  ]),
};
