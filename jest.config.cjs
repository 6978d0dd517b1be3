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

// Component and end-to-end tests share a project, because each project transforms every module anew.
function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/apps/mobile/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/{apps/mobile/src,test/e2e}/**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    globalSetup: '<rootDir>/test/app/start-e2e-server.ts',
    globalTeardown: '<rootDir>/test/app/stop-e2e-server.ts',
    setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!.*/node_modules/)(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
    ],
  };
}

module.exports = {
  // Tests spend much of their time waiting on the server, so no core is left idle.
  maxWorkers: Math.min(require('node:os').availableParallelism(), 4),
  testTimeout: 240_000,
  projects: ['ios', 'android'].map(createProject),
};
