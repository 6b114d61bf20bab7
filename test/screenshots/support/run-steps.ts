import type { Page } from '@playwright/test';

import type { AppFixtures } from '../../browser/support/fixtures';

export interface StepContext extends Pick<AppFixtures, 'phone' | 'createUser'> {
  page: Page;
  /** Saves an intermediate screen under `name`, which is quicker than another launch. */
  capture: (name: string) => Promise<void>;
}

/** The name of a button, tab or radio button to press, a screen to capture, texts by field name, an action, or a group. */
export type Step =
  | string
  | RegExp
  | { capture: string; awaitedText?: string | RegExp }
  | { fill: Record<string, string> }
  | ((context: StepContext) => Promise<unknown>)
  | Step[];

export async function runSteps(context: StepContext, steps: Step[]): Promise<void> {
  const { page } = context;
  const getControl = (name: string | RegExp, ...roles: Parameters<typeof page.getByRole>[0][]) =>
    roles
      .map((role) => page.getByRole(role, { name, exact: true }))
      .reduce((union, locator) => union.or(locator))
      .first();

  for (const step of steps) {
    if (Array.isArray(step)) await runSteps(context, step);
    else if (typeof step === 'function') await step(context);
    else if (typeof step === 'string' || step instanceof RegExp)
      await getControl(step, 'button', 'tab', 'radio').click();
    else if ('fill' in step) {
      for (const [name, text] of Object.entries(step.fill)) await getControl(name, 'textbox', 'searchbox').fill(text);
    } else {
      if (step.awaitedText) await waitForText(step.awaitedText)(context);
      await context.capture(step.capture);
    }
  }
}

function getVisibleText({ page }: StepContext, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function waitForText(text: string | RegExp) {
  return (context: StepContext) => getVisibleText(context, text).waitFor();
}

export function scrollToText(text: string | RegExp) {
  return (context: StepContext) => getVisibleText(context, text).evaluate((element) => element.scrollIntoView());
}

export const goOffline = ({ phone }: StepContext) => phone.goOffline();
export const goOnline = ({ phone }: StepContext) => phone.goOnline();
