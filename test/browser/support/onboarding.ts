import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { TEST_PASSWORD } from '../../server/test-user';

export async function openSignUpForm(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Get started' }).click();
  await page.getByRole('button', { name: 'I understand' }).click();
}

/** Fills in and submits the open sign-up form. Returns the login. */
export async function submitSignUpForm(page: Page, overrides: { email?: string; password?: string } = {}) {
  const login = { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD, ...overrides };
  await page.getByRole('textbox', { name: 'Name' }).fill('Sam Carter');
  await page.getByRole('textbox', { name: 'Email' }).fill(login.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(login.password);
  await page.getByRole('button', { name: 'Create account' }).click();
  return login;
}
