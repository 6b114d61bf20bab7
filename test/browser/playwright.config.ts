import { defineConfig } from '@playwright/test';

import { createBaseConfig } from './support/base-config';

export default defineConfig({
  ...createBaseConfig({ hasDemoData: false }),
  testMatch: '*.spec.ts',
  outputDir: 'test-results',
});
