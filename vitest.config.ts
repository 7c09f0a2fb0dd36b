import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each worker has its own pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'default',
          include: ['{apps,packages,dev,scripts,test}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'test/system/**'],
          globalSetup: 'test/support/vitest-setup.ts',
          // No test mocks a module, so files can share a worker's loaded modules.
          isolate: false,
        },
      },
      {
        extends: true,
        test: {
          name: 'system',
          include: ['test/system/**/*.test.ts'],
          globalSetup: 'test/support/vitest-setup.ts',
          testTimeout: 300_000,
          hookTimeout: 600_000,
          fileParallelism: false,
        },
      },
    ],
  },
});
