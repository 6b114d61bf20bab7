import { defineConfig } from 'vitest/config';
import { applyTestTimeZone } from './test/support/test-time-zone.ts';

applyTestTimeZone();

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/src/**/*.test.ts'], isolate: false, testTimeout: 60_000 } },
      { test: { name: 'catalog', include: ['catalog/src/**/*.test.ts'], isolate: false, testTimeout: 120_000 } },
      {
        test: {
          name: 'server',
          include: [
            'server/src/**/*.test.ts',
            'dev/{server,demo-data}/**/*.test.ts',
            'test/{server,integration}/**/*.test.ts',
          ],
          globalSetup: 'test/server/global-setup.ts',
          isolate: false,
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 60_000 } },
        },
      },
    ],
  },
});
