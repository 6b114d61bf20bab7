import { pressButtons } from '../browser/support/planner';
import { defineScreens } from './support/define-screens';

defineScreens('today', [
  {
    name: 'in-progress',
    async steps({ page, phone, capture }) {
      await page.getByRole('button', { name: 'Start workout' }).waitFor();
      await capture('workout');
      await page.getByRole('button', { name: /streak/ }).click();
      await capture('streak');
      await page.getByRole('button', { name: 'Close' }).click();
      await page.getByRole('button', { name: 'Start workout' }).click();
      await page.getByRole('checkbox').first().click();
      await phone.relaunch();
      await page.getByRole('button', { name: 'Continue workout' }).waitFor();
    },
  },
  {
    name: 'finished',
    login: 'new',
    async steps({ page, capture }) {
      await capture('no-plan');
      await pressButtons(page, 'Plan my week', /^Equipment/);
      await page.getByRole('radio', { name: /^Bodyweight/ }).click();
      await pressButtons(page, 'Close');
      await page.getByRole('button', { name: 'Use this plan' }).click();
      await page.getByRole('button', { name: 'Start workout' }).waitFor();
      await capture('first-workout');
      await page.getByRole('button', { name: "Today's options" }).click();
      await page.getByRole('button', { name: "Change today's plan" }).click();
      await page.getByRole('radio', { name: 'Rest' }).click();
      await page.getByRole('heading', { name: 'Rest day' }).waitFor();
      await capture('rest');
      await pressButtons(page, 'Train anyway', 'Full body B');
      await page.getByRole('checkbox', { name: 'Set 1 done' }).first().click();
      await pressButtons(page, 'Finish', 'Save ticked sets only');
      await page.getByRole('button', { name: 'Swap days' }).scrollIntoViewIfNeeded();
      await capture('swap-offer');
      await pressButtons(page, 'Swap days', 'Done');
    },
  },
]);
