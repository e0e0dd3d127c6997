import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['trials/*.trial.ts'],
    maxWorkers: 2,
    isolate: false,
    reporters: 'verbose',
    testTimeout: 600_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 60_000, interval: 100 } },
  },
});
