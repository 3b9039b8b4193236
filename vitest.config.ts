import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
  test: {
    // Timeouts only catch a hang. No test asserts on speed.
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 20_000, interval: 25 } },
    // PostgreSQL allows 100 connections by default. The fault test takes half, so it runs alone.
    maxWorkers: 4,
    projects: [
      {
        extends: true,
        test: { name: 'node', include: ['test/**/*.test.ts'], exclude: ['test/fault/**'] },
      },
      {
        extends: true,
        test: { name: 'fault', include: ['test/fault/**/*.test.ts'], sequence: { groupOrder: 1 } },
      },
    ],
  },
});
