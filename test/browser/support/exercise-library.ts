import type { Page } from '@playwright/test';

import type { Phone } from './phone';

export async function openLibrary(phone: Phone): Promise<void> {
  await phone.getTab('Train').click();
  await phone.page.getByRole('tab', { name: 'Library' }).click();
}

export function getExerciseSearch(page: Page) {
  return page.getByRole('searchbox', { name: 'Search exercises' });
}

/** Returns the card or row of the exercise with exactly this `name`. */
export function getExerciseItem(page: Page, name: string, role: 'button' | 'checkbox' = 'button') {
  return page.getByRole(role).filter({ has: page.getByText(name, { exact: true }) });
}

/** Searches the open library or picker for `name` and presses the result. */
export async function selectExercise(page: Page, name: string, role?: 'checkbox'): Promise<void> {
  await getExerciseSearch(page).fill(name);
  await getExerciseItem(page, name, role).click();
}

/** Starts a routine from the detail screen of `firstExerciseName`, and opens the picker to add more. */
export async function openPickerForNewRoutine(phone: Phone, firstExerciseName: string): Promise<void> {
  await openLibrary(phone);
  await selectExercise(phone.page, firstExerciseName);
  for (const name of ['Add to routine', 'New routine', 'Add exercises'])
    await phone.page.getByRole('button', { name }).click();
}
