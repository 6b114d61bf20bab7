import { LIBRARY_WARNING_PATTERNS } from '@ironweek/dev/app/browser/library-warnings';
import type { Page } from '@playwright/test';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
/** Chromium logs every failed request, including those that the app expects and handles. */
const NETWORK_FAILURE_PATTERN = /^(Failed to load resource|WebSocket connection to)/;
const IGNORED_ERROR_PATTERNS = [NETWORK_FAILURE_PATTERN, ...LIBRARY_WARNING_PATTERNS];

/** Appends to `problems` the page's uncaught errors, console errors and requests that leave loopback. */
export function collectPageProblems(page: Page, problems: string[]): void {
  page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.stack ?? error.message}`));
  page.on('console', (message) => {
    if (message.type() === 'error' && !IGNORED_ERROR_PATTERNS.some((pattern) => pattern.test(message.text()))) {
      problems.push(`Console error: ${message.text()}`);
    }
  });
  page.on('request', (request) => {
    const { hostname } = new URL(request.url());
    if (hostname && !LOOPBACK_HOSTNAMES.includes(hostname)) problems.push(`External request: ${request.url()}`);
  });
}
