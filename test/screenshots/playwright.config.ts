import { defineConfig } from '@playwright/test';

import { createBaseConfig } from '../browser/support/base-config';

export default defineConfig({
  ...createBaseConfig({ hasDemoData: true }),
  testMatch: '*.screens.ts',
  // One test captures and audits up to 25 screens in every viewport and theme.
  timeout: 600_000,
  outputDir: 'test-results',
});
