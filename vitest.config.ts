import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@/': fileURLToPath(new URL('./mobile/', import.meta.url)) } },
  test: {
    include: ['{core,backend}/test/**/*.test.ts', 'e2e/**/*.test.ts'],
    // The default leaves a core idle, which on two cores doubles the run.
    maxWorkers: 2,
    // These only end a hung test; a slow machine must not fail a sound one.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
