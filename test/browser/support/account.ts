import type { Locator, Page } from '@playwright/test';

import { getButton } from './community';
import type { Phone } from './phone';

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await getButton(page, name).click();
}

export async function openSettings(phone: Phone): Promise<void> {
  await phone.getTab('Profile').click();
  await pressButtons(phone.page, 'Settings');
}

export async function openPremium(phone: Phone): Promise<void> {
  await phone.getTab('Profile').click();
  await pressButtons(phone.page, /^Ironweek Premium/);
}

/** Leaves Settings open. */
export async function enableLock(phone: Phone): Promise<void> {
  await openSettings(phone);
  await phone.page.getByRole('switch', { name: 'Biometric lock' }).click();
  await pressButtons(phone.page, 'Simulate a match');
  await phone.page.getByRole('switch', { name: 'Biometric lock', checked: true }).waitFor();
}

/** Fills in and submits the open sign-in form. */
export async function submitSignInForm(page: Page, login: { email: string; password: string }): Promise<void> {
  await getField(page, 'Email').fill(login.email);
  await getField(page, 'Password').fill(login.password);
  await pressButtons(page, 'Sign in');
}
