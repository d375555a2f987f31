import { defineConfig } from 'vitest/config';

const execArgv = ['--import', './dev/typescript-in-threads.js'];
const slow = { testTimeout: 600_000, hookTimeout: 600_000, fileParallelism: false, execArgv };

export default defineConfig({
  test: {
    maxWorkers: 2,
    reporters: ['verbose'],
    projects: [
      {
        test: {
          name: 'node',
          include: [
            '{core,gazetteer,server,dev,scripts,client/src}/**/*.test.ts',
            'test/{*,server/**/*}.test.ts',
          ],
          execArgv,
          // No test mocks a module, and a process for each file would take a third of the time.
          isolate: false,
          setupFiles: ['test/seed-properties.ts'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      { test: { name: 'commands', include: ['test/commands/**/*.test.ts'], ...slow } },
      { test: { name: 'live', include: ['test/live/**/*.test.ts'], ...slow } },
      { test: { name: 'reference', include: ['test/reference/**/*.test.ts'], ...slow } },
    ],
  },
});
