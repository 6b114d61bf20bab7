import type { Page } from '@playwright/test';

import { getField, pressButtons } from './controls';
import type { Phone } from './phone';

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
