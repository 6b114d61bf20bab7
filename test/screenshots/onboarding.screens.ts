import { submitSignUpForm } from '../browser/support/onboarding';
import { defineScreens } from './support/define-screens';

defineScreens('onboarding', [
  {
    name: 'plan',
    login: 'none',
    async steps({ page, capture }) {
      async function captureStep(name: string, heading: string) {
        await page.getByRole('heading', { name: heading }).waitFor();
        await capture(name);
      }

      await captureStep('welcome', 'Ironweek');
      await page.getByRole('button', { name: 'I already have an account' }).click();
      await captureStep('sign-in', 'Welcome back');
      await page.getByRole('button', { name: 'Back' }).click();
      await page.getByRole('button', { name: 'Get started' }).click();
      await captureStep('disclaimer', 'Before you start');
      await page.getByRole('button', { name: 'I understand' }).click();
      await captureStep('sign-up', 'Create your account');
      await submitSignUpForm(page);
      await captureStep('goal', 'main goal');
      await page.getByRole('radio', { name: 'Get stronger' }).click();
      await captureStep('level', 'your level');
      await page.getByRole('radio', { name: 'Intermediate' }).click();
      await captureStep('equipment', 'train with');
      await page.getByRole('button', { name: 'Pick my equipment' }).click();
      await page.getByRole('radio', { name: 'Home gym' }).click();
      await capture('custom-equipment');
      await page.getByRole('button', { name: 'Continue' }).click();
      await captureStep('days', 'How many days');
      await page.getByRole('radio', { name: '3 days' }).click();
      await page.getByRole('button', { name: 'Use this plan' }).waitFor();
    },
  },
]);
