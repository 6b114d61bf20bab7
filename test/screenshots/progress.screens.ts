import type { Page } from '@playwright/test';

import {
  getBackButton,
  getProgressLink,
  getSessionCards,
  openProgress,
  selectLoggedExercise,
} from '../browser/support/progress';
import { defineScreens } from './support/define-screens';

function scrollToHeading(page: Page, name: string): Promise<void> {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

defineScreens('progress', [
  {
    name: 'session-menu',
    async steps({ page, phone, capture }) {
      await openProgress(phone);
      await getSessionCards(page).first().waitFor();
      await capture('overview');
      await scrollToHeading(page, 'Muscles trained');
      await capture('overview-recent');
      await getProgressLink(page, 'History').click();
      await getSessionCards(page).first().waitFor();
      await capture('history');
      await page.getByRole('tab', { name: 'Calendar' }).click();
      await page.getByRole('button', { name: 'Previous month' }).click();
      await capture('calendar');
      await page.getByRole('tab', { name: 'List' }).click();
      await getSessionCards(page).first().click();
      await page.getByRole('heading', { name: 'Muscles trained' }).waitFor();
      await capture('session');
      await page.getByRole('button', { name: 'More options' }).click();
    },
  },
  {
    name: 'exercise-share',
    async steps({ page, phone, capture }) {
      await openProgress(phone, 'Records');
      await capture('records');
      await selectLoggedExercise(page, 'Plank');
      await capture('exercise-duration');
      await getBackButton(page).click();
      await selectLoggedExercise(page, 'Bench press');
      await page.getByRole('heading', { name: 'Rep maxes' }).waitFor();
      await capture('exercise');
      await scrollToHeading(page, 'Record history');
      await capture('exercise-timeline');
      await page.getByRole('radio', { name: 'All time' }).click();
      await page.getByRole('button', { name: 'Share', exact: true }).click();
    },
  },
  {
    name: 'achievement-unlocked',
    async steps({ page, phone, capture }) {
      await openProgress(phone, 'Achievements');
      await capture('achievements');
      await page.getByRole('button', { name: /^30-day streak/ }).click();
    },
  },
  {
    name: 'achievement-locked',
    login: 'new',
    async steps({ page, phone, capture }) {
      await openProgress(phone);
      await capture('overview-empty');
      for (const name of ['History', 'Records'] as const) {
        await getProgressLink(page, name).click();
        await capture(`${name.toLowerCase()}-empty`);
        await getBackButton(page).click();
      }
      await getProgressLink(page, 'Achievements').click();
      await capture('achievements-empty');
      await page.getByRole('button', { name: /^10 sessions/ }).click();
    },
  },
]);
