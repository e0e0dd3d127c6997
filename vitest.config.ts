import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The app's screen tests end in .test.tsx and run under Jest.
    include: ['{apps,lib,dev,bench}/**/*.test.ts'],
    globalSetup: 'apps/server/test/global-setup.ts',
    setupFiles: 'apps/server/test/seeded-properties.ts',
    // Every file has its own database and server, so loading the modules once is safe.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
