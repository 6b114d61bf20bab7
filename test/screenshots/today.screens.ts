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
      await page.getByRole('button', { name: 'Plan my week' }).click();
      await page.getByRole('button', { name: 'Use this plan' }).click();
      await page.getByRole('button', { name: 'Start workout' }).waitFor();
      await capture('first-workout');
      await page.getByRole('button', { name: "Today's options" }).click();
      await page.getByRole('button', { name: "Change today's plan" }).click();
      await page.getByRole('radio', { name: 'Rest' }).click();
      await page.getByRole('heading', { name: 'Rest day' }).waitFor();
      await capture('rest');
    },
  },
]);
