import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['integration/releases/write-release-fixtures.ts'],
    globalSetup: 'server/global-setup.ts',
    testTimeout: 120_000,
  },
});
