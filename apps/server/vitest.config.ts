import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: './test/global-setup.ts',
    // `main.ts` imports this too, so the tests use the parsers of the production build.
    setupFiles: ['zod/compile'],
    // Each test file starts its own server on its own database, so files can share loaded modules.
    isolate: false,
    // Each worker opens up to 21 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
  },
});
