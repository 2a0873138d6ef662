import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,chat-sync,server}/src/**/*.test.ts', 'server/testing/**/*.test.ts'],
    globalSetup: 'server/testing/global-setup.ts',
    setupFiles: ['server/testing/properties.ts', 'server/testing/compiled-database.ts'],
    // Each file has its own server and database, so files can share a process and load the code once.
    isolate: false,
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
