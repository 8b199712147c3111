import { defineConfig } from 'vitest/config';

const setupFiles = ['test/support/seedProperties.ts'];

export default defineConfig({
  test: {
    maxWorkers: 2,
    silent: 'passed-only',
    projects: [
      {
        test: {
          name: 'unit',
          include: ['test/unit/**/*.test.ts'],
          setupFiles,
          isolate: false,
          testTimeout: 240_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['test/{server,rules}/**/*.test.ts'],
          setupFiles,
          isolate: false,
          testTimeout: 180_000,
          hookTimeout: 90_000,
        },
      },
    ],
  },
});
