import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/src/**/*.test.ts'], isolate: false, testTimeout: 60_000 } },
      { test: { name: 'catalog', include: ['catalog/src/**/*.test.ts'], isolate: false, testTimeout: 120_000 } },
    ],
  },
});
