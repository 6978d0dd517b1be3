import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'server',
          include: [
            '{apps/server,apps/mobile/scripts,packages,dev/server}/**/__tests__/**/*.test.ts',
            'test/system/**/*.test.ts',
          ],
          globalSetup: 'test/server/global-setup.ts',
          // Inherited by forked workers, which run from TypeScript source.
          execArgv: ['--import', 'tsx'],
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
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
