import { defineConfig } from 'vitest/config';

/** A file that calls vi.mock must be listed here, so that it gets its own module registry. */
const MODULE_MOCKING_TESTS = ['test/operations/{backup,disk-full,restore,smtp}.test.ts'];

export default defineConfig({
  test: {
    testTimeout: 30_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 10_000 } },
    restoreMocks: true,
    maxWorkers: '100%',
    projects: [
      {
        extends: true,
        test: {
          name: 'shared',
          include: ['test/**/*.test.ts'],
          exclude: MODULE_MOCKING_TESTS,
          // Each test has its own server and database, so a worker imports the modules only once.
          isolate: false,
        },
      },
      { extends: true, test: { name: 'isolated', include: MODULE_MOCKING_TESTS } },
    ],
  },
});
