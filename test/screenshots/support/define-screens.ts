import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { PreviewSettings } from '@ironweek/dev/app/browser/preview-device';
import { DEMO_PASSWORD, demoAccounts } from '@ironweek/dev/demo-data/demo-accounts';
import type { Page } from '@playwright/test';
import { remove } from 'es-toolkit/array';

import { findSeriousViolations } from '../../browser/support/accessibility';
import { expect, test } from '../../browser/support/fixtures';
import { REPOSITORY_ROOT } from '../../support/expo-cli';
import { findHorizontalOverflow } from './horizontal-overflow';
import { runSteps, type Step } from './run-steps';
import { isAuditEnabled, themes, viewports } from './screenshot-options';
import { findSmallTouchTargets } from './touch-targets';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'output/screenshots');
const MAXIMUM_CAPTURE_COUNT = 6;

export interface ScreenDefinition {
  name: string;
  /** A demo account (`trainee` by default), a `new` user without data, or `none` for a signed-out launch. */
  login?: keyof typeof demoAccounts | 'new' | 'none';
  settings?: PreviewSettings;
  /** Turns off reduced motion. */
  hasMotion?: boolean;
  /** Matches the console errors that the steps cause on purpose. */
  expectedError?: RegExp;
  /** Navigates from Today, and waits for the screen's content. */
  steps?: Step;
}

/** Captures until two consecutive images are equal, or returns the last one of a screen that keeps moving. */
async function captureStableImage(page: Page): Promise<Buffer> {
  let previousImage: Buffer = Buffer.alloc(0);
  for (let captureCount = 0; captureCount < MAXIMUM_CAPTURE_COUNT; captureCount++) {
    const image = await page.screenshot({ animations: 'disabled' });
    if (image.equals(previousImage)) break;
    previousImage = image;
  }
  return previousImage;
}

/** Steps run in the first viewport, so its pictures have the scroll position that a user would see. */
async function resetViewport(page: Page): Promise<void> {
  if (viewports[0]) await page.setViewportSize(viewports[0]);
}

async function captureScreen(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  for (const [viewportIndex, viewport] of viewports.entries()) {
    const directory = path.join(OUTPUT_DIRECTORY, viewport.name);
    await mkdir(directory, { recursive: true });
    await page.setViewportSize(viewport);
    // The alternating order halves the theme changes, each of which renders the whole app.
    for (const theme of viewportIndex % 2 === 0 ? themes : [...themes].reverse()) {
      await page.emulateMedia({ colorScheme: theme });
      await writeFile(path.join(directory, `${name}-${theme}.png`), await captureStableImage(page));
      if (!isAuditEnabled) continue;
      const findings = [
        ...(await findSeriousViolations(page)),
        ...(await findHorizontalOverflow(page)),
        ...(await findSmallTouchTargets(page)),
      ];
      expect.soft(findings, `${name}, ${theme}, ${viewport.name}`).toEqual([]);
    }
  }
  await resetViewport(page);
}

/** Registers `screens`, which are saved as `output/screenshots/<viewport>/<feature>-<name>-<theme>.png`. */
export function defineScreens(feature: string, screens: ScreenDefinition[]): void {
  for (const { name, login = 'trainee', settings, hasMotion, expectedError, steps = [] } of screens) {
    test(`${feature}-${name}`, async ({ page, phone, createUser, pageProblems }) => {
      const capture = (screenName: string) => captureScreen(page, `${feature}-${screenName}`);
      await resetViewport(page);
      if (hasMotion) await page.emulateMedia({ reducedMotion: 'no-preference' });
      if (login === 'none') await phone.launch(settings);
      else if (login === 'new') await phone.open(await createUser(), settings);
      else await phone.open({ email: demoAccounts[login].email, password: DEMO_PASSWORD }, settings);
      await runSteps({ page, phone, createUser, capture }, [steps]);
      await capture(name);
      if (expectedError) remove(pageProblems, (problem) => expectedError.test(problem));
    });
  }
}
