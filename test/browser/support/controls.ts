import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('textbox', { name, exact: true });
}

export async function pressButtons(scope: Page | Locator, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await getButton(scope, name).click();
}
