import { pressButtons } from '../browser/support/controls';
import { seedPlan } from '../browser/support/planner';
import { WorkoutPage } from '../browser/support/workout-page';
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
    name: 'rest',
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
    },
  },
  {
    name: 'finished',
    login: 'none',
    async steps({ page, phone, createUser, capture }) {
      const user = await createUser();
      const workout = new WorkoutPage(page);
      await seedPlan(user, phone, [null, null, null, 'legs', null, 'push', null], [-7, -5]);
      await phone.open(user);
      await pressButtons(page, "Today's options", 'Start another routine', 'push');
      await workout.tickSets(1);
      await pressButtons(page, 'Finish', 'Save ticked sets only');
      await page.getByRole('button', { name: 'Swap days' }).scrollIntoViewIfNeeded();
      await capture('swap-offer');
      await pressButtons(page, 'Swap days', 'Done', /^push/, 'More options', 'Save as a routine');
      await page.getByText('1 × 10 · 60 kg').waitFor();
      await capture('save-as-routine');
      await pressButtons(page, 'Save routine', 'Back');
      await page.getByText('Next: legs').waitFor();
    },
  },
]);
