import { defineConfig } from 'vitest/config';

// An export without Metro's cache takes several minutes on two cores.
export default defineConfig({ test: { testTimeout: 60_000, hookTimeout: 900_000 } });
