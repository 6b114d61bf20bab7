import type { Page } from '@playwright/test';

import { getButton } from './controls';
import { getExerciseItem } from './exercise-library';
import type { Phone } from './phone';

export type ProgressLinkName = 'History' | 'Records' | 'Achievements';

export function getProgressLink(page: Page, name: ProgressLinkName) {
  return page.getByRole('button', { name: new RegExp(`^${name}, \\d`) });
}

/** Matches the cards of the history and the overview. */
export function getSessionCards(page: Page) {
  return page.getByRole('button', { name: / · \d+ sets?\b.* × / });
}

export function getBackButton(page: Page) {
  return getButton(page, 'Back');
}

/** Opens the overview, and then the screen of `linkName`. */
export async function openProgress(phone: Phone, linkName?: ProgressLinkName): Promise<void> {
  await phone.getTab('Train').click();
  await phone.page.getByRole('tab', { name: 'Progress' }).click();
  if (linkName) await getProgressLink(phone.page, linkName).click();
}

/** Opens the progress of an exercise from the record list. */
export async function selectLoggedExercise(page: Page, name: string): Promise<void> {
  await page.getByRole('searchbox', { name: 'Search logged exercises' }).fill(name);
  await getExerciseItem(page, name).click();
}
