import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { isolate: false, maxWorkers: 1, testTimeout: 30_000, expect: { poll: { timeout: 20_000 } } },
});
