import { once } from 'node:events';

import type { Page, Route } from '@playwright/test';

import { getButton } from '../../browser/support/controls';
import { expect } from '../../browser/support/fixtures';
import type { StepContext } from './run-steps';

declare global {
  interface Window {
    storageFault: { rejectCalls: () => void; restoreMethod: () => void };
  }
}

export function respondWithServerError(route: Route): Promise<void> {
  return route.fulfill({ status: 502, body: 'Bad Gateway' });
}

/** Keeps calls pending until `rejectCalls`, and fails them from then until `removeFault`. */
export interface Fault {
  rejectCalls: () => unknown;
  removeFault: () => Promise<void>;
}

export async function holdRequests(page: Page, pathPattern: RegExp): Promise<Fault> {
  // A capture can take longer than the app's request timeout.
  await page.evaluate(() => void Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set: () => undefined }));
  const matchesPath = ({ pathname }: URL) => pathPattern.test(pathname);
  const controller = new AbortController();
  const rejection = once(controller.signal, 'abort');
  await page.route(matchesPath, (route) => rejection.then(() => respondWithServerError(route)));
  return { rejectCalls: () => controller.abort(), removeFault: () => page.unroute(matchesPath) };
}

export async function holdStorageCalls(page: Page, methodName: 'getItems' | 'setItem'): Promise<Fault> {
  await page.evaluate((name) => {
    const { storage } = window.previewDevice;
    const originalStorage = { ...storage };
    const failure = new Promise<never>((_resolve, reject) => {
      window.storageFault = {
        rejectCalls: () => reject(new Error(`${name} failed`)),
        restoreMethod: () => void Object.assign(storage, originalStorage),
      };
    });
    failure.catch(() => undefined);
    storage[name] = () => failure;
  }, methodName);
  return {
    rejectCalls: () => page.evaluate(() => window.storageFault.rejectCalls()),
    removeFault: () => page.evaluate(() => window.storageFault.restoreMethod()),
  };
}

export function getSkeletons(page: Page) {
  return page.getByRole('progressbar', { name: 'Loading' });
}

/** Fails the load that `fault` holds, captures the error state, and checks that its retry loads the screen. */
export async function captureErrorAndRetry({ page, capture }: StepContext, name: string, fault: Fault): Promise<void> {
  const retryButton = getButton(page, 'Try again');
  await fault.rejectCalls();
  await retryButton.waitFor();
  await capture(`${name}-error`);
  await fault.removeFault();
  await retryButton.click();
  await expect(retryButton.or(getSkeletons(page))).toHaveCount(0);
}
