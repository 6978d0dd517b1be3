import { defineConfig } from 'vitest/config';

// Tests mostly wait, so two cores keep four workers busy. More would near PostgreSQL's default of
// 100 connections, at up to 8 for each test server.
const WORKER_COUNT = 4;
// These files mock a module, which would leak into files that share a module cache.
const ISOLATED_TESTS = ['packages/geocoder/src/__tests__/load-index.test.ts'];

export default defineConfig({
  test: {
    maxWorkers: WORKER_COUNT,
    projects: [
      {
        test: {
          name: 'server',
          include: [
            '{apps/server,apps/mobile/scripts,packages,dev/server}/**/__tests__/**/*.test.ts',
            'test/system/**/*.test.ts',
          ],
          exclude: ['**/node_modules/**', ...ISOLATED_TESTS],
          // Loading the server for every file would take longer than the tests.
          isolate: false,
          globalSetup: 'test/server/global-setup.ts',
          // Inherited by forked workers, which run from TypeScript source.
          execArgv: ['--import', 'tsx'],
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
      { test: { name: 'isolated', include: ISOLATED_TESTS } },
      {
        test: {
          name: 'preview',
          include: ['test/preview/**/*.test.ts'],
          testTimeout: 120_000,
          hookTimeout: 600_000,
        },
      },
    ],
  },
});
