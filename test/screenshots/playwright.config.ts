import { defineConfig } from '@playwright/test';

import { createBaseConfig } from '../browser/support/base-config';

export default defineConfig({
  ...createBaseConfig({ hasDemoData: true }),
  testMatch: '*.screens.ts',
  outputDir: 'test-results',
});
