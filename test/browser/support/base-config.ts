import type { BrowserContextOptions, PlaywrightTestConfig } from '@playwright/test';

import { applyTestTimeZone } from '../../support/test-time-zone';
import { getLaunchOptions } from './chromium';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  colorScheme: 'dark',
} satisfies BrowserContextOptions;

/** Returns the configuration that the browser tests and the screenshots share. */
export function createBaseConfig({ hasDemoData }: { hasDemoData: boolean }): PlaywrightTestConfig {
  return {
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 180_000,
    expect: { timeout: 20_000 },
    use: {
      ...PHONE_CONTEXT_OPTIONS,
      timezoneId: applyTestTimeZone(),
      reducedMotion: 'reduce',
      actionTimeout: 20_000,
      navigationTimeout: 120_000,
      screenshot: 'only-on-failure',
      launchOptions: getLaunchOptions(),
    },
    webServer: {
      command: `node --import tsx serve-test-environment.ts${hasDemoData ? ' --demo-data' : ''}`,
      cwd: import.meta.dirname,
      // Playwright exports each named group as an upper-case environment variable.
      wait: {
        stdout: /preview=(?<test_preview_url>\S+) api=(?<test_api_url>\S+) database=(?<test_database_url>\S+)\n/,
      },
      timeout: 900_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
    },
  };
}
